import { groupBy } from '../utils/collections.js';
import {
  ABBREVIATIONS,
  splitWords,
  STOP_WORDS,
  STREET_TYPE_WORDS,
} from './words.js';

const MAX_TERM_COUNT = 16;
const MIN_TYPO_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MIN_INNER_PREFIX_LENGTH = 3;
const POSTCODE_PATTERN = /^\d{5}$/;

const PREFIX_PENALTY = 1.25;
const INNER_PREFIX_PENALTY = 4;
const SKIPPED_WORD_PENALTY = 1.5;
const WRONG_STREET_TYPE_PENALTY = 5;
/** Greater than any sum of the other penalties, so exact matches always rank first. */
export const TYPO_PENALTY = 1000;

/** The letters that an edit consumes on each side: substitution, extra letter, missing letter. */
const SINGLE_LETTER_EDITS = [
  { textLength: 1, wordLength: 1 },
  { textLength: 1, wordLength: 0 },
  { textLength: 0, wordLength: 1 },
];
const TRANSPOSITION = { textLength: 2, wordLength: 2 };

/** A word of the query, matched against every word of the index. */
export interface QueryTerm {
  text: string;
  /** By word index; Infinity for a word that does not match. */
  wordPenalties: Float32Array;
  /** The penalty for a place that lacks the term; Infinity when the term is required. */
  skipPenalty: number;
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

function findFirstDifference(text: string, word: string): number {
  let index = 0;
  while (index < text.length && text[index] === word[index]) {
    index++;
  }
  return index;
}

/** True when one substitution, insertion, deletion or transposition gives `word` or, optionally, a prefix of it. */
function isOneEditApart(
  text: string,
  word: string,
  isPrefix: boolean,
): boolean {
  const index = findFirstDifference(text, word);
  const isTransposed =
    text[index] === word[index + 1] && text[index + 1] === word[index];
  const edits = isTransposed
    ? [...SINGLE_LETTER_EDITS, TRANSPOSITION]
    : SINGLE_LETTER_EDITS;

  return edits.some(({ textLength, wordLength }) => {
    const textRest = text.slice(index + textLength);
    const wordRest = word.slice(index + wordLength);
    return isPrefix ? wordRest.startsWith(textRest) : wordRest === textRest;
  });
}

/** Returns a function that gives the penalty of matching `text` to a word. */
function createWordMatcher(
  text: string,
  isLast: boolean,
): (word: string) => number {
  const letterCount = isNumber(text) ? 0 : text.length;
  const innerPrefixPenalty =
    letterCount >= MIN_INNER_PREFIX_LENGTH ? INNER_PREFIX_PENALTY : Infinity;
  const prefixPenalty = isLast ? PREFIX_PENALTY : innerPrefixPenalty;
  const isTypoAllowed = letterCount >= MIN_TYPO_LENGTH;
  const isTypoPrefixAllowed = isLast && letterCount >= MIN_TYPO_PREFIX_LENGTH;

  return word => {
    if (word.startsWith(text)) {
      return word.length === text.length ? 0 : prefixPenalty;
    }
    return isTypoAllowed && isOneEditApart(text, word, isTypoPrefixAllowed)
      ? TYPO_PENALTY
      : Infinity;
  };
}

function listExpansions(abbreviation: string): string[] {
  return ABBREVIATIONS.get(abbreviation) ?? [];
}

function getSkipPenalty(text: string): number {
  if (STOP_WORDS.has(text) || POSTCODE_PATTERN.test(text)) {
    return SKIPPED_WORD_PENALTY;
  }
  const isStreetType = [text, ...listExpansions(text)].some(word =>
    STREET_TYPE_WORDS.has(word),
  );
  return isStreetType ? WRONG_STREET_TYPE_PENALTY : Infinity;
}

/** Returns a function that splits a query into terms and matches each against `words`. */
export function createQueryParser(
  words: string[],
): (query: string) => QueryTerm[] {
  const indexesByWord = new Map(
    words.map((word, wordIndex) => [word, wordIndex]),
  );
  const indexesByFirstLetter = groupBy(words.keys(), index => words[index][0]);
  const indexesBySecondLetter = groupBy(words.keys(), index => words[index][1]);

  /** One edit leaves one of the first two letters among the first two, which rules most words out. */
  function listSimilarWordIndexes(text: string): number[] {
    const prefixIndexes = indexesByFirstLetter.get(text[0]) ?? [];
    if (text.length < MIN_TYPO_LENGTH) {
      return prefixIndexes;
    }
    return prefixIndexes.concat(
      indexesByFirstLetter.get(text[1]) ?? [],
      indexesBySecondLetter.get(text[0]) ?? [],
      indexesBySecondLetter.get(text[1]) ?? [],
    );
  }

  function parseTerm(text: string, isLast: boolean): QueryTerm {
    const matchWord = createWordMatcher(text, isLast);
    const wordPenalties = new Float32Array(words.length).fill(Infinity);
    for (const wordIndex of listSimilarWordIndexes(text)) {
      wordPenalties[wordIndex] = matchWord(words[wordIndex]);
    }

    function lowerPenalty(word: string, penalty: number): void {
      const wordIndex = indexesByWord.get(word);
      if (wordIndex !== undefined) {
        wordPenalties[wordIndex] = Math.min(wordPenalties[wordIndex], penalty);
      }
    }

    // Either the query or the indexed name may be the abbreviated one.
    for (const expansion of listExpansions(text)) {
      lowerPenalty(expansion, 0);
    }
    for (const [abbreviation, expansions] of ABBREVIATIONS) {
      lowerPenalty(abbreviation, Math.min(...expansions.map(matchWord)));
    }
    return { text, wordPenalties, skipPenalty: getSkipPenalty(text) };
  }

  return query =>
    splitWords(query)
      .slice(0, MAX_TERM_COUNT)
      .map((text, index, texts) => parseTerm(text, index === texts.length - 1));
}
