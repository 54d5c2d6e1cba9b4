// A wheelchair search never passes an obstacle, so it stays within one component. A point outside
// the main component is joined to other components by its exit path: the walk to the main
// component with the fewest obstacles.
import FlatQueue from 'flatqueue';
import { sumBy } from '../../../utils/aggregates.js';
import { NO_OBSTACLE } from '../obstacles.js';
import {
  getArcEdge,
  getArcEndNode,
  getArcEndOffset,
  getArcSpan,
  getSpanLength,
  listEdgeArcs,
  MAIN_COMPONENT,
  NO_COMPONENT,
  reverseSpans,
  type StreetGraph,
} from '../streetGraph.js';
import type { EdgeSpan, StreetLocation } from '../types.js';

/** The detour that avoiding one obstacle is worth. */
const OBSTACLE_COST_METERS = 5000;

interface ExitLabel {
  arc: number;
  costMeters: number;
  previous: ExitLabel | null;
}

function listLabelArcs(lastLabel: ExitLabel): number[] {
  const arcs: number[] = [];
  let label: ExitLabel | null = lastLabel;
  for (; label; label = label.previous) {
    arcs.push(label.arc);
  }
  return arcs.reverse();
}

/** Dijkstra's algorithm on the walk network. The last arc is the first of the main component. */
function findExitArcs(graph: StreetGraph, start: StreetLocation): number[] {
  const { offsets, arcs } = graph.networks.walk.forward;
  const { edgeComponents } = graph.networks.wheelchair;
  const queue = new FlatQueue<ExitLabel>();
  const settledNodes = new Set<number>();

  function queueArc(
    arc: number,
    meters: number,
    previous: ExitLabel | null,
  ): void {
    const obstacleCount = [
      graph.edgeObstacles[getArcEdge(arc)],
      graph.nodeObstacles[getArcEndNode(graph, arc)],
    ].filter(kindIndex => kindIndex !== NO_OBSTACLE).length;
    const costMeters =
      (previous?.costMeters ?? 0) +
      meters +
      obstacleCount * OBSTACLE_COST_METERS;
    queue.push({ arc, costMeters, previous }, costMeters);
  }

  for (const arc of listEdgeArcs(start.edgeIndex)) {
    const meters = Math.abs(getArcEndOffset(graph, arc) - start.offsetMeters);
    queueArc(arc, meters, null);
  }

  for (let label = queue.pop(); label; label = queue.pop()) {
    const node = getArcEndNode(graph, label.arc);
    if (settledNodes.has(node)) {
      continue;
    }
    settledNodes.add(node);

    for (const arc of arcs.subarray(offsets[node], offsets[node + 1])) {
      if (edgeComponents[getArcEdge(arc)] === MAIN_COMPONENT) {
        return [...listLabelArcs(label), arc];
      }
      queueArc(arc, graph.edgeLengths[getArcEdge(arc)], label);
    }
  }
  return [];
}

/** Where the exit path of the wheelchair location `start` enters each component, nearest first. */
export function listComponentEntries(
  graph: StreetGraph,
  start: StreetLocation,
): StreetLocation[] {
  const { edgeComponents } = graph.networks.wheelchair;
  const startComponent = edgeComponents[start.edgeIndex];
  const exitArcs =
    startComponent === MAIN_COMPONENT ? [] : findExitArcs(graph, start);
  const spans = exitArcs.map(arc => getArcSpan(graph, arc));
  const entries = [{ ...start, component: startComponent }];

  spans.forEach((span, spanIndex) => {
    const component = edgeComponents[span.edgeIndex];
    if (spanIndex === 0) {
      span.fromMeters = start.offsetMeters;
    } else if (entries.every(entry => entry.component !== component)) {
      const exitSpans = spans.slice(0, spanIndex);
      entries.push({
        ...start,
        edgeIndex: span.edgeIndex,
        offsetMeters: span.fromMeters,
        component,
        exitSpans,
        exitMeters: sumBy(exitSpans, getSpanLength),
      });
    }
  });
  return entries.filter(({ component }) => component !== NO_COMPONENT);
}

/**
 * The way between two points whose exit paths share an edge, such as two doors on one steep street.
 * Null when they share none.
 */
export function joinExitPaths(
  { exitSpans: fromSpans }: StreetLocation,
  { exitSpans: toSpans }: StreetLocation,
): EdgeSpan[] | null {
  for (const [fromIndex, span] of fromSpans.entries()) {
    const toIndex = toSpans.findIndex(
      ({ edgeIndex }) => edgeIndex === span.edgeIndex,
    );
    if (toIndex >= 0) {
      return [
        ...fromSpans.slice(0, fromIndex),
        { ...span, toMeters: toSpans[toIndex].fromMeters },
        ...reverseSpans(toSpans.slice(0, toIndex)),
      ];
    }
  }
  return null;
}
