import FlatQueue from 'flatqueue';
import { getOrCreate } from '../../../src/utils/collections.js';
import { getDistance, type Point } from '../geometry/point.js';

export type Adjacency = Map<Point, Point[]>;

export function buildAdjacency(polylines: Point[][]): Adjacency {
  const adjacency: Adjacency = new Map();
  for (const polyline of polylines) {
    polyline.slice(1).forEach((to, index) => {
      const from = polyline[index];
      getOrCreate(adjacency, from, () => []).push(to);
      getOrCreate(adjacency, to, () => []).push(from);
    });
  }
  return adjacency;
}

interface Label {
  node: Point;
  distanceMeters: number;
  previous?: Label;
}

function listPathNodes(lastLabel: Label): Point[] {
  const nodes = [];
  for (
    let label: Label | undefined = lastLabel;
    label;
    label = label.previous
  ) {
    nodes.push(label.node);
  }
  return nodes.reverse();
}

/** A* search. The result includes `from` and `to`. */
export function findShortestPath(
  adjacency: Adjacency,
  from: Point,
  to: Point,
): Point[] {
  const settledNodes = new Set<Point>();
  const queue = new FlatQueue<Label>();
  queue.push({ node: from, distanceMeters: 0 }, 0);

  for (let label = queue.pop(); label; label = queue.pop()) {
    if (label.node === to) {
      return listPathNodes(label);
    }
    if (settledNodes.has(label.node)) {
      continue;
    }
    settledNodes.add(label.node);
    for (const node of adjacency.get(label.node) ?? []) {
      const distanceMeters =
        label.distanceMeters + getDistance(label.node, node);
      queue.push(
        { node, distanceMeters, previous: label },
        distanceMeters + getDistance(node, to),
      );
    }
  }

  throw new Error(`No path connects [${from.join()}] to [${to.join()}]`);
}
