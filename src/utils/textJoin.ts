/** A text, or a falsy value that is left out. */
type OptionalText = string | false | null | undefined;

/** "a, b": the parts of one spoken sentence. */
export function joinPhrases(phrases: OptionalText[]): string {
  return phrases.filter(Boolean).join(', ');
}

/** "a. b": the sentences of one accessibility label. */
export function joinSentences(sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join('. ');
}

/** "a · b": the details on one visible line. */
export function joinDetails(details: OptionalText[]): string {
  return details.filter(Boolean).join(' · ');
}
