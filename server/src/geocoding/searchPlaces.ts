import type { Coordinate } from '../geometry/coordinate.js';
import type { Place } from '../model/place.js';
import { listAddressReadings, matchHouseNumber } from './houseNumbers.js';
import { matchNames } from './matchNames.js';
import { matchTypes } from './matchTypes.js';
import type { PlaceIndex } from './placeIndex.js';
import { CATEGORY_PENALTIES, getDistancePenalty } from './placePenalty.js';
import { EXTRA_WORD_PENALTY, type QueryReading } from './queryParser.js';
import type { QueryTerm } from './queryTerms.js';
import { type PlaceMatch, rankPlaces } from './rankPlaces.js';
import type { PlaceQuery } from './types.js';

// House numbers are looked up in only this many of the matching streets.
const MAX_STREET_COUNT = 40;
/** The most that the category costs when the query asks for the kind of place. */
const MAX_TYPE_PENALTY = 1.2;
/** A town's full name finds the town, and an unfinished name finds local stops first. */
const OUTSIDE_PENALTY = 1;
const INEXACT_OUTSIDE_PENALTY = 3.5;

function matchAddresses(
  index: PlaceIndex,
  terms: QueryTerm[],
  near: Coordinate | undefined,
): PlaceMatch[] {
  return listAddressReadings(terms).flatMap(({ numberWords, streetTerms }) =>
    matchNames(index, streetTerms, 'street')
      .map(street => ({
        street,
        rank:
          street.penalty +
          getDistancePenalty(index.places[street.placeIndex], near),
      }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, MAX_STREET_COUNT)
      .flatMap(({ street }) => matchHouseNumber(index, street, numberWords)),
  );
}

function addCategoryPenalty(
  { place, penalty }: PlaceMatch,
  maxPenalty = Infinity,
): PlaceMatch {
  const outsidePenalty =
    penalty < 1 ? OUTSIDE_PENALTY : INEXACT_OUTSIDE_PENALTY;
  return {
    place,
    penalty:
      penalty +
      Math.min(CATEGORY_PENALTIES[place.category], maxPenalty) +
      (place.isInServiceArea ? 0 : outsidePenalty),
  };
}

/** The matches by name, by kind of place and by address, without their distance penalties. */
function matchTerms(
  index: PlaceIndex,
  terms: QueryTerm[],
  near: Coordinate | undefined,
): PlaceMatch[] {
  return [
    ...matchNames(index, terms).map(({ placeIndex, penalty }) =>
      addCategoryPenalty({ place: index.places[placeIndex], penalty }),
    ),
    ...matchTypes(index, terms).map(({ placeIndex, penalty }) =>
      addCategoryPenalty(
        { place: index.places[placeIndex], penalty },
        MAX_TYPE_PENALTY,
      ),
    ),
    ...matchAddresses(index, terms, near).map(match =>
      addCategoryPenalty(match),
    ),
  ];
}

function countExtraWords({ penalty }: PlaceMatch): number {
  return Math.floor(penalty / EXTRA_WORD_PENALTY);
}

/** The best of the places that lack the fewest words of the query. */
export function searchPlaces(
  index: PlaceIndex,
  readings: QueryReading[],
  { near, limit }: Omit<PlaceQuery, 'query'>,
): Place[] {
  const matches = readings.flatMap(reading =>
    matchTerms(index, reading.terms, near).map(({ place, penalty }) => ({
      place,
      penalty: penalty + reading.penalty,
    })),
  );
  const minExtraWordCount = matches.reduce(
    (count, match) => Math.min(count, countExtraWords(match)),
    Infinity,
  );

  return rankPlaces(
    matches
      .filter(match => countExtraWords(match) === minExtraWordCount)
      .map(({ place, penalty }) => ({
        place,
        penalty: penalty + getDistancePenalty(place, near),
      })),
    limit,
  );
}
