import { describe, expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';

const LINE = 'A---------B';
const RAMP = ({ x }) => 200 + 0.06 * x;

function getSeconds(map, from, to, profile) {
  return map.findPath(from, to, profile).durationSeconds;
}

describe('a steady slope of 6 % over 1 km', () => {
  const level = parseStreetMap(LINE, { AB: {} });
  const hill = parseStreetMap(LINE, { AB: {} }, 100, RAMP);

  it.each(['walk', 'wheelchair', 'bike', 'electricBike'])(
    'slows %s uphill',
    profile => {
      expect(getSeconds(hill, 'A', 'B', profile)).toBeGreaterThan(
        1.25 * getSeconds(level, 'A', 'B', profile),
      );
    },
  );

  it('speeds up a bike downhill', () => {
    expect(getSeconds(hill, 'B', 'A', 'bike')).toBeLessThan(
      0.7 * getSeconds(level, 'B', 'A', 'bike'),
    );
  });

  it('slows an electric bike less than a bike', () => {
    expect(getSeconds(hill, 'A', 'B', 'electricBike')).toBeLessThan(
      0.6 * getSeconds(hill, 'A', 'B', 'bike'),
    );
  });

  it('does not slow a car', () => {
    expect(getSeconds(hill, 'A', 'B', 'car')).toBe(
      getSeconds(level, 'A', 'B', 'car'),
    );
  });

  it('is an ascent one way and a descent the other', () => {
    const uphill = hill.findPath('A', 'B').elevation;

    expect(Math.abs(uphill.ascentMeters - 60)).toBeLessThan(10);
    expect(hill.findPath('B', 'A').elevation).toEqual({
      ascentMeters: 0,
      descentMeters: uphill.ascentMeters,
      profile: uphill.profile.toReversed(),
    });
  });

  it('is no obstacle', () => {
    expect(hill.findPath('A', 'B', 'wheelchair').obstacles).toEqual([]);
  });
});

describe('unknown elevation', () => {
  it.each([
    ['without a model', undefined],
    ['beyond the model', ({ x }) => (x > 500 ? NaN : 200)],
  ])('is level ground with no climb reported, %s', (_, getElevation) => {
    const path = parseStreetMap(LINE, { AB: {} }, 100, getElevation).findPath(
      'A',
      'B',
    );

    expect([path.durationSeconds, path.elevation]).toEqual([741, null]);
  });
});

describe('smoothing', () => {
  it.each([
    ['a bridge over a gorge', { bridge: 'yes' }, -80],
    ['a tunnel under a hill', { tunnel: 'yes' }, 80],
  ])('finds no climb on %s', (_, tags, heightMeters) => {
    const map = parseStreetMap(
      'A--B---C--D',
      { AB: {}, BC: tags, CD: {} },
      100,
      ({ x }) => (x > 310 && x < 690 ? 200 + heightMeters : 200),
    );

    expect(map.findPath('A', 'D').elevation.ascentMeters).toBe(0);
  });

  it('finds no climb in the noise of a level street', () => {
    const map = parseStreetMap(
      LINE,
      { AB: {} },
      100,
      ({ x }) => 200 + 4 * Math.sin(x / 15),
    );

    expect(map.findPath('A', 'B').elevation.ascentMeters).toBeLessThan(3);
  });
});

describe('a hill of 12 % between two points', () => {
  const drawing = ['A-------B', '|       |', 'C-------D'].join('\n');
  const getElevation = ({ x, y }) =>
    y < -1 ? 200 : 248 - 0.12 * Math.abs(x - 400);
  const withDetour = parseStreetMap(
    drawing,
    { AB: {}, ACDB: {} },
    100,
    getElevation,
  );

  it.each([
    ['walk', 'AB'],
    ['electricBike', 'AB'],
    ['wheelchair', 'ACDB'],
  ])('is passed by %s along %s', (profile, expectedLabels) => {
    const { coordinates } = withDetour.findPath('A', 'B', profile);

    expect(withDetour.formatLabels(coordinates)).toBe(expectedLabels);
  });

  it('is not taken by a wheelchair to meet a duration limit', () => {
    const { router, snapLabel } = withDetour;
    const [from, to] = ['A', 'B'].map(label => snapLabel(label, 'wheelchair'));
    const { durationSeconds } = router.findPath(from, to);

    expect(router.findPath(from, to, durationSeconds - 1)).toBeNull();
  });

  it('is named when a wheelchair has no detour', () => {
    const map = parseStreetMap(drawing, { AB: {} }, 100, getElevation);

    expect(map.findPath('A', 'B', 'wheelchair')).toMatchObject({
      obstacles: [{ kind: 'steepIncline', lengthMeters: expect.any(Number) }],
      slopePenaltySeconds: expect.any(Number),
    });
  });
});

it('takes a bike round a hill', () => {
  const map = parseStreetMap(
    'A---------B\nC---------D',
    { AB: {}, ACDB: {} },
    100,
    ({ x, y }) => (y < -1 ? 200 : 240 - 0.08 * Math.abs(x - 500)),
  );

  expect(map.formatLabels(map.findPath('A', 'B', 'bike').coordinates)).toBe(
    'ACDB',
  );
});

describe('a bike beside a main road', () => {
  const drawing = 'A---------B\nC---------D';

  it.each(['cycleway', 'residential'])(
    'takes a longer %s, and reports its real duration',
    highway => {
      const map = parseStreetMap(drawing, {
        AB: { highway: 'primary' },
        ACDB: { highway },
      });

      expect(map.findPath('A', 'B', 'bike')).toMatchObject({
        distanceMeters: 1200,
        durationSeconds: 267,
      });
    },
  );

  it('stays on a main road that has a cycle track', () => {
    const map = parseStreetMap(drawing, {
      AB: { highway: 'primary', cycleway: 'track' },
      ACDB: {},
    });

    expect(map.findPath('A', 'B', 'bike').distanceMeters).toBe(1000);
  });
});
