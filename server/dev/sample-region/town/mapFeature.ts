import type { Point } from '../geometry/point.js';

export type Tags = Record<string, string | undefined>;

/** A polyline, or a closed ring, with OpenStreetMap tags. */
export interface TaggedWay {
  nodes: Point[];
  tags: Tags;
}

export interface TaggedNode {
  point: Point;
  tags: Tags;
}
