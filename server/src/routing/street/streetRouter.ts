import { projectCoordinate } from '../../geometry/planar.js';
import { buildPath, getArrivalCost } from './buildPath.js';
import { runSearch } from './search.js';
import { createSearchLabels } from './searchState.js';
import { buildTargetSet, createSnapper } from './snapping.js';
import type { StreetGraph } from './streetGraph.js';
import type {
  SearchTree,
  StreetLocation,
  StreetPath,
  StreetRouter,
  StreetSearch,
  TreeQuery,
} from './types.js';

function createSearch(graph: StreetGraph): StreetSearch {
  const labels = createSearchLabels(graph.nodeXs.length);

  function findTargets(query: TreeQuery): SearchTree {
    const arrivals = runSearch(graph, labels, query, null);
    const { generation } = labels;

    function getPath(targetIndex: number): StreetPath {
      if (labels.generation !== generation) {
        throw new Error('SearchTree is stale: its StreetSearch has run again');
      }
      const arrival = arrivals.get(targetIndex);
      if (!arrival) {
        throw new Error(`targetIndex ${targetIndex} was not reached`);
      }
      return buildPath(graph, labels, query, arrival);
    }

    const targets = Array.from(arrivals, ([targetIndex, arrival]) => ({
      targetIndex,
      ...getArrivalCost(arrival),
    }));
    return { targets, getPath };
  }

  return { findTargets };
}

/** The router holds mutable search buffers, so each thread creates its own. */
export function createStreetRouter(graph: StreetGraph): StreetRouter {
  const labels = createSearchLabels(graph.nodeXs.length);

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
    };
    const goal = projectCoordinate(graph.projection, to.coordinate);
    const arrival = runSearch(graph, labels, query, goal).get(0);

    return arrival ? buildPath(graph, labels, query, arrival) : null;
  }

  return {
    ...createSnapper(graph),
    createSearch: () => createSearch(graph),
    findPath,
  };
}
