import { groupBy } from '../../../utils/collections.js';
import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { PROFILE_SPEEDS_MPS } from '../../street/speeds.js';
import { indexByNode } from '../indexByNode.js';
import type {
  Timetable,
  TransferNode,
  TransferRule,
  TransferRuleEnd,
} from '../timetable/types.js';
import { type Footpaths, listStopLinks, type StopLink } from './stopLinks.js';
import {
  TRANSFER_KINDS,
  type Transfers,
  type TransferTable,
  type TransferTables,
} from './types.js';

/** The length of a path that is not on the map, relative to the straight line. */
const DETOUR_FACTOR = 1.3;

interface Walk {
  kind: (typeof TRANSFER_KINDS)[number];
  durationSeconds: number;
  distanceMeters: number;
}

interface Edge {
  fromNode: number;
  toNode: number;
  walk: Walk;
  rule: TransferRule | undefined;
}

function matchesNode(end: TransferRuleEnd, node: TransferNode): boolean {
  return (
    (end.routeIndex === null || end.routeIndex === node.routeIndex) &&
    (end.tripId === null || end.tripId === node.tripId)
  );
}

function estimateWalk(
  { stops }: Timetable,
  link: StopLink,
  rule: TransferRule | undefined,
  isStepFree: boolean,
): Walk {
  const distanceMeters = Math.round(
    getDistanceMeters(stops[link.fromStopIndex], stops[link.toStopIndex]) *
      DETOUR_FACTOR,
  );
  const estimatedSeconds = Math.ceil(
    distanceMeters / PROFILE_SPEEDS_MPS[isStepFree ? 'wheelchair' : 'walk'],
  );
  // The operator's minimum time covers the walk, but not at a wheelchair's speed.
  const maxSeconds =
    rule?.type === 'minimumTime' && !isStepFree
      ? rule.minTransferSeconds
      : Infinity;

  return {
    kind: 'direct',
    durationSeconds: Math.min(estimatedSeconds, maxSeconds),
    distanceMeters,
  };
}

function findWalk(
  timetable: Timetable,
  link: StopLink,
  rule: TransferRule | undefined,
  isStepFree: boolean,
): Walk | null {
  if (rule?.type === 'forbidden') {
    return null;
  }
  if (link.fromStopIndex === link.toStopIndex) {
    return { kind: 'sameStop', durationSeconds: 0, distanceMeters: 0 };
  }

  const footpath = isStepFree ? link.stepFree : link.walk;
  if (footpath) {
    return {
      kind: 'street',
      durationSeconds: footpath.durationSeconds,
      distanceMeters: footpath.distanceMeters,
    };
  }

  // A street path without a step-free variant shows that the way has an obstacle.
  const hasObstacle =
    isStepFree && (link.walk !== undefined || link.isSeparated);
  return (link.isSameStation || rule) && !hasObstacle
    ? estimateWalk(timetable, link, rule, isStepFree)
    : null;
}

function listEdges(
  timetable: Timetable,
  links: StopLink[],
  isStepFree: boolean,
): Edge[] {
  const { nodes } = timetable;
  const nodesByStop = groupBy(nodes.keys(), node => nodes[node].stopIndex);
  const edges: Edge[] = [];

  for (const link of links) {
    for (const fromNode of nodesByStop.get(link.fromStopIndex) ?? []) {
      const rules = link.rules.filter(rule =>
        matchesNode(rule.from, nodes[fromNode]),
      );

      for (const toNode of nodesByStop.get(link.toStopIndex) ?? []) {
        const rule = rules.find(({ to }) => matchesNode(to, nodes[toNode]));
        const walk = findWalk(timetable, link, rule, isStepFree);
        if (walk) {
          edges.push({ fromNode, toNode, walk, rule });
        }
      }
    }
  }

  return edges;
}

function packEdges(nodeCount: number, edges: Edge[]): TransferTable {
  const edgeOffsets = indexByNode(edges, nodeCount, edge => edge.fromNode);

  return {
    edgeOffsets,
    targetNodes: Int32Array.from(edges, edge => edge.toNode),
    kinds: Uint8Array.from(edges, edge =>
      TRANSFER_KINDS.indexOf(edge.walk.kind),
    ),
    walkSeconds: Int32Array.from(edges, edge => edge.walk.durationSeconds),
    distancesMeters: Int32Array.from(edges, edge => edge.walk.distanceMeters),
    minSeconds: Int32Array.from(
      edges,
      edge => edge.rule?.minTransferSeconds ?? 0,
    ),
    timedFlags: Uint8Array.from(edges, edge =>
      Number(edge.rule?.type === 'timed'),
    ),
  };
}

function buildTables(
  timetable: Timetable,
  links: StopLink[],
  isStepFree: boolean,
): TransferTables {
  const edges = listEdges(timetable, links, isStepFree);
  const reversedEdges = edges.map(edge => ({
    ...edge,
    fromNode: edge.toNode,
    toNode: edge.fromNode,
  }));

  return {
    forward: packEdges(timetable.nodes.length, edges),
    backward: packEdges(timetable.nodes.length, reversedEdges),
  };
}

/** Combines transfers.txt, the platforms of each station and street footpaths. */
export function buildTransfers(
  timetable: Timetable,
  footpaths: Footpaths,
): Transfers {
  const links = listStopLinks(timetable, footpaths);
  return {
    walk: buildTables(timetable, links, false),
    stepFree: buildTables(timetable, links, true),
  };
}
