import type { Adjacency } from '../streetGraph.js';

export function findReachableNodes(
  { offsets, endNodes }: Adjacency,
  startNode: number,
  isAllowed: (node: number) => boolean,
): Set<number> {
  // Iterating a Set also visits the values added meanwhile, so it serves as the queue.
  const reachedNodes = new Set([startNode]);
  for (const node of reachedNodes) {
    for (let entry = offsets[node]; entry < offsets[node + 1]; entry++) {
      if (isAllowed(endNodes[entry])) {
        reachedNodes.add(endNodes[entry]);
      }
    }
  }
  return reachedNodes;
}

/** The nodes of the largest strongly connected component, by forward-backward reachability. */
export function findMainComponent(
  forward: Adjacency,
  reverse: Adjacency,
): Set<number> {
  const nodeCount = forward.offsets.length - 1;
  const assignedFlags = new Uint8Array(nodeCount);
  let mainComponent = new Set<number>();

  for (let pivotNode = 0; pivotNode < nodeCount; pivotNode++) {
    if (assignedFlags[pivotNode]) {
      continue;
    }

    const descendants = findReachableNodes(
      forward,
      pivotNode,
      node => !assignedFlags[node],
    );
    const component = findReachableNodes(reverse, pivotNode, node =>
      descendants.has(node),
    );
    for (const node of component) {
      assignedFlags[node] = 1;
    }

    if (component.size > Math.max(1, mainComponent.size)) {
      mainComponent = component;
    }
  }
  return mainComponent;
}
