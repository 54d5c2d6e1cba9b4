import { expect, it } from 'vitest';
import {
  createGridRouter,
  getGridCoordinate,
  parseStreetMap,
} from '../../../../test/streetFixtures.js';

const gridRouter = createGridRouter({
  columnCount: 2,
  rowCount: 2,
  spacingMeters: 1000,
});

it('snaps to the nearest point of an edge, not to a node', () => {
  const location = gridRouter.snapCoordinate(
    getGridCoordinate(400, -30),
    'walk',
  );

  expect(location).toMatchObject({
    offsetMeters: expect.closeTo(400, 0),
    snapDistanceMeters: expect.closeTo(30, 0),
  });
});

it('does not snap a coordinate more than 500 m from every edge', () => {
  expect(
    gridRouter.snapCoordinate(getGridCoordinate(400, -501), 'walk'),
  ).toBeNull();
});

it('does not snap a target more than 200 m from every edge', () => {
  const coordinates = [
    getGridCoordinate(400, -199),
    getGridCoordinate(400, -201),
  ];

  const { locations } = gridRouter.createTargetSet(coordinates, 'walk');

  expect(locations.map(location => location !== null)).toEqual([true, false]);
});

it('prefers a near edge to one whose bounding box contains the coordinate', () => {
  const map = parseStreetMap(
    `
    A-------B
    |       |
    |       |
    |p      |
    D       C
    `,
    { ABC: {}, AD: {} },
  );

  expect(map.snapLabel('p').snapDistanceMeters).toBeCloseTo(100, 0);
});

it('skips an isolated footbridge', () => {
  const map = parseStreetMap(
    `
    X-p-Y
    A-B-C
    `,
    { XY: { highway: 'footway' }, AB: {}, BC: {} },
  );

  expect(map.snapLabel('p').snapDistanceMeters).toBeCloseTo(100, 0);
});

it.each([
  ['a one-way street that cannot be left', { oneway: 'yes' }],
  ['a one-way street that cannot be reached', { oneway: '-1' }],
  ['a footway', { highway: 'footway' }],
  ['a tunnel', { tunnel: 'yes' }],
  ['a motor road', { motorroad: 'yes' }],
])('does not snap a car to %s', (_description, tags) => {
  const map = parseStreetMap('A---B-p-X', { AB: {}, BX: tags });

  expect(map.snapLabel('p', 'car').snapDistanceMeters).toBeCloseTo(200, 0);
});

it('does not snap a profile that has no edge', () => {
  const map = parseStreetMap('A-B', { AB: { highway: 'footway' } });

  expect(map.router.snapCoordinate(map.getCoordinate('A'), 'car')).toBeNull();
});
