import Flatbush from 'flatbush';
import { getTurnAngle, type Point } from '../../../geometry/planar.js';
import {
  findNearestPosition,
  getBearingBetweenOffsets,
  getPointAtOffset,
  measurePolyline,
} from '../polyline.js';
import {
  getArcEdge,
  getEdgeKind,
  listEdgeArcs,
  listEdgePoints,
  NO_NAME,
  type StreetGeometry,
} from '../streetGraph.js';

const MAX_SIDEWALK_DISTANCE_METERS = 25;
const MAX_SIDEWALK_ANGLE_DEGREES = 25;
const BEARING_RADIUS_METERS = 10;

function isNamedStreet(geometry: StreetGeometry, edgeIndex: number): boolean {
  return (
    geometry.edgeNameIndexes[edgeIndex] !== NO_NAME &&
    getEdgeKind(geometry, edgeIndex) === 'street'
  );
}

function getBearingAtOffset(points: Point[], offsetMeters: number): number {
  return getBearingBetweenOffsets(
    measurePolyline(points),
    offsetMeters - BEARING_RADIUS_METERS,
    offsetMeters + BEARING_RADIUS_METERS,
  );
}

function isParallel(bearing: number, otherBearing: number): boolean {
  const angle = Math.abs(getTurnAngle(bearing, otherBearing));
  return Math.min(angle, 180 - angle) <= MAX_SIDEWALK_ANGLE_DEGREES;
}

function findParallelStreetNameIndex(
  geometry: StreetGeometry,
  edgeTree: Flatbush,
  edgeIndex: number,
): number {
  const points = listEdgePoints(geometry, edgeIndex);
  const middleOffset = geometry.edgeLengths[edgeIndex] / 2;
  const middle = getPointAtOffset(measurePolyline(points), middleOffset);
  const bearing = getBearingAtOffset(points, middleOffset);
  const streetIndexes = edgeTree.neighbors(
    middle.x,
    middle.y,
    Infinity,
    MAX_SIDEWALK_DISTANCE_METERS,
    index => isNamedStreet(geometry, index),
  );

  let nameIndex = NO_NAME;
  let minDistanceMeters = MAX_SIDEWALK_DISTANCE_METERS;
  for (const streetIndex of streetIndexes) {
    const street = listEdgePoints(geometry, streetIndex);
    const { offsetMeters, distanceMeters } = findNearestPosition(
      street,
      middle,
    );
    if (
      distanceMeters <= minDistanceMeters &&
      isParallel(bearing, getBearingAtOffset(street, offsetMeters))
    ) {
      nameIndex = geometry.edgeNameIndexes[streetIndex];
      minDistanceMeters = distanceMeters;
    }
  }
  return nameIndex;
}

/** By node: the name index of a street that passes through it, or NO_NAME. */
function buildNodeNameIndexes(geometry: StreetGeometry): Int32Array {
  const nameIndexes = new Int32Array(geometry.nodeXs.length).fill(NO_NAME);
  geometry.arcStartNodes.forEach((node, arc) => {
    if (isNamedStreet(geometry, getArcEdge(arc))) {
      nameIndexes[node] = geometry.edgeNameIndexes[getArcEdge(arc)];
    }
  });
  return nameIndexes;
}

/**
 * Sidewalks and crossings are mapped as separate ways without a name. Returns `edgeNameIndexes`
 * with a sidewalk named after the street beside it, and a crossing after the street it crosses.
 */
export function inferEdgeNames(geometry: StreetGeometry): Int32Array {
  const edgeTree = Flatbush.from(geometry.edgeTreeBytes.buffer);
  const nodeNameIndexes = buildNodeNameIndexes(geometry);

  function findCrossedStreetNameIndex(edgeIndex: number): number {
    const nameIndexes = listEdgeArcs(edgeIndex).map(
      arc => nodeNameIndexes[geometry.arcStartNodes[arc]],
    );
    return nameIndexes.find(index => index !== NO_NAME) ?? NO_NAME;
  }

  return geometry.edgeNameIndexes.map((nameIndex, edgeIndex) => {
    const kind = getEdgeKind(geometry, edgeIndex);
    if (kind === 'crossing') {
      return findCrossedStreetNameIndex(edgeIndex);
    }
    if (nameIndex === NO_NAME && (kind === 'path' || kind === 'cycleway')) {
      return findParallelStreetNameIndex(geometry, edgeTree, edgeIndex);
    }
    return nameIndex;
  });
}
