import { toCoordinate, type Point } from '../geometry/point.js';
import type { Town } from '../town/buildTown.js';

/** Overpass JSON. Ways that hold the same Point object share a node. */
export function formatOverpassJson({ ways, nodes }: Town): string {
  const wayPoints = [...new Set(ways.flatMap(way => way.nodes))];
  const nodeIds = new Map<Point, number>(
    wayPoints.map((point, index) => [point, index + 1]),
  );

  const elements = [
    ...wayPoints.map(point => ({
      type: 'node',
      id: nodeIds.get(point),
      ...toCoordinate(point),
    })),
    ...nodes.map(({ point, tags }, index) => ({
      type: 'node',
      id: wayPoints.length + index + 1,
      ...toCoordinate(point),
      tags,
    })),
    ...ways.map((way, index) => ({
      type: 'way',
      id: index + 1,
      nodes: way.nodes.map(point => nodeIds.get(point)),
      tags: way.tags,
    })),
  ];

  return JSON.stringify({ version: 0.6, elements });
}
