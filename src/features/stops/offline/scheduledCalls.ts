import type { Schemas } from '../../../api/types';
import { DAY_MS, SECOND_MS } from '../../../constants/time';
import type { DestinationId } from '../utils/coverage';
import type { BoardDeparture } from '../utils/departureBoard';

type Pattern = Schemas['SchedulePattern'];
type ScheduleDay = Schemas['ScheduleCalendar']['days'][number];

/** What one stored schedule, confirmed at `updatedAtMs`, says about `stop`. */
export interface StopSchedule {
  stop: Schemas['Stop'];
  /** They leave from `stop`, but the schedule is another line's. */
  omittedDestinations: DestinationId[];
  /** May also call at other stops. */
  patterns: Pattern[];
  calendar: Schemas['ScheduleCalendar'];
  updatedAtMs: number;
}

/** A trip, or a headway period, at the stop on one service date. */
export interface ScheduledCall {
  pattern: Pattern;
  call: Pattern['calls'][number];
  tripId: string;
  serviceDate: string;
  timeMs: number;
  headway: { headwayMin: number; endMs: number } | null;
}

/** The calls of `days` that leave at `fromMs` or later, or whose period runs then. Sorted by time. */
export function listScheduledCalls(
  { stop, patterns }: StopSchedule,
  days: ScheduleDay[],
  fromMs: number,
): ScheduledCall[] {
  return days
    .flatMap(day =>
      patterns.flatMap(pattern =>
        pattern.calls.flatMap((call, callIndex) =>
          call.stopId === stop.id
            ? listTripCalls(pattern, callIndex, day, fromMs)
            : [],
        ),
      ),
    )
    .sort((a, b) => a.timeMs - b.timeMs);
}

/** Equal to what the API gives for the same call without realtime, its id included. */
export function toDeparture(
  { pattern, call, tripId, serviceDate, timeMs, headway }: ScheduledCall,
  updatedAtMs: number,
): BoardDeparture {
  return {
    id: `${tripId}/${Date.parse(serviceDate) / DAY_MS}/${call.position}`,
    headsign: call.headsign,
    scheduledAt: new Date(timeMs).toISOString(),
    expectedAt: null,
    realtime: false,
    cancelled: false,
    stopId: call.platformId,
    lineId: pattern.lineId,
    tripId,
    serviceDate,
    platformCode: call.platformCode,
    isPlatformChanged: false,
    headwayMin: headway?.headwayMin ?? null,
    headwayEndMs: headway?.endMs,
    updatedAtMs,
  };
}

export function groupCalls(
  calls: ScheduledCall[],
  getKey: (call: ScheduledCall) => string | number | undefined,
): ScheduledCall[][] {
  const groups = new Map<ReturnType<typeof getKey>, ScheduledCall[]>();

  for (const call of calls) {
    const group = groups.get(getKey(call)) ?? [];
    group.push(call);
    groups.set(getKey(call), group);
  }
  return [...groups.values()];
}

function listTripCalls(
  pattern: Pattern,
  callIndex: number,
  { date, startAt, serviceIndexes }: ScheduleDay,
  fromMs: number,
): ScheduledCall[] {
  const calls: ScheduledCall[] = [];
  let tripStartMs = Date.parse(startAt);

  pattern.tripIds.forEach((tripId, tripIndex) => {
    tripStartMs += pattern.startIntervalSeconds[tripIndex] * SECOND_MS;
    if (!serviceIndexes.includes(pattern.serviceIndexes[tripIndex])) {
      return;
    }

    const timing = pattern.timings[pattern.timingIndexes[tripIndex]];
    const timeMs = tripStartMs + timing[callIndex] * SECOND_MS;
    const headway = findHeadway(pattern, tripIndex, timeMs);

    if (headway ? headway.endMs > fromMs : timeMs >= fromMs) {
      calls.push({
        pattern,
        call: pattern.calls[callIndex],
        tripId,
        serviceDate: date,
        timeMs,
        headway,
      });
    }
  });
  return calls;
}

function findHeadway(
  { headways }: Pattern,
  tripIndex: number,
  startMs: number,
): ScheduledCall['headway'] {
  const headway = headways.find(period => period.tripIndex === tripIndex);

  return headway
    ? {
        headwayMin: headway.headwayMin,
        endMs: startMs + headway.periodSeconds * SECOND_MS,
      }
    : null;
}
