import type { Place } from '../model/place.js';

export interface PlaceMatch {
  place: Place;
  /** Lower is better. */
  penalty: number;
}

/** The first `limit` distinct places in ascending order of penalty. */
export function rankPlaces(matches: PlaceMatch[], limit: number): Place[] {
  const placesById = new Map<string, Place>();

  for (const { place } of matches.toSorted((a, b) => a.penalty - b.penalty)) {
    if (placesById.size === limit) {
      break;
    }
    if (!placesById.has(place.id)) {
      placesById.set(place.id, place);
    }
  }
  return [...placesById.values()];
}
