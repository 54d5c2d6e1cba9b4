import { lineFixtures } from '../../../../../dev/fixtures/stops';
import { matchLines } from '../matchLines';

it.each([
  ['2', ['2']],
  ['ligne 2', ['2']],
  [' Line 12 ', ['12']],
  ['c 1', ['C1']],
  ['2 rue du Lac', []],
  ['ligne', []],
])('matches "%s" with the lines %j', (text, expectedNames) => {
  const lines = matchLines(Object.values(lineFixtures), text);

  expect(lines.map(line => line.shortName)).toEqual(expectedNames);
});
