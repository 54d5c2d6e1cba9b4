import type {
  StopTimeEvent,
  TripUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import type { Run } from '../timetable/run.js';
import type { Timetable } from '../timetable/types.js';
import { matchStopTimeUpdates } from './matchStopTimeUpdates.js';
import { CallState, type RealtimeOverlay } from './types.js';

/** A larger deviation is a producer's fault, such as a wrong date or a time in milliseconds. */
const MAX_DELAY_SECONDS = 12 * 3600;

export type CallPredictions = Pick<
  RealtimeOverlay,
  'callStates' | 'arrivalDelays' | 'departureDelays'
>;

function getDelay(
  { timeSeconds, delaySeconds }: StopTimeEvent,
  scheduledSeconds: number,
): number | null {
  const delay =
    timeSeconds === null ? delaySeconds : timeSeconds - scheduledSeconds;
  return delay !== null && Math.abs(delay) <= MAX_DELAY_SECONDS ? delay : null;
}

/** Lowers the derived times from `firstPosition` on that would follow the stated time, which is better evidence. */
function capDerivedTimes(
  run: Run,
  { arrivalDelays, departureDelays }: CallPredictions,
  firstPosition: number,
  statedPosition: number,
): void {
  for (
    let position = statedPosition - 1;
    position >= firstPosition;
    position--
  ) {
    const nextArrivalSeconds =
      run.getScheduledArrival(position + 1) + arrivalDelays[position + 1];
    departureDelays[position] = Math.min(
      departureDelays[position],
      nextArrivalSeconds - run.getScheduledDeparture(position),
    );
    arrivalDelays[position] = Math.min(
      arrivalDelays[position],
      nextArrivalSeconds - run.getScheduledArrival(position),
    );
  }
}

/** Raises each time that would precede the one before it. */
function enforceTimeOrder(
  run: Run,
  { arrivalDelays, departureDelays }: CallPredictions,
): void {
  let timeSeconds = -Infinity;

  for (let position = 0; position < arrivalDelays.length; position++) {
    const arrivalSeconds = run.getScheduledArrival(position);
    timeSeconds = Math.max(
      timeSeconds,
      arrivalSeconds + arrivalDelays[position],
    );
    arrivalDelays[position] = timeSeconds - arrivalSeconds;

    const departureSeconds = run.getScheduledDeparture(position);
    timeSeconds = Math.max(
      timeSeconds,
      departureSeconds + departureDelays[position],
    );
    departureDelays[position] = timeSeconds - departureSeconds;
  }
}

/** Writes the prediction at each stop of `run` to `calls`. A delay carries on until the next update changes it. */
export function predictCalls(
  timetable: Timetable,
  feedId: string,
  run: Run,
  tripUpdate: TripUpdate,
  calls: CallPredictions,
): void {
  const { stops } = run.pattern;
  const updateByPosition = matchStopTimeUpdates(
    timetable,
    feedId,
    stops,
    tripUpdate.stopTimeUpdates,
  );
  let firstDerivedPosition = 0;
  let carriedDelay = getDelay(
    { timeSeconds: null, delaySeconds: tripUpdate.delaySeconds },
    0,
  );

  for (let position = 0; position < stops.length; position++) {
    const update = updateByPosition[position];
    let arrivalDelay: number | null = null;
    let departureDelay: number | null = null;

    if (update?.relationship === 'noData') {
      carriedDelay = null;
    } else if (update?.relationship === 'scheduled') {
      arrivalDelay = getDelay(
        update.arrival,
        run.getScheduledArrival(position),
      );
      departureDelay =
        getDelay(update.departure, run.getScheduledDeparture(position)) ??
        arrivalDelay;
      carriedDelay = departureDelay ?? carriedDelay;
    }

    const state =
      carriedDelay === null ? CallState.scheduled : CallState.predicted;
    calls.callStates[position] =
      update?.relationship === 'skipped' ? CallState.skipped : state;
    calls.arrivalDelays[position] = arrivalDelay ?? carriedDelay ?? 0;
    calls.departureDelays[position] = carriedDelay ?? 0;

    if (departureDelay !== null) {
      capDerivedTimes(run, calls, firstDerivedPosition, position);
      firstDerivedPosition = position + 1;
    }
  }

  enforceTimeOrder(run, calls);
}
