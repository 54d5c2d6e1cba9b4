import {
  getPointDistance,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from '../../geometry/planar.js';
import { isSamePosition } from './arrivals.js';
import { slicePolyline } from './polyline.js';
import {
  type Arrival,
  listTreeArcs,
  type SearchLabels,
} from './searchState.js';
import { getSectionLength, type Section } from './sections.js';
import { buildSteps } from './steps.js';
import {
  getArcEdge,
  getArcEndOffset,
  getArcStartOffset,
  getEdgeKind,
  getEdgeName,
  listEdgePoints,
  type StreetGraph,
} from './streetGraph.js';
import type {
  StreetCost,
  StreetLocation,
  StreetPath,
  TreeQuery,
} from './types.js';

const MIN_POINT_SPACING_METERS = 0.1;

/** The travelled part of an edge, as offsets from its start node. */
interface EdgeSpan {
  edgeIndex: number;
  fromMeters: number;
  toMeters: number;
}

/** A path in travel order. */
interface Route {
  from: StreetLocation;
  to: StreetLocation;
  spans: EdgeSpan[];
}

export function getArrivalCost({ seconds, meters }: Arrival): StreetCost {
  return {
    durationSeconds: Math.round(seconds),
    distanceMeters: Math.round(meters),
  };
}

function traceRoute(
  graph: StreetGraph,
  labels: SearchLabels,
  root: StreetLocation,
  { lastNode, approach }: Arrival,
): Route {
  const spans = [...listTreeArcs(labels, lastNode), approach.arc].map(arc => ({
    edgeIndex: getArcEdge(arc),
    fromMeters: getArcStartOffset(graph, arc),
    toMeters: getArcEndOffset(graph, arc),
  }));
  spans[0].fromMeters = root.offsetMeters;
  spans[spans.length - 1].toMeters = approach.location.offsetMeters;

  return { from: root, to: approach.location, spans };
}

function reverseRoute({ from, to, spans }: Route): Route {
  return {
    from: to,
    to: from,
    spans: spans.toReversed().map(({ edgeIndex, fromMeters, toMeters }) => ({
      edgeIndex,
      fromMeters: toMeters,
      toMeters: fromMeters,
    })),
  };
}

function listRoutePoints(
  graph: StreetGraph,
  { from, to, spans }: Route,
): Point[] {
  const points = [projectCoordinate(graph.projection, from.coordinate)];
  const isDistinct = (point: Point): boolean =>
    getPointDistance(points[points.length - 1], point) >=
    MIN_POINT_SPACING_METERS;

  for (const { edgeIndex, fromMeters, toMeters } of spans) {
    const edgePoints = listEdgePoints(graph, edgeIndex);
    for (const point of slicePolyline(edgePoints, fromMeters, toMeters)) {
      if (isDistinct(point)) {
        points.push(point);
      }
    }
  }

  const endPoint = projectCoordinate(graph.projection, to.coordinate);
  return isDistinct(endPoint)
    ? [...points, endPoint]
    : points.with(-1, endPoint);
}

/** One section for each travelled edge, and at least one. */
function listSections(graph: StreetGraph, { from, spans }: Route): Section[] {
  const sections: Section[] = [];
  let startMeters = from.snapDistanceMeters;

  for (const { edgeIndex, fromMeters, toMeters } of spans) {
    const endMeters = startMeters + Math.abs(toMeters - fromMeters);
    sections.push({
      streetName: getEdgeName(graph, edgeIndex),
      wayKind: getEdgeKind(graph, edgeIndex),
      startMeters,
      endMeters,
    });
    startMeters = endMeters;
  }

  // An end that snaps to a junction yields an empty span on an edge that is not travelled.
  const travelled = sections.filter(
    section => getSectionLength(section) >= MIN_POINT_SPACING_METERS,
  );
  return travelled.length > 0 ? travelled : sections.slice(0, 1);
}

export function buildPath(
  graph: StreetGraph,
  labels: SearchLabels,
  { root, direction }: TreeQuery,
  arrival: Arrival,
): StreetPath {
  const { durationSeconds, distanceMeters } = getArrivalCost(arrival);
  const outwardRoute = traceRoute(graph, labels, root, arrival);
  const route =
    direction === 'forward' ? outwardRoute : reverseRoute(outwardRoute);

  if (isSamePosition(route.from, route.to)) {
    const coordinates = [route.from.coordinate, route.to.coordinate];
    return { durationSeconds, distanceMeters, coordinates, steps: [] };
  }

  const points = listRoutePoints(graph, route);
  return {
    durationSeconds,
    distanceMeters,
    coordinates: points.map(point => unprojectPoint(graph.projection, point)),
    steps: buildSteps(points, listSections(graph, route), distanceMeters),
  };
}
