import { getDistanceMeters } from '../../geometry/coordinate.js';
import { type Arrival, NO_NODE, type Search } from './searchState.js';
import { getLinkSpeedMps } from './speeds.js';
import {
  getArcStartOffset,
  getBackwardArc,
  getForwardArc,
} from './streetGraph.js';
import type { StreetLocation } from './types.js';

// Closer than this, two positions are the same: no edge is travelled and no one-way rule applies.
const SAME_POSITION_METERS = 0.5;

export function isSamePosition(a: StreetLocation, b: StreetLocation): boolean {
  return getDistanceMeters(a.coordinate, b.coordinate) < SAME_POSITION_METERS;
}

export function getLinkSeconds({
  snapDistanceMeters,
  profile,
}: StreetLocation): number {
  return snapDistanceMeters / getLinkSpeedMps(profile);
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

function queueArrival(search: Search, arrival: Arrival): void {
  if (Number.isFinite(arrival.seconds)) {
    const id = search.graph.nodeXs.length + search.arrivals.length;
    search.arrivals.push(arrival);
    search.labels.queue.push(id, arrival.seconds);
  }
}

/** Completes `partial`, which ends on the target's edge at `offsetMeters`, and queues it. */
function approachTarget(
  search: Search,
  partial: Arrival,
  offsetMeters: number,
): void {
  const { location } = partial.approach;
  const offsetDelta = location.offsetMeters - offsetMeters;
  const edgeSeconds = getPartialEdgeSeconds(
    search,
    location.edgeIndex,
    offsetDelta,
  );

  partial.seconds += edgeSeconds + getLinkSeconds(location);
  partial.meters += Math.abs(offsetDelta) + location.snapDistanceMeters;
  queueArrival(search, partial);
}

export function queueRootEdgeTargets(search: Search): void {
  const { root, targetSet } = search.query;
  const rootArc = getForwardArc(root.edgeIndex);
  const startNode = search.graph.arcStartNodes[rootArc];
  const approaches = targetSet.approachesByNode.get(startNode) ?? [];

  for (const approach of approaches.filter(({ arc }) => arc === rootArc)) {
    const arrival = { approach, lastNode: NO_NODE, seconds: 0, meters: 0 };
    if (isSamePosition(root, approach.location)) {
      queueArrival(search, arrival);
    } else {
      arrival.seconds = getLinkSeconds(root);
      arrival.meters = root.snapDistanceMeters;
      approachTarget(search, arrival, root.offsetMeters);
    }
  }
}

/** Queues the targets on the edges that meet at a settled node. */
export function queueNodeTargets(search: Search, node: number): void {
  const approaches = search.query.targetSet.approachesByNode.get(node);
  if (!approaches) {
    return;
  }

  const seconds = search.labels.durations[node];
  const meters = search.labels.distances[node];
  for (const approach of approaches) {
    const partial = { approach, lastNode: node, seconds, meters };
    approachTarget(
      search,
      partial,
      getArcStartOffset(search.graph, approach.arc),
    );
  }
}
