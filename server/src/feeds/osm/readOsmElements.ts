import { stat } from 'node:fs/promises';
import { getErrorMessage, InputError } from '../../InputError.js';
import { readOverpassElements } from './readOverpassElements.js';
import { readPbfElements } from './readPbfElements.js';
import type { OsmElement, OsmProgressCallback } from './types.js';

const MAX_JSON_SIZE_BYTES = 200_000_000;

/** Yields batches of a PBF or Overpass JSON file's elements: nodes, then ways, then relations. */
export async function* readOsmElements(
  filePath: string,
  onProgress?: OsmProgressCallback,
): AsyncGenerator<OsmElement[]> {
  try {
    const { size } = await stat(filePath);
    const isJson = filePath.toLowerCase().endsWith('.json');
    if (size === 0) {
      throw new Error('the file is empty');
    }
    if (isJson && size > MAX_JSON_SIZE_BYTES) {
      throw new Error(
        `Overpass JSON must be at most ${MAX_JSON_SIZE_BYTES} bytes, got ${size}; use an .osm.pbf extract`,
      );
    }

    if (isJson) {
      yield* await readOverpassElements(filePath);
      onProgress?.(1);
    } else {
      yield* readPbfElements(filePath, byteCount =>
        onProgress?.(byteCount / size),
      );
    }
  } catch (error) {
    throw new InputError(`${filePath}: ${getErrorMessage(error)}`);
  }
}
