/** The French and English words for each value. */
const WORDS_BY_VALUE = {
  1: 'un une premier premiere one first',
  2: 'deux two',
  3: 'trois three',
  4: 'quatre four',
  5: 'cinq five',
  6: 'six',
  7: 'sept seven',
  8: 'huit eight',
  9: 'neuf nine',
  10: 'dix ten',
  11: 'onze eleven',
  12: 'douze twelve',
  13: 'treize thirteen',
  14: 'quatorze fourteen',
  15: 'quinze fifteen',
  16: 'seize sixteen',
  17: 'seventeen',
  18: 'eighteen',
  19: 'nineteen',
  20: 'vingt vingts twenty',
  30: 'trente thirty',
  40: 'quarante forty',
  50: 'cinquante fifty',
  60: 'soixante sixty',
  70: 'septante seventy',
  80: 'huitante eighty',
  90: 'nonante ninety',
  100: 'cent cents hundred',
  1000: 'mille thousand',
};

const VALUES_BY_WORD = new Map(
  Object.entries(WORDS_BY_VALUE).flatMap(([value, words]) =>
    words.split(' ').map(word => [word, Number(value)]),
  ),
);

/** The number that `value` continues `number` to, or null when it starts another, as in `deux trois`. */
function appendValue(number: number, value: number): number | null {
  // `quatre-vingts`, `deux cents` and `trois mille` multiply.
  const factor = number % (value === 20 ? 100 : 1000);
  if (
    value === 20 ? factor === 4 : value >= 100 && factor > 0 && factor < value
  ) {
    return number - factor + factor * value;
  }
  return number % 10 === 0 && value < number ? number + value : null;
}

/** Writes numbers in digits: `trente six ponts` gives `36 ponts`. */
export function convertNumberWords(words: string[]): string[] {
  const parts: (string | number)[] = [];

  words.forEach((word, index) => {
    const previous = parts.at(-1);
    const isAfterNumber = typeof previous === 'number';
    const value = VALUES_BY_WORD.get(word);
    const continued =
      isAfterNumber && value ? appendValue(previous, value) : null;
    const isLink =
      isAfterNumber &&
      word === 'et' &&
      /^(une?|onze)$/.test(words[index + 1] ?? '');
    // A final `neuf` means new, as in `Pont Neuf`.
    const isAdjective = word === 'neuf' && index === words.length - 1;

    if (continued !== null) {
      parts[parts.length - 1] = continued;
    } else if (!isLink) {
      parts.push(isAdjective ? word : (value ?? word));
    }
  });
  return parts.map(String);
}
