import type { StopTimeUpdate } from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../../../model/ids.js';
import type { PatternDefinition } from '../timetable/scheduleBuilder.js';
import type {
  PatternStop,
  Timetable,
  TransitStop,
} from '../timetable/types.js';

/** True for two platforms of one station, and for a stop and itself. */
export function isSameStation(
  first: TransitStop,
  second: TransitStop,
): boolean {
  return (first.stationId ?? first.id) === (second.stationId ?? second.id);
}

/** Null unless `update` names another platform of the station of `scheduledStop`. */
function findNewPlatform(
  { stops, stopIndexById }: Timetable,
  feedId: string,
  scheduledStop: TransitStop,
  update: StopTimeUpdate | null,
): number | null {
  if (!update || scheduledStop.stationId === null) {
    return null;
  }

  const stopIndex = stopIndexById.get(
    toScopedId(feedId, update.assignedStopId || update.stopId),
  );
  return stopIndex !== undefined &&
    stops[stopIndex] !== scheduledStop &&
    isSameStation(stops[stopIndex], scheduledStop)
    ? stopIndex
    : null;
}

/** The route's own node at the stop if a transfer rule gave it one, else the stop's node. */
function findNodeIndex(
  { nodes }: Timetable,
  stopIndex: number,
  routeIndex: number,
): number {
  return nodes.findLastIndex(
    node =>
      node.stopIndex === stopIndex &&
      node.tripId === null &&
      (node.routeIndex ?? routeIndex) === routeIndex,
  );
}

/** The stops of `pattern` with the platforms that the updates assign; null if none changes. */
export function changePlatforms(
  timetable: Timetable,
  feedId: string,
  pattern: PatternDefinition,
  updateByPosition: (StopTimeUpdate | null)[],
): PatternStop[] | null {
  let changedStops: PatternStop[] | null = null;

  for (const [position, stop] of pattern.stops.entries()) {
    const stopIndex = findNewPlatform(
      timetable,
      feedId,
      timetable.stops[stop.stopIndex],
      updateByPosition[position],
    );
    if (stopIndex !== null) {
      const nodeIndex = findNodeIndex(timetable, stopIndex, pattern.routeIndex);
      changedStops ??= [...pattern.stops];
      changedStops[position] = { ...stop, stopIndex, nodeIndex };
    }
  }

  return changedStops;
}
