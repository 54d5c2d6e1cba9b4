import { type Coordinate, getDistanceMeters } from '../geometry/coordinate.js';
import type { Place, PlaceCategory } from '../model/place.js';

const DISTANCE_SCALE_METERS = 1000;
/** Users travel far to these, so their distance counts less. */
const DISTANCE_FACTORS: Partial<Record<PlaceCategory, number>> = {
  town: 0.25,
  airport: 0.25,
  trainStation: 0.5,
};

/** Orders equally good matches by how likely they are to be a user's destination. */
export const CATEGORY_PENALTIES: Record<PlaceCategory, number> = {
  town: 0,
  trainStation: 0.5,
  airport: 1,
  metroStation: 1.5,
  tramStop: 1.9,
  neighbourhood: 2,
  busStop: 2,
  carpoolStop: 2.5,
  street: 2.2,
  address: 2.2,
  health: 2.5,
  education: 2.5,
  publicService: 2.3,
  culture: 2.5,
  nature: 2.5,
  sport: 2.8,
  worship: 2.8,
  food: 3.5,
  lodging: 3.5,
  shop: 3.5,
  parking: 4,
  other: 4,
};

/** 0.3 at 400 m and 2.7 at 14 km. It has no maximum, so the nearer of two equal names always wins. */
export function getDistancePenalty(
  place: Place,
  near: Coordinate | undefined,
): number {
  if (!near) {
    return 0;
  }
  const scaledDistance = getDistanceMeters(near, place) / DISTANCE_SCALE_METERS;
  return (DISTANCE_FACTORS[place.category] ?? 1) * Math.log1p(scaledDistance);
}
