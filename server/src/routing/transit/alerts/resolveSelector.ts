import type { FlexFeed, FlexTrip } from '../../../feeds/gtfs-flex/types.js';
import type { AlertSelector } from '../../../feeds/gtfs-realtime/alerts.js';
import { toModeVariantId } from '../../../feeds/gtfs/routeTypes.js';
import { listEquivalentTrips } from '../timetable/duplicateTrips.js';
import { toScopedId } from '../../../model/ids.js';
import type { Line } from '../../../model/transit.js';
import { deduplicateBy } from '../../../utils/aggregates.js';
import { hasTripHash } from '../timetable/outsideTrips.js';
import type { Pattern, Timetable, TransitRoute } from '../timetable/types.js';

/** What the alerts of a feed can select. */
export interface AlertNetwork {
  timetable: Timetable;
  flexFeeds: FlexFeed[];
}

/** A selector applied to the network. A null field places no restriction. */
export interface AlertScope {
  /** In ascending order. */
  patternIndexes: number[];
  flexTrips: FlexTrip[];
  /** The lines of `patternIndexes` and `flexTrips`. */
  lines: Line[];
  tripIds: Set<string> | null;
  serviceDate: string | null;
  stopIndexes: number[] | null;
}

/** `prefix` must not end inside a number or a word: "T1" does not name trip "T10". */
function isTripIdPrefix(prefix: string, tripId: string): boolean {
  return (
    tripId.startsWith(prefix) &&
    !/^(\d\d|[a-z][a-z])/i.test(tripId.slice(prefix.length - 1))
  );
}

/** Some publishers, among them SNCF, name a trip by a prefix of its static id. */
function findTripIds(timetable: Timetable, tripId: string): Set<string> {
  if (
    timetable.tripIndexById.has(tripId) ||
    hasTripHash(timetable.outsideTripHashes, tripId)
  ) {
    const equivalentIds = listEquivalentTrips(timetable, tripId).map(
      tripIndex => timetable.trips[tripIndex].id,
    );
    return new Set([tripId, ...equivalentIds]);
  }
  return new Set(
    timetable.trips
      .filter(trip => isTripIdPrefix(tripId, trip.id))
      .map(trip => trip.id),
  );
}

/** Null for any trip. A start time picks among the trips of a route or of a frequency, as in a trip update. */
function selectTripIds(
  timetable: Timetable,
  feedId: string,
  { tripId, startSeconds }: AlertSelector,
): Set<string> | null {
  const tripIds =
    tripId === null ? null : findTripIds(timetable, toScopedId(feedId, tripId));
  if (startSeconds === null || tripIds?.size === 1) {
    return tripIds;
  }

  return new Set(
    timetable.trips
      .filter(
        trip =>
          (tripIds?.has(trip.id) ?? true) &&
          startSeconds >= trip.startSeconds &&
          startSeconds < trip.startSeconds + (trip.headway?.periodSeconds ?? 1),
      )
      .map(trip => trip.id),
  );
}

function findStopIndexes(timetable: Timetable, stopId: string): number[] {
  const groupIndex = timetable.stopGroupIndexById.get(stopId);
  const candidates =
    groupIndex === undefined
      ? []
      : timetable.stopGroups[groupIndex].stopIndexes;
  return candidates.filter(stopIndex => {
    const { id, stationId } = timetable.stops[stopIndex];
    return id === stopId || stationId === stopId;
  });
}

function isLineSelected(
  { agency, line }: Pick<TransitRoute, 'agency' | 'line'>,
  feedId: string,
  { agencyId, routeId }: AlertSelector,
): boolean {
  const lineId = routeId === null ? line.id : toScopedId(feedId, routeId);

  return (
    // The only agency of a feed may have no agency_id.
    (agencyId === null || agency.id === '' || agency.id === agencyId) &&
    (line.id === lineId || line.id === toModeVariantId(lineId, line.mode))
  );
}

/** A GTFS-Flex trip is selected by its agency, its route or its id only. */
function findFlexTrips(
  flexFeeds: FlexFeed[],
  feedId: string,
  selector: AlertSelector,
): FlexTrip[] {
  const { routeType, directionId, stopId, tripId } = selector;
  const feed = flexFeeds.find(({ id }) => id === feedId);
  if (!feed || routeType !== null || directionId !== null || stopId !== null) {
    return [];
  }

  return feed.trips.filter(
    trip =>
      isLineSelected(trip, feedId, selector) &&
      (tripId === null || trip.id === toScopedId(feedId, tripId)),
  );
}

export function selectService(
  { patterns, routes }: Timetable,
  isSelected: (pattern: Pattern) => boolean,
  flexTrips: FlexTrip[],
): Pick<AlertScope, 'patternIndexes' | 'flexTrips' | 'lines'> {
  const patternIndexes = [...patterns.keys()].filter(index =>
    isSelected(patterns[index]),
  );
  const lines = [
    ...patternIndexes.map(index => routes[patterns[index].routeIndex].line),
    ...flexTrips.map(trip => trip.line),
  ];

  return {
    patternIndexes,
    flexTrips,
    lines: deduplicateBy(lines, line => line.id),
  };
}

export function resolveSelector(
  { timetable, flexFeeds }: AlertNetwork,
  feedId: string,
  selector: AlertSelector,
): AlertScope {
  const { routeType, directionId, serviceDate, stopId } = selector;
  const tripIds = selectTripIds(timetable, feedId, selector);
  const stopIndexes =
    stopId === null
      ? null
      : findStopIndexes(timetable, toScopedId(feedId, stopId));

  function isSelected(pattern: Pattern): boolean {
    const route = timetable.routes[pattern.routeIndex];
    return (
      timetable.feeds[route.feedIndex].id === feedId &&
      isLineSelected(route, feedId, selector) &&
      (routeType === null || route.routeType === routeType) &&
      (directionId === null || pattern.directionId === directionId) &&
      (stopIndexes === null ||
        pattern.stops.some(stop => stopIndexes.includes(stop.stopIndex))) &&
      (tripIds === null ||
        pattern.tripIndexes.some(tripIndex =>
          tripIds.has(timetable.trips[tripIndex].id),
        ))
    );
  }

  return {
    ...selectService(
      timetable,
      isSelected,
      findFlexTrips(flexFeeds, feedId, selector),
    ),
    tripIds,
    serviceDate,
    stopIndexes,
  };
}
