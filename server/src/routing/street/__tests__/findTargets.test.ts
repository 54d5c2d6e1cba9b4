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

function findTargets(
  { profile = 'walk', rootLabel = 'r', ...options } = {},
  search = map.router.createSearch(),
) {
  return search.findTargets({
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

function formatTargets({ targets }) {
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
  const tree = findTargets({ profile: 'bike', direction: 'reverse' });

  expect(formatTargets(tree)).toBe('z 500, y 1200, x 1600');
});

it('omits targets beyond maxDurationSeconds', () => {
  expect(formatTargets(findTargets({ maxDurationSeconds: 400 }))).toBe(
    'x 200, z 500',
  );
});

it('keeps the nearest maxTargetCount targets', () => {
  expect(formatTargets(findTargets({ maxTargetCount: 1 }))).toBe('x 200');
});

it('gives the path of a reverse search in travel order', () => {
  const tree = findTargets({ profile: 'bike', direction: 'reverse' });

  expect(map.formatLabels(tree.getPath(1).coordinates)).toBe('yCDAr');
});

it('keeps a tree readable while the router finds another path', () => {
  const tree = findTargets();

  map.findPath('C', 'A');

  expect(map.formatLabels(tree.getPath(2).coordinates)).toBe('rADz');
});

it('carries nothing over from the previous search', () => {
  const search = map.router.createSearch();
  findTargets({ rootLabel: 'C' }, search);

  expect(formatTargets(findTargets({}, search))).toBe('x 200, z 500, y 600');
});

it('refuses to read a tree after its search has run again', () => {
  const search = map.router.createSearch();
  const tree = findTargets({}, search);

  findTargets({}, search);

  expect(() => tree.getPath(0)).toThrow('SearchTree is stale');
});
