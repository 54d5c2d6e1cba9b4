import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { getEndSeconds, isWalk, type TimedLeg } from '../legs.js';
import { scaleWalkSeconds } from '../mobility.js';
import type { PathFinder } from '../pathFinder.js';
import { MAX_FEEDER_WALK_SECONDS } from '../search/feeders.js';
import { getWalkProfile } from '../streets.js';
import type { Waypoint } from '../waypoints.js';

const MIN_WALK_METERS = 1;

function isOtherStop(first: Waypoint, second: Waypoint): boolean {
  return (
    first.stopId !== null &&
    second.stopId !== null &&
    first.stopId !== second.stopId
  );
}

function routeWalk(
  paths: PathFinder,
  from: Waypoint,
  to: Waypoint,
  startSeconds: number,
): TimedLeg | null {
  const span = paths.findSpan(
    { from, to },
    getWalkProfile(paths.mobility.isStepFree),
    MAX_FEEDER_WALK_SECONDS,
  );
  return (
    span && {
      startSeconds,
      kind: 'walk',
      ...span,
      durationSeconds: scaleWalkSeconds(paths.mobility, span.durationSeconds),
    }
  );
}

/** Moves the ends of `walk` to the platforms of the legs around it. */
function rerouteWalk(
  paths: PathFinder,
  walk: TimedLeg,
  previous: TimedLeg | undefined,
  next: TimedLeg | undefined,
): TimedLeg | null {
  const from =
    previous && isOtherStop(previous.to, walk.from) ? previous.to : walk.from;
  const to = next && isOtherStop(walk.to, next.from) ? next.from : walk.to;
  if (from === walk.from && to === walk.to) {
    return walk;
  }

  const newWalk = routeWalk(paths, from, to, walk.startSeconds);
  // The first leg keeps its end, so that a longer walk starts earlier.
  return newWalk && !previous
    ? {
        ...newWalk,
        startSeconds: getEndSeconds(walk) - newWalk.durationSeconds,
      }
    : newWalk;
}

function needsWalkBetween(previous: TimedLeg, leg: TimedLeg): boolean {
  return (
    !isWalk(previous) &&
    !(leg.kind === 'transit' && leg.staysAboard) &&
    isOtherStop(previous.to, leg.from) &&
    getDistanceMeters(previous.to, leg.from) >= MIN_WALK_METERS
  );
}

/** Joins `legs` again after platform changes. Null when no path leads to a new platform. */
export function reconnectLegs(
  paths: PathFinder,
  legs: TimedLeg[],
): TimedLeg[] | null {
  const joinedLegs = legs.flatMap((leg, legIndex) => {
    const previous = legIndex > 0 ? legs[legIndex - 1] : undefined;
    if (isWalk(leg)) {
      return [rerouteWalk(paths, leg, previous, legs.at(legIndex + 1))];
    }

    return previous && needsWalkBetween(previous, leg)
      ? [routeWalk(paths, previous.to, leg.from, getEndSeconds(previous)), leg]
      : [leg];
  });

  return joinedLegs.every(leg => leg !== null) ? joinedLegs : null;
}
