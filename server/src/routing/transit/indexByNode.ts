/**
 * Sorts `edges` by node in place, and returns their compressed-sparse-row offsets: the edges
 * of node n are those from offsets[n] up to offsets[n + 1].
 */
export function indexByNode<Edge>(
  edges: Edge[],
  nodeCount: number,
  getNode: (edge: Edge) => number,
): Int32Array {
  edges.sort((first, second) => getNode(first) - getNode(second));

  const offsets = new Int32Array(nodeCount + 1);
  for (const edge of edges) {
    offsets[getNode(edge) + 1] += 1;
  }
  for (let node = 0; node < nodeCount; node++) {
    offsets[node + 1] += offsets[node];
  }
  return offsets;
}
