import { type Coordinate, getDistanceMeters } from '../geometry.js';
import type { Place } from '../modules/places/schemas.js';
import { listAddressReadings, matchHouseNumber } from './houseNumbers.js';
import type { PlaceIndex } from './placeIndex.js';
import { type QueryTerm, TYPO_PENALTY } from './queryTerms.js';
import { type PlaceMatch, rankPlaces } from './rankPlaces.js';
import { scoreName } from './scoreName.js';
import type { PlaceCategory, PlaceQuery } from './types.js';

const MAX_TYPO_COUNT = 2;
const DISTANCE_SCALE_METERS = 2000;
const DISTANCE_PENALTY_FACTOR = 0.5;
const MAX_DISTANCE_PENALTY = 1.5;

/** Orders equally good matches by how likely they are to be a rider's destination. */
const CATEGORY_PENALTIES: Record<PlaceCategory, number> = {
  town: 0,
  trainStation: 0.7,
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

interface NameMatch {
  placeIndex: number;
  penalty: number;
}

function matchNames(
  { nameEntries, words }: PlaceIndex,
  terms: QueryTerm[],
): NameMatch[] {
  const matches: NameMatch[] = [];
  for (const entry of nameEntries) {
    const penalty = scoreName(words, entry, terms);
    if (Math.floor(penalty / TYPO_PENALTY) <= MAX_TYPO_COUNT) {
      matches.push({ placeIndex: entry.placeIndex, penalty });
    }
  }
  return matches;
}

function matchPlaces(index: PlaceIndex, terms: QueryTerm[]): PlaceMatch[] {
  return matchNames(index, terms).map(({ placeIndex, penalty }) => ({
    place: index.places[placeIndex],
    penalty,
  }));
}

function matchAddresses(index: PlaceIndex, terms: QueryTerm[]): PlaceMatch[] {
  return listAddressReadings(terms).flatMap(({ numberWords, streetTerms }) =>
    matchNames(index, streetTerms)
      .filter(({ placeIndex }) => index.places[placeIndex].kind === 'street')
      .flatMap(street =>
        matchHouseNumber(index, street.placeIndex, numberWords).map(
          ({ place, penalty }) => ({
            place,
            penalty: street.penalty + penalty,
          }),
        ),
      ),
  );
}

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

export function searchPlaces(
  index: PlaceIndex,
  terms: QueryTerm[],
  { near, limit }: Omit<PlaceQuery, 'query'>,
): Place[] {
  const matches = [
    ...matchPlaces(index, terms),
    ...matchAddresses(index, terms),
  ];

  return rankPlaces(
    matches.map(({ place, penalty }) => ({
      place,
      penalty:
        penalty +
        CATEGORY_PENALTIES[place.category] +
        getDistancePenalty(place, near),
    })),
    limit,
  );
}
