import { groupBy } from '../utils/collections.js';
import { createWordMatcher, MIN_TYPO_LENGTH } from './wordMatcher.js';
import { ABBREVIATIONS } from './words.js';

/** The indexed words that a word of the query may stand for. */
export interface WordMatches {
  wordIndexes: number[];
  /** By word index; Infinity for a word that does not match. */
  wordPenalties: Float32Array;
}

/** A word of the query, matched against every word of the index. */
export interface QueryTerm extends WordMatches {
  text: string;
  isLast: boolean;
  /** False for a term that may only confirm a place which other terms found. */
  canNamePlace: boolean;
  /** True when a place that lacks the term is a last resort. */
  isRequired: boolean;
  /** The penalty for a place that has the term in its address or locality. */
  contextPenalty: number;
  /** The penalty for a place that lacks the term. */
  skipPenalty: number;
}

/** Returns a function that matches a word of a query against `words`. Only the last may be unfinished. */
export function createVocabularyMatcher(
  words: string[],
): (text: string, isLast: boolean) => WordMatches {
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

  return (text, isLast) => {
    const matchWord = createWordMatcher(text, isLast);
    const wordPenalties = new Float32Array(words.length).fill(Infinity);
    const wordIndexes = new Set<number>();

    function addMatch(wordIndex: number | undefined, penalty: number): void {
      if (wordIndex !== undefined && penalty < wordPenalties[wordIndex]) {
        wordPenalties[wordIndex] = penalty;
        wordIndexes.add(wordIndex);
      }
    }

    for (const wordIndex of listSimilarWordIndexes(text)) {
      addMatch(wordIndex, matchWord(words[wordIndex]));
    }
    // Either the query or the indexed name may be the abbreviated one.
    for (const expansion of ABBREVIATIONS.get(text) ?? []) {
      addMatch(indexesByWord.get(expansion), 0);
    }
    for (const [abbreviation, expansions] of ABBREVIATIONS) {
      addMatch(
        indexesByWord.get(abbreviation),
        Math.min(...expansions.map(matchWord)),
      );
    }
    return { wordIndexes: [...wordIndexes], wordPenalties };
  };
}
