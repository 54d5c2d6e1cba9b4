import { describe, expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';
import { computeFootpaths } from '../footpaths.js';
import { findObstacleKind } from '../obstacles.js';

const STEPS = { highway: 'steps' };
const FOOTWAY = { highway: 'footway' };

function describePath(map, from, to, profile = 'wheelchair') {
  const { coordinates, obstacles } = map.findPath(from, to, profile);
  return { labels: map.formatLabels(coordinates), obstacles };
}

it.each([
  [STEPS, 'steps'],
  [{ kerb: 'raised' }, 'raisedKerb'],
  [{ incline: '-12%' }, 'steepIncline'],
  [{ barrier: 'turnstile' }, 'barrier'],
  [{ barrier: 'gate', wheelchair: 'no' }, 'barrier'],
  [{ ...FOOTWAY, wheelchair: 'no' }, 'other'],
  [{ ...FOOTWAY, incline: '8%' }, null],
])('reads %j as the obstacle %s', (tags, expectedKind) => {
  expect(findObstacleKind(tags)).toBe(expectedKind);
});

describe('a wheelchair path to a point behind obstacles', () => {
  const parseHillMap = tagsByLabels =>
    parseStreetMap(
      `
          P-Q-R
          S
      A---B-----------C
      `,
      {
        ABC: {},
        BS: FOOTWAY,
        SP: FOOTWAY,
        PQ: FOOTWAY,
        QR: FOOTWAY,
        ...tagsByLabels,
      },
      40,
    );

  it('follows the steps and names them as one obstacle', () => {
    const map = parseHillMap({ BS: STEPS, SP: STEPS });

    expect(describePath(map, 'A', 'R')).toEqual({
      labels: 'ABSPQR',
      obstacles: [{ kind: 'steps', lengthMeters: 80 }],
    });
  });

  it('names the obstacles in travel order', () => {
    const map = parseHillMap({ S: { kerb: 'raised' }, PQ: { incline: '12%' } });

    expect(describePath(map, 'R', 'A').obstacles).toEqual([
      { kind: 'steepIncline', lengthMeters: 80 },
      { kind: 'raisedKerb', lengthMeters: null },
    ]);
  });

  it('has no obstacle from another point behind the same steps', () => {
    const map = parseHillMap({ BS: STEPS });

    expect(describePath(map, 'P', 'R')).toEqual({
      labels: 'PQR',
      obstacles: [],
    });
  });

  it('passes only the obstacle between two points behind the same steps', () => {
    const map = parseHillMap({ BS: STEPS, Q: { barrier: 'stile' } });

    expect(describePath(map, 'P', 'R')).toEqual({
      labels: 'PQR',
      obstacles: [{ kind: 'barrier', lengthMeters: null }],
    });
  });

  it.each([
    ['private steps', { access: 'private' }],
    ['covered steps', { tunnel: 'yes' }],
  ])('names %s, which nothing snaps to', (_description, tags) => {
    const map = parseStreetMap(
      `
        P
      A-B-C
      `,
      { ABC: {}, BP: { ...STEPS, ...tags } },
      10,
    );

    expect(describePath(map, 'A', 'P').obstacles).toEqual([
      { kind: 'steps', lengthMeters: 10 },
    ]);
  });

  it('names a stile at the end of the path', () => {
    const map = parseStreetMap('A-B-X p', {
      AB: {},
      BX: FOOTWAY,
      X: { barrier: 'stile' },
    });

    expect(describePath(map, 'A', 'p').obstacles).toEqual([
      { kind: 'barrier', lengthMeters: null },
    ]);
  });
});

it('goes straight between two points on one steep street', () => {
  const map = parseStreetMap('A-B---p-q-C', { AB: {}, BC: { incline: '12%' } });

  expect(describePath(map, 'p', 'q')).toEqual({
    labels: 'pq',
    obstacles: [{ kind: 'steepIncline', lengthMeters: 200 }],
  });
});

it('links a point that is about as near to the street as to steps to the street', () => {
  const map = parseStreetMap(
    `
      T
        p


    A-B--------C
    `,
    { ABC: {}, BT: STEPS },
    1,
  );

  expect(describePath(map, 'p', 'C').obstacles).toEqual([]);
});

it('names the obstacles of an ordinary walk', () => {
  const map = parseStreetMap('A-X-B', { AXB: {}, X: { kerb: 'raised' } });

  expect(describePath(map, 'A', 'B', 'walk').obstacles).toEqual([
    { kind: 'raisedKerb', lengthMeters: null },
  ]);
});

it('gives no step-free footpath to or from a stop at the top of steps', () => {
  const map = parseStreetMap('A-B-P', { AB: {}, BP: STEPS }, 10);
  const stops = ['A', 'P'].map(map.getCoordinate);

  expect(computeFootpaths(map.router, stops, 'wheelchair', 500)).toEqual([]);
});
