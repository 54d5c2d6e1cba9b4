import KDBush from 'kdbush';
import type { OsmStreets, RoutableWay } from '../../../feeds/osm/types.js';
import { isRoutableWay } from './wayRules.js';

export function findJunctionIds(ways: RoutableWay[]): Set<number> {
  const visitedIds = new Set<number>();
  const junctionIds = new Set<number>();
  for (const { nodes } of ways) {
    for (const { id } of nodes) {
      if (visitedIds.has(id)) {
        junctionIds.add(id);
      }
      visitedIds.add(id);
    }
  }
  return junctionIds;
}

function getEdgeKey({ nodes }: RoutableWay): string {
  return nodes
    .map(({ id }) => id)
    .sort((a, b) => a - b)
    .join();
}

/** Steps are sometimes drawn on top of a footway, which would otherwise bypass them. */
function removeEdgesUnderSteps(edges: RoutableWay[]): RoutableWay[] {
  const stepsEdges = edges.filter(({ tags }) => tags.highway === 'steps');
  const stepsKeys = new Set(stepsEdges.map(getEdgeKey));
  const stepsNodeIds = new Set(
    stepsEdges.flatMap(({ nodes }) => nodes.map(({ id }) => id)),
  );
  const otherEdges = edges.filter(
    edge =>
      !(stepsNodeIds.has(edge.nodes[0].id) && stepsKeys.has(getEdgeKey(edge))),
  );
  return [...stepsEdges, ...otherEdges];
}

/** In k-d tree order, a search reads memory that is close together. */
function sortSpatially(edges: RoutableWay[]): RoutableWay[] {
  const tree = new KDBush(edges.length);
  for (const { nodes } of edges) {
    tree.add(nodes[0].lon, nodes[0].lat);
  }
  return Array.from(tree.finish().ids, edgeIndex => edges[edgeIndex]);
}

/** Splits the routable ways at every junction and barrier, giving one way for each graph edge. */
export function splitWays({
  ways,
  barrierTagsByNodeId,
}: OsmStreets): RoutableWay[] {
  const routableWays = ways.filter(({ tags }) => isRoutableWay(tags));
  const junctionIds = findJunctionIds(routableWays);
  const edges: RoutableWay[] = [];

  for (const { tags, nodes } of routableWays) {
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      const { id } = nodes[index];
      const isLastNode = index === nodes.length - 1;
      if (isLastNode || junctionIds.has(id) || barrierTagsByNodeId.has(id)) {
        edges.push({ tags, nodes: nodes.slice(startIndex, index + 1) });
        startIndex = index;
      }
    }
  }
  return sortSpatially(removeEdgesUnderSteps(edges));
}
