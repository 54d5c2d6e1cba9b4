import { isNumber, isStreetType, splitWords } from './words.js';

const MAX_WORD_COUNT = 16;
const POSTCODE_PATTERN = /\b\d{2}-?\d{3}\b|\bcedex\b\s*\d*/gi;
const HOUSE_NUMBER_PATTERN = /^\d+( (bis|ter|quater|[a-z]))?$/;

/**
 * - `main`: in the part of the query that names the place.
 * - `detail`: in the other of two parts, which may name the place too, as in `Aix, Casino`.
 * - `context`: in another of three or more parts, such as a town or a country.
 */
export type WordRole = 'main' | 'detail' | 'context';

export interface QueryWord {
  text: string;
  role: WordRole;
}

function isHouseNumber(part: string[]): boolean {
  return HOUSE_NUMBER_PATTERN.test(part.join(' '));
}

/** Splits at commas, except in `12, rue du Lac` and `rue du Lac, 12`. */
function splitParts(query: string): string[][] {
  const parts: string[][] = [];

  for (const words of query.split(/[,;\n]/).map(splitWords)) {
    const previous = parts.at(-1);
    if (
      previous &&
      (isHouseNumber(previous) ||
        (isHouseNumber(words) && previous.some(isStreetType)))
    ) {
      previous.push(...words);
    } else if (words.length > 0) {
      parts.push(words);
    }
  }
  return parts;
}

/** The part that looks most like a street address, or else the first. */
function findMainPart(parts: string[][]): string[] | undefined {
  const numberedParts = parts.filter(part => part.some(isNumber));
  return (
    numberedParts.find(part => part.some(isStreetType)) ??
    numberedParts.at(0) ??
    parts.at(0)
  );
}

/** The first words of `query`, without postcodes. */
export function listQueryWords(query: string): QueryWord[] {
  const parts = splitParts(query.replace(POSTCODE_PATTERN, ' '));
  const mainPart = findMainPart(parts);
  const otherRole = parts.length === 2 ? 'detail' : 'context';

  return parts
    .flatMap(part =>
      part.map((text): QueryWord => ({
        text,
        role: part === mainPart ? 'main' : otherRole,
      })),
    )
    .slice(0, MAX_WORD_COUNT);
}
