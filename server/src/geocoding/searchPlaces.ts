import { type Coordinate, getDistanceMeters } from '../geometry/coordinate.js';
import type { Place, PlaceCategory } from '../model/place.js';
import { listAddressReadings, matchHouseNumber } from './houseNumbers.js';
import { matchNames, type NameMatch } from './matchNames.js';
import type { PlaceIndex } from './placeIndex.js';
import type { QueryTerm } from './queryTerms.js';
import { type PlaceMatch, rankPlaces } from './rankPlaces.js';
import type { PlaceQuery } from './types.js';

// House numbers are looked up in only this many of the matching streets.
const MAX_STREET_COUNT = 40;
const DISTANCE_SCALE_METERS = 2000;
const DISTANCE_PENALTY_FACTOR = 0.5;
const MAX_DISTANCE_PENALTY = 1.5;
/** An unfinished name then finds local stops first, and a town's full name still finds the town. */
const OUTSIDE_PENALTY = 1.5;

/** Orders equally good matches by how likely they are to be a user's destination. */
const CATEGORY_PENALTIES: Record<PlaceCategory, number> = {
  town: 0,
  trainStation: 0.5,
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

function getDistancePenalty(
  place: Place,
  near: Coordinate | undefined,
): number {
  if (!near) {
    return 0;
  }
  const scaledDistance = getDistanceMeters(near, place) / DISTANCE_SCALE_METERS;
  return Math.min(
    MAX_DISTANCE_PENALTY,
    DISTANCE_PENALTY_FACTOR * Math.log1p(scaledDistance),
  );
}

/** The name matches, best first, with the penalties for their category and position added. */
function rankNames(
  index: PlaceIndex,
  terms: QueryTerm[],
  near: Coordinate | undefined,
): NameMatch[] {
  const matches = matchNames(index, terms);
  for (const match of matches) {
    const place = index.places[match.placeIndex];
    match.penalty +=
      CATEGORY_PENALTIES[place.category] +
      getDistancePenalty(place, near) +
      (place.isInServiceArea ? 0 : OUTSIDE_PENALTY);
  }
  return matches.sort((a, b) => a.penalty - b.penalty);
}

function matchAddresses(
  index: PlaceIndex,
  terms: QueryTerm[],
  near: Coordinate | undefined,
): PlaceMatch[] {
  return listAddressReadings(terms).flatMap(({ numberWords, streetTerms }) =>
    rankNames(index, streetTerms, near)
      .filter(({ placeIndex }) => index.places[placeIndex].kind === 'street')
      .slice(0, MAX_STREET_COUNT)
      .flatMap(street => matchHouseNumber(index, street, numberWords)),
  );
}

export function searchPlaces(
  index: PlaceIndex,
  terms: QueryTerm[],
  { near, limit }: Omit<PlaceQuery, 'query'>,
): Place[] {
  const placeMatches = rankNames(index, terms, near).map(
    ({ placeIndex, penalty }) => ({
      place: index.places[placeIndex],
      penalty,
    }),
  );
  return rankPlaces(
    [...placeMatches, ...matchAddresses(index, terms, near)],
    limit,
  );
}
