import type { Coordinate } from '../geometry/coordinate.js';

export type Accessibility = 'unknown' | 'yes' | 'no';
export type RailCategory = 'trainStation' | 'metroStation' | 'tramStop';
export type LineMode = 'bus' | 'train' | 'ondemand' | 'carpool';

export interface Line {
  id: string;
  shortName: string;
  longName: string;
  mode: LineMode;
  color: string;
  textColor: string;
}

/** A group of platforms. */
export interface Stop extends Coordinate {
  id: string;
  name: string;
  locality: string | null;
  wheelchairBoarding: Accessibility;
  kind: 'bus' | 'train' | 'carpool';
  railCategory?: RailCategory;
  lines: Line[];
}

export interface DepartureTime {
  id: string;
  tripId: string;
  serviceDate: string;
  headsign: string;
  scheduledAt: string;
  expectedAt: string | null;
  realtime: boolean;
  cancelled: boolean;
}

export interface Departure extends DepartureTime {
  stopId: string;
  lineId: string;
  platformCode: string | null;
  isPlatformChanged: boolean;
  headwayMin: number | null;
}

export interface DepartureList {
  stop: Stop;
  departures: Departure[];
  isRealtimeUnavailable: boolean;
}

export interface NearbyStop extends Stop, Omit<DepartureList, 'stop'> {
  distanceMeters: number;
  /** `departures` has only the first one. */
  isTruncated: boolean;
}

export interface NearbyStopList {
  stops: NearbyStop[];
  isRealtimeUnavailable: boolean;
}

export interface TimetableDirection {
  headsign: string;
  departures: DepartureTime[];
  headwayPeriods: { startAt: string; endAt: string; headwayMin: number }[];
}

export interface LineTimetable {
  line: Line;
  directions: TimetableDirection[];
}

export interface StopTimetable {
  stop: Stop;
  date: string;
  lines: LineTimetable[];
  isRealtimeUnavailable: boolean;
}
