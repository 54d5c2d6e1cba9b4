import { expect, it } from 'vitest';
import {
  getGridCoordinate,
  parseStreetMap,
} from '../../../../test/streetFixtures.js';
import { buildStreetGraph } from '../build/buildStreetGraph.js';
import { createStreetRouter } from '../streetRouter.js';

const AREA = { highway: 'pedestrian', area: 'yes' };
const SQUARE = ['A B', ' E ', 'D C'].join('\n');

it.each(['walk', 'wheelchair'])(
  'crosses a square diagonally by %s',
  profile => {
    const map = parseStreetMap(SQUARE, { ABCDA: AREA });

    expect(map.findPath('A', 'C', profile).distanceMeters).toBe(283);
  },
);

it('follows a pedestrian street that only loops', () => {
  const map = parseStreetMap(SQUARE, {
    ABCDA: { highway: 'pedestrian' },
    BE: {},
  });

  expect(map.findPath('A', 'C').distanceMeters).toBe(400);
});

it('follows the outline of a square that has steps in it', () => {
  const map = parseStreetMap(SQUARE, { ABCDA: AREA, BE: { highway: 'steps' } });

  expect(map.findPath('A', 'C', 'wheelchair').distanceMeters).toBe(400);
});

it('stays within an L-shaped area', () => {
  const map = parseStreetMap(['AB  ', '    ', ' C D', 'F  E'].join('\n'), {
    ABCDEFA: AREA,
  });

  expect(map.formatLabels(map.findPath('A', 'E').coordinates)).toBe('ACE');
});

it('goes round the hole of a multipolygon', () => {
  const buildRing = (firstId, min, max) =>
    [
      [min, min],
      [max, min],
      [max, max],
      [min, max],
      [min, min],
    ].map(([east, north], index) => ({
      id: firstId + (index % 4),
      ...getGridCoordinate(east, north),
    }));
  const outer = buildRing(0, 0, 200);
  const router = createStreetRouter(
    buildStreetGraph({
      ways: [],
      multipolygons: [
        {
          tags: { highway: 'pedestrian' },
          outlines: [outer.slice(0, 3), outer.slice(2), buildRing(10, 50, 150)],
        },
      ],
      barrierTagsByNodeId: new Map(),
    }),
  );

  const path = router.findPath(
    router.snapCoordinate(outer[0], 'walk'),
    router.snapCoordinate(outer[2], 'walk'),
  );

  expect(path.distanceMeters).toBe(316);
});
