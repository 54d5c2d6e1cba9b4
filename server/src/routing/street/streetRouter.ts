import { type Point, projectCoordinate } from '../../geometry/planar.js';
import { getOrCreate } from '../../utils/collections.js';
import { isSameComponent } from './search/arrivals.js';
import {
  buildPath,
  buildSpanPath,
  getArrivalCost,
} from './directions/buildPath.js';
import { joinExitPaths, listComponentEntries } from './search/exits.js';
import { createGraphSearch } from './search/graphSearch.js';
import type { Arrival } from './search/types.js';
import { createSnapper } from './search/snapping.js';
import { MAIN_COMPONENT, type StreetGraph } from './streetGraph.js';
import { buildTargetSet } from './search/targetSet.js';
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
  const entriesByLocation = new WeakMap<StreetLocation, StreetLocation[]>();

  function listEntries(location: StreetLocation): StreetLocation[] {
    return location.component === MAIN_COMPONENT
      ? [location]
      : getOrCreate(entriesByLocation, location, () =>
          listComponentEntries(graph, location),
        );
  }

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

  function findComponentPath(
    from: StreetLocation,
    to: StreetLocation,
    maxDurationSeconds: number,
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

  function findPath(
    start: StreetLocation,
    end: StreetLocation,
    maxDurationSeconds = Infinity,
  ): StreetPath | null {
    for (const from of listEntries(start)) {
      const to = listEntries(end).find(entry => isSameComponent(from, entry));
      if (!to) {
        continue;
      }

      const spans = joinExitPaths(from, to);
      if (!spans) {
        return findComponentPath(from, to, maxDurationSeconds);
      }
      const path = buildSpanPath(graph, { from, to, spans });
      return path.durationSeconds <= maxDurationSeconds ? path : null;
    }
    return null;
  }

  return {
    ...createSnapper(graph),
    listComponentEntries: listEntries,
    findTargets,
    findPath,
  };
}
