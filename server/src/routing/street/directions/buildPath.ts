import type { Coordinate } from '../../../geometry/coordinate.js';
import {
  getPointDistance,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from '../../../geometry/planar.js';
import { encodePolyline } from '../../../geometry/polyline.js';
import { sumBy } from '../../../utils/aggregates.js';
import { measureElevation } from '../elevation.js';
import { isSamePosition } from '../search/arrivals.js';
import { listSpanObstacles, mergeObstacles } from '../listObstacles.js';
import { measurePolyline, slicePolyline } from '../polyline.js';
import type { Arrival } from '../search/types.js';
import { getSectionLength, type Section } from './sections.js';
import { getLinkSpeedMps } from '../speeds.js';
import { buildSteps } from './steps.js';
import {
  getArcSpan,
  getEdgeKind,
  getEdgeName,
  getSpanLength,
  listEdgePoints,
  POSITION_TOLERANCE_METERS,
  reverseSpans,
  type StreetGraph,
} from '../streetGraph.js';
import type {
  EdgeSpan,
  PathElevation,
  StreetCost,
  StreetLocation,
  StreetPath,
} from '../types.js';
import type { Obstacle, StreetStep } from '../../../model/directions.js';

/** A path in travel order. */
interface Route {
  from: StreetLocation;
  to: StreetLocation;
  spans: EdgeSpan[];
}

function roundCost(seconds: number, meters: number): StreetCost {
  return {
    durationSeconds: Math.round(seconds),
    distanceMeters: Math.round(meters),
  };
}

export function getArrivalCost({
  approach,
  cost,
  seconds,
  meters,
}: Arrival): StreetCost {
  const streetCost = roundCost(seconds, meters);
  if (approach.location.profile === 'wheelchair' && cost > seconds) {
    streetCost.slopePenaltySeconds = Math.round(cost - seconds);
  }
  return streetCost;
}

function traceRoute(
  graph: StreetGraph,
  root: StreetLocation,
  treeArcs: number[],
  { approach }: Arrival,
): Route {
  const to = approach.location;
  const spans = [...treeArcs, approach.arc].map(arc => getArcSpan(graph, arc));
  spans[0].fromMeters = root.offsetMeters;
  spans[spans.length - 1].toMeters = to.offsetMeters;

  return {
    from: root,
    to,
    spans: [...root.exitSpans, ...spans, ...reverseSpans(to.exitSpans)],
  };
}

function listRoutePoints(
  graph: StreetGraph,
  { from, to, spans }: Route,
): Point[] {
  const points = [projectCoordinate(graph.projection, from.coordinate)];
  const isDistinct = (point: Point): boolean =>
    getPointDistance(points[points.length - 1], point) >=
    POSITION_TOLERANCE_METERS;

  for (const { edgeIndex, fromMeters, toMeters } of spans) {
    const edge = measurePolyline(listEdgePoints(graph, edgeIndex));
    for (const point of slicePolyline(edge, fromMeters, toMeters)) {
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
    section => getSectionLength(section) >= POSITION_TOLERANCE_METERS,
  );
  return travelled.length > 0 ? travelled : sections.slice(0, 1);
}

/** Most paths are only compared by cost, so the other properties are computed on first use. */
class TracedPath implements StreetPath {
  readonly durationSeconds: number;
  readonly distanceMeters: number;
  readonly slopePenaltySeconds?: number;
  private knownElevation?: PathElevation | null;
  private knownPoints: Point[] | null = null;
  private knownPolyline: string | null = null;
  private knownSteps: StreetStep[] | null = null;

  constructor(
    private readonly graph: StreetGraph,
    private readonly route: Route,
    cost: StreetCost,
  ) {
    this.durationSeconds = cost.durationSeconds;
    this.distanceMeters = cost.distanceMeters;
    this.slopePenaltySeconds = cost.slopePenaltySeconds;
  }

  get coordinates(): Coordinate[] {
    const { from, to } = this.route;
    return isSamePosition(from, to)
      ? [from.coordinate, to.coordinate]
      : this.points.map(point => unprojectPoint(this.graph.projection, point));
  }

  get polyline(): string {
    this.knownPolyline ??= encodePolyline(this.coordinates);
    return this.knownPolyline;
  }

  get steps(): StreetStep[] {
    const { graph, route } = this;
    this.knownSteps ??= isSamePosition(route.from, route.to)
      ? []
      : buildSteps(
          measurePolyline(this.points),
          listSections(graph, route),
          this.distanceMeters,
        );
    return this.knownSteps;
  }

  get obstacles(): Obstacle[] {
    const { from, to, spans } = this.route;
    return isSamePosition(from, to)
      ? []
      : mergeObstacles([
          ...from.linkObstacles,
          ...listSpanObstacles(this.graph, spans),
          ...to.linkObstacles.toReversed(),
        ]);
  }

  get elevation(): PathElevation | null {
    this.knownElevation ??= measureElevation(this.graph, this.route.spans);
    return this.knownElevation;
  }

  private get points(): Point[] {
    this.knownPoints ??= listRoutePoints(this.graph, this.route);
    return this.knownPoints;
  }
}

export function buildPath(
  graph: StreetGraph,
  root: StreetLocation,
  treeArcs: number[],
  arrival: Arrival,
): StreetPath {
  const route = traceRoute(graph, root, treeArcs, arrival);
  return new TracedPath(graph, route, getArrivalCost(arrival));
}

/** A path that no search found, travelled at the speed of a link. */
export function buildSpanPath(graph: StreetGraph, route: Route): StreetPath {
  const { from, to, spans } = route;
  const meters = isSamePosition(from, to)
    ? 0
    : from.snapDistanceMeters +
      sumBy(spans, getSpanLength) +
      to.snapDistanceMeters;
  const seconds = meters / getLinkSpeedMps(from.profile);
  return new TracedPath(graph, route, roundCost(seconds, meters));
}
