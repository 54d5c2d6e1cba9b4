// Every id is `<feed id>:<source id>` unless it is documented as a source id.
import type { Accessibility, Line, Stop } from '../../../model/transit.js';
import type { GtfsAgency, GtfsTransfer } from '../../../feeds/gtfs/types.js';
import type { GtfsService } from '../../../model/serviceDay.js';
import type { Coordinate } from '../../../geometry/coordinate.js';

export interface TimetableFeed {
  id: string;
  timeZone: string;
  /** YYYY-MM-DD; null if no kept trip ever runs. */
  lastServiceDate: string | null;
  /** Trips of trips.txt that call in the service area. */
  tripCount: number;
  outsideTripCount: number;
}

/** A platform. */
export interface TransitStop extends Coordinate {
  id: string;
  name: string;
  stationId: string | null;
  platformCode: string | null;
  wheelchairBoarding: Accessibility;
  groupIndex: number;
}

/** The platforms that a user knows as one stop. */
export interface StopGroup extends Coordinate {
  id: string;
  name: string;
  kind: Stop['kind'];
  /** "unknown" unless all platforms agree. */
  wheelchairBoarding: Accessibility;
  feedIndex: number;
  isInServiceArea: boolean;
  stopIndexes: number[];
  /** In display order. */
  routeIndexes: number[];
}

export interface TransitRoute {
  line: Line;
  feedIndex: number;
  /** `agency.id` is a source id. */
  agency: GtfsAgency;
  routeType: number;
  url: string | null;
}

export interface PatternStop {
  stopIndex: number;
  /** Index into Timetable.nodes. */
  nodeIndex: number;
  stopSequence: number;
  /** Set when the feed writes this call as several consecutive rows. */
  lastStopSequence?: number;
  headsign: string;
  canBoard: boolean;
  canAlight: boolean;
  /** Boarding here must be booked: pickup_type is 2 or the line is on-demand. */
  isOnDemand: boolean;
  /** Source id. */
  bookingRuleId: string | null;
  /** Index into Timetable.hopPolylines of the path to the next stop; null for a straight line. */
  hopIndex: number | null;
}

/** Trips that differ only in their times and service. A position is an index into `stops`. */
export interface Pattern {
  routeIndex: number;
  directionId: number | null;
  wheelchairAccessible: Accessibility;
  stops: PatternStop[];
  /** Sorted by startSeconds. */
  tripIndexes: number[];
  /** Parallel to tripIndexes, so that a search by time and date reads no Trip. */
  tripStartSeconds: number[];
  tripServiceIndexes: number[];
  /** By position, the range of the trips' departure offsets, headway periods included. */
  minOffsets: number[];
  maxOffsets: number[];
}

export interface Trip {
  /** Trips generated from frequencies.txt have the suffix `@<startSeconds>`. */
  id: string;
  patternIndex: number;
  serviceIndex: number;
  /** The first departure, from the start of the service day. */
  startSeconds: number;
  /** Index of the trip's first stop in Schedule.arrivalOffsets and departureOffsets. */
  timingIndex: number;
  /** Set when vehicles leave about every `seconds` for `periodSeconds`, without exact times. */
  headway: { seconds: number; periodSeconds: number } | null;
}

export interface Schedule {
  patterns: Pattern[];
  trips: Trip[];
  tripIndexById: Map<string, number>;
  services: GtfsService[];
  /** Seconds after Trip.startSeconds. Trips with equal running times share their entries. */
  arrivalOffsets: Int32Array;
  departureOffsets: Int32Array;
  patternIndexesByStop: Map<number, number[]>;
}

/**
 * A vertex of the transfer graph. Node i is stop i for every stop. Further nodes stand for the
 * calls at a stop of a route or trip that a transfer rule names, so that the search applies
 * such rules without knowing of them.
 */
export interface TransferNode {
  stopIndex: number;
  routeIndex: number | null;
  /** Without the suffix of a trip generated from frequencies.txt. */
  tripId: string | null;
}

/** Null matches any route or trip. */
export interface TransferRuleEnd extends Omit<TransferNode, 'stopIndex'> {
  stopIndexes: number[];
  isStation: boolean;
}

export interface TransferRule extends Omit<GtfsTransfer, 'from' | 'to'> {
  from: TransferRuleEnd;
  to: TransferRuleEnd;
}

/** The vehicle of one trip goes on as another, with users staying aboard. */
export interface Continuation {
  fromTripIndex: number;
  toTripIndex: number;
  /** 1 if the second trip belongs to the next service day, else 0. */
  dayOffset: number;
}

export interface Timetable extends Schedule {
  feeds: TimetableFeed[];
  stops: TransitStop[];
  stopIndexById: Map<string, number>;
  stopGroups: StopGroup[];
  /** By the id of a group, or of any of its stations and platforms. */
  stopGroupIndexById: Map<string, number>;
  routes: TransitRoute[];
  routeIndexById: Map<string, number>;
  hopPolylines: string[];
  nodes: TransferNode[];
  transferRules: TransferRule[];
  continuations: Continuation[];
  /** By trip id, the trips that replace it on the days when both would run with the same times. */
  duplicateTripIndexes: Map<string, number[]>;
  /** See outsideTrips.ts. */
  outsideTripHashes: Uint32Array;
}
