import { type Point, projectCoordinate } from '../../geometry/planar.js';
import { buildPath, getArrivalCost } from './buildPath.js';
import { createGraphSearch } from './search.js';
import type { Arrival } from './searchTypes.js';
import { createSnapper } from './snapping.js';
import type { StreetGraph } from './streetGraph.js';
import { buildTargetSet } from './targetSet.js';
import type {
  ReachedTarget,
  StreetLocation,
  StreetPath,
  StreetRouter,
  TreeQuery,
} from './types.js';

/** The router holds mutable search buffers, so each thread creates its own. */
export function createStreetRouter(graph: StreetGraph): StreetRouter {
  const search = createGraphSearch(graph);

  function findArrivals(
    query: TreeQuery,
    goal: Point | null,
  ): Map<number, Arrival> {
    const network = graph.networks[query.root.profile];
    const adjacency = network[query.direction];
    return search.findArrivals({ graph, query, goal, network, adjacency });
  }

  function findTargets(query: TreeQuery): ReachedTarget[] {
    return Array.from(findArrivals(query, null), ([targetIndex, arrival]) => ({
      targetIndex,
      ...getArrivalCost(arrival),
    }));
  }

  function findPath(
    from: StreetLocation,
    to: StreetLocation,
    maxDurationSeconds = Infinity,
  ): StreetPath | null {
    const query: TreeQuery = {
      root: from,
      targetSet: buildTargetSet(graph, [to]),
      direction: 'forward',
      maxDurationSeconds,
      maxTargetCount: 1,
    };
    const goal = projectCoordinate(graph.projection, to.coordinate);
    const arrival = findArrivals(query, goal).get(0);

    return arrival
      ? buildPath(graph, from, search.listTreeArcs(arrival.lastNode), arrival)
      : null;
  }

  return { ...createSnapper(graph), findTargets, findPath };
}
