import { expect, it } from 'vitest';
import { parsePoints } from '../../sample-region/geometry/path.js';
import { assemblePolygons } from '../polygons.js';

it('joins the ways of a ring whatever their direction', () => {
  const [polygon] = assemblePolygons(
    [parsePoints('0 0, 0 4, 4 4'), parsePoints('0 0, 4 0, 4 4')],
    [],
  );

  expect(polygon.coordinates).toEqual([parsePoints('0 0, 4 0, 4 4, 0 4, 0 0')]);
});

it('drops a ring that the extract cut open', () => {
  expect(assemblePolygons([parsePoints('0 0, 4 0, 4 4, 0 4')], [])).toEqual([]);
});

it('assigns a hole to the ring that contains it', () => {
  const westRing = parsePoints('0 0, 9 0, 0 9, 0 0');
  const eastRing = parsePoints('20 0, 29 0, 20 9, 20 0');
  const hole = parsePoints('1 1, 2 1, 1 2, 1 1');

  const polygons = assemblePolygons([westRing, eastRing], [hole]);

  expect(polygons.map(polygon => polygon.coordinates)).toEqual([
    [eastRing],
    [westRing, hole],
  ]);
});
