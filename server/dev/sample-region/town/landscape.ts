import {
  BEACHES,
  CYCLE_PATH,
  HARBOURS,
  LAKE_NAME,
  RIVERS,
  SHORE_PATH,
  WOODS,
  type ShoreSection,
} from '../description/landscape.js';
import { addBends, offsetCurve, sampleCurve } from '../geometry/curve.js';
import { closeRing, parsePoints } from '../geometry/path.js';
import { findNearestIndex, type Point } from '../geometry/point.js';
import type { Random } from '../random.js';
import { buildRailway } from './mainRoutes.js';
import type { TaggedWay } from './mapFeature.js';
import { addStreet, type StreetNetwork } from './streetNetwork.js';

const SHORE_BEND_METERS = 30;
const RIVER_BEND_METERS = 90;
const WOOD_BEND_METERS = 150;
const WOOD_NODE_SPACING_METERS = 90;
const PROMENADE_WIDTH_METERS = 60;
const CYCLE_PATH_OFFSET_METERS = 42;
const BEACH_WIDTH_METERS = 34;
const PIER_LENGTH_METERS = 85;

export function buildShore(random: Random): Point[] {
  return sampleCurve(
    addBends(closeRing(parsePoints(SHORE_PATH)), SHORE_BEND_METERS, random),
  );
}

function sliceShore(shore: Point[], { from, to }: ShoreSection): Point[] {
  return shore.slice(
    findNearestIndex(shore, from),
    findNearestIndex(shore, to) + 1,
  );
}

/** A ring along `section`: on land if `widthMeters` is positive, else on the water. */
function buildShoreStrip(
  shore: Point[],
  section: ShoreSection,
  widthMeters: number,
): Point[] {
  const waterline = sliceShore(shore, section);
  return closeRing([
    ...waterline,
    ...offsetCurve(waterline, widthMeters).reverse(),
  ]);
}

function buildHarbour(shore: Point[], harbour: ShoreSection): TaggedWay[] {
  const quay = sliceShore(shore, harbour);
  const piers = offsetCurve(quay, -PIER_LENGTH_METERS)
    .map((pierEnd, index) => ({
      nodes: [quay[index], pierEnd],
      tags: { man_made: 'pier' },
    }))
    .filter((_, index) => index % 2 === 0);
  const basin = buildShoreStrip(shore, harbour, -PIER_LENGTH_METERS);

  return [
    { nodes: basin, tags: { leisure: 'marina', name: harbour.name } },
    ...piers,
  ];
}

export function buildWaterfront(shore: Point[]): TaggedWay[] {
  return [
    {
      nodes: buildShoreStrip(shore, CYCLE_PATH, PROMENADE_WIDTH_METERS),
      tags: { landuse: 'grass' },
    },
    ...BEACHES.map(beach => ({
      nodes: buildShoreStrip(shore, beach, BEACH_WIDTH_METERS),
      tags: { natural: 'beach', name: beach.name },
    })),
    ...HARBOURS.flatMap(harbour => buildHarbour(shore, harbour)),
  ];
}

/** The lake, rivers, woods and railway. */
export function buildObstacles(shore: Point[], random: Random): TaggedWay[] {
  return [
    {
      nodes: shore,
      tags: { natural: 'water', water: 'lake', name: LAKE_NAME },
    },
    ...RIVERS.map(({ name, path }) => ({
      nodes: sampleCurve(
        addBends(parsePoints(path), RIVER_BEND_METERS, random),
      ),
      tags: { waterway: 'river', name },
    })),
    ...WOODS.map(({ name, path }) => ({
      nodes: sampleCurve(
        addBends(closeRing(parsePoints(path)), WOOD_BEND_METERS, random),
        WOOD_NODE_SPACING_METERS,
      ),
      tags: { landuse: 'forest', name },
    })),
    ...buildRailway().tracks.map(nodes => ({
      nodes,
      tags: { railway: 'rail' },
    })),
  ];
}

export function addCyclePath(network: StreetNetwork, shore: Point[]): void {
  const roadNodes = network.streets.flatMap(street => street.nodes);
  const start = roadNodes[findNearestIndex(roadNodes, CYCLE_PATH.from)];
  const lakeside = offsetCurve(
    sliceShore(shore, CYCLE_PATH),
    CYCLE_PATH_OFFSET_METERS,
  );

  addStreet(network, {
    name: CYCLE_PATH.name,
    highway: 'cycleway',
    nodes: [start, ...lakeside, CYCLE_PATH.to],
  });
}
