import type { NameEntry, PlaceIndex } from './placeIndex.js';
import { type QueryTerm, TYPO_PENALTY } from './queryTerms.js';
import { STOP_WORDS, STREET_TYPE_WORDS } from './words.js';

const MAX_TYPO_COUNT = 2;
const CATEGORY_MATCH_PENALTY = 0.1;
const LOCALITY_MATCH_PENALTY = 2;
const UNMATCHED_WORD_PENALTY = 0.6;
const UNMATCHED_STREET_TYPE_PENALTY = 0.2;

export interface NameMatch {
  placeIndex: number;
  penalty: number;
}

function isCommonWord(word: string): boolean {
  return STOP_WORDS.has(word) || STREET_TYPE_WORDS.has(word);
}

function isWordMatched(terms: QueryTerm[], wordIndex: number): boolean {
  return terms.some(term => term.wordPenalties[wordIndex] < Infinity);
}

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
function scoreName(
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

  for (const wordIndex of entry.nameWords) {
    if (!isWordMatched(terms, wordIndex)) {
      penalty += getUnmatchedWordPenalty(words[wordIndex]);
    }
  }
  return penalty;
}

/**
 * The entries that share a distinctive word with the query. Matching the locality and a common
 * word is not enough, or `rue du lac` would list every street of Le Bourget-du-Lac.
 */
function findCandidateEntries(
  { words, entryIndexesByWord }: PlaceIndex,
  terms: QueryTerm[],
): Set<number> {
  const isCommonWordEnough =
    terms.length === 1 ||
    terms.every(({ skipPenalty }) => skipPenalty < Infinity);
  const entryIndexes = new Set<number>();

  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    if (
      isWordMatched(terms, wordIndex) &&
      (isCommonWordEnough || !isCommonWord(words[wordIndex]))
    ) {
      for (const entryIndex of entryIndexesByWord[wordIndex]) {
        entryIndexes.add(entryIndex);
      }
    }
  }
  return entryIndexes;
}

export function matchNames(index: PlaceIndex, terms: QueryTerm[]): NameMatch[] {
  const matches: NameMatch[] = [];

  for (const entryIndex of findCandidateEntries(index, terms)) {
    const entry = index.nameEntries[entryIndex];
    const penalty = scoreName(index.words, entry, terms);
    if (Math.floor(penalty / TYPO_PENALTY) <= MAX_TYPO_COUNT) {
      matches.push({ placeIndex: entry.placeIndex, penalty });
    }
  }
  return matches;
}
