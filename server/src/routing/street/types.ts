import type { Coordinate } from '../../geometry/coordinate.js';
import type { Point } from '../../geometry/planar.js';
import type { Obstacle, StreetStep } from '../../model/directions.js';

export type StreetProfile =
  'walk' | 'wheelchair' | 'bike' | 'electricBike' | 'car';

/** The elevation of the ground in meters, or NaN where it is unknown. */
export type ElevationModel = (coordinate: Coordinate) => number;

/** Integers, in meters. */
export interface PathElevation {
  ascentMeters: number;
  descentMeters: number;
  /** The elevations at evenly spaced points, from the start to the end. */
  profile: number[];
}

/** Integers that include the straight link between each end and its edge. */
export interface StreetCost {
  durationSeconds: number;
  distanceMeters: number;
  /** Only on a wheelchair path with steep slopes: the detour that avoiding them would be worth. */
  slopePenaltySeconds?: number;
}

export interface StreetPath extends StreetCost {
  /** In travel order, from the requested start to the requested end. */
  readonly coordinates: Coordinate[];
  /** `coordinates` as an encoded polyline. */
  readonly polyline: string;
  readonly steps: StreetStep[];
  /** What stops a wheelchair, in travel order, the two links included. */
  readonly obstacles: Obstacle[];
  /** Null without elevation data. */
  readonly elevation: PathElevation | null;
}

/** The travelled part of an edge, as offsets from its start node. */
export interface EdgeSpan {
  edgeIndex: number;
  fromMeters: number;
  toMeters: number;
}

/** Where a coordinate meets an edge. */
export interface EdgePosition {
  edgeIndex: number;
  /** Distance along the edge from its start node. */
  offsetMeters: number;
  /** The end of the straight link from the coordinate. */
  edgePoint: Point;
  /** The length of that link. */
  snapDistanceMeters: number;
}

/** A coordinate joined to the network of `profile`: by a straight link, then by `exitSpans`. */
export interface StreetLocation extends EdgePosition {
  profile: StreetProfile;
  coordinate: Coordinate;
  /** In order from the coordinate. Empty for a bike or a car. */
  linkObstacles: Obstacle[];
  /** See WheelchairNetwork. MAIN_COMPONENT for the other profiles. */
  component: number;
  /** From `edgePoint` to `offsetMeters` on the edge. Empty unless listComponentEntries made it. */
  exitSpans: EdgeSpan[];
  /** The length of `exitSpans`. */
  exitMeters: number;
}

/** One of the two arcs along which a search can reach a target. */
export interface TargetApproach {
  targetIndex: number;
  location: StreetLocation;
  arc: number;
}

/** Snapped targets of one profile, reusable by any number of searches. */
export interface TargetSet {
  /** By target index; null for a target that is too far from any edge. */
  locations: (StreetLocation | null)[];
  snappedCount: number;
  /** By the start node of the approach's arc. */
  approachesByNode: Map<number, TargetApproach[]>;
  /** One bit for each node of the graph, set for the keys of approachesByNode. */
  nodeBits: Uint8Array;
}

export interface ReachedTarget extends StreetCost {
  targetIndex: number;
}

export interface TreeQuery {
  root: StreetLocation;
  targetSet: TargetSet;
  /** `forward` travels from the root to the targets, `reverse` from the targets to the root. */
  direction: 'forward' | 'reverse';
  maxDurationSeconds: number;
  /** Keeps only this many of the nearest targets, and stops the search early. */
  maxTargetCount?: number;
}

export interface StreetRouter {
  /** Null when no edge of `profile` is within 500 m. */
  snapCoordinate(
    coordinate: Coordinate,
    profile: StreetProfile,
  ): StreetLocation | null;
  /** A target's index is its index in `coordinates`. */
  createTargetSet(
    coordinates: readonly Coordinate[],
    profile: StreetProfile,
  ): TargetSet;
  /**
   * The roots from which searches reach all that `location` leads to: its own component, if it has
   * one, then those beyond each obstacle on the way to the main component.
   */
  listComponentEntries(location: StreetLocation): StreetLocation[];
  /** The targets in the root's component, in ascending order of cost: see ArcWeights. */
  findTargets(query: TreeQuery): ReachedTarget[];
  /**
   * The path of least cost, or null when it exceeds `maxDurationSeconds`. A wheelchair path has
   * obstacles only when its ends share no component, or a steep slope has no reasonable detour.
   */
  findPath(
    from: StreetLocation,
    to: StreetLocation,
    maxDurationSeconds?: number,
  ): StreetPath | null;
}

export interface Footpath extends StreetCost {
  fromStopIndex: number;
  toStopIndex: number;
}
