import type {
  StopTimeEvent,
  StopTimeUpdate,
  TripUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../timetable/ids.js';
import type { Run } from '../timetable/run.js';
import type { PatternStop, Timetable } from '../timetable/types.js';
import { CallState } from './types.js';

/** A larger deviation is a producer's fault, such as a wrong date or a time in milliseconds. */
const MAX_DELAY_SECONDS = 12 * 3600;

export interface CallPrediction {
  state: (typeof CallState)[keyof typeof CallState];
  arrivalDelay: number;
  departureDelay: number;
}

/** A station's id, or that of another of its platforms, matches too: platforms change. */
function findStopPosition(
  timetable: Timetable,
  stops: PatternStop[],
  stopId: string,
  fromPosition: number,
): number {
  const stopIndex = timetable.stopIndexById.get(stopId);
  const stationId =
    stopIndex === undefined ? stopId : timetable.stops[stopIndex].stationId;
  let stationPosition = -1;

  for (let position = fromPosition; position < stops.length; position++) {
    if (stops[position].stopIndex === stopIndex) {
      return position;
    }
    const isInStation =
      stationId !== null &&
      timetable.stops[stops[position].stopIndex].stationId === stationId;
    if (isInStation && stationPosition < 0) {
      stationPosition = position;
    }
  }

  return stationPosition;
}

/** Most feeds update every stop in order, so `expectedPosition` is tried first. */
function findSequencePosition(
  stops: PatternStop[],
  stopSequence: number | null,
  expectedPosition: number,
): number {
  if (stopSequence === null) {
    return -1;
  }
  return stops.at(expectedPosition)?.stopSequence === stopSequence
    ? expectedPosition
    : stops.findIndex(stop => stop.stopSequence === stopSequence);
}

function matchStopTimeUpdates(
  timetable: Timetable,
  feedId: string,
  stops: PatternStop[],
  updates: StopTimeUpdate[],
): (StopTimeUpdate | null)[] {
  const updateByPosition = stops.map((): StopTimeUpdate | null => null);
  let nextPosition = 0;

  for (const update of updates) {
    let position = findSequencePosition(
      stops,
      update.stopSequence,
      nextPosition,
    );
    if (position < 0) {
      position = findStopPosition(
        timetable,
        stops,
        toScopedId(feedId, update.stopId),
        nextPosition,
      );
    }
    if (position >= 0) {
      updateByPosition[position] = update;
      nextPosition = position + 1;
    }
  }

  return updateByPosition;
}

function getDelay(
  { timeSeconds, delaySeconds }: StopTimeEvent,
  scheduledSeconds: number,
): number | null {
  const delay =
    timeSeconds === null ? delaySeconds : timeSeconds - scheduledSeconds;
  return delay !== null && Math.abs(delay) <= MAX_DELAY_SECONDS ? delay : null;
}

/** Lowers the derived times that would follow the next stated time, which is better evidence. */
function capDerivedTimes(
  run: Run,
  calls: CallPrediction[],
  statedPositions: number[],
): void {
  for (const [index, statedPosition] of statedPositions.entries()) {
    const firstPosition = index === 0 ? 0 : statedPositions[index - 1] + 1;

    for (
      let position = statedPosition - 1;
      position >= firstPosition;
      position--
    ) {
      const call = calls[position];
      const nextArrivalSeconds =
        run.getScheduledArrival(position + 1) +
        calls[position + 1].arrivalDelay;
      call.departureDelay = Math.min(
        call.departureDelay,
        nextArrivalSeconds - run.getScheduledDeparture(position),
      );
      call.arrivalDelay = Math.min(
        call.arrivalDelay,
        nextArrivalSeconds - run.getScheduledArrival(position),
      );
    }
  }
}

/** Raises each time that would precede the one before it. */
function enforceTimeOrder(run: Run, calls: CallPrediction[]): void {
  let previousSeconds = -Infinity;
  calls.forEach((call, position) => {
    call.arrivalDelay = Math.max(
      call.arrivalDelay,
      previousSeconds - run.getScheduledArrival(position),
    );
    const arrivalSeconds =
      run.getScheduledArrival(position) + call.arrivalDelay;
    call.departureDelay = Math.max(
      call.departureDelay,
      arrivalSeconds - run.getScheduledDeparture(position),
    );
    previousSeconds = run.getScheduledDeparture(position) + call.departureDelay;
  });
}

/** The prediction at each stop of `run`. A delay carries on until the next update changes it. */
export function predictCalls(
  timetable: Timetable,
  feedId: string,
  run: Run,
  tripUpdate: TripUpdate,
): CallPrediction[] {
  const { stops } = run.pattern;
  const updateByPosition = matchStopTimeUpdates(
    timetable,
    feedId,
    stops,
    tripUpdate.stopTimeUpdates,
  );
  const statedPositions: number[] = [];
  let carriedDelay = getDelay(
    { timeSeconds: null, delaySeconds: tripUpdate.delaySeconds },
    0,
  );

  const calls = stops.map((_, position): CallPrediction => {
    const update = updateByPosition[position];
    let arrivalDelay: number | null = null;

    if (update?.relationship === 'noData') {
      carriedDelay = null;
    } else if (update?.relationship === 'scheduled') {
      arrivalDelay = getDelay(
        update.arrival,
        run.getScheduledArrival(position),
      );
      const departureDelay =
        getDelay(update.departure, run.getScheduledDeparture(position)) ??
        arrivalDelay;
      if (departureDelay !== null) {
        carriedDelay = departureDelay;
        statedPositions.push(position);
      }
    }

    const state =
      carriedDelay === null ? CallState.scheduled : CallState.predicted;
    return {
      state: update?.relationship === 'skipped' ? CallState.skipped : state,
      arrivalDelay: arrivalDelay ?? carriedDelay ?? 0,
      departureDelay: carriedDelay ?? 0,
    };
  });

  capDerivedTimes(run, calls, statedPositions);
  enforceTimeOrder(run, calls);
  return calls;
}
