import { describe, expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';
import { isBarrierPassable } from '../build/barrierRules.js';

describe('isBarrierPassable', () => {
  it.each([
    [{ barrier: 'gate' }, 'walk wheelchair bike car'],
    [{ barrier: 'gate', locked: 'yes' }, ''],
    [{ barrier: 'gate', access: 'private' }, ''],
    [{ barrier: 'gate', access: 'private', foot: 'yes' }, 'walk wheelchair'],
    [{ barrier: 'bollard' }, 'walk wheelchair bike'],
    [{ barrier: 'bollard', motorcar: 'yes' }, 'walk wheelchair bike car'],
    [{ barrier: 'stile', foot: 'yes' }, 'walk'],
    [{ barrier: 'wall' }, ''],
    [{ barrier: 'kerb', kerb: 'lowered' }, 'walk wheelchair bike car'],
    [{ kerb: 'raised' }, 'walk bike car'],
    [{ barrier: 'kerb', 'kerb:height': '12 cm' }, 'walk bike car'],
    [{ barrier: 'kerb', 'kerb:height': '2 cm' }, 'walk wheelchair bike car'],
  ])('opens %j to "%s"', (tags, expectedProfiles) => {
    const profiles = ['walk', 'wheelchair', 'bike', 'car'].filter(profile =>
      isBarrierPassable(tags, profile),
    );

    expect(profiles.join(' ')).toBe(expectedProfiles);
  });
});

describe('a barrier node', () => {
  function parseBarrierMap(barrierTags) {
    return parseStreetMap(
      `
      A-p-X-q-B
      C-------D
      `,
      { AXB: {}, AC: {}, CDB: {}, X: barrierTags },
    );
  }

  it('is passed by a profile that it does not block', () => {
    const map = parseBarrierMap({ barrier: 'bollard' });

    expect(map.findPath('A', 'B', 'bike').distanceMeters).toBe(800);
  });

  it('sends a wheelchair around a raised kerb', () => {
    const map = parseBarrierMap({ kerb: 'raised' });

    expect(map.findPath('A', 'B', 'wheelchair').distanceMeters).toBe(1000);
  });

  it('separates two points on the edges that meet at it', () => {
    const map = parseBarrierMap({ barrier: 'bollard' });

    expect(map.findPath('p', 'q', 'car').distanceMeters).toBe(1400);
  });
});
