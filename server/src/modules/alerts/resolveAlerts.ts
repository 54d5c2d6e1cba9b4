import { hash } from 'node:crypto';
import type {
  AlertSelector,
  FeedAlert,
} from '../../feeds/gtfs-realtime/alerts.js';
import type {
  Pattern,
  Timetable,
} from '../../routing/transit/timetable/types.js';
import { feedScopedIdSchema } from '../../http/schemas.js';
import type { Line } from '../stops/schemas.js';

/** A selector applied to the timetable. A null set places no restriction. */
export interface AlertScope {
  patternIndexes: number[];
  tripIds: Set<string> | null;
  stopIndexes: number[] | null;
}

export interface ResolvedAlert extends FeedAlert {
  id: string;
  scopes: AlertScope[];
  lines: Line[];
  stopGroupIds: string[];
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
  if (timetable.tripIndexById.has(tripId)) {
    return new Set([tripId]);
  }
  return new Set(
    timetable.trips
      .filter(trip => isTripIdPrefix(tripId, trip.id))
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

function resolveSelector(
  timetable: Timetable,
  feedId: string,
  selector: AlertSelector,
): AlertScope {
  const { agencyId, routeId, routeType, directionId, tripId, stopId } =
    selector;
  const tripIds =
    tripId === null ? null : findTripIds(timetable, `${feedId}:${tripId}`);
  const stopIndexes =
    stopId === null ? null : findStopIndexes(timetable, `${feedId}:${stopId}`);
  const lineId = `${feedId}:${routeId}`;

  function isSelected(pattern: Pattern): boolean {
    const route = timetable.routes[pattern.routeIndex];
    return (
      timetable.feeds[route.feedIndex].id === feedId &&
      // The only agency of a feed may have no agency_id.
      (agencyId === null ||
        route.agency.id === '' ||
        route.agency.id === agencyId) &&
      (routeId === null || route.line.id === lineId) &&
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

  const patternIndexes = [...timetable.patterns.keys()].filter(patternIndex =>
    isSelected(timetable.patterns[patternIndex]),
  );
  return { patternIndexes, tripIds, stopIndexes };
}

/** An id that the API would refuse in a request, such as a very long one, is hashed. */
function buildAlertId(feedId: string, sourceId: string): string {
  const id = `${feedId}:${sourceId}`;
  return feedScopedIdSchema.safeParse(id).success
    ? id
    : `${feedId}:${hash('sha256', sourceId)}`;
}

function resolveAlert(
  timetable: Timetable,
  feedId: string,
  alert: FeedAlert,
): ResolvedAlert {
  const scopes = alert.selectors
    .map(selector => resolveSelector(timetable, feedId, selector))
    .filter(scope => scope.patternIndexes.length > 0);
  const routeIndexes = scopes
    .flatMap(scope => scope.patternIndexes)
    .map(index => timetable.patterns[index].routeIndex);
  const groupIndexes = scopes
    .flatMap(scope => scope.stopIndexes ?? [])
    .map(index => timetable.stops[index].groupIndex);

  return {
    ...alert,
    id: buildAlertId(feedId, alert.sourceId),
    scopes,
    lines: [...new Set(routeIndexes)].map(
      routeIndex => timetable.routes[routeIndex].line,
    ),
    stopGroupIds: [...new Set(groupIndexes)].map(
      groupIndex => timetable.stopGroups[groupIndex].id,
    ),
  };
}

/** Expands each alert's selectors to lines, and drops the alerts that affect no line of the timetable. */
export function resolveAlerts(
  timetable: Timetable,
  feedId: string,
  alerts: FeedAlert[],
): ResolvedAlert[] {
  return alerts
    .map(alert => resolveAlert(timetable, feedId, alert))
    .filter(alert => alert.lines.length > 0);
}
