import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { getErrorMessage, InputError } from '../../InputError.js';
import { readOverpassElements } from './readOverpassElements.js';
import { readPbfElements } from './readPbfElements.js';
import type { OsmElement, OsmProgressCallback } from './types.js';

const MAX_JSON_SIZE_BYTES = 200_000_000;
const HEADER_SIZE_BYTES = 32;

// The content decides, because a download URL often has no file extension.
async function detectFormat(filePath: string): Promise<'pbf' | 'json'> {
  const header = await text(
    createReadStream(filePath, { end: HEADER_SIZE_BYTES - 1 }),
  );
  if (header.trimStart().startsWith('{')) {
    return 'json';
  }
  if (header.includes('OSMHeader')) {
    return 'pbf';
  }
  throw new Error(
    header === ''
      ? 'the file is empty'
      : 'expected an .osm.pbf or Overpass .osm.json file',
  );
}

/** Yields batches of a PBF or Overpass JSON file's elements: nodes, then ways, then relations. */
export async function* readOsmElements(
  filePath: string,
  onProgress?: OsmProgressCallback,
): AsyncGenerator<OsmElement[]> {
  try {
    const { size } = await stat(filePath);

    if ((await detectFormat(filePath)) === 'pbf') {
      yield* readPbfElements(filePath, byteCount =>
        onProgress?.(byteCount / size),
      );
    } else if (size <= MAX_JSON_SIZE_BYTES) {
      yield* await readOverpassElements(filePath);
      onProgress?.(1);
    } else {
      throw new Error(
        `Overpass JSON must be at most ${MAX_JSON_SIZE_BYTES} bytes, got ${size}; use an .osm.pbf extract`,
      );
    }
  } catch (error) {
    throw new InputError(`${filePath}: ${getErrorMessage(error)}`);
  }
}
