import { expect, it } from 'vitest';
import { convertNumberWords } from '../numberWords.js';

it.each([
  ['trente six ponts', '36 ponts'],
  ['vingt et un juin', '21 juin'],
  ['soixante dix sept', '77'],
  ['quatre vingt dix neuf marches', '99 marches'],
  ['mille neuf cent quarante cinq', '1945'],
  ['premier mai', '1 mai'],
  ['twenty one', '21'],
  ['deux trois', '2 3'],
  ['pont neuf', 'pont neuf'],
])('converts "%s" to "%s"', (text, expectedText) => {
  expect(convertNumberWords(text.split(' ')).join(' ')).toBe(expectedText);
});
