// Instants are epoch seconds.
import type { LineMode } from '../../../model/transit.js';
import type { RealtimeOverlay } from '../realtime/types.js';

/** A way from the origin to a stop (access), or from a stop to the destination (egress). */
export interface StopAccess {
  stopIndex: number;
  /** An integer. Includes any margin that the mode needs before boarding or after alighting. */
  durationSeconds: number;
  /** Generalised cost of the whole leg, its duration included. */
  costSeconds: number;
  /** When the leg may start; any time if absent. */
  window?: { earliestStartSeconds: number; latestStartSeconds: number };
}

export interface OnDemandBoarding {
  feedIndex: number;
  /** Source id. */
  bookingRuleId: string | null;
  serviceDay: number;
  departureSeconds: number;
}

export interface TransitQuery {
  accesses: StopAccess[];
  egresses: StopAccess[];
  /** The earliest departure from the origin or, with isArriveBy, the latest arrival. An integer. */
  timeSeconds: number;
  isArriveBy: boolean;
  /**
   * At most 24 h. Journeys depart in [timeSeconds, timeSeconds + windowSeconds) or, with
   * isArriveBy, arrive in (timeSeconds - windowSeconds, timeSeconds].
   */
  windowSeconds: number;
  transferSlackSeconds: number;
  /** Multiplies the walking time of each transfer; 1 if absent. */
  walkTimeFactor?: number;
  /** The longest walk of a transfer, after walkTimeFactor; no limit if absent. */
  maxWalkSeconds?: number;
  /** At most 8. An in-seat continuation is not counted. */
  maxBoardingCount: number;
  /** A boarding that must be booked counts as "ondemand", whatever its line's mode. */
  modes: readonly LineMode[];
  isStepFree: boolean;
  overlay: RealtimeOverlay;
  /** Whether a boarding can still be booked. If it holds for a run, it must hold for later ones. */
  isBookable?: (boarding: OnDemandBoarding) => boolean;
}

export interface Transfer {
  /** "direct" has no street path: it is inside a station, or comes from transfers.txt. */
  kind: 'inSeat' | 'sameStop' | 'street' | 'direct';
  walkSeconds: number;
  distanceMeters: number;
}

export interface JourneyLeg {
  tripIndex: number;
  serviceDay: number;
  boardPosition: number;
  alightPosition: number;
  fromStopIndex: number;
  toStopIndex: number;
  /** Realtime included. On a headway-based trip, the user waits headwaySeconds before this. */
  departureSeconds: number;
  arrivalSeconds: number;
  headwaySeconds: number | null;
  /** From the previous leg; null on the first. */
  transfer: Transfer | null;
}

export interface Journey {
  /** Index into TransitQuery.accesses. */
  accessIndex: number;
  /** Index into TransitQuery.egresses. */
  egressIndex: number;
  /** The start of the access leg. */
  departureSeconds: number;
  /** The end of the egress leg. */
  arrivalSeconds: number;
  legs: JourneyLeg[];
}

export interface TransitResult {
  /** The journeys in the window, by departure. */
  journeys: Journey[];
  /**
   * The earliest arrivals among departures after the window or, with isArriveBy, the latest
   * departures among arrivals before it. Empty when a wider window would find nothing more.
   */
  journeysBeyondWindow: Journey[];
}

/** The part of a query that selects the runs to index. */
export type NetworkQuery = Pick<
  TransitQuery,
  'timeSeconds' | 'isArriveBy' | 'overlay'
>;

export interface TransitRouter {
  findJourneys(query: TransitQuery): TransitResult;
  /** Builds the index that the first such query would otherwise wait for. */
  prepareNetwork(query: NetworkQuery): void;
}
