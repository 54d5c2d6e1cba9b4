// A raster gives the ground or the roofs, not the street. So the streets are sampled into a graph
// of vertices, and each vertex settles between its raster value and its neighbours along the
// street (Laplacian smoothing). That keeps a steady slope and removes short bumps.
import type { OsmTags, RoutableWay } from '../../../feeds/osm/types.js';
import { type Point, unprojectPoint } from '../../../geometry/planar.js';
import { buildOffsets } from '../../../utils/offsets.js';
import { MIN_SLOPE_RUN_METERS } from '../elevation.js';
import { getPointAtOffset, measurePolyline } from '../polyline.js';
import {
  type EdgeElevations,
  listEdgeArcs,
  listEdgePoints,
  type StreetGeometry,
} from '../streetGraph.js';
import type { ElevationModel } from '../types.js';

const MAX_SAMPLE_SPACING_METERS = 30;
/** The distance along a street over which a bump is spread. */
const SMOOTHING_METERS = 60;
/** Speeds up the convergence (successive over-relaxation). Between 1 and 2. */
const RELAXATION_FACTOR = 1.7;
const CONVERGENCE_METERS = 0.001;

interface Vertex {
  rasterElevation: number;
  /** The meters of street on the ground that it stands for: 0 within a bridge or a tunnel. */
  rasterWeight: number;
  elevation: number;
  neighbours: { vertex: Vertex; weight: number }[];
  isStale: boolean;
}

function isOnGround({ bridge = 'no', tunnel = 'no' }: OsmTags): boolean {
  return bridge === 'no' && tunnel === 'no';
}

function linkVertices(
  first: Vertex,
  second: Vertex,
  meters: number,
  tags: OsmTags,
): void {
  if (Number.isNaN(first.elevation + second.elevation)) {
    return;
  }

  const runMeters = Math.max(meters, MIN_SLOPE_RUN_METERS);
  const weight = SMOOTHING_METERS ** 2 / runMeters;
  first.neighbours.push({ vertex: second, weight });
  second.neighbours.push({ vertex: first, weight });
  if (isOnGround(tags)) {
    first.rasterWeight += runMeters / 2;
    second.rasterWeight += runMeters / 2;
  }
}

function relaxVertex(vertex: Vertex): void {
  let totalWeight = vertex.rasterWeight;
  let weightedSum = vertex.rasterWeight * vertex.rasterElevation;
  for (const neighbour of vertex.neighbours) {
    totalWeight += neighbour.weight;
    weightedSum += neighbour.weight * neighbour.vertex.elevation;
  }

  const errorMeters = weightedSum / totalWeight - vertex.elevation;
  vertex.isStale = Math.abs(errorMeters) > CONVERGENCE_METERS;
  if (vertex.isStale) {
    vertex.elevation += RELAXATION_FACTOR * errorMeters;
    for (const neighbour of vertex.neighbours) {
      neighbour.vertex.isStale = true;
    }
  }
}

function smoothVertices(vertices: Vertex[]): void {
  let staleVertices = vertices;
  while (staleVertices.length > 0) {
    staleVertices.forEach(relaxVertex);
    staleVertices = vertices.filter(vertex => vertex.isStale);
  }
}

export function buildEdgeElevations(
  geometry: StreetGeometry,
  edges: RoutableWay[],
  getElevation: ElevationModel,
): EdgeElevations {
  const vertices: Vertex[] = [];

  function addVertex(point: Point): Vertex {
    const elevation = getElevation(unprojectPoint(geometry.projection, point));
    const vertex: Vertex = {
      rasterElevation: elevation,
      rasterWeight: 0,
      elevation,
      neighbours: [],
      isStale: true,
    };
    vertices.push(vertex);
    return vertex;
  }

  const nodeVertices = Array.from(geometry.nodeXs, (x, node) =>
    addVertex({ x, y: geometry.nodeYs[node] }),
  );
  const edgeVertices = edges.map(({ tags }, edgeIndex) => {
    const polyline = measurePolyline(listEdgePoints(geometry, edgeIndex));
    const intervalCount = Math.max(
      1,
      Math.ceil(polyline.lengthMeters / MAX_SAMPLE_SPACING_METERS),
    );
    const spacingMeters = polyline.lengthMeters / intervalCount;
    const [start, end] = listEdgeArcs(edgeIndex).map(
      arc => nodeVertices[geometry.arcStartNodes[arc]],
    );

    const samples = [start];
    for (let index = 1; index <= intervalCount; index++) {
      samples.push(
        index === intervalCount
          ? end
          : addVertex(getPointAtOffset(polyline, index * spacingMeters)),
      );
      linkVertices(samples[index - 1], samples[index], spacingMeters, tags);
    }
    return samples;
  });

  smoothVertices(vertices);
  return {
    offsets: buildOffsets(edgeVertices),
    samples: Float32Array.from(edgeVertices.flat(), vertex => vertex.elevation),
  };
}
