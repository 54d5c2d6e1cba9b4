import { createStreetRouter } from '../routing/street/streetRouter.js';
import { computeTransfers } from '../routing/transit/transfers/computeTransfers.js';
import type { Dataset } from './dataset.js';

/** __tests__/datasetFormat1.txt lists its fields. */
type DatasetVersion1 = Dataset;

/**
 * Converts each part that differs between format versions 1 and 2. Every thread converts the same
 * shared typed arrays, so a step never writes to one.
 */
export function convertVersion1(stored: DatasetVersion1): Dataset {
  const { streetGraph, timetable } = stored;

  return {
    ...stored,
    streetGraph,
    timetable,
    // Version 1 stored step-free transfers to stops that lie behind an obstacle.
    transfers: computeTransfers(timetable, createStreetRouter(streetGraph)),
  };
}
