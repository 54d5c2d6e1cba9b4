import type { NameMatch } from './matchNames.js';
import { getAnchorPlace, type PlaceIndex } from './placeIndex.js';
import type { QueryTerm } from './queryTerms.js';
import type { PlaceMatch } from './rankPlaces.js';
import { isNumber, splitWords } from './words.js';

// `12 bis`, `12 b` and `12/14`.
const SUFFIX_PATTERN = /^(bis|ter|quater|[a-z]|\d{1,4})$/;

const MAX_NUMBER_COUNT = 3;
const OTHER_SUFFIX_PENALTY = 1;
const UNKNOWN_NUMBER_PENALTY = 4;

/** One reading of a query as a house number and a street. */
interface AddressReading {
  numberWords: string[];
  streetTerms: QueryTerm[];
}

/** Any required number may be the house number, or belong to the name, as in `3 rue du 8 Mai`. */
export function listAddressReadings(terms: QueryTerm[]): AddressReading[] {
  const numberIndexes = [...terms.keys()]
    .filter(index => terms[index].isRequired && isNumber(terms[index].text))
    .slice(0, MAX_NUMBER_COUNT);

  return numberIndexes
    .flatMap(index => {
      const hasSuffix = SUFFIX_PATTERN.test(terms.at(index + 1)?.text ?? '');
      return (hasSuffix ? [1, 2] : [1]).map(termCount => ({
        numberWords: terms
          .slice(index, index + termCount)
          .map(({ text }) => text),
        streetTerms: terms.toSpliced(index, termCount),
      }));
    })
    .filter(({ streetTerms }) =>
      streetTerms.some(({ text }) => !isNumber(text)),
    );
}

/** The street's addresses with that number, or the street itself when the number is not mapped. */
export function matchHouseNumber(
  index: PlaceIndex,
  { placeIndex: streetIndex, penalty }: NameMatch,
  [number, suffix]: string[],
): PlaceMatch[] {
  const matches: PlaceMatch[] = [];
  const endIndex = index.anchorOffsets[streetIndex + 1];

  for (
    let anchorIndex = index.anchorOffsets[streetIndex];
    anchorIndex < endIndex;
    anchorIndex++
  ) {
    const houseNumber = index.anchorHouseNumbers[anchorIndex];
    const words = houseNumber?.includes(number) ? splitWords(houseNumber) : [];
    if (words.includes(number)) {
      const isExact = words[0] === number && words[1] === suffix;
      matches.push({
        place: getAnchorPlace(index, anchorIndex),
        penalty: isExact ? penalty : penalty + OTHER_SUFFIX_PENALTY,
      });
    }
  }

  return matches.length > 0
    ? matches
    : [
        {
          place: index.places[streetIndex],
          penalty: penalty + UNKNOWN_NUMBER_PENALTY,
        },
      ];
}
