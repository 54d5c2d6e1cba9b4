export const STEP_DIRECTIONS = [
  'depart',
  'continue',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
] as const;

/** Clockwise from north, 45 degrees apart. */
export const HEADINGS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

export const WAY_KINDS = [
  'street',
  'path',
  'cycleway',
  'crossing',
  'steps',
  'elevator',
  'platform',
] as const;

/** What stops a wheelchair. `other` is an obstacle whose nature the map does not give. */
export const OBSTACLE_KINDS = [
  'steps',
  'raisedKerb',
  'steepIncline',
  'barrier',
  'other',
] as const;

export type ObstacleKind = (typeof OBSTACLE_KINDS)[number];
export type StepDirection = (typeof STEP_DIRECTIONS)[number];
export type Heading = (typeof HEADINGS)[number];
export type WayKind = (typeof WAY_KINDS)[number];

export interface StreetStep {
  /** The turn that starts the step; `depart` on the first step only. */
  direction: StepDirection;
  /** The compass heading at the start of the step. */
  heading: Heading;
  /** For a crossing, the street that it crosses. */
  streetName: string | null;
  wayKind: WayKind;
  distanceMeters: number;
}

export interface Obstacle {
  kind: ObstacleKind;
  /** Null for an obstacle at a node. */
  lengthMeters: number | null;
}
