/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS = new Map([
  ['æ', 'ae'],
  ['đ', 'd'],
  ['ł', 'l'],
  ['ø', 'o'],
  ['œ', 'oe'],
  ['ß', 'ss'],
]);

export const ABBREVIATIONS = new Map([
  ['al', ['aleja']],
  ['all', ['allee']],
  ['av', ['avenue']],
  ['ave', ['avenue']],
  ['bd', ['boulevard']],
  ['blvd', ['boulevard']],
  ['ch', ['chemin']],
  ['che', ['chemin']],
  ['chem', ['chemin']],
  ['ctre', ['centre']],
  ['dr', ['docteur']],
  ['fbg', ['faubourg']],
  ['gal', ['general']],
  ['gd', ['grand']],
  ['imp', ['impasse']],
  ['mt', ['mont']],
  ['pdt', ['president']],
  ['pl', ['plac', 'place']],
  ['r', ['rue']],
  ['rte', ['route']],
  ['sq', ['square']],
  ['st', ['saint']],
  ['ste', ['sainte']],
  ['ul', ['ulica']],
]);

/** Words that users add or omit freely. Polish street names are mapped without `ulica`. */
export const STOP_WORDS = new Set(
  'a au aux d de des du eme en er ere et l la le les s sur ul ulica'.split(' '),
);

/** Users often omit these, or use the wrong one. */
export const STREET_TYPE_WORDS = new Set(
  'aleja allee avenue boulevard chemin impasse montee place quai route rue'.split(
    ' ',
  ),
);

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** True for a street type or its abbreviation. */
export function isStreetType(word: string): boolean {
  return [word, ...(ABBREVIATIONS.get(word) ?? [])].some(form =>
    STREET_TYPE_WORDS.has(form),
  );
}

/** Splits text into lower-case words without accents. `12bis` gives `12` and `bis`. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\p{Lm}/gu, ' ')
    .replace(
      /\P{ASCII}/gu,
      letter => LETTER_REPLACEMENTS.get(letter) ?? letter,
    );

  return foldedText.match(/\p{L}+|\d+/gu) ?? [];
}

/** Equal for two spellings of one name, such as `La Biolle` and `BIOLLE`. */
export function getNameKey(name: string): string {
  return splitWords(name)
    .filter(
      (word, index, words) =>
        !STOP_WORDS.has(word) || index === words.length - 1,
    )
    .join('-');
}
