import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { type Arrival, NO_NODE, type Search } from './types.js';
import { getLinkSpeedMps } from '../speeds.js';
import {
  getArcStartOffset,
  getBackwardArc,
  getForwardArc,
  NO_COMPONENT,
} from '../streetGraph.js';
import type { StreetLocation } from '../types.js';

// Closer than this, two positions are the same: no edge is travelled and no one-way rule applies.
const SAME_POSITION_METERS = 0.5;

export function isSamePosition(a: StreetLocation, b: StreetLocation): boolean {
  return getDistanceMeters(a.coordinate, b.coordinate) < SAME_POSITION_METERS;
}

/** Whether a path without an obstacle joins two wheelchair locations. True for other profiles. */
export function isSameComponent(a: StreetLocation, b: StreetLocation): boolean {
  return a.component === b.component && a.component !== NO_COMPONENT;
}

/** False when either location is off the map, where no obstacle is known. */
export function isSeparated(
  a: StreetLocation | null,
  b: StreetLocation | null,
): boolean {
  return a !== null && b !== null && !isSameComponent(a, b);
}

/** The distance between the coordinate of `location` and its position on the edge. */
export function getLinkMeters(location: StreetLocation): number {
  return location.snapDistanceMeters + location.exitMeters;
}

export function getLinkSeconds(location: StreetLocation): number {
  return getLinkMeters(location) / getLinkSpeedMps(location.profile);
}

/** The cost of extending the search along part of an edge; Infinity against a one-way edge. */
export function getPartialEdgeSeconds(
  { network, query }: Search,
  edgeIndex: number,
  offsetDelta: number,
): number {
  const isForward =
    query.direction === 'forward' ? offsetDelta > 0 : offsetDelta < 0;
  const arc = isForward ? getForwardArc(edgeIndex) : getBackwardArc(edgeIndex);
  const meters = Math.abs(offsetDelta);
  return meters < SAME_POSITION_METERS ? 0 : meters / network.arcSpeeds[arc];
}

/** Extends an arrival that ends on the target's edge at `offsetMeters` to the target. */
function completeArrival(
  search: Search,
  { approach, lastNode, seconds, meters }: Arrival,
  offsetMeters: number,
): Arrival {
  const { location } = approach;
  const offsetDelta = location.offsetMeters - offsetMeters;
  const extraSeconds =
    getPartialEdgeSeconds(search, location.edgeIndex, offsetDelta) +
    getLinkSeconds(location);
  const extraMeters = Math.abs(offsetDelta) + getLinkMeters(location);

  return {
    approach,
    lastNode,
    seconds: seconds + extraSeconds,
    meters: meters + extraMeters,
  };
}

export function listRootEdgeArrivals(search: Search): Arrival[] {
  const { root, targetSet } = search.query;
  const rootArc = getForwardArc(root.edgeIndex);
  const startNode = search.graph.arcStartNodes[rootArc];
  const approaches = targetSet.approachesByNode.get(startNode) ?? [];
  const seconds = getLinkSeconds(root);
  const meters = getLinkMeters(root);

  return approaches
    .filter(({ arc }) => arc === rootArc)
    .map(approach =>
      isSamePosition(root, approach.location)
        ? { approach, lastNode: NO_NODE, seconds: 0, meters: 0 }
        : completeArrival(
            search,
            { approach, lastNode: NO_NODE, seconds, meters },
            root.offsetMeters,
          ),
    );
}

/** The arrivals at the targets on the edges that meet at `lastNode`, reached at the given cost. */
export function listNodeArrivals(
  search: Search,
  lastNode: number,
  seconds: number,
  meters: number,
): Arrival[] {
  const approaches =
    search.query.targetSet.approachesByNode.get(lastNode) ?? [];

  return approaches.map(approach =>
    completeArrival(
      search,
      { approach, lastNode, seconds, meters },
      getArcStartOffset(search.graph, approach.arc),
    ),
  );
}
