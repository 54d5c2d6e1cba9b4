import { getDistance, type Point } from '../geometry/point.js';
import {
  TOLERANCE_METERS,
  type SegmentIndex,
} from '../geometry/segmentIndex.js';

const CAR_FREE_HIGHWAYS = ['cycleway', 'footway', 'steps'] as const;

/** Values of the OpenStreetMap `highway` tag. */
export type Highway =
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'unclassified'
  | 'residential'
  | (typeof CAR_FREE_HIGHWAYS)[number];

/** Streets that meet hold the same Point object in `nodes`. */
export interface Street {
  name: string | undefined;
  highway: Highway;
  nodes: Point[];
}

export interface StreetNetwork {
  streets: Street[];
  segments: SegmentIndex;
}

export function isDrivable(street: Street): boolean {
  return CAR_FREE_HIGHWAYS.every(highway => highway !== street.highway);
}

/** Adds `street`, with a junction wherever it meets a street of `network`. */
export function addStreet(
  { streets, segments }: StreetNetwork,
  street: Street,
): void {
  let current = street.nodes[0];
  const nodes = [current];

  for (const next of street.nodes.slice(1)) {
    while (getDistance(current, next) > TOLERANCE_METERS) {
      const crossing = segments.findCrossing(current, next);
      current = crossing ? segments.insertVertex(crossing) : next;
      nodes.push(current);
    }
  }

  streets.push({ ...street, nodes });
  segments.addPolyline(nodes);
}
