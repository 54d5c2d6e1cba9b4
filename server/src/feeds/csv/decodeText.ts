import type { Readable } from 'node:stream';

const HEAD_BYTE_COUNT = 64 * 1024;

function detectEncoding(head: Buffer): string {
  if (head[0] === 0xff && head[1] === 0xfe) {
    return 'utf-16le';
  }

  // With stream: true, a character that the end of `head` cuts in two is not an error.
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(head, { stream: true });
    return 'utf-8';
  } catch {
    return 'windows-1252';
  }
}

/** The chunks of `stream`, the first of which holds HEAD_BYTE_COUNT bytes or the whole input. */
async function* readChunks(stream: Readable): AsyncGenerator<Buffer> {
  let head: Buffer | null = Buffer.alloc(0);

  for await (const chunk of stream) {
    const bytes: Buffer = Buffer.from(chunk);
    if (head === null) {
      yield bytes;
      continue;
    }

    head = Buffer.concat([head, bytes]);
    if (head.length >= HEAD_BYTE_COUNT) {
      yield head;
      head = null;
    }
  }

  if (head !== null) {
    yield head;
  }
}

/**
 * Decodes the encodings that spreadsheets write: UTF-8, UTF-16 with a BOM and Windows-1252.
 * The first chunk is long enough to contain a header row, and has no BOM.
 */
export async function* decodeText(stream: Readable): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;

  for await (const bytes of readChunks(stream)) {
    decoder ??= new TextDecoder(detectEncoding(bytes), { fatal: true });
    yield decoder.decode(bytes, { stream: true });
  }
}
