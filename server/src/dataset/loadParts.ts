import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { eq } from 'drizzle-orm';
import type pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';
import type { Database } from '../db/database.js';
import { datasetChunks } from '../db/schema/datasets.js';

/** In PostgreSQL's binary COPY format: the file header, a row's field count and a field's length. */
const COPY_PREFIX_BYTES = 19 + 2 + 4;
const COPY_TRAILER_BYTES = 2;
/** RFC 1952: a gzip member ends with its uncompressed size. */
const GZIP_SIZE_BYTES = 4;
const DECOMPRESSION_BUFFER_BYTES = 256 * 1024;
const MAX_CONCURRENT_DECOMPRESSIONS = 3;

/** A SELECT would send the bytes as hexadecimal text, which is slower to read than to decompress. */
async function* readChunks(
  client: pg.PoolClient,
  datasetId: number,
  chunkCount: number,
): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    // COPY takes no bound parameters.
    const output = client.query(
      copyTo(`copy (
        select content from dataset_chunks
        where dataset_id = ${datasetId} and chunk_index = ${chunkIndex}
      ) to stdout (format binary)`),
    );
    yield Buffer.concat(await output.toArray()).subarray(
      COPY_PREFIX_BYTES,
      -COPY_TRAILER_BYTES,
    );
  }
}

async function decompressToSharedMemory(chunk: Buffer): Promise<Uint8Array> {
  const byteCount = chunk.readUInt32LE(chunk.length - GZIP_SIZE_BYTES);
  const part = new Uint8Array(new SharedArrayBuffer(byteCount));
  const gunzip = createGunzip({ chunkSize: DECOMPRESSION_BUFFER_BYTES });
  let offset = 0;

  for await (const bytes of gunzip.end(chunk)) {
    part.set(bytes, offset);
    offset += bytes.length;
  }
  return part;
}

/**
 * Loads a dataset's parts into shared memory. Only a few are in progress at a time, which keeps
 * the peak memory near the dataset's own size.
 */
export async function loadParts(
  database: Database,
  datasetId: number,
): Promise<Uint8Array[]> {
  const chunkCount = await database.$count(
    datasetChunks,
    eq(datasetChunks.datasetId, datasetId),
  );
  const client = await database.$client.connect();

  try {
    return await Readable.from(readChunks(client, datasetId, chunkCount))
      .map(decompressToSharedMemory, {
        concurrency: MAX_CONCURRENT_DECOMPRESSIONS,
      })
      .toArray();
  } finally {
    // Destroys the connection, which a failure can leave in the middle of a COPY.
    client.release(true);
  }
}
