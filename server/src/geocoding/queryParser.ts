import { getOrCreate } from '../utils/collections.js';
import { convertNumberWords } from './numberWords.js';
import type { PlaceIndex } from './placeIndex.js';
import {
  createVocabularyMatcher,
  type QueryTerm,
  type WordMatches,
} from './queryTerms.js';
import { listQueryWords, type QueryWord } from './queryWords.js';
import { createBoundaryCorrector } from './wordBoundaries.js';
import { TYPO_PENALTY } from './wordMatcher.js';
import { isStreetType, STOP_WORDS } from './words.js';

const MAX_READING_COUNT = 4;
const REWRITE_PENALTY = 0.5;

const COMMON_CONTEXT_PENALTY = 0.3;
const CONTEXT_PENALTY = 2;
const SKIPPED_STOP_WORD_PENALTY = 1.5;
const WRONG_STREET_TYPE_PENALTY = 5;
const SKIPPED_DETAIL_PENALTY = 6;
/** For each required term that a place lacks. Greater than the penalties for all typos. */
export const EXTRA_WORD_PENALTY = 100 * TYPO_PENALTY;

/** One way to spell the query. */
export interface QueryReading {
  terms: QueryTerm[];
  penalty: number;
}

function getSkipPenalty(
  { text, role }: QueryWord,
  laterWordCount: number,
): number {
  if (STOP_WORDS.has(text)) {
    return SKIPPED_STOP_WORD_PENALTY;
  }
  if (isStreetType(text)) {
    return WRONG_STREET_TYPE_PENALTY;
  }
  // Users write the name first, so an extra word is more likely a late one.
  return role === 'main'
    ? EXTRA_WORD_PENALTY + laterWordCount
    : SKIPPED_DETAIL_PENALTY;
}

function createTerm(
  word: QueryWord,
  laterWordCount: number,
  matches: WordMatches,
): QueryTerm {
  const skipPenalty = getSkipPenalty(word, laterWordCount);
  const isCommon = STOP_WORDS.has(word.text) || isStreetType(word.text);
  return {
    ...matches,
    text: word.text,
    isLast: laterWordCount === 0,
    canNamePlace: word.role !== 'context',
    isRequired: skipPenalty >= EXTRA_WORD_PENALTY,
    contextPenalty: isCommon ? COMMON_CONTEXT_PENALTY : CONTEXT_PENALTY,
    skipPenalty,
  };
}

/** The query with the numbers of its main part in digits, if it has any in words. */
function listDigitSpellings(words: QueryWord[]): QueryWord[][] {
  const mainTexts = words
    .filter(({ role }) => role === 'main')
    .map(({ text }) => text);
  const digitTexts = convertNumberWords(mainTexts);
  if (digitTexts.join() === mainTexts.join()) {
    return [];
  }
  return [
    words.toSpliced(
      words.findIndex(({ role }) => role === 'main'),
      mainTexts.length,
      ...digitTexts.map((text): QueryWord => ({ text, role: 'main' })),
    ),
  ];
}

/** Returns a function that lists the readings of a query, the literal one first. */
export function createQueryParser(
  index: PlaceIndex,
): (query: string) => QueryReading[] {
  const matchVocabulary = createVocabularyMatcher(index.words);
  const correctBoundaries = createBoundaryCorrector(index);

  return query => {
    const literalWords = listQueryWords(query);
    const spellings = [
      literalWords,
      ...listDigitSpellings(literalWords),
      ...correctBoundaries(literalWords),
    ];
    // The readings share most of their words.
    const matchesByKey = new Map<string, WordMatches>();

    return spellings.slice(0, MAX_READING_COUNT).map(words => ({
      terms: words.map((word, wordIndex) => {
        const laterWordCount = words.length - 1 - wordIndex;
        const isLast = laterWordCount === 0;
        const matches = getOrCreate(
          matchesByKey,
          `${word.text}:${isLast}`,
          () => matchVocabulary(word.text, isLast),
        );
        return createTerm(word, laterWordCount, matches);
      }),
      penalty: words === literalWords ? 0 : REWRITE_PENALTY,
    }));
  };
}
