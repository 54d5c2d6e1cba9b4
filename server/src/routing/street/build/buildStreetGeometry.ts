import Flatbush from 'flatbush';
import { getCentroid } from '../../../geometry/coordinate.js';
import type { RoutableWay, WayNode } from '../../../feeds/osm/types.js';
import { Interner } from '../../../utils/interner.js';
import { buildOffsets } from '../../../utils/offsets.js';
import {
  createProjection,
  type Point,
  projectCoordinate,
} from '../../../geometry/planar.js';
import { measurePolyline } from '../polyline.js';
import { NO_NAME, type StreetGeometry } from '../streetGraph.js';
import { WAY_KINDS } from '../../../model/directions.js';
import { getWayKind, isSnappableWay } from './wayRules.js';

const EDGE_TREE_NODE_SIZE = 16;

/** By arc: the OpenStreetMap node that it starts at. */
export function listArcStarts(edges: RoutableWay[]): WayNode[] {
  return edges.flatMap(({ nodes }) => [nodes[0], nodes[nodes.length - 1]]);
}

function buildEdgeTree(polylines: Point[][]): Uint8Array {
  const tree = new Flatbush(
    polylines.length,
    EDGE_TREE_NODE_SIZE,
    Float32Array,
  );
  for (const points of polylines) {
    const xs = points.map(({ x }) => x);
    const ys = points.map(({ y }) => y);
    tree.add(
      Math.min(...xs),
      Math.min(...ys),
      Math.max(...xs),
      Math.max(...ys),
    );
  }
  tree.finish();
  return new Uint8Array(tree.data);
}

/** @param edges At least one way, each running from one graph node to the next. */
export function buildStreetGeometry(edges: RoutableWay[]): StreetGeometry {
  const arcStarts = listArcStarts(edges);
  const projection = createProjection(getCentroid(arcStarts));
  const polylines = edges.map(({ nodes }) =>
    nodes.map(node => projectCoordinate(projection, node)),
  );
  const points = polylines.flat();

  const nodeIds = new Interner<number>();
  const nodePoints: Point[] = [];
  const arcStartNodes = new Int32Array(arcStarts.length);
  arcStarts.forEach((wayNode, arc) => {
    const node = nodeIds.getIndex(wayNode.id);
    arcStartNodes[arc] = node;
    nodePoints[node] = projectCoordinate(projection, wayNode);
  });

  const names = new Interner<string>();
  const edgeNameIndexes = Int32Array.from(edges, ({ tags }) => {
    const name = tags.name ?? tags.ref;
    return name ? names.getIndex(name) : NO_NAME;
  });

  return {
    projection,
    nodeXs: new Float32Array(nodePoints.map(({ x }) => x)),
    nodeYs: new Float32Array(nodePoints.map(({ y }) => y)),
    arcStartNodes,
    edgeLengths: new Float32Array(
      polylines.map(points => measurePolyline(points).lengthMeters),
    ),
    edgePointOffsets: buildOffsets(polylines),
    pointXs: new Float32Array(points.map(({ x }) => x)),
    pointYs: new Float32Array(points.map(({ y }) => y)),
    edgeKinds: Uint8Array.from(edges, ({ tags }) =>
      WAY_KINDS.indexOf(getWayKind(tags)),
    ),
    edgeNameIndexes,
    names: names.values,
    edgeSnapFlags: Uint8Array.from(edges, ({ tags }) =>
      Number(isSnappableWay(tags)),
    ),
    edgeTreeBytes: buildEdgeTree(polylines),
  };
}
