import type { Point, Projection } from '../../geometry/planar.js';
import type { EdgeSpan } from './types.js';
import { WAY_KINDS, type WayKind } from '../../model/directions.js';

export const NO_NAME = -1;
export const MAIN_COMPONENT = 0;
export const NO_COMPONENT = -1;
/** Two positions that are closer than this count as one. */
export const POSITION_TOLERANCE_METERS = 0.1;

/**
 * The streets that all profiles share. A node is a junction, a barrier or a dead end; an edge is
 * the polyline between two nodes; an arc is an edge in one direction. Edge `e` has the forward arc
 * `2e` and the backward arc `2e + 1`. Nodes and edges that are close in space have close indexes.
 */
export interface StreetGeometry {
  projection: Projection;
  nodeXs: Float32Array;
  nodeYs: Float32Array;
  /** By arc: the node that it starts at. */
  arcStartNodes: Int32Array;
  /** By edge, in meters. */
  edgeLengths: Float32Array;
  /** Edge `e` has the points from `edgePointOffsets[e]` up to `edgePointOffsets[e + 1]`. */
  edgePointOffsets: Int32Array;
  pointXs: Float32Array;
  pointYs: Float32Array;
  /** By edge: an index into WAY_KINDS. */
  edgeKinds: Uint8Array;
  /** By edge: an index into `names`, or NO_NAME. */
  edgeNameIndexes: Int32Array;
  names: string[];
  /** By edge: 1 when a path may start or end on it. */
  edgeSnapFlags: Uint8Array;
  /** A Flatbush of the edges' bounding boxes. */
  edgeTreeBytes: Uint8Array;
}

/** Compressed sparse rows: node `n` has the entries from `offsets[n]` up to `offsets[n + 1]`. */
export interface Adjacency {
  offsets: Int32Array;
  arcs: Int32Array;
  endNodes: Int32Array;
  /** In seconds. */
  durations: Float32Array;
  /** The durations multiplied by their cost factors. */
  costs: Float32Array;
}

/** Evenly spaced along each edge, both ends included. */
export interface EdgeElevations {
  /** Edge `e` has the samples from `offsets[e]` up to `offsets[e + 1]`. */
  offsets: Int32Array;
  /** In meters; NaN where the elevation is unknown. */
  samples: Float32Array;
}

export interface StreetTerrain extends Pick<StreetGeometry, 'edgeLengths'> {
  /** Null for a region without elevation data. */
  edgeElevations: EdgeElevations | null;
}

/** A search minimizes cost: the duration of each arc multiplied by its cost factor. */
export interface ArcWeights {
  /** By arc, in meters per second, slope included; 0 when it is closed or outside the component. */
  arcSpeeds: Float32Array;
  /** By arc. Above 1 for an arc to avoid, such as a main road by bike. */
  arcCostFactors: Float32Array;
}

/** The arcs that one profile may use, within their largest strongly connected component. */
export interface ProfileNetwork extends ArcWeights {
  maxSpeedMps: number;
  minCostPerMeter: number;
  forward: Adjacency;
  /** Lists an arc when its opposite is open, with the opposite's duration. */
  reverse: Adjacency;
}

/** The walk network less its obstacles. Unlike the others, it keeps all of its components. */
export interface WheelchairNetwork extends ProfileNetwork {
  /** By edge. The longest is MAIN_COMPONENT; an obstacle or a closed edge has NO_COMPONENT. */
  edgeComponents: Int32Array;
}

export interface StreetGraph extends StreetGeometry, StreetTerrain {
  /** By edge: an index into OBSTACLE_KINDS, or NO_OBSTACLE. */
  edgeObstacles: Int8Array;
  /** By node, likewise. */
  nodeObstacles: Int8Array;
  networks: {
    walk: ProfileNetwork;
    wheelchair: WheelchairNetwork;
    bike: ProfileNetwork;
    electricBike: ProfileNetwork;
    car: ProfileNetwork;
  };
}

/** 0 for a barrier that stops the profile. */
export function countNodeArcs({ offsets }: Adjacency, node: number): number {
  return offsets[node + 1] - offsets[node];
}

export function getForwardArc(edgeIndex: number): number {
  return edgeIndex * 2;
}

export function getBackwardArc(edgeIndex: number): number {
  return edgeIndex * 2 + 1;
}

export function listEdgeArcs(edgeIndex: number): number[] {
  return [getForwardArc(edgeIndex), getBackwardArc(edgeIndex)];
}

function isForwardArc(arc: number): boolean {
  return arc % 2 === 0;
}

export function getOppositeArc(arc: number): number {
  return arc ^ 1;
}

export function getArcEdge(arc: number): number {
  return arc >> 1;
}

export function getArcEndNode(graph: StreetGeometry, arc: number): number {
  return graph.arcStartNodes[getOppositeArc(arc)];
}

/** The offset of the arc's start node along its edge, in meters. */
export function getArcStartOffset(graph: StreetGeometry, arc: number): number {
  return isForwardArc(arc) ? 0 : graph.edgeLengths[getArcEdge(arc)];
}

export function getArcEndOffset(graph: StreetGeometry, arc: number): number {
  return getArcStartOffset(graph, getOppositeArc(arc));
}

export function getArcSpan(graph: StreetGeometry, arc: number): EdgeSpan {
  return {
    edgeIndex: getArcEdge(arc),
    fromMeters: getArcStartOffset(graph, arc),
    toMeters: getArcEndOffset(graph, arc),
  };
}

export function getSpanLength({ fromMeters, toMeters }: EdgeSpan): number {
  return Math.abs(toMeters - fromMeters);
}

export function reverseSpans(spans: EdgeSpan[]): EdgeSpan[] {
  return spans.toReversed().map(({ edgeIndex, fromMeters, toMeters }) => ({
    edgeIndex,
    fromMeters: toMeters,
    toMeters: fromMeters,
  }));
}

export function getEdgeKind(graph: StreetGeometry, edgeIndex: number): WayKind {
  return WAY_KINDS[graph.edgeKinds[edgeIndex]];
}

export function getEdgeName(
  graph: StreetGeometry,
  edgeIndex: number,
): string | null {
  const nameIndex = graph.edgeNameIndexes[edgeIndex];
  return nameIndex === NO_NAME ? null : graph.names[nameIndex];
}

export function listEdgePoints(
  { edgePointOffsets, pointXs, pointYs }: StreetGeometry,
  edgeIndex: number,
): Point[] {
  const points: Point[] = [];
  const endIndex = edgePointOffsets[edgeIndex + 1];
  for (let index = edgePointOffsets[edgeIndex]; index < endIndex; index++) {
    points.push({ x: pointXs[index], y: pointYs[index] });
  }
  return points;
}
