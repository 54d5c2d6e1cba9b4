import type { Readable } from 'node:stream';
import { TextDecoder } from 'node:util';

const MIN_CHUNK_LENGTH = 64 * 1024;

/** Without `bytes`, ends the input. */
function decodeChunk(decoder: TextDecoder, bytes?: Buffer): string {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch (error) {
    throw new Error('the text is not valid UTF-8; save the file as UTF-8', {
      cause: error,
    });
  }
}

/** Decodes UTF-8 without its BOM, in chunks so long that the first contains a CSV header row. */
export async function* decodeText(stream: Readable): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';

  for await (const chunk of stream) {
    text += decodeChunk(decoder, Buffer.from(chunk));
    if (text.length >= MIN_CHUNK_LENGTH) {
      yield text;
      text = '';
    }
  }

  yield text + decodeChunk(decoder);
}
