import { indexPlaceRecords } from '../geocoding/buildPlaceIndex.js';
import type { PlaceIndex } from '../geocoding/placeIndex.js';
import {
  listGeocodingStops,
  listStopRecords,
} from '../geocoding/stopRecords.js';
import type { Anchor, PlaceRecord } from '../geocoding/types.js';
import type { Place } from '../model/place.js';
import type { TerritoryData } from '../routing/territory/territory.js';
import type { Timetable } from '../routing/transit/timetable/types.js';
import { groupBy } from '../utils/collections.js';

/** The fields that the conversion reads. */
export interface PlaceIndexVersion1 extends Pick<
  PlaceIndex,
  'words' | 'anchorOffsets' | 'anchorLats' | 'anchorLons' | 'anchorHouseNumbers'
> {
  places: Omit<Place, 'address' | 'isInServiceArea'>[];
  /** For each place, its name and then its aliases. */
  nameEntries: { placeIndex: number; nameWords: number[] }[];
}

function listAnchors(stored: PlaceIndexVersion1, placeIndex: number): Anchor[] {
  const startIndex = stored.anchorOffsets[placeIndex];
  return stored.anchorHouseNumbers
    .slice(startIndex, stored.anchorOffsets[placeIndex + 1])
    .map((houseNumber, offset) => ({
      lat: stored.anchorLats[startIndex + offset],
      lon: stored.anchorLons[startIndex + offset],
      houseNumber,
    }));
}

/**
 * Indexes the stored places again. Version 1 had no stop outside the service area and took tram
 * stops for train stations. It did not store types, entrances or distant towns.
 */
export function convertPlaceIndex(
  stored: PlaceIndexVersion1,
  timetable: Timetable,
  territoryData: TerritoryData,
): PlaceIndex {
  const stops = listGeocodingStops(timetable);
  const categoriesByStopId = new Map<string | null, Place['category']>(
    stops.map(({ id, category }) => [id, category]),
  );
  const entriesByPlace = groupBy(stored.nameEntries, entry => entry.placeIndex);

  const records = stored.places.map((place, placeIndex): PlaceRecord => ({
    ...place,
    category: categoriesByStopId.get(place.stopId) ?? place.category,
    address: null,
    aliases: (entriesByPlace.get(placeIndex) ?? [])
      .slice(1)
      .map(({ nameWords }) =>
        nameWords.map(wordIndex => stored.words[wordIndex]).join(' '),
      ),
    types: [],
    anchors: listAnchors(stored, placeIndex),
  }));
  const distantStops = stops.filter(stop => !stop.isInServiceArea);

  return indexPlaceRecords(
    [...records, ...listStopRecords(distantStops, () => null)],
    territoryData,
  );
}
