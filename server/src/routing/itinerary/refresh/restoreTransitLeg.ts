import { isSameStation } from '../../transit/realtime/platformChanges.js';
import type { RealtimeOverlay } from '../../transit/realtime/types.js';
import {
  listTripRuns,
  type TripCall,
  type TripRun,
} from '../../transit/timetable/tripRun.js';
import type { TimedLeg } from '../legs.js';
import type { Network } from '../network.js';
import { createTransitLeg } from '../transitLeg.js';
import type { TransitRecord } from './itineraryRecord.js';

/** Any platform of the station matches, because it may have changed since the search. */
function isCallAt(
  { timetable }: Network,
  call: TripCall | undefined,
  stopId: string | null,
): boolean {
  const stopIndex = timetable.stopIndexById.get(stopId ?? '');
  return (
    call !== undefined &&
    stopIndex !== undefined &&
    isSameStation(call.stop, timetable.stops[stopIndex])
  );
}

function hasRecordedCalls(
  network: Network,
  { calls }: TripRun,
  record: TransitRecord,
): boolean {
  return (
    isCallAt(network, calls.at(record.boardPosition), record.fromStopId) &&
    isCallAt(network, calls.at(record.alightPosition), record.toStopId)
  );
}

function restoreScheduledLeg(
  network: Network,
  run: TripRun,
  record: TransitRecord,
): TimedLeg | null {
  const isUnchanged =
    hasRecordedCalls(network, run, record) &&
    (run.headwaySeconds !== null ||
      run.calls[record.boardPosition].scheduledDepartureSeconds ===
        record.startSeconds);

  return isUnchanged
    ? createTransitLeg(network, { ...record, run }, record.startSeconds)
    : null;
}

/** The positions of the record's stops on a run whose list of stops may have changed. */
function findCallPositions(
  network: Network,
  run: TripRun,
  record: TransitRecord,
): Pick<TransitRecord, 'boardPosition' | 'alightPosition'> | null {
  if (hasRecordedCalls(network, run, record)) {
    return record;
  }

  const boardPosition = run.calls.findIndex(call =>
    isCallAt(network, call, record.fromStopId),
  );
  const alightPosition = run.calls.findIndex(
    (call, position) =>
      position > boardPosition && isCallAt(network, call, record.toStopId),
  );
  return boardPosition < 0 || alightPosition < 0
    ? null
    : { boardPosition, alightPosition };
}

/** Each message restates an added trip's times, so its delay counts from the time that the user was given. */
function restoreAddedLeg(
  network: Network,
  run: TripRun,
  record: TransitRecord,
): TimedLeg | null {
  const positions = findCallPositions(network, run, record);
  if (!positions) {
    return null;
  }

  const shiftSeconds =
    record.startSeconds -
    run.calls[positions.boardPosition].scheduledDepartureSeconds;
  const calls = run.calls.map(call => ({
    ...call,
    scheduledArrivalSeconds: call.scheduledArrivalSeconds + shiftSeconds,
    scheduledDepartureSeconds: call.scheduledDepartureSeconds + shiftSeconds,
  }));

  return createTransitLeg(
    network,
    { ...record, ...positions, run: { ...run, calls } },
    record.startSeconds,
  );
}

/**
 * Null when the trip no longer runs between those stations at that scheduled time. A replaced
 * trip is followed if its replacement serves both, and is cancelled otherwise.
 */
export function restoreTransitLeg(
  network: Network,
  overlay: RealtimeOverlay,
  record: TransitRecord,
): TimedLeg | null {
  const legs = listTripRuns(
    { timetable: network.timetable, overlay },
    record.tripId,
    record.serviceDay,
  ).map(run =>
    run.isAdded
      ? restoreAddedLeg(network, run, record)
      : restoreScheduledLeg(network, run, record),
  );

  return legs.find(leg => leg !== null) ?? null;
}
