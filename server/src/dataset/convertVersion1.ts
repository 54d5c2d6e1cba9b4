import { addDistantPlaces } from '../geocoding/buildPlaceIndex.js';
import type { PlaceIndex } from '../geocoding/placeIndex.js';
import type { Place } from '../model/place.js';
import { createStreetRouter } from '../routing/street/streetRouter.js';
import { createTerritory } from '../routing/territory/territory.js';
import { linkPatterns } from '../routing/transit/timetable/continuations.js';
import { removeDuplicateRuns } from '../routing/transit/timetable/duplicateTrips.js';
import type { Pattern, Timetable } from '../routing/transit/timetable/types.js';
import { computeTransfers } from '../routing/transit/transfers/computeTransfers.js';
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

interface PlaceIndexVersion1 extends Omit<PlaceIndex, 'places'> {
  places: Omit<Place, 'isInServiceArea'>[];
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

/** Version 1 indexed no stop outside the service area, and did not store the distant towns. */
function convertPlaceIndex({
  placeIndex,
  territoryData,
  timetable,
}: DatasetVersion1): PlaceIndex {
  const { isInServiceArea } = createTerritory(territoryData);
  const places = placeIndex.places.map(place => ({
    ...place,
    isInServiceArea: isInServiceArea(place),
  }));

  return addDistantPlaces(
    { ...placeIndex, places },
    timetable.stopGroups.filter(group => !group.isInServiceArea),
    [],
  );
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
    placeIndex: convertPlaceIndex(stored),
    streetGraph,
    timetable,
    // Version 1 stored step-free transfers to stops that lie behind an obstacle.
    transfers: computeTransfers(timetable, createStreetRouter(streetGraph)),
  };
}
