import Flatbush from 'flatbush';
import type { Coordinate } from '../../../geometry/coordinate.js';
import { type Point, projectCoordinate } from '../../../geometry/planar.js';
import { isOnLink, listLinkObstacles } from '../listObstacles.js';
import { NO_OBSTACLE } from '../obstacles.js';
import { findNearestPosition } from '../polyline.js';
import {
  getBackwardArc,
  getForwardArc,
  listEdgePoints,
  MAIN_COMPONENT,
  NO_COMPONENT,
  POSITION_TOLERANCE_METERS,
  type ProfileNetwork,
  type StreetGraph,
} from '../streetGraph.js';
import { buildTargetSet } from './targetSet.js';
import type {
  EdgePosition,
  StreetLocation,
  StreetProfile,
  StreetRouter,
} from '../types.js';
import type { Obstacle } from '../../../model/directions.js';

// The link to an edge is a straight line, so these limits keep it from spanning open water.
const MAX_SNAP_DISTANCE_METERS = 500;
const MAX_TARGET_SNAP_DISTANCE_METERS = 200;
/** A point between two ways may belong to either, if their distances differ by no more. */
const MAX_AMBIGUITY_METERS = 5;

type Snapper = Pick<StreetRouter, 'snapCoordinate' | 'createTargetSet'>;
type EdgePredicate = (edgeIndex: number) => boolean;

function createEdgePredicate({ arcSpeeds }: ProfileNetwork): EdgePredicate {
  return edgeIndex =>
    arcSpeeds[getForwardArc(edgeIndex)] > 0 ||
    arcSpeeds[getBackwardArc(edgeIndex)] > 0;
}

export function createSnapper(graph: StreetGraph): Snapper {
  const edgeTree = Flatbush.from(graph.edgeTreeBytes.buffer);
  const { edgeComponents } = graph.networks.wheelchair;

  function findNearestEdge(
    point: Point,
    maxDistanceMeters: number,
    isIncluded: EdgePredicate,
  ): EdgePosition | null {
    function findNearestAmong(
      maxEdgeCount: number,
      radiusMeters: number,
    ): EdgePosition | null {
      let nearest: EdgePosition | null = null;
      let minDistanceMeters = radiusMeters;
      const edgeIndexes = edgeTree.neighbors(
        point.x,
        point.y,
        maxEdgeCount,
        radiusMeters,
        edgeIndex =>
          graph.edgeSnapFlags[edgeIndex] === 1 && isIncluded(edgeIndex),
      );

      for (const edgeIndex of edgeIndexes) {
        const position = findNearestPosition(
          listEdgePoints(graph, edgeIndex),
          point,
        );
        if (position.distanceMeters <= minDistanceMeters) {
          minDistanceMeters = position.distanceMeters;
          nearest = {
            edgeIndex,
            offsetMeters: position.offsetMeters,
            edgePoint: position.point,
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

  /** An edge that is about as near as `nearest`, and whose link does not pass over it. */
  function findAlternativeEdge(
    point: Point,
    nearest: EdgePosition,
    isIncluded: EdgePredicate,
  ): EdgePosition | null {
    const nearestMeters = nearest.snapDistanceMeters;
    const tieMeters = nearestMeters + POSITION_TOLERANCE_METERS;
    const alternative = findNearestEdge(
      point,
      tieMeters + Math.min(nearestMeters, MAX_AMBIGUITY_METERS),
      isIncluded,
    );

    return alternative &&
      (alternative.snapDistanceMeters <= tieMeters ||
        !isOnLink(nearest.edgePoint, point, alternative))
      ? alternative
      : null;
  }

  /** A wheelchair takes the link that a pedestrian takes, so that no link jumps an obstacle. */
  function chooseWheelchairEdge(
    point: Point,
    walkPosition: EdgePosition,
  ): EdgePosition {
    const preferences: EdgePredicate[] = [
      edgeIndex => edgeComponents[edgeIndex] === MAIN_COMPONENT,
      edgeIndex => edgeComponents[edgeIndex] !== NO_COMPONENT,
    ];

    for (const isPreferred of preferences) {
      const position = isPreferred(walkPosition.edgeIndex)
        ? walkPosition
        : findAlternativeEdge(point, walkPosition, isPreferred);
      if (position) {
        return position;
      }
    }
    return walkPosition;
  }

  function findLinkObstacles(point: Point, position: EdgePosition): Obstacle[] {
    const nearEdgeIndexes = edgeTree.neighbors(
      point.x,
      point.y,
      Infinity,
      position.snapDistanceMeters,
      edgeIndex => graph.edgeObstacles[edgeIndex] !== NO_OBSTACLE,
    );
    return listLinkObstacles(graph, point, position, nearEdgeIndexes);
  }

  function findLocation(
    { lat, lon }: Coordinate,
    profile: StreetProfile,
    maxDistanceMeters: number,
  ): StreetLocation | null {
    const coordinate = { lat, lon };
    const point = projectCoordinate(graph.projection, coordinate);
    const isWheelchair = profile === 'wheelchair';
    const isOnFoot = isWheelchair || profile === 'walk';
    const nearest = findNearestEdge(
      point,
      maxDistanceMeters,
      createEdgePredicate(graph.networks[isOnFoot ? 'walk' : profile]),
    );
    if (!nearest) {
      return null;
    }

    const position = isWheelchair
      ? chooseWheelchairEdge(point, nearest)
      : nearest;
    const linkObstacles = isOnFoot ? findLinkObstacles(point, position) : [];
    const wheelchairComponent =
      linkObstacles.length > 0
        ? NO_COMPONENT
        : edgeComponents[position.edgeIndex];

    return {
      profile,
      coordinate,
      ...position,
      linkObstacles,
      component: isWheelchair ? wheelchairComponent : MAIN_COMPONENT,
      exitSpans: [],
      exitMeters: 0,
    };
  }

  return {
    snapCoordinate: (coordinate, profile) =>
      findLocation(coordinate, profile, MAX_SNAP_DISTANCE_METERS),
    createTargetSet: (coordinates, profile) =>
      buildTargetSet(
        graph,
        coordinates.map(coordinate =>
          findLocation(coordinate, profile, MAX_TARGET_SNAP_DISTANCE_METERS),
        ),
      ),
  };
}
