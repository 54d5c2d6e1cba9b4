import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { type Arrival, NO_NODE, type Search } from './types.js';
import { getLinkSpeedMps } from '../speeds.js';
import {
  getArcStartOffset,
  getBackwardArc,
  getForwardArc,
  NO_COMPONENT,
} from '../streetGraph.js';
import type { StreetLocation, TargetApproach } from '../types.js';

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

/** What the search has spent since its root. */
type Label = Pick<Arrival, 'cost' | 'seconds' | 'meters'>;

/** The label at the far end of the link of `location`. */
export function getLinkLabel(location: StreetLocation): Label {
  const meters = location.snapDistanceMeters + location.exitMeters;
  const seconds = meters / getLinkSpeedMps(location.profile);
  return { cost: seconds, seconds, meters };
}

/** Extends `label` along part of an edge. Its cost is Infinity against a one-way edge. */
export function extendLabel(
  { network, query }: Search,
  label: Label,
  edgeIndex: number,
  offsetDelta: number,
): Label {
  const isForward =
    query.direction === 'forward' ? offsetDelta > 0 : offsetDelta < 0;
  const arc = isForward ? getForwardArc(edgeIndex) : getBackwardArc(edgeIndex);
  const meters = Math.abs(offsetDelta);
  const seconds =
    meters < SAME_POSITION_METERS ? 0 : meters / network.arcSpeeds[arc];

  return {
    cost: label.cost + seconds * network.arcCostFactors[arc],
    seconds: label.seconds + seconds,
    meters: label.meters + meters,
  };
}

/** Extends a label that ends on the target's edge at `offsetMeters` to the target. */
function completeArrival(
  search: Search,
  approach: TargetApproach,
  lastNode: number,
  label: Label,
  offsetMeters: number,
): Arrival {
  const { location } = approach;
  const { cost, seconds, meters } = extendLabel(
    search,
    label,
    location.edgeIndex,
    location.offsetMeters - offsetMeters,
  );
  const link = getLinkLabel(location);

  return {
    approach,
    lastNode,
    cost: cost + link.cost,
    seconds: seconds + link.seconds,
    meters: meters + link.meters,
  };
}

export function listRootEdgeArrivals(search: Search): Arrival[] {
  const { root, targetSet } = search.query;
  const rootArc = getForwardArc(root.edgeIndex);
  const startNode = search.graph.arcStartNodes[rootArc];
  const approaches = targetSet.approachesByNode.get(startNode) ?? [];

  return approaches
    .filter(({ arc }) => arc === rootArc)
    .map(approach =>
      isSamePosition(root, approach.location)
        ? { approach, lastNode: NO_NODE, cost: 0, seconds: 0, meters: 0 }
        : completeArrival(
            search,
            approach,
            NO_NODE,
            getLinkLabel(root),
            root.offsetMeters,
          ),
    );
}

/** The arrivals at the targets on the edges that meet at `lastNode`, reached with `label`. */
export function listNodeArrivals(
  search: Search,
  lastNode: number,
  label: Label,
): Arrival[] {
  const approaches =
    search.query.targetSet.approachesByNode.get(lastNode) ?? [];

  return approaches.map(approach =>
    completeArrival(
      search,
      approach,
      lastNode,
      label,
      getArcStartOffset(search.graph, approach.arc),
    ),
  );
}
