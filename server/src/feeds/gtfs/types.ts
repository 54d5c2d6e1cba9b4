import type { Coordinate } from '../../geometry/coordinate.js';
import type { GtfsService } from '../../model/serviceDay.js';
import type { Accessibility, LineMode } from '../../model/transit.js';
import type { CsvRow } from '../csv/readCsv.js';
import type { SkippedRows } from '../skippedRows.js';

export interface GtfsAgency {
  id: string;
  name: string;
  url: string | null;
  phone: string | null;
}

/** A station or a platform. Entrances, nodes and boarding areas are not read. */
export interface GtfsStop extends Coordinate {
  id: string;
  name: string;
  isStation: boolean;
  station: GtfsStop | null;
  platformCode: string | null;
  /** Inherited from `station` when the stop has no value. */
  wheelchairBoarding: Accessibility;
}

export interface GtfsRoute {
  id: string;
  agency: GtfsAgency;
  shortName: string;
  longName: string;
  routeType: number;
  mode: LineMode;
  color: string;
  textColor: string;
  url: string | null;
}

export interface GtfsFrequency {
  startSeconds: number;
  endSeconds: number;
  headwaySeconds: number;
  hasExactTimes: boolean;
}

export interface GtfsTrip {
  id: string;
  lineNumber: number;
  route: GtfsRoute;
  service: GtfsService;
  headsign: string;
  directionId: number | null;
  shapeId: string;
  /** '' if the trip is in no block. */
  blockId: string;
  wheelchairAccessible: Accessibility;
  safeDurationFactor: number | null;
  safeDurationOffset: number | null;
  frequencies: GtfsFrequency[];
}

/** Values of pickup_type and drop_off_type. */
export const NOT_AVAILABLE = 1;
export const MUST_PHONE = 2;

/** Times are offsets from the start of the service day. */
export interface GtfsStopTime {
  stop: GtfsStop;
  stopSequence: number;
  /** Set when consecutive rows for one stop form this call: the stop_sequence of the last. */
  lastStopSequence?: number;
  arrivalSeconds: number;
  departureSeconds: number;
  headsign: string;
  pickupType: number;
  dropOffType: number;
  /** pickup_booking_rule_id, else drop_off_booking_rule_id, else ''. */
  bookingRuleId: string;
}

/** A blank id matches any value. */
export interface GtfsTransferEnd {
  stopId: string;
  routeId: string;
  tripId: string;
}

export interface GtfsTransfer {
  from: GtfsTransferEnd;
  to: GtfsTransferEnd;
  /** `notInSeat` is an ordinary transfer between two trips whose users may not stay aboard. */
  type:
    | 'recommended'
    | 'timed'
    | 'minimumTime'
    | 'forbidden'
    | 'inSeat'
    | 'notInSeat';
  minTransferSeconds: number;
}

/** A trip that has pickup windows, with its windowed rows of stop_times.txt in file order. */
export interface GtfsFlexTrip {
  trip: GtfsTrip;
  rows: CsvRow[];
  /** Its other rows that have times, in order. */
  fixedStopTimes: GtfsStopTime[];
}

export interface GtfsReport {
  /** Rows read from each file, by file name, including the skipped ones. */
  rowCounts: Record<string, number>;
  skipped: SkippedRows[];
}

/** Maps are keyed by source id. */
export interface GtfsFeed {
  timeZone: string;
  stops: Map<string, GtfsStop>;
  routes: Map<string, GtfsRoute>;
  services: Map<string, GtfsService>;
  /** Trips that have at least two timetabled stop times. */
  trips: GtfsTrip[];
  /** The calls of one of `trips`, in order, with blank times interpolated. */
  listStopTimes(trip: GtfsTrip): GtfsStopTime[];
  flexTrips: GtfsFlexTrip[];
  shapes: Map<string, Coordinate[]>;
  transfers: GtfsTransfer[];
  report: GtfsReport;
}

export interface RouteOptions {
  /** Overrides route_type for every route. */
  mode?: LineMode;
  includeSchoolRoutes?: boolean;
}

export interface GtfsProgress {
  fileName: string;
  /** Share of the feed's bytes that has been read, from 0 to 1. */
  fraction: number;
}
