import { describe, expect, it } from 'vitest';
import { getWaySpeeds } from '../build/wayRules.js';

const PROFILES = ['walk', 'wheelchair', 'bike', 'car'];

function listOpenProfiles(tags, direction = 'forward') {
  return PROFILES.filter(
    profile => getWaySpeeds(tags, profile)[direction] > 0,
  ).join(' ');
}

describe('default access', () => {
  it.each([
    [{ highway: 'residential' }, 'walk wheelchair bike car'],
    [{ highway: 'motorway' }, 'car'],
    [{ highway: 'trunk', motorroad: 'yes' }, 'car'],
    [{ highway: 'cycleway' }, 'walk wheelchair bike'],
    [{ railway: 'platform' }, 'walk wheelchair bike'],
    [{ highway: 'steps' }, 'walk'],
    [{ highway: 'proposed' }, ''],
    [{ highway: 'construction', foot: 'yes' }, ''],
  ])('opens %j to "%s"', (tags, expectedProfiles) => {
    expect(listOpenProfiles(tags)).toBe(expectedProfiles);
  });
});

describe('access tags', () => {
  it.each([
    [{ access: 'private' }, ''],
    [{ access: 'no', foot: 'yes' }, 'walk wheelchair'],
    [{ access: 'yes', foot: 'no' }, 'bike car'],
    [{ vehicle: 'no', bicycle: 'designated' }, 'walk wheelchair bike'],
    [{ motor_vehicle: 'agricultural;forestry' }, 'walk wheelchair bike'],
    [{ access: 'destination' }, 'walk wheelchair bike car'],
  ])('opens a service road with %j to "%s"', (tags, expectedProfiles) => {
    expect(listOpenProfiles({ highway: 'service', ...tags })).toBe(
      expectedProfiles,
    );
  });

  it('does not open a footway to cars with access=yes', () => {
    expect(listOpenProfiles({ highway: 'footway', access: 'yes' })).toBe(
      'walk wheelchair bike',
    );
  });
});

describe('one-way rules', () => {
  it.each([
    [{ oneway: 'yes' }, 'walk wheelchair'],
    [{ junction: 'roundabout' }, 'walk wheelchair'],
    [{ oneway: 'yes', 'oneway:bicycle': 'no' }, 'walk wheelchair bike'],
    [{ oneway: 'yes', cycleway: 'opposite_lane' }, 'walk wheelchair bike'],
    [{ oneway: '-1' }, 'walk wheelchair bike car'],
  ])('opens the backward direction of %j to "%s"', (tags, expectedProfiles) => {
    expect(listOpenProfiles({ highway: 'tertiary', ...tags }, 'backward')).toBe(
      expectedProfiles,
    );
  });

  it('closes the forward direction of oneway=-1 to vehicles', () => {
    expect(listOpenProfiles({ highway: 'tertiary', oneway: '-1' })).toBe(
      'walk wheelchair',
    );
  });
});

describe('wheelchair', () => {
  it.each([
    [{ incline: '8%' }, 1],
    [{ incline: 'up' }, 1],
    [{ incline: '8,5 %' }, 0],
    [{ incline: '-12%' }, 0],
    [{ incline: '6°' }, 0],
    [{ wheelchair: 'no' }, 0],
    [{ highway: 'steps', wheelchair: 'yes' }, 0],
  ])('travels a footway with %j at %d m/s', (tags, expectedSpeed) => {
    expect(
      getWaySpeeds({ highway: 'footway', ...tags }, 'wheelchair').forward,
    ).toBe(expectedSpeed);
  });
});

describe('bike', () => {
  it.each([
    [{ highway: 'cycleway' }, 4.5],
    [{ highway: 'cycleway', bicycle: 'dismount' }, 1.35],
    [{ highway: 'footway' }, 1.35],
    [{ highway: 'footway', bicycle: 'yes' }, 4.5],
    [{ highway: 'footway', bicycle: 'no' }, 0],
  ])('travels %j at %d m/s', (tags, expectedSpeed) => {
    expect(getWaySpeeds(tags, 'bike').forward).toBe(expectedSpeed);
  });
});

describe('car', () => {
  it.each([
    ['90', 17.5],
    ['FR:urban', 9.72],
    ['FR:zone30', 5.83],
    ['20 mph', 6.26],
    ['signals', 13.61],
    ['0', 13.61],
  ])(
    'travels a primary road with maxspeed=%s at %d m/s',
    (maxspeed, expectedSpeed) => {
      expect(
        getWaySpeeds({ highway: 'primary', maxspeed }, 'car').forward,
      ).toBeCloseTo(expectedSpeed);
    },
  );
});
