import { listFlexSegments } from '../../../feeds/gtfs-flex/flexSegments.js';
import { isServiceActive } from '../../../model/serviceDay.js';
import type { LegSpan, TimedLeg } from '../legs.js';
import { createCarshareLeg } from '../modes/carshare.js';
import { createSharedBikeLeg } from '../modes/sharedBike.js';
import type { Network } from '../network.js';
import { PathFinder } from '../pathFinder.js';
import { describeItinerary } from '../response/describeItinerary.js';
import { MAX_FEEDER_WALK_SECONDS } from '../search/feeders.js';
import type { LiveState, RefreshResult } from '../types.js';
import type { Waypoint } from '../waypoints.js';
import { applyDelays, postponeFlexibleLegs } from './delays.js';
import { decodeItineraryId } from './itineraryId.js';
import type {
  FlexRecord,
  LegRecord,
  SpanRecord,
  WaypointRecord,
} from './itineraryRecord.js';
import { reconnectLegs } from './reconnectLegs.js';
import { restoreTransitLeg } from './restoreTransitLeg.js';

function restoreWaypoint(
  { timetable, stopWaypoints }: Network,
  record: WaypointRecord,
): Waypoint | null {
  if (typeof record !== 'string') {
    return record;
  }

  const stopIndex = timetable.stopIndexById.get(record);
  return stopIndex === undefined ? null : stopWaypoints[stopIndex];
}

function restoreSpan(network: Network, record: SpanRecord): LegSpan | null {
  const from = restoreWaypoint(network, record.from);
  const to = restoreWaypoint(network, record.to);
  return from && to && { ...record, from, to };
}

function restoreFlexLeg(
  network: Network,
  record: FlexRecord,
  span: LegSpan,
): TimedLeg | null {
  const { serviceDay, startSeconds } = record;
  const segment = network.flexFeeds
    .flatMap(feed => feed.trips)
    .filter(
      trip =>
        trip.id === record.tripId && isServiceActive(trip.service, serviceDay),
    )
    .flatMap(listFlexSegments)
    .find(
      ({ pickup, dropOff }) =>
        pickup.stopSequence === record.pickupSequence &&
        dropOff.stopSequence === record.dropOffSequence,
    );

  return segment
    ? { startSeconds, kind: 'flex', ...span, segment, serviceDay }
    : null;
}

/** The leg at its time without delays; null when the dataset no longer has it. */
function restoreLeg(
  network: Network,
  live: LiveState,
  record: LegRecord,
): TimedLeg | null {
  if (record.kind === 'transit') {
    return restoreTransitLeg(network, live.overlay, record);
  }

  const span = restoreSpan(network, record.span);
  if (!span) {
    return null;
  }

  const { startSeconds } = record;
  const { bikeStations, cars } = live.rentals;
  switch (record.kind) {
    case 'flex':
      return restoreFlexLeg(network, record, span);
    case 'sharedBike':
      return { startSeconds, ...createSharedBikeLeg(bikeStations, span) };
    case 'carshare':
      return { startSeconds, ...createCarshareLeg(cars, span) };
    default:
      return { startSeconds, kind: record.kind, ...span };
  }
}

function hasStreetPaths(paths: PathFinder, legs: TimedLeg[]): boolean {
  return legs.every(leg => {
    const profile = paths.getProfile(leg);
    const maxDurationSeconds =
      leg.kind === 'walk' && legs.length > 1
        ? MAX_FEEDER_WALK_SECONDS
        : Infinity;
    return (
      !profile || paths.findPath(leg, profile, maxDurationSeconds) !== null
    );
  });
}

/** Applies the live state to the legs that `id` describes. No vehicle leg is added, removed or replaced. */
export function refreshItinerary(
  network: Network,
  live: LiveState,
  id: string,
): RefreshResult {
  const record = decodeItineraryId(id);
  if (!record) {
    return { failure: 'invalid_itinerary_id' };
  }

  const paths = new PathFinder(network, record);
  const legs = record.legs.map(leg => restoreLeg(network, live, leg));
  if (!legs.every(leg => leg !== null) || !hasStreetPaths(paths, legs)) {
    return { failure: 'itinerary_not_found' };
  }

  const currentLegs = reconnectLegs(paths, applyDelays(legs));
  return currentLegs
    ? describeItinerary(network, live, paths, postponeFlexibleLegs(currentLegs))
    : { failure: 'itinerary_not_found' };
}
