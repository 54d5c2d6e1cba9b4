// The compact timetables that a device stores for use without a connection.
import type { Stop } from './transit.js';

/** `content` is null when the client already holds `version`, which is a hash of it. */
export interface Versioned<Content> {
  version: string;
  content: Content | null;
}

export interface DirectoryStop extends Omit<Stop, 'lines'> {
  lineIds: string[];
}

export type StopDirectory = Versioned<{ stops: DirectoryStop[] }>;

export interface ScheduleDay {
  date: string;
  startAt: string;
  serviceIndexes: number[];
}

export interface ScheduleCalendar {
  firstDate: string;
  endAt: string;
  days: ScheduleDay[];
}

export interface ScheduleStop {
  stop: Stop;
  omittedDestinations: { lineId: string; headsign: string }[];
}

export interface ScheduleCall {
  stopId: string;
  platformId: string;
  platformCode: string | null;
  position: number;
  headsign: string;
}

export interface SchedulePattern {
  lineId: string;
  directionId: number | null;
  calls: ScheduleCall[];
  timings: number[][];
  tripIds: string[];
  startIntervalSeconds: number[];
  timingIndexes: number[];
  serviceIndexes: number[];
  headways: { tripIndex: number; headwayMin: number; periodSeconds: number }[];
}

export interface ScheduleContent {
  stops: ScheduleStop[];
  patterns: SchedulePattern[];
}

export interface CompactSchedule extends Versioned<ScheduleContent> {
  calendar: ScheduleCalendar;
}
