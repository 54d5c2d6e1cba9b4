import type { NameEntry } from './placeIndex.js';
import type { QueryTerm } from './queryTerms.js';
import { STOP_WORDS, STREET_TYPE_WORDS } from './words.js';

const CATEGORY_MATCH_PENALTY = 0.25;
const LOCALITY_MATCH_PENALTY = 2;
const UNMATCHED_WORD_PENALTY = 0.6;
const UNMATCHED_STREET_TYPE_PENALTY = 0.2;

function getMinPenalty(
  { wordPenalties }: QueryTerm,
  wordIndexes: number[],
): number {
  let minPenalty = Infinity;
  for (const wordIndex of wordIndexes) {
    minPenalty = Math.min(minPenalty, wordPenalties[wordIndex]);
  }
  return minPenalty;
}

function getTermPenalty(term: QueryTerm, entry: NameEntry): number {
  const isCategoryWord = getMinPenalty(term, entry.categoryWords) === 0;
  return Math.min(
    getMinPenalty(term, entry.nameWords),
    isCategoryWord ? CATEGORY_MATCH_PENALTY : Infinity,
    getMinPenalty(term, entry.localityWords) + LOCALITY_MATCH_PENALTY,
    term.skipPenalty,
  );
}

function getUnmatchedWordPenalty(word: string): number {
  if (STOP_WORDS.has(word)) {
    return 0;
  }
  return STREET_TYPE_WORDS.has(word)
    ? UNMATCHED_STREET_TYPE_PENALTY
    : UNMATCHED_WORD_PENALTY;
}

/** The penalty of matching `terms` to a name in any order: 0 is exact, Infinity is no match. */
export function scoreName(
  words: string[],
  entry: NameEntry,
  terms: QueryTerm[],
): number {
  let penalty = 0;
  for (const term of terms) {
    penalty += getTermPenalty(term, entry);
    if (penalty === Infinity) {
      return Infinity;
    }
  }

  const isMatched = (wordIndex: number): boolean =>
    terms.some(
      term => term.wordPenalties[wordIndex] <= getTermPenalty(term, entry),
    );
  const isSignificant = (wordIndex: number): boolean =>
    terms.length === 1 || !STOP_WORDS.has(words[wordIndex]);

  // Otherwise `aix les bains` would list every place in that municipality.
  const isIdentified =
    entry.categoryWords.some(isMatched) ||
    entry.nameWords.some(
      wordIndex => isMatched(wordIndex) && isSignificant(wordIndex),
    );
  if (!isIdentified) {
    return Infinity;
  }

  return entry.nameWords
    .filter(wordIndex => !isMatched(wordIndex))
    .reduce(
      (sum, wordIndex) => sum + getUnmatchedWordPenalty(words[wordIndex]),
      penalty,
    );
}
