import { createStreetRouter } from '../routing/street/streetRouter.js';
import { linkPatterns } from '../routing/transit/timetable/continuations.js';
import { removeDuplicateRuns } from '../routing/transit/timetable/duplicateTrips.js';
import type { Pattern, Timetable } from '../routing/transit/timetable/types.js';
import { computeTransfers } from '../routing/transit/transfers/computeTransfers.js';
import {
  convertPlaceIndex,
  type PlaceIndexVersion1,
} from './convertPlaceIndex.js';
import {
  convertStreetGraph,
  type StreetGraphVersion1,
} from './convertStreetGraph.js';
import type { Dataset } from './dataset.js';

interface TimetableVersion1 extends Omit<
  Timetable,
  'continuations' | 'duplicateTripIndexes'
> {
  patterns: (Pattern & { continuationPatternIndexes: number[] })[];
}

/** __tests__/datasetFormat1.txt lists its fields. */
interface DatasetVersion1 extends Omit<
  Dataset,
  'placeIndex' | 'streetGraph' | 'timetable'
> {
  placeIndex: PlaceIndexVersion1;
  streetGraph: StreetGraphVersion1;
  timetable: TimetableVersion1;
}

/** Version 1 linked patterns instead of trips, and stored no block_id. */
function convertTimetable(stored: TimetableVersion1): Timetable {
  return {
    ...stored,
    continuations: stored.patterns.flatMap((pattern, patternIndex) =>
      pattern.continuationPatternIndexes.flatMap(nextPatternIndex =>
        linkPatterns(stored, patternIndex, nextPatternIndex),
      ),
    ),
    duplicateTripIndexes: removeDuplicateRuns(stored),
  };
}

/**
 * Converts each part that differs between format versions 1 and 2. Every thread converts the same
 * shared typed arrays, so a step never writes to one.
 */
export function convertVersion1(stored: DatasetVersion1): Dataset {
  const streetGraph = convertStreetGraph(stored.streetGraph);
  const timetable = convertTimetable(stored.timetable);

  return {
    ...stored,
    placeIndex: convertPlaceIndex(
      stored.placeIndex,
      timetable,
      stored.territoryData,
    ),
    streetGraph,
    timetable,
    // Version 1 stored step-free transfers to stops that lie behind an obstacle.
    transfers: computeTransfers(timetable, createStreetRouter(streetGraph)),
  };
}
