import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { loadBydgoszczDataset } from '../../../../test/realDatasets.js';
import { readOsmFile } from '../../../feeds/osm/readOsmFile.js';
import { getOrCreate } from '../../../utils/collections.js';
import { isBarrierPassable } from '../build/barrierRules.js';
import { buildStreetGraph } from '../build/buildStreetGraph.js';
import { createStreetRouter } from '../streetRouter.js';
import { getWaySpeeds } from '../build/wayRules.js';

function findPath(router, { from, to }, profile) {
  return router.findPath(
    router.snapCoordinate(from, profile),
    router.snapCoordinate(to, profile),
  );
}

describe('Bydgoszcz', () => {
  let router;
  let queries;

  beforeAll(async () => {
    router = createStreetRouter((await loadBydgoszczDataset()).streetGraph);
    const text = await readFile(
      getFeedDataPath('bydgoszcz/plan-queries.json'),
      'utf8',
    );
    queries = JSON.parse(text).map(query => ({
      from: { lat: query.fromLat, lon: query.fromLon },
      to: { lat: query.toLat, lon: query.toLon },
      peerWalkMeters: query.peerWalkMeters,
    }));
  });

  it('finds every walk within 15 % of peerWalkMeters', () => {
    const ratios = queries.map(
      query =>
        findPath(router, query, 'walk').distanceMeters / query.peerWalkMeters,
    );

    expect(ratios).toHaveLength(300);
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(0.85);
    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.15);
  });

  it('gives steps whose distances are positive and add up to the path', () => {
    for (const query of queries) {
      const { steps, distanceMeters } = findPath(router, query, 'walk');
      const distances = steps.map(step => step.distanceMeters);

      expect(Math.min(...distances)).toBeGreaterThan(0);
      expect(distances.reduce((sum, meters) => sum + meters)).toBe(
        distanceMeters,
      );
    }
  });

  it.each(['walk', 'wheelchair', 'bike', 'car'])(
    'gives the same %s durations in a reverse search as with A*',
    profile => {
      const root = router.snapCoordinate(queries[1].to, profile);
      const targetSet = router.createTargetSet(
        queries.map(({ from }) => from),
        profile,
      );

      const targets = router.findTargets({
        root,
        targetSet,
        direction: 'reverse',
        maxDurationSeconds: Infinity,
      });

      expect(targets).toHaveLength(targetSet.snappedCount);
      for (const { targetIndex, durationSeconds } of targets) {
        const path = router.findPath(targetSet.locations[targetIndex], root);
        expect(path.durationSeconds).toBe(durationSeconds);
      }
    },
  );
});

describe('Helsinki', () => {
  const QUERY_COUNT = 500;
  let walkPaths;
  let wheelchairPaths;
  let stepsSegmentKeys;
  let stepFreeNodeKeys;

  // OpenStreetMap stores 7 decimals, which the graph's points preserve.
  function getNodeKey({ lat, lon }) {
    return `${lat.toFixed(7)},${lon.toFixed(7)}`;
  }

  function listSegmentKeys(coordinates) {
    const keys = coordinates.map(getNodeKey);
    return keys
      .slice(1)
      .map((key, index) => [keys[index], key].sort().join(' '));
  }

  /** Follows the raw ways, so that it depends on neither the graph nor snapping. */
  function listStepFreeNodeKeys(
    { ways, barrierTagsByNodeId },
    startCoordinates,
  ) {
    const neighboursByKey = new Map();
    const isPassable = ({ id }) =>
      isBarrierPassable(barrierTagsByNodeId.get(id) ?? {}, 'wheelchair');

    for (const { tags, nodes } of ways) {
      listSegmentKeys(nodes).forEach((segmentKey, index) => {
        if (
          getWaySpeeds(tags, 'wheelchair').forward > 0 &&
          !stepsSegmentKeys.has(segmentKey) &&
          nodes.slice(index, index + 2).every(isPassable)
        ) {
          const [first, second] = segmentKey.split(' ');
          getOrCreate(neighboursByKey, first, () => []).push(second);
          getOrCreate(neighboursByKey, second, () => []).push(first);
        }
      });
    }

    const keys = new Set(startCoordinates.map(getNodeKey));
    for (const key of keys) {
      neighboursByKey.get(key)?.forEach(neighbour => keys.add(neighbour));
    }
    return keys;
  }

  function takesSteps({ coordinates }) {
    return listSegmentKeys(coordinates).some(key => stepsSegmentKeys.has(key));
  }

  function isStepFreeNode(coordinate) {
    return stepFreeNodeKeys.has(getNodeKey(coordinate));
  }

  beforeAll(async () => {
    const osmData = await readOsmFile(
      getFeedDataPath('helsinki/streets.osm.pbf'),
    );
    const router = createStreetRouter(buildStreetGraph(osmData));
    stepsSegmentKeys = new Set(
      osmData.ways
        .filter(({ tags }) => tags.highway === 'steps')
        .flatMap(({ nodes }) => listSegmentKeys(nodes)),
    );
    stepFreeNodeKeys = listStepFreeNodeKeys(
      osmData,
      osmData.ways.find(({ tags }) => tags.name === 'Aleksanterinkatu').nodes,
    );

    const addresses = osmData.addresses.filter(address =>
      router.snapCoordinate(address, 'wheelchair'),
    );
    const queries = Array.from({ length: QUERY_COUNT }, (_, index) => ({
      from: addresses[(index * 7919) % addresses.length],
      to: addresses[(index * 104_729 + 1) % addresses.length],
    }));
    walkPaths = queries.map(query => findPath(router, query, 'walk'));
    wheelchairPaths = queries.map(query =>
      findPath(router, query, 'wheelchair'),
    );
  });

  it('takes steps on many walks', () => {
    expect(walkPaths.filter(takesSteps).length).toBeGreaterThan(100);
  });

  it('never takes steps without naming them, from door to door', () => {
    const paths = [...walkPaths, ...wheelchairPaths].filter(
      ({ obstacles }) => !obstacles.some(({ kind }) => kind === 'steps'),
    );

    expect(paths.filter(takesSteps)).toHaveLength(0);
  });

  it('never takes steps with a wheelchair between doors that can be reached without', () => {
    const paths = wheelchairPaths.filter(({ coordinates }) =>
      [coordinates[0], coordinates.at(-1)].every(isStepFreeNode),
    );

    expect(paths.length).toBeGreaterThan(20);
    expect(paths.flatMap(path => path.obstacles)).toEqual([]);
    expect(paths.filter(takesSteps)).toHaveLength(0);
  });

  it('takes steps with a wheelchair only to join or leave the step-free streets', () => {
    const middleParts = wheelchairPaths.map(({ coordinates }) => ({
      coordinates: coordinates.slice(
        coordinates.findIndex(isStepFreeNode),
        coordinates.findLastIndex(isStepFreeNode) + 1,
      ),
    }));

    expect(middleParts.filter(takesSteps)).toHaveLength(0);
  });
});
