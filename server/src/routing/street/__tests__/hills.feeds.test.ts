import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { beforeAll, expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { getRasterElevation } from '../../../feeds/elevation/elevationRaster.js';
import { readElevationFile } from '../../../feeds/elevation/readElevationFile.js';
import { readOsmFile } from '../../../feeds/osm/readOsmFile.js';
import { buildStreetGraph } from '../build/buildStreetGraph.js';
import { createStreetRouter } from '../streetRouter.js';

const BOUNDS = { minLat: -30.1, maxLat: -30, minLon: -51.24, maxLon: -51.14 };
const PATH_COUNT = 300;
const GASOMETRO = { lat: -30.0345, lon: -51.2395 };
const BEIRA_RIO = { lat: -30.0655, lon: -51.2385 };

let getElevation;
let router;
let streetNodes;

function findPath(from, to, profile) {
  return router.findPath(
    router.snapCoordinate(from, profile),
    router.snapCoordinate(to, profile),
  );
}

beforeAll(async () => {
  const raster = await readElevationFile(
    getFeedDataPath('porto-alegre/elevation.tif'),
    { minLat: -31, maxLat: -29, minLon: -52, maxLon: -51 },
  );
  const osmData = await readOsmFile(
    getFeedDataPath('porto-alegre/streets.osm.pbf'),
  );
  getElevation = coordinate => getRasterElevation(raster, coordinate);
  router = createStreetRouter(buildStreetGraph(osmData, getElevation));
  streetNodes = osmData.ways
    .flatMap(({ nodes }) => nodes)
    .filter(
      ({ lat, lon }) =>
        lat > BOUNDS.minLat &&
        lat < BOUNDS.maxLat &&
        lon > BOUNDS.minLon &&
        lon < BOUNDS.maxLon,
    )
    .filter(
      (node, index) => index % 10 === 0 && router.snapCoordinate(node, 'bike'),
    );
});

it.each(['walk', 'bike'])(
  'agrees with the raster within 15 m on 95 in 100 net climbs by %s in Porto Alegre',
  profile => {
    const random = xoroshiro128plus(17);
    const pickNode = () =>
      streetNodes[uniformInt(random, 0, streetNodes.length - 1)];

    const errors = Array.from({ length: PATH_COUNT }, () => {
      const [from, to] = [pickNode(), pickNode()];
      const { elevation } = findPath(from, to, profile);
      return elevation
        ? Math.abs(
            elevation.ascentMeters -
              elevation.descentMeters -
              (getElevation(to) - getElevation(from)),
          )
        : Infinity;
    });

    const agreeingCount = errors.filter(meters => meters <= 15).length;
    expect(agreeingCount).toBeGreaterThanOrEqual(0.95 * PATH_COUNT);
  },
);

it.each(['walk', 'bike'])(
  'climbs under 10 m a kilometer by %s along the lake in Porto Alegre',
  profile => {
    const { elevation, distanceMeters } = findPath(
      GASOMETRO,
      BEIRA_RIO,
      profile,
    );

    expect(elevation.ascentMeters / (distanceMeters / 1000)).toBeLessThan(10);
  },
);
