import {
  isWordMatched,
  type NameMatch,
  scoreTerms,
  scoreUnmatchedWords,
} from './matchNames.js';
import type { PlaceIndex } from './placeIndex.js';
import type { QueryTerm } from './queryTerms.js';
import { KEYWORDS_BY_TYPES } from './typeKeywords.js';
import { createWordMatcher } from './wordMatcher.js';
import { splitWords, STOP_WORDS } from './words.js';

/** A shorter term must be a whole keyword, or `place` would list the beaches. */
const MIN_INEXACT_LENGTH = 6;

interface Keyword {
  words: string[];
  types: string[];
}

/** A keyword at the terms from `start` up to `end`. */
interface KeywordMatch {
  types: string[];
  start: number;
  end: number;
  penalty: number;
}

const KEYWORDS: Keyword[] = Object.entries(KEYWORDS_BY_TYPES).flatMap(
  ([types, keywords]) =>
    keywords.split(',').map(keyword => ({
      words: splitWords(keyword).filter(word => !STOP_WORDS.has(word)),
      types: types.split(' '),
    })),
);

function createKeywordMatcher({
  text,
  isLast,
  canNamePlace,
}: QueryTerm): (word: string) => number {
  const matchWord = createWordMatcher(text, isLast);

  return word => {
    if (!canNamePlace) {
      return Infinity;
    }
    if (text === word || text === `${word}s`) {
      return 0;
    }
    return text.length >= MIN_INEXACT_LENGTH ? matchWord(word) : Infinity;
  };
}

/** The keywords among `terms`. `hôtel de ville` hides the `hôtel` within it. */
function findKeywords(terms: QueryTerm[]): KeywordMatch[] {
  const matchers = terms.map(createKeywordMatcher);
  const matches: KeywordMatch[] = [];

  for (const { words, types } of KEYWORDS) {
    for (let start = 0; start + words.length <= terms.length; start++) {
      const penalty = words.reduce(
        (sum, word, offset) => sum + matchers[start + offset](word),
        0,
      );
      if (penalty < Infinity) {
        matches.push({ types, start, end: start + words.length, penalty });
      }
    }
  }

  return matches.filter(
    ({ start, end }) =>
      !matches.some(
        other =>
          other.start <= start &&
          other.end >= end &&
          other.end - other.start > end - start,
      ),
  );
}

/** The places of a kind that the query names, such as `pharmacie`, scored by its other terms. */
export function matchTypes(
  index: PlaceIndex,
  allTerms: QueryTerm[],
): NameMatch[] {
  const terms = allTerms.filter(({ text }) => !STOP_WORDS.has(text));

  return findKeywords(terms)
    .flatMap(({ types, start, end, penalty }) => {
      const otherTerms = terms.toSpliced(start, end - start);

      return types
        .flatMap(type => index.entryIndexesByType.get(type) ?? [])
        .map(entryIndex => {
          const entry = index.nameEntries[entryIndex];
          // The length of a name counts only when the query gives a part of that name.
          const isNamed = entry.nameWords.some(wordIndex =>
            isWordMatched(otherTerms, wordIndex),
          );
          return {
            placeIndex: entry.placeIndex,
            penalty:
              penalty +
              scoreTerms(entry, otherTerms) +
              (isNamed ? scoreUnmatchedWords(index.words, entry, terms) : 0),
          };
        });
    })
    .filter(({ penalty }) => penalty < Infinity);
}
