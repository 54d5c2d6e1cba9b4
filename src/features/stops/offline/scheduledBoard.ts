import {
  getCoverageEndMs,
  isSameDestination,
  type DestinationCoverage,
} from '../utils/coverage';
import {
  createUnknownBoard,
  DEPARTURE_HORIZON_MS,
  extendBoard,
  getHeadwayExpiryMs,
  getListedTimeMs,
  type DepartureBoard,
} from '../utils/departureBoard';
import { toServiceDate } from '../utils/serviceDate';
import {
  groupCalls,
  listScheduledCalls,
  toDeparture,
  type ScheduledCall,
  type StopSchedule,
} from './scheduledCalls';

/** More than a sheet shows, so that the board outlasts its first departures. */
const COUNT_PER_DESTINATION = 8;

/** The departures from `nowMs` on. Its coverage ends with the schedule's calendar, if not sooner. */
export function createScheduledBoard(
  schedule: StopSchedule,
  nowMs: number,
): DepartureBoard {
  const { stop, calendar, omittedDestinations, updatedAtMs } = schedule;
  if (toServiceDate(nowMs) < calendar.firstDate) {
    return createUnknownBoard(stop, updatedAtMs);
  }

  const untilMs = Math.min(
    nowMs + DEPARTURE_HORIZON_MS,
    Date.parse(calendar.endAt),
  );
  const days = calendar.days.filter(day => Date.parse(day.startAt) < untilMs);
  const destinationCalls = groupCalls(
    listScheduledCalls(schedule, days, nowMs).filter(
      ({ timeMs }) => Math.max(timeMs, nowMs) < untilMs,
    ),
    ({ pattern, call }) => `${pattern.lineId} ${call.headsign}`,
  ).map(selectFirstCalls);

  return {
    stop,
    departures: destinationCalls
      .flat()
      .map(call => toDeparture(call, updatedAtMs)),
    isRealtimeUnavailable: false,
    updatedAtMs,
    scheduleReadAtMs: nowMs,
    coverage: {
      untilMs,
      destinations: [
        ...destinationCalls.flatMap(listCoverageLimit),
        ...omittedDestinations.map(omitted => ({ ...omitted, untilMs: 0 })),
      ],
    },
  };
}

/**
 * The responses in `board` decide as far as they are complete, however recent the schedule is,
 * because only they know of cancellations. Only the schedule knows when a headway period ends.
 */
export function extendWithSchedule(
  board: DepartureBoard,
  scheduledBoard: DepartureBoard,
  nowMs: number,
): DepartureBoard {
  const replacedHeadways = board.departures.filter(
    departure =>
      departure.headwayMin !== null &&
      !(departure.cancelled && getHeadwayExpiryMs(departure) >= nowMs) &&
      getCoverageEndMs(scheduledBoard.coverage, departure) > nowMs,
  );
  const departures = board.departures.filter(
    departure => !replacedHeadways.includes(departure),
  );
  const isExhausted = departures.every(
    departure =>
      departure.headwayMin === null && getListedTimeMs(departure) < nowMs,
  );
  if (isExhausted && scheduledBoard.coverage.untilMs > nowMs) {
    return scheduledBoard;
  }

  const destinations = board.coverage.destinations.map(destination =>
    replacedHeadways.some(headway => isSameDestination(headway, destination))
      ? { ...destination, untilMs: 0 }
      : destination,
  );
  const coverage = { ...board.coverage, destinations };

  return {
    ...extendBoard({ ...board, departures, coverage }, scheduledBoard),
    scheduleReadAtMs: nowMs,
  };
}

/** A headway stands for all the departures of its period, so it ends the selection. */
function selectFirstCalls(calls: ScheduledCall[]): ScheduledCall[] {
  const firstCalls = calls.slice(0, COUNT_PER_DESTINATION);
  const headwayIndex = firstCalls.findIndex(({ headway }) => headway !== null);

  return headwayIndex < 0 ? firstCalls : firstCalls.slice(0, headwayIndex + 1);
}

/** Empty when `calls` are all that their destination has within the horizon. */
function listCoverageLimit(calls: ScheduledCall[]): DestinationCoverage[] {
  const { pattern, call, timeMs, headway } = calls[calls.length - 1];
  const untilMs = headway?.endMs ?? timeMs;

  return headway || calls.length === COUNT_PER_DESTINATION
    ? [{ lineId: pattern.lineId, headsign: call.headsign, untilMs }]
    : [];
}
