import { findLowerBound } from '../utils/collections.js';
import type { PlaceIndex } from './placeIndex.js';
import type { QueryWord } from './queryWords.js';
import { isNumber, STOP_WORDS } from './words.js';

const JOINED_WORD_COUNTS = [2, 3];
const MIN_PREFIX_LENGTH = 6;

/** Each run of two or three words of a name, by its letters: `montgriffon` gives `mont` and `griffon`. */
function mapJoinedWords({
  words,
  nameEntries,
}: PlaceIndex): Map<string, string[]> {
  const runsByText = new Map<string, string[]>();

  for (const { nameWords } of nameEntries) {
    const texts = nameWords.map(wordIndex => words[wordIndex]);
    for (const wordCount of JOINED_WORD_COUNTS) {
      for (let start = 0; start + wordCount <= texts.length; start++) {
        const run = texts.slice(start, start + wordCount);
        runsByText.set(run.join(''), run);
      }
    }
  }
  return runsByText;
}

/** `words` up to their letter number `letterCount`. */
function truncateWords(words: string[], letterCount: number): string[] {
  return words
    .map((word, index) => {
      const previousLetterCount = words.slice(0, index).join('').length;
      return word.slice(0, Math.max(0, letterCount - previousLetterCount));
    })
    .filter(word => word !== '');
}

/** Returns a function that lists the query with one or two of its words divided as in an indexed name. */
export function createBoundaryCorrector(
  index: PlaceIndex,
): (queryWords: QueryWord[]) => QueryWord[][] {
  const runsByText = mapJoinedWords(index);
  const wordSet = new Set(index.words);
  const sortedTexts = [...runsByText.keys(), ...index.words].sort();

  /** The first indexed word or run that starts with `text`. */
  function findCompletion(text: string): string | undefined {
    const completion = sortedTexts.at(
      findLowerBound(
        sortedTexts.length,
        position => sortedTexts[position] >= text,
      ),
    );
    return completion?.startsWith(text) ? completion : undefined;
  }

  /** The ways to divide `text` into indexed words. */
  function listDivisions(text: string, isLast: boolean): string[][] {
    const isPrefixAllowed = isLast && text.length >= MIN_PREFIX_LENGTH;
    const fullText = (isPrefixAllowed && findCompletion(text)) || text;
    const run = runsByText.get(fullText);

    return [
      ...(run ? [truncateWords(run, text.length)] : []),
      ...(wordSet.has(fullText) ? [[text]] : []),
    ];
  }

  return queryWords =>
    queryWords.flatMap(({ role }, start) =>
      [1, 2].flatMap(wordCount => {
        const texts = queryWords
          .slice(start, start + wordCount)
          .map(({ text }) => text);
        if (
          texts.length < wordCount ||
          texts.some(isNumber) ||
          texts.every(text => STOP_WORDS.has(text))
        ) {
          return [];
        }
        return listDivisions(
          texts.join(''),
          start + wordCount === queryWords.length,
        )
          .filter(division => division.join() !== texts.join())
          .map(division =>
            queryWords.toSpliced(
              start,
              wordCount,
              ...division.map(text => ({ text, role })),
            ),
          );
      }),
    );
}
