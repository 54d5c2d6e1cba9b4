// A pedestrian area is mapped as its outline. This adds straight ways across it, between its
// entrances and corners (a visibility graph), less those that would save almost nothing.
import KDBush from 'kdbush';
import type {
  OsmArea,
  OsmStreets,
  RoutableWay,
  WayNode,
} from '../../../feeds/osm/types.js';
import { getCentroid } from '../../../geometry/coordinate.js';
import {
  createProjection,
  getBearing,
  getPointDistance,
  getTurnAngle,
  interpolatePoint,
  type Point,
  projectCoordinate,
} from '../../../geometry/planar.js';
import { deduplicateBy, sortBy } from '../../../utils/aggregates.js';
import { findJunctionIds } from './splitWays.js';

const AREA_HIGHWAY_TYPES = ['pedestrian', 'footway'];
const MIN_CORNER_DEGREES = 20;
/** Bounds the work for one area, which grows with the cube of this count. */
const MAX_WAYPOINT_COUNT = 120;
/** A crossing is added when the way round by the others is longer by more than this ratio. */
const MAX_DETOUR_RATIO = 1.05;

type AreaNode = WayNode & Point;
type Segment = [start: Point, end: Point];

function listSegments<Node>(nodes: Node[]): [Node, Node][] {
  return nodes.slice(1).map((node, index) => [nodes[index], node]);
}

/** The even-odd rule, which needs the segments in no order and handles holes. */
function isInside({ x, y }: Point, outline: Segment[]): boolean {
  const crossedSegments = outline.filter(
    ([start, end]) =>
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y),
  );
  return crossedSegments.length % 2 === 1;
}

/** Positive if `point` is to the left of the line from `start` to `end`, negative if to the right. */
function getOrientation(start: Point, end: Point, point: Point): number {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

function isStraddling([start, end]: Segment, [from, to]: Segment): boolean {
  return getOrientation(start, end, from) * getOrientation(start, end, to) < 0;
}

function hasEndpoint(segment: Segment, { x, y }: Point): boolean {
  return segment.some(end => end.x === x && end.y === y);
}

function isWithinArea(line: Segment, outline: Segment[]): boolean {
  return (
    !outline.some(
      side => isStraddling(line, side) && isStraddling(side, line),
    ) && isInside(interpolatePoint(...line, 0.5), outline)
  );
}

function listCorners(nodes: AreaNode[]): AreaNode[] {
  return nodes.filter((node, index) => {
    if (index === 0 || index === nodes.length - 1) {
      return true;
    }
    const angle = getTurnAngle(
      getBearing(nodes[index - 1], node),
      getBearing(node, nodes[index + 1]),
    );
    return Math.abs(angle) >= MIN_CORNER_DEGREES;
  });
}

/** A greedy spanner: takes the pairs from the shortest, and keeps those that shorten the way. */
function listCrossings(
  waypoints: AreaNode[],
  outline: Segment[],
): AreaNode[][] {
  const distances = waypoints.map((_, row) =>
    waypoints.map((_, column) => (row === column ? 0 : Infinity)),
  );
  const pairs = waypoints.flatMap((start, from) =>
    waypoints
      .slice(0, from)
      .map((end, to) => ({ from, to, meters: getPointDistance(start, end) })),
  );
  const crossings: AreaNode[][] = [];

  for (const { from, to, meters } of sortBy(pairs, pair => pair.meters)) {
    if (distances[from][to] <= MAX_DETOUR_RATIO * meters) {
      continue;
    }
    const line: [AreaNode, AreaNode] = [waypoints[from], waypoints[to]];
    const isSide = outline.some(
      side => hasEndpoint(side, line[0]) && hasEndpoint(side, line[1]),
    );
    if (!isSide && !isWithinArea(line, outline)) {
      continue;
    }

    if (!isSide) {
      crossings.push(line);
    }
    for (const row of distances) {
      // The line shortens no way from a waypoint unless it shortens the way to one of its own ends.
      if (Math.abs(row[from] - row[to]) <= meters) {
        continue;
      }
      for (let column = 0; column < row.length; column++) {
        row[column] = Math.min(
          row[column],
          row[from] + meters + distances[to][column],
          row[to] + meters + distances[from][column],
        );
      }
    }
  }
  return crossings;
}

/** False for an outline that the extract or the service area clips. */
function isClosed({ outlines }: OsmArea): boolean {
  const endIds = outlines.flatMap(nodes => [nodes[0].id, nodes.at(-1)?.id]);
  return (
    endIds.length > 0 &&
    endIds.every(id => endIds.filter(other => other === id).length % 2 === 0)
  );
}

function isPedestrianArea(area: OsmArea): boolean {
  return AREA_HIGHWAY_TYPES.includes(area.tags.highway ?? '') && isClosed(area);
}

/** The ways of `streets`, the outlines of its multipolygons and the crossings of every area. */
export function addAreaWays({
  ways,
  multipolygons = [],
}: OsmStreets): RoutableWay[] {
  const relationAreas = multipolygons.filter(isPedestrianArea);
  const wayAreas = ways
    .filter(({ tags }) => tags.area === 'yes')
    .map(({ tags, nodes }) => ({ tags, outlines: [nodes] }))
    .filter(isPedestrianArea);
  const outlinedWays = [
    ...ways,
    ...relationAreas.flatMap(({ tags, outlines }) =>
      outlines.map(nodes => ({ tags, nodes })),
    ),
  ];
  const junctionIds = findJunctionIds(outlinedWays);

  const stepsCenters = ways
    .filter(({ tags }) => tags.highway === 'steps')
    .flatMap(({ nodes }) => listSegments(nodes).map(getCentroid));
  const stepsTree = new KDBush(stepsCenters.length);
  stepsCenters.forEach(({ lat, lon }) => stepsTree.add(lon, lat));
  stepsTree.finish();

  function crossArea({ tags, outlines }: OsmArea): RoutableWay[] {
    const projection = createProjection(outlines[0][0]);
    const runs = outlines.map(nodes =>
      nodes.map(({ id, lat, lon }) => {
        const { x, y } = projectCoordinate(projection, { lat, lon });
        return { id, lat, lon, x, y };
      }),
    );
    const outline = runs.flatMap(listSegments);
    const nodes = runs.flat();

    // The map gives no width for steps, so any crossing of their area could pass over them.
    const lats = nodes.map(({ lat }) => lat);
    const lons = nodes.map(({ lon }) => lon);
    const hasSteps = stepsTree
      .range(
        Math.min(...lons),
        Math.min(...lats),
        Math.max(...lons),
        Math.max(...lats),
      )
      .some(index =>
        isInside(projectCoordinate(projection, stepsCenters[index]), outline),
      );
    if (hasSteps) {
      return [];
    }

    const entrances = nodes.filter(({ id }) => junctionIds.has(id));
    const waypoints = deduplicateBy(
      [...entrances, ...runs.flatMap(listCorners)],
      ({ id }) => id,
    ).slice(0, MAX_WAYPOINT_COUNT);
    return listCrossings(waypoints, outline).map(ends => ({
      tags,
      nodes: ends,
    }));
  }

  return [
    ...outlinedWays,
    ...[...wayAreas, ...relationAreas].flatMap(crossArea),
  ];
}
