import type {
  StopTimeEvent,
  StopTimeUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import type { Run } from '../timetable/run.js';
import { CallState, type RealtimeOverlay } from './types.js';

/** A larger deviation is a producer's fault, such as a wrong date or a time in milliseconds. */
const MAX_DELAY_SECONDS = 12 * 3600;
/** A longer dwell is a scheduled wait, which a late vehicle shortens and an early one extends. */
const MAX_BOARDING_SECONDS = 120;

export type CallPredictions = Pick<
  RealtimeOverlay,
  'callStates' | 'arrivalDelays' | 'departureDelays'
>;

export type ScheduledTimes = Pick<
  Run,
  'getScheduledArrival' | 'getScheduledDeparture'
>;

/** The delays that the feed gives at each position; null where a time must be derived. */
interface StatedDelays {
  arrivals: (number | null)[];
  departures: (number | null)[];
}

function getDelay(
  { timeSeconds, delaySeconds }: StopTimeEvent,
  scheduledSeconds: number,
): number | null {
  const delay =
    timeSeconds === null ? delaySeconds : timeSeconds - scheduledSeconds;
  return delay !== null && Math.abs(delay) <= MAX_DELAY_SECONDS ? delay : null;
}

function readStatedDelays(
  times: ScheduledTimes,
  updateByPosition: (StopTimeUpdate | null)[],
): StatedDelays {
  return {
    arrivals: updateByPosition.map((update, position) =>
      update?.relationship === 'scheduled'
        ? getDelay(update.arrival, times.getScheduledArrival(position))
        : null,
    ),
    departures: updateByPosition.map((update, position) =>
      update?.relationship === 'scheduled'
        ? getDelay(update.departure, times.getScheduledDeparture(position))
        : null,
    ),
  };
}

function deriveDepartureDelay(
  times: ScheduledTimes,
  position: number,
  arrivalDelay: number,
): number {
  const dwellSeconds =
    times.getScheduledDeparture(position) - times.getScheduledArrival(position);
  return dwellSeconds > MAX_BOARDING_SECONDS
    ? Math.max(0, arrivalDelay - dwellSeconds)
    : arrivalDelay;
}

/** Lowers each derived time that would follow a later stated one, which is better evidence. */
function capDerivedTimes(
  times: ScheduledTimes,
  stated: StatedDelays,
  { arrivalDelays, departureDelays }: CallPredictions,
): void {
  let maxSeconds = Infinity;

  for (let position = arrivalDelays.length - 1; position >= 0; position--) {
    const departureSeconds = times.getScheduledDeparture(position);
    departureDelays[position] =
      stated.departures[position] ??
      Math.min(departureDelays[position], maxSeconds - departureSeconds);
    if (stated.departures[position] !== null) {
      maxSeconds = departureSeconds + departureDelays[position];
    }

    const arrivalSeconds = times.getScheduledArrival(position);
    arrivalDelays[position] =
      stated.arrivals[position] ??
      Math.min(arrivalDelays[position], maxSeconds - arrivalSeconds);
    if (stated.arrivals[position] !== null) {
      maxSeconds = arrivalSeconds + arrivalDelays[position];
    }
  }
}

/** Raises each time that would precede the one before it. */
function enforceTimeOrder(
  times: ScheduledTimes,
  { arrivalDelays, departureDelays }: CallPredictions,
): void {
  let timeSeconds = -Infinity;

  for (let position = 0; position < arrivalDelays.length; position++) {
    const arrivalSeconds = times.getScheduledArrival(position);
    timeSeconds = Math.max(
      timeSeconds,
      arrivalSeconds + arrivalDelays[position],
    );
    arrivalDelays[position] = timeSeconds - arrivalSeconds;

    const departureSeconds = times.getScheduledDeparture(position);
    timeSeconds = Math.max(
      timeSeconds,
      departureSeconds + departureDelays[position],
    );
    departureDelays[position] = timeSeconds - departureSeconds;
  }
}

/**
 * Writes the prediction at each position to `calls`. A delay carries on until the next update
 * changes it. `tripDelaySeconds` applies from the first departure.
 */
export function predictCalls(
  times: ScheduledTimes,
  tripDelaySeconds: number | null,
  updateByPosition: (StopTimeUpdate | null)[],
  calls: CallPredictions,
): void {
  const stated = readStatedDelays(times, updateByPosition);
  let carriedDelay = getDelay(
    { timeSeconds: null, delaySeconds: tripDelaySeconds },
    0,
  );

  updateByPosition.forEach((update, position) => {
    const arrivalDelay =
      stated.arrivals[position] ??
      stated.departures[position] ??
      (update?.relationship === 'noData' ? null : carriedDelay);
    const isTripDelay = position === 0 && stated.arrivals[position] === null;

    carriedDelay =
      stated.departures[position] ??
      (arrivalDelay === null || isTripDelay
        ? arrivalDelay
        : deriveDepartureDelay(times, position, arrivalDelay));

    calls.callStates[position] =
      carriedDelay === null ? CallState.scheduled : CallState.predicted;
    calls.arrivalDelays[position] = arrivalDelay ?? 0;
    calls.departureDelays[position] = carriedDelay ?? 0;
  });

  capDerivedTimes(times, stated, calls);
  enforceTimeOrder(times, calls);
}
