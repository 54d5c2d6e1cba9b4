import { getDistanceMeters } from '../geometry/coordinate.js';
import type { Place } from '../model/place.js';
import { getNameKey } from './words.js';

const JUNCTION_RADIUS_METERS = 400;

export interface PlaceMatch {
  place: Place;
  /** Lower is better. */
  penalty: number;
}

/** Equal for `Lac / Genève` and `Genève - Lac`. */
function getJunctionKey({ name }: Place): string {
  return getNameKey(name).split('-').sort().join();
}

/** True for a further stop of a junction that `listed` stands for, and for its roundabout or square. */
function isSameJunction(listed: Place, place: Place): boolean {
  return (
    listed.kind === 'stop' &&
    (place.kind === 'stop' || place.kind === 'street') &&
    place.category !== 'trainStation' &&
    getDistanceMeters(listed, place) <= JUNCTION_RADIUS_METERS &&
    getJunctionKey(listed) === getJunctionKey(place)
  );
}

/** The first `limit` distinct places in ascending order of penalty. */
export function rankPlaces(matches: PlaceMatch[], limit: number): Place[] {
  const places: Place[] = [];

  for (const { place } of matches.toSorted((a, b) => a.penalty - b.penalty)) {
    if (places.length === limit) {
      break;
    }
    if (
      !places.some(
        listed => listed.id === place.id || isSameJunction(listed, place),
      )
    ) {
      places.push(place);
    }
  }
  return places;
}
