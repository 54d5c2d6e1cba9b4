import { expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';

const TARGET_LABELS = ['x', 'y', 'z', 'w'];

const map = parseStreetMap(
  `
  A-r-x--B        w
  |      y
  Dz-----C
  `,
  { AB: { oneway: 'yes' }, BC: { oneway: 'yes' }, CDA: { oneway: 'yes' } },
);

function findTargets({ profile = 'walk', rootLabel = 'r', ...options } = {}) {
  return map.router.findTargets({
    root: map.snapLabel(rootLabel, profile),
    targetSet: map.router.createTargetSet(
      TARGET_LABELS.map(map.getCoordinate),
      profile,
    ),
    direction: 'forward',
    maxDurationSeconds: Infinity,
    ...options,
  });
}

function formatTargets(targets) {
  return targets
    .map(
      ({ targetIndex, distanceMeters }) =>
        `${TARGET_LABELS[targetIndex]} ${distanceMeters}`,
    )
    .join(', ');
}

it('lists each snapped target once, nearest first', () => {
  expect(formatTargets(findTargets())).toBe('x 200, z 500, y 600');
});

it('follows one-way streets away from the root in a forward search', () => {
  expect(formatTargets(findTargets({ profile: 'bike' }))).toBe(
    'x 200, y 600, z 1300',
  );
});

it('follows one-way streets towards the root in a reverse search', () => {
  const targets = findTargets({ profile: 'bike', direction: 'reverse' });

  expect(formatTargets(targets)).toBe('z 500, y 1200, x 1600');
});

it('omits targets beyond maxDurationSeconds', () => {
  expect(formatTargets(findTargets({ maxDurationSeconds: 400 }))).toBe(
    'x 200, z 500',
  );
});

it('keeps the nearest maxTargetCount targets', () => {
  expect(formatTargets(findTargets({ maxTargetCount: 1 }))).toBe('x 200');
});

it('carries nothing over from the previous search', () => {
  findTargets({ rootLabel: 'C' });

  expect(formatTargets(findTargets())).toBe('x 200, z 500, y 600');
});
