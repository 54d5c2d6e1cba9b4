import {
  findNearestSegmentPoint,
  getPointDistance,
  type Point,
} from '../../geometry/planar.js';
import { sumBy } from '../../utils/aggregates.js';
import { listSlopeSegments, sumSteepMeters } from './elevation.js';
import { NO_OBSTACLE } from './obstacles.js';
import { findNearestPosition } from './polyline.js';
import {
  countNodeArcs,
  getArcEndNode,
  getArcStartOffset,
  getBackwardArc,
  getForwardArc,
  getSpanLength,
  listEdgeArcs,
  listEdgePoints,
  POSITION_TOLERANCE_METERS,
  type StreetGraph,
} from './streetGraph.js';
import type { EdgePosition, EdgeSpan } from './types.js';
import { type Obstacle, OBSTACLE_KINDS } from '../../model/directions.js';

const LINK_HALF_WIDTH_METERS = 1;
/** Less steep ground than this on a whole path is within the error of the elevation model. */
const MIN_STEEP_METERS = 25;

/** Whether the straight link from `point` to `position` passes over `otherPoint`. */
export function isOnLink(
  otherPoint: Point,
  point: Point,
  position: EdgePosition,
): boolean {
  const linkPoint = findNearestSegmentPoint(
    otherPoint,
    point,
    position.edgePoint,
  );
  return getPointDistance(otherPoint, linkPoint) <= LINK_HALF_WIDTH_METERS;
}

function listNodeObstacles(graph: StreetGraph, node: number): Obstacle[] {
  const kindIndex = graph.nodeObstacles[node];
  return kindIndex === NO_OBSTACLE
    ? []
    : [{ kind: OBSTACLE_KINDS[kindIndex], lengthMeters: null }];
}

function listEdgeObstacles(
  graph: StreetGraph,
  edgeIndex: number,
  lengthMeters: number,
): Obstacle[] {
  const kindIndex = graph.edgeObstacles[edgeIndex];
  return kindIndex === NO_OBSTACLE
    ? []
    : [{ kind: OBSTACLE_KINDS[kindIndex], lengthMeters }];
}

/** The obstacle at the dead end that a link starts from, such as a stile at the end of a path. */
function listDeadEndObstacles(
  graph: StreetGraph,
  { edgeIndex, offsetMeters }: EdgePosition,
): Obstacle[] {
  return listEdgeArcs(edgeIndex)
    .filter(
      arc =>
        Math.abs(getArcStartOffset(graph, arc) - offsetMeters) <
        POSITION_TOLERANCE_METERS,
    )
    .map(arc => graph.arcStartNodes[arc])
    .filter(node => countNodeArcs(graph.networks.walk.forward, node) === 1)
    .flatMap(node => listNodeObstacles(graph, node));
}

/**
 * The obstacles on the straight link from `point` to `position`. Those among `nearEdgeIndexes` are
 * ways that no path uses, such as the private steps of a door.
 */
export function listLinkObstacles(
  graph: StreetGraph,
  point: Point,
  position: EdgePosition,
  nearEdgeIndexes: number[],
): Obstacle[] {
  const linkMeters = position.snapDistanceMeters;
  if (linkMeters < POSITION_TOLERANCE_METERS) {
    return [];
  }

  const wayObstacles = nearEdgeIndexes.flatMap(edgeIndex => {
    const nearest = findNearestPosition(
      listEdgePoints(graph, edgeIndex),
      point,
    );
    const coveredMeters = linkMeters - nearest.distanceMeters;
    // A link passes above a tunnel, unless it starts on it.
    const isOnSameLevel =
      graph.edgeSnapFlags[edgeIndex] === 1 ||
      nearest.distanceMeters < POSITION_TOLERANCE_METERS;
    return isOnSameLevel &&
      coveredMeters >= POSITION_TOLERANCE_METERS &&
      isOnLink(nearest.point, point, position)
      ? listEdgeObstacles(
          graph,
          edgeIndex,
          Math.min(graph.edgeLengths[edgeIndex], coveredMeters),
        )
      : [];
  });
  return [...wayObstacles, ...listDeadEndObstacles(graph, position)];
}

/** By span: its meters of steep slope. An edge that is an obstacle already has none. */
function listSteepMeters(graph: StreetGraph, spans: EdgeSpan[]): number[] {
  const steepMeters = spans.map(span =>
    graph.edgeObstacles[span.edgeIndex] === NO_OBSTACLE
      ? sumSteepMeters(listSlopeSegments(graph, span))
      : 0,
  );
  return sumBy(steepMeters, meters => meters) < MIN_STEEP_METERS
    ? steepMeters.fill(0)
    : steepMeters;
}

/** The obstacles on `spans` and on the nodes between them, in travel order. */
export function listSpanObstacles(
  graph: StreetGraph,
  spans: EdgeSpan[],
): Obstacle[] {
  const obstacles: Obstacle[] = [];
  const steepMeters = listSteepMeters(graph, spans);
  let previousNode: number | null = null;

  for (const [spanIndex, span] of spans.entries()) {
    const { edgeIndex, fromMeters, toMeters } = span;
    const lengthMeters = getSpanLength(span);
    if (lengthMeters < POSITION_TOLERANCE_METERS) {
      continue;
    }

    if (previousNode !== null) {
      obstacles.push(...listNodeObstacles(graph, previousNode));
    }
    obstacles.push(...listEdgeObstacles(graph, edgeIndex, lengthMeters));
    if (steepMeters[spanIndex] > 0) {
      obstacles.push({
        kind: 'steepIncline',
        lengthMeters: steepMeters[spanIndex],
      });
    }

    const getArc = toMeters > fromMeters ? getForwardArc : getBackwardArc;
    previousNode = getArcEndNode(graph, getArc(edgeIndex));
  }
  return obstacles;
}

/** Joins consecutive ways of one kind, such as the flights of a staircase, and rounds the lengths. */
export function mergeObstacles(obstacles: Obstacle[]): Obstacle[] {
  const merged: Obstacle[] = [];

  for (const { kind, lengthMeters } of obstacles) {
    const previous = merged.at(-1);
    if (previous?.kind === kind && previous.lengthMeters && lengthMeters) {
      previous.lengthMeters += lengthMeters;
    } else {
      merged.push({ kind, lengthMeters });
    }
  }
  return merged.map(({ kind, lengthMeters }) => ({
    kind,
    lengthMeters: lengthMeters && Math.max(1, Math.round(lengthMeters)),
  }));
}
