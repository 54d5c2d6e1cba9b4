// Compares the whole geometry of each walk, its links included, with the obstacles of the map.
import assert from 'node:assert/strict';
import Flatbush from 'flatbush';
import {
  findNearestSegmentPoint,
  getPointDistance,
  projectCoordinate,
  unprojectPoint,
} from '../src/geometry/planar.js';
import { decodePolyline, encodePolyline } from '../src/geometry/polyline.js';
import { getOrCreate } from '../src/utils/collections.js';

/** Leg.geometry is rounded by up to this much. */
const ROUNDING_METERS = 0.7;

const indexesByGraph = new WeakMap();

/** Every run of `length` consecutive items. */
function listRuns(items, length) {
  return items
    .slice(length - 1)
    .map((_, startIndex) => items.slice(startIndex, startIndex + length));
}

function listEdgePoints({ edgePointOffsets, pointXs, pointYs }, edgeIndex) {
  const range = edgePointOffsets.subarray(edgeIndex, edgeIndex + 2);
  const ys = pointYs.subarray(...range);
  return Array.from(pointXs.subarray(...range), (x, index) => ({
    x,
    y: ys[index],
  }));
}

function listObstacleSegments(graph, edgeIndex) {
  return graph.edgeObstacles[edgeIndex] < 0
    ? []
    : listRuns(listEdgePoints(graph, edgeIndex), 2);
}

/** Each way through an obstacle node, as the point before it, the node and the point after it. */
function listNodePassages(graph) {
  const segmentsByNode = new Map();
  graph.arcStartNodes.forEach((node, arc) => {
    if (graph.nodeObstacles[node] >= 0) {
      const points = listEdgePoints(graph, arc >> 1);
      const segment = (arc % 2 ? points.reverse() : points).slice(0, 2);
      getOrCreate(segmentsByNode, node, () => []).push(segment);
    }
  });

  return [...segmentsByNode.values()].flatMap(segments =>
    segments.flatMap(([node, before], index) =>
      segments.slice(index + 1).map(([, after]) => [before, node, after]),
    ),
  );
}

/** The rounded form of `points` in both directions. */
function encodeBothWays(graph, points) {
  const run = points.map(point => unprojectPoint(graph.projection, point));
  return [encodePolyline(run), encodePolyline(run.toReversed())];
}

function indexObstacles(graph) {
  const segments = [...graph.edgeObstacles.keys()].flatMap(edgeIndex =>
    listObstacleSegments(graph, edgeIndex),
  );
  const polylines = [...segments, ...listNodePassages(graph)].flatMap(points =>
    encodeBothWays(graph, points),
  );

  return {
    edgeTree: Flatbush.from(graph.edgeTreeBytes.buffer),
    polylines: new Set(polylines),
  };
}

/** A step and the ramp beside it can round to the same `run`. */
function matchesPassableSegment(graph, edgeTree, run) {
  const { x, y } = projectCoordinate(graph.projection, run[0]);

  return edgeTree
    .neighbors(x, y, Infinity, ROUNDING_METERS)
    .filter(edgeIndex => graph.edgeObstacles[edgeIndex] < 0)
    .flatMap(edgeIndex => listRuns(listEdgePoints(graph, edgeIndex), 2))
    .some(segment =>
      encodeBothWays(graph, segment).includes(encodePolyline(run)),
    );
}

/** Whether the straight `link` runs along a whole segment of an obstacle on the surface. */
function coversObstacle(graph, edgeTree, link) {
  const [start, end] = link.map(coordinate =>
    projectCoordinate(graph.projection, coordinate),
  );
  const isCovered = point =>
    getPointDistance(point, findNearestSegmentPoint(point, start, end)) <=
    ROUNDING_METERS;

  return edgeTree
    .neighbors(start.x, start.y, Infinity, getPointDistance(start, end))
    .filter(edgeIndex => graph.edgeSnapFlags[edgeIndex] === 1)
    .flatMap(edgeIndex => listObstacleSegments(graph, edgeIndex))
    .some(segment => segment.every(isCovered));
}

function assertNoObstacle({ steps, geometry }, graph) {
  const { edgeTree, polylines } = getOrCreate(indexesByGraph, graph, () =>
    indexObstacles(graph),
  );
  const coordinates = decodePolyline(geometry);
  const runs = [...listRuns(coordinates, 2), ...listRuns(coordinates, 3)];
  const links = [coordinates.slice(0, 2), coordinates.slice(-2)];

  assert.ok(
    steps.every(step => step.wayKind !== 'steps') &&
      !runs.some(
        run =>
          polylines.has(encodePolyline(run)) &&
          !matchesPassableSegment(graph, edgeTree, run),
      ),
    'a walk follows an obstacle that it does not name',
  );
  assert.ok(
    !links.some(link => coversObstacle(graph, edgeTree, link)),
    'a link covers an obstacle that it does not name',
  );
}

export function assertObstaclesNamed({ legs, stepFree }, { query, dataset }) {
  if (!stepFree && !query.stepFree) {
    return;
  }

  for (const leg of legs) {
    if (leg.obstacles.length > 0) {
      assert.ok(!stepFree, 'a step-free itinerary has an obstacle');
      assert.ok(
        leg === legs[0] ||
          leg === legs.at(-1) ||
          leg.obstacles.every(({ kind }) => kind === 'steepIncline'),
        'a step-free search has an obstacle between its first and last legs',
      );
    } else if (leg.mode === 'walk') {
      assertNoObstacle(leg, dataset.streetGraph);
    }
  }
}
