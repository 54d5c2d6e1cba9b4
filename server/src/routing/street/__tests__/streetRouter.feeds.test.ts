import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { readOsmFile } from '../../../feeds/osm/readOsmFile.js';
import { buildStreetGraph } from '../buildStreetGraph.js';
import { createStreetRouter } from '../streetRouter.js';

async function loadStreets(city) {
  const osmData = await readOsmFile(getFeedDataPath(`${city}/streets.osm.pbf`));
  return { osmData, router: createStreetRouter(buildStreetGraph(osmData)) };
}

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
    ({ router } = await loadStreets('bydgoszcz'));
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

  // The check is one-sided because some reference walks ride a ferry, which makes them far longer.
  it('finds no walk more than 15 % longer than peerWalkMeters', () => {
    const ratios = queries.map(
      query =>
        findPath(router, query, 'walk').distanceMeters / query.peerWalkMeters,
    );

    expect(ratios).toHaveLength(300);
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
  let router;
  let queries;
  let stepsSegmentKeys;

  // OpenStreetMap stores 7 decimals, which the graph's points preserve.
  function listSegmentKeys(coordinates) {
    const keys = coordinates.map(
      ({ lat, lon }) => `${lat.toFixed(7)},${lon.toFixed(7)}`,
    );
    return keys
      .slice(1)
      .map((key, index) => [keys[index], key].sort().join(' '));
  }

  // Many addresses are a door at the top of its own steps, which no route to it can avoid, so the
  // link between each address and the street is left out.
  function countPathsWithSteps(profile) {
    return queries.filter(query => {
      const coordinates = findPath(router, query, profile).coordinates.slice(
        1,
        -1,
      );
      return listSegmentKeys(coordinates).some(key =>
        stepsSegmentKeys.has(key),
      );
    }).length;
  }

  beforeAll(async () => {
    const streets = await loadStreets('helsinki');
    router = streets.router;
    stepsSegmentKeys = new Set(
      streets.osmData.ways
        .filter(({ tags }) => tags.highway === 'steps')
        .flatMap(({ nodes }) => listSegmentKeys(nodes)),
    );

    const addresses = streets.osmData.addresses.filter(address =>
      router.snapCoordinate(address, 'wheelchair'),
    );
    queries = Array.from({ length: QUERY_COUNT }, (_, index) => ({
      from: addresses[(index * 7919) % addresses.length],
      to: addresses[(index * 104_729 + 1) % addresses.length],
    }));
  });

  it('takes steps on many walks', () => {
    expect(countPathsWithSteps('walk')).toBeGreaterThan(100);
  });

  it('takes no steps between the snapped ends of a wheelchair path', () => {
    expect(countPathsWithSteps('wheelchair')).toBe(0);
  });
});
