import { describe, expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';

describe('on a block with one one-way side', () => {
  const map = parseStreetMap(
    `
      s
    A-p--q-B
    D------C
    `,
    { AB: { oneway: 'yes' }, BCD: {}, DA: {} },
  );

  it('travels only the part of an edge between two points on it', () => {
    expect(map.findPath('p', 'q', 'bike')).toMatchObject({
      distanceMeters: 300,
      durationSeconds: 67,
    });
  });

  it('walks against the one-way direction', () => {
    expect(map.findPath('q', 'p')).toMatchObject({
      distanceMeters: 300,
      durationSeconds: 222,
    });
  });

  it('drives around the block to an earlier point of the same edge', () => {
    const path = map.findPath('q', 'p', 'car');

    expect(map.formatLabels(path.coordinates)).toBe('qBCDAp');
  });

  it('leaves a junction by any of its edges', () => {
    expect(map.findPath('A', 'D', 'car').distanceMeters).toBe(100);
  });

  it('covers the link to the street at walking speed', () => {
    expect(map.findPath('s', 'q', 'bike')).toMatchObject({
      distanceMeters: 400,
      durationSeconds: 141,
    });
  });

  it('starts the geometry at the requested coordinate', () => {
    expect(map.formatLabels(map.findPath('s', 'q').coordinates)).toBe('spq');
  });

  it('gives an empty path between equal coordinates', () => {
    expect(map.findPath('s', 's')).toMatchObject({
      distanceMeters: 0,
      durationSeconds: 0,
      steps: [],
    });
  });

  it('returns a path that takes exactly maxDurationSeconds', () => {
    const path = map.router.findPath(
      map.snapLabel('p'),
      map.snapLabel('D'),
      222,
    );

    expect(path.durationSeconds).toBe(222);
  });

  it('returns null when the path exceeds maxDurationSeconds', () => {
    expect(
      map.router.findPath(map.snapLabel('p'), map.snapLabel('D'), 221),
    ).toBeNull();
  });
});

describe('with a shortcut and a detour', () => {
  function parseShortcutMap(shortcutTags, otherWays = {}) {
    return parseStreetMap(
      `
      A-B
      | |
      C-D
      `,
      { AB: shortcutTags, ACDB: {}, ...otherWays },
    );
  }

  it('walks up steps', () => {
    expect(
      parseShortcutMap({ highway: 'steps' }).findPath('A', 'B').distanceMeters,
    ).toBe(200);
  });

  it('takes a wheelchair around steps', () => {
    expect(
      parseShortcutMap({ highway: 'steps' }).findPath('A', 'B', 'wheelchair'),
    ).toMatchObject({
      distanceMeters: 600,
      durationSeconds: 600,
    });
  });

  it('takes a wheelchair around steps that are drawn on top of a footway', () => {
    const map = parseShortcutMap(
      { highway: 'footway' },
      { BA: { highway: 'steps' } },
    );

    expect(map.findPath('A', 'B', 'wheelchair').distanceMeters).toBe(600);
  });

  it('cycles the detour when that is faster than pushing the bike', () => {
    expect(
      parseShortcutMap({ bicycle: 'dismount' }).findPath('A', 'B', 'bike')
        .distanceMeters,
    ).toBe(600);
  });
});
