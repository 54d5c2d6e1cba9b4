import { isNumber } from './words.js';

export const MIN_TYPO_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MIN_INNER_PREFIX_LENGTH = 3;

const PREFIX_PENALTY = 1.25;
const INNER_PREFIX_PENALTY = 4;
/** Greater than any sum of the smaller penalties, so exact matches always rank first. */
export const TYPO_PENALTY = 1000;

/** The letters that an edit consumes on each side: substitution, extra letter, missing letter. */
const SINGLE_LETTER_EDITS = [
  { textLength: 1, wordLength: 1 },
  { textLength: 1, wordLength: 0 },
  { textLength: 0, wordLength: 1 },
];
const TRANSPOSITION = { textLength: 2, wordLength: 2 };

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
  const extraLength = word.length - text.length;
  if (extraLength < -1 || (extraLength > 1 && !isPrefix)) {
    return false;
  }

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
export function createWordMatcher(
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
