import type { PlaceKind } from '../model/place.js';
import type { NameEntry, PlaceIndex } from './placeIndex.js';
import { EXTRA_WORD_PENALTY } from './queryParser.js';
import type { QueryTerm } from './queryTerms.js';
import { TYPO_PENALTY } from './wordMatcher.js';
import {
  isNumber,
  isStreetType,
  STOP_WORDS,
  STREET_TYPE_WORDS,
} from './words.js';

const MAX_TYPO_COUNT = 2;
const ALIAS_PENALTY = 0.3;
const UNMATCHED_WORD_PENALTY = 0.6;
const UNMATCHED_STREET_TYPE_PENALTY = 0.2;

export interface NameMatch {
  placeIndex: number;
  penalty: number;
}

function isCommonWord(word: string): boolean {
  return STOP_WORDS.has(word) || STREET_TYPE_WORDS.has(word);
}

export function isWordMatched(terms: QueryTerm[], wordIndex: number): boolean {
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

/** The penalty of finding `terms`, in any order, in a name and its context: 0 is exact, Infinity is no match. */
export function scoreTerms(entry: NameEntry, terms: QueryTerm[]): number {
  let penalty = entry.isAlias ? ALIAS_PENALTY : 0;
  for (const term of terms) {
    penalty += Math.min(
      getMinPenalty(term, entry.nameWords),
      getMinPenalty(term, entry.contextWords) + term.contextPenalty,
      term.skipPenalty,
    );
  }

  const typoCount = Math.floor((penalty % EXTRA_WORD_PENALTY) / TYPO_PENALTY);
  return typoCount <= MAX_TYPO_COUNT ? penalty : Infinity;
}

/** The penalty for the words of a name that `terms` lack. */
export function scoreUnmatchedWords(
  words: string[],
  entry: NameEntry,
  terms: QueryTerm[],
): number {
  let penalty = 0;
  for (const wordIndex of entry.nameWords) {
    const word = words[wordIndex];
    if (!isWordMatched(terms, wordIndex) && !STOP_WORDS.has(word)) {
      penalty += STREET_TYPE_WORDS.has(word)
        ? UNMATCHED_STREET_TYPE_PENALTY
        : UNMATCHED_WORD_PENALTY;
    }
  }
  return penalty;
}

/**
 * The entries that share a distinctive word with the query. A common word or a number is not enough
 * beside another word, or `rue du lac` would list every street of Le Bourget-du-Lac.
 */
function findCandidateEntries(
  { words, entryIndexesByWord }: PlaceIndex,
  terms: QueryTerm[],
): Set<number> {
  const namingTerms = terms.filter(term => term.canNamePlace);
  const isCommonWordEnough =
    namingTerms.length === 1 ||
    namingTerms.every(
      ({ text }) =>
        isNumber(text) || STOP_WORDS.has(text) || isStreetType(text),
    );
  const entryIndexes = new Set<number>();

  for (const wordIndex of namingTerms.flatMap(term => term.wordIndexes)) {
    const word = words[wordIndex];
    if (isCommonWordEnough || !(isCommonWord(word) || isNumber(word))) {
      for (const entryIndex of entryIndexesByWord[wordIndex]) {
        entryIndexes.add(entryIndex);
      }
    }
  }
  return entryIndexes;
}

/** The places, optionally of one `kind`, whose name has one of `terms`. */
export function matchNames(
  index: PlaceIndex,
  terms: QueryTerm[],
  kind?: PlaceKind,
): NameMatch[] {
  const matches: NameMatch[] = [];

  for (const entryIndex of findCandidateEntries(index, terms)) {
    const entry = index.nameEntries[entryIndex];
    if (kind && index.places[entry.placeIndex].kind !== kind) {
      continue;
    }
    matches.push({
      placeIndex: entry.placeIndex,
      penalty:
        scoreTerms(entry, terms) +
        scoreUnmatchedWords(index.words, entry, terms),
    });
  }
  return matches.filter(({ penalty }) => penalty < Infinity);
}
