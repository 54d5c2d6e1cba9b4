import type { Readable } from 'node:stream';
import { TextDecoder } from 'node:util';
import { InputError } from '../../InputError.js';

const MIN_CHUNK_LENGTH = 64 * 1024;

function decodeChunk(
  decoder: TextDecoder,
  chunk: Buffer | string,
  fileName: string,
): string {
  try {
    return decoder.decode(Buffer.from(chunk), { stream: true });
  } catch (error) {
    throw new InputError(
      `${fileName}: the text is not valid UTF-8; save the file as UTF-8`,
      { cause: error },
    );
  }
}

/** Decodes UTF-8 without its BOM, in chunks so long that the first contains the header row. */
export async function* decodeText(
  stream: Readable,
  fileName: string,
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';

  for await (const chunk of stream) {
    text += decodeChunk(decoder, chunk, fileName);
    if (text.length >= MIN_CHUNK_LENGTH) {
      yield text;
      text = '';
    }
  }

  yield text;
}
