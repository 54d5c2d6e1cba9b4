import Flatbush from 'flatbush';
import type { Coordinate } from '../../geometry/coordinate.js';
import { projectCoordinate } from '../../geometry/planar.js';
import { findNearestPosition } from './polyline.js';
import {
  getBackwardArc,
  getForwardArc,
  listEdgePoints,
  type StreetGraph,
} from './streetGraph.js';
import { buildTargetSet } from './targetSet.js';
import type { StreetLocation, StreetProfile, StreetRouter } from './types.js';

// The link to an edge is a straight line, so these limits keep it from spanning open water.
const MAX_SNAP_DISTANCE_METERS = 500;
const MAX_TARGET_SNAP_DISTANCE_METERS = 200;

type Snapper = Pick<StreetRouter, 'snapCoordinate' | 'createTargetSet'>;

export function createSnapper(graph: StreetGraph): Snapper {
  const edgeTree = Flatbush.from(graph.edgeTreeBytes.buffer);

  function findNearestLocation(
    { lat, lon }: Coordinate,
    profile: StreetProfile,
    maxDistanceMeters: number,
  ): StreetLocation | null {
    const coordinate = { lat, lon };
    const point = projectCoordinate(graph.projection, coordinate);
    const { arcSpeeds } = graph.networks[profile];

    const isUsable = (edgeIndex: number): boolean =>
      graph.edgeSnapFlags[edgeIndex] === 1 &&
      (arcSpeeds[getForwardArc(edgeIndex)] > 0 ||
        arcSpeeds[getBackwardArc(edgeIndex)] > 0);

    function findNearestAmong(
      maxEdgeCount: number,
      radiusMeters: number,
    ): StreetLocation | null {
      let nearest: StreetLocation | null = null;
      let minDistanceMeters = radiusMeters;
      const edgeIndexes = edgeTree.neighbors(
        point.x,
        point.y,
        maxEdgeCount,
        radiusMeters,
        isUsable,
      );

      for (const edgeIndex of edgeIndexes) {
        const position = findNearestPosition(
          listEdgePoints(graph, edgeIndex),
          point,
        );
        if (position.distanceMeters <= minDistanceMeters) {
          minDistanceMeters = position.distanceMeters;
          nearest = {
            profile,
            coordinate,
            edgeIndex,
            offsetMeters: position.offsetMeters,
            snapDistanceMeters: position.distanceMeters,
          };
        }
      }
      return nearest;
    }

    // The tree orders edges by bounding box, so its first edge only bounds the true distance.
    const estimate = findNearestAmong(1, maxDistanceMeters);
    const radiusMeters = estimate?.snapDistanceMeters ?? maxDistanceMeters;
    return findNearestAmong(Infinity, radiusMeters) ?? estimate;
  }

  return {
    snapCoordinate: (coordinate, profile) =>
      findNearestLocation(coordinate, profile, MAX_SNAP_DISTANCE_METERS),
    createTargetSet: (coordinates, profile) =>
      buildTargetSet(
        graph,
        coordinates.map(coordinate =>
          findNearestLocation(
            coordinate,
            profile,
            MAX_TARGET_SNAP_DISTANCE_METERS,
          ),
        ),
      ),
  };
}
