import { createReadStream } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import { getErrorMessage } from '../../InputError.js';
import type { OsmElement } from './types.js';

/** The parser also emits the file header, which is the only item without a `type`. */
function isElement(item: object): item is OsmElement {
  return 'type' in item;
}

function createCorruptFileError(cause: unknown): Error {
  return new Error(
    `the PBF data is truncated or corrupt (${getErrorMessage(cause)})`,
  );
}

// OSMTransform throws from write() on corrupt data, which pipe() would leave uncaught.
function parseChunk(parser: OSMTransform, chunk: Buffer): OsmElement[][] {
  const batches: OsmElement[][] = [];
  try {
    parser.write(chunk);
    for (let batch = parser.read(); batch !== null; batch = parser.read()) {
      batches.push(batch.filter(isElement));
    }
  } catch (error) {
    throw createCorruptFileError(error);
  }
  return batches;
}

export async function* readPbfElements(
  filePath: string,
  onBytesRead: (byteCount: number) => void,
): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform();
  let byteCount = 0;

  for await (const chunk of createReadStream(filePath)) {
    yield* parseChunk(parser, chunk);

    byteCount += chunk.length;
    onBytesRead(byteCount);
  }

  // The parser fails at the end of its input when the last block is incomplete.
  try {
    await parser.end().toArray();
  } catch (error) {
    throw createCorruptFileError(error);
  }
}
