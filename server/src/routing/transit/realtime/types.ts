import type { AlertPeriod } from '../../../model/alert.js';
import type { PatternStop, Schedule, Timetable } from '../timetable/types.js';

export const CallState = { scheduled: 0, predicted: 1, skipped: 2 } as const;

export interface RunUpdate {
  status: 'running' | 'cancelled' | 'deleted';
  /** Index of the run's first stop in the overlay's per-call arrays. */
  callIndex: number;
  /** The pattern's stops with the run's platform changes; null without any. */
  stops: PatternStop[] | null;
}

/** What one selector of a no-service alert takes out of service. A null field places no restriction. */
export interface Closure {
  periods: AlertPeriod[];
  serviceDay: number | null;
  tripIds: Set<string> | null;
  stopIndexes: number[] | null;
}

/** What is known beyond the timetable. Immutable plain data, replaced whole. */
export interface RealtimeOverlay {
  /** By service day, then trip index. */
  updates: Map<number, Map<number, RunUpdate>>;
  callStates: Uint8Array;
  arrivalDelays: Int32Array;
  departureDelays: Int32Array;
  /** At most 0. */
  minDelaySeconds: number;
  /** At least 0. */
  maxDelaySeconds: number;
  /** Added trips. Their trip and pattern indexes continue after those of the timetable. */
  added: Schedule;
  closuresByPattern: Map<number, Closure[]>;
  closuresByFlexTripId: Map<string, Closure[]>;
}

export interface TransitData {
  timetable: Timetable;
  overlay: RealtimeOverlay;
}

export interface TripUpdateReport {
  feedId: string;
  /** The header is too old, so no prediction was applied and no update counted. */
  isStale: boolean;
  matchedCount: number;
  /** Excludes the trips that the import left out as outside the service area. */
  unmatchedCount: number;
}

export interface RealtimeState {
  overlay: RealtimeOverlay;
  reports: TripUpdateReport[];
}
