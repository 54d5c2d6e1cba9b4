import { createHash } from 'node:crypto';
import type { DateTime } from 'luxon';
import {
  formatGtfsDate,
  toLocalTime,
  WEEKDAYS_BY_SERVICE,
} from '../sample-region/transit/calendar.js';
import type { Trip } from '../sample-region/transit/trips.js';

const PREDICTION_HORIZON_MIN = 90;
const RETENTION_MIN = 15;

/** A number is a delay in seconds. */
type TripOutcome = number | 'untracked' | 'cancelled';

/** A trip on one service date. */
export interface SimulatedRun {
  id: string;
  trip: Trip;
  descriptor: { tripId: string; routeId: string; startDate: string };
  outcome: TripOutcome;
  /** Since the scheduled start; negative before it. */
  elapsedMin: number;
}

const OUTCOME_PERCENTAGES: [TripOutcome, number][] = [
  [0, 62],
  [60, 12],
  [120, 9],
  [300, 4],
  ['untracked', 10],
  ['cancelled', 3],
];

const OUTCOMES = OUTCOME_PERCENTAGES.flatMap(([outcome, percentage]) =>
  Array<TripOutcome>(percentage).fill(outcome),
);

/** A function of `runId` alone, so that every poll and every process agrees. */
function getTripOutcome(runId: string): TripOutcome {
  return OUTCOMES[
    createHash('sha256').update(runId).digest().readUInt32BE() % OUTCOMES.length
  ];
}

function listDateRuns(
  trips: Trip[],
  serviceDate: DateTime,
  now: DateTime,
): SimulatedRun[] {
  const startDate = formatGtfsDate(serviceDate);
  // GTFS times are offsets from noon minus 12 h on serviceDate.
  const serviceStart = serviceDate
    .startOf('day')
    .set({ hour: 12 })
    .minus({ hours: 12 });
  const nowMin = now.diff(serviceStart).as('minutes');

  return trips
    .filter(({ serviceId, startMin, pattern: { stops } }) => {
      const endMin = startMin + stops[stops.length - 1].offsetMin;
      return (
        WEEKDAYS_BY_SERVICE[serviceId].includes(serviceDate.weekday) &&
        nowMin >= startMin - PREDICTION_HORIZON_MIN &&
        nowMin <= endMin + RETENTION_MIN
      );
    })
    .map(trip => {
      const id = `${trip.id}-${startDate}`;
      return {
        id,
        trip,
        descriptor: {
          tripId: trip.id,
          routeId: trip.pattern.line.id,
          startDate,
        },
        outcome: getTripOutcome(id),
        elapsedMin: nowMin - trip.startMin,
      };
    });
}

/** Seconds, by trip id. */
export type InjectedDelays = ReadonlyMap<string, number>;

/** The runs that are under way, start soon or have just ended. An injected delay replaces a run's outcome. */
export function listCurrentRuns(
  trips: Trip[],
  now: Date,
  injectedDelays?: InjectedDelays,
): SimulatedRun[] {
  const localNow = toLocalTime(now);

  return [localNow.minus({ days: 1 }), localNow]
    .flatMap(serviceDate => listDateRuns(trips, serviceDate, localNow))
    .map(run => ({
      ...run,
      outcome: injectedDelays?.get(run.trip.id) ?? run.outcome,
    }));
}
