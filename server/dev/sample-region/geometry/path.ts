import type { Point } from './point.js';

interface Waypoint {
  point: Point;
  stopName: string | undefined;
}

const WAYPOINT_PATTERN = /^(-?\d+) (-?\d+)(?: (.+))?$/;

/** Parses the description's path notation: comma-separated "x y", each with an optional stop name. */
export function parseWaypoints(path: string): Waypoint[] {
  return path.split(',').map(text => {
    const match = WAYPOINT_PATTERN.exec(text.trim());
    if (!match) {
      throw new Error(`A waypoint must be "x y [stop name]", got "${text}"`);
    }
    return { point: [Number(match[1]), Number(match[2])], stopName: match[3] };
  });
}

export function parsePoints(path: string): Point[] {
  return parseWaypoints(path).map(waypoint => waypoint.point);
}

export function closeRing(points: Point[]): Point[] {
  return [...points, points[0]];
}
