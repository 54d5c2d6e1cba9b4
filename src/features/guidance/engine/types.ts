import type { Schemas } from '../../../api/types';
import type { Coordinate } from '../../../types/geometry';

export type Itinerary = Schemas['Itinerary'];
export type Leg = Schemas['Leg'];

/** A distance along a leg. `legKey` identifies the leg across refreshes, which can insert a walk. */
export interface LegOffset {
  legKey: number;
  offsetMeters: number;
}

/** One explanation of the fixes so far. Several coexist where the route passes a point twice. */
export interface Hypothesis extends LegOffset {
  /** Of `offsetMeters`, in square meters. */
  variance: number;
  /** Twice the negative log-likelihood, relative to the best hypothesis. */
  cost: number;
}

/** The state at the last fix that matched the route. */
export interface Track extends LegOffset {
  timeMs: number;
  accuracyMeters: number;
  speedMetersPerSecond: number;
  /** False at the start of a leg, until the user is seen to move along it. */
  isUnderway: boolean;
  /** When the user reached the leg. */
  enteredAtMs: number;
  /** When the user reached the leg, or last moved along it faster than on foot. */
  advancedAtMs: number;
  /** `from.stopId` of the leg, which a platform change replaces. */
  fromStopId: string | null;
  /** The first is the one that the track follows. */
  hypotheses: Hypothesis[];
}

/** Consecutive fixes that do not match the route. */
export interface Deviation {
  startMs: number;
  lastFixMs: number;
  /** The transit leg whose last stop the user has passed on board, if any. */
  passedLegKey: number | null;
}

/** Opaque outside the engine. JSON-serializable, and free of coordinates. */
export interface GuidanceProgress {
  track: Track | null;
  deviation: Deviation | null;
  hasArrived: boolean;
  emittedCueIds: string[];
}

/** Every `legIndex`, `stepIndex` and `stopIndex` refers to the itinerary passed in the same call. */
export type GuidancePhase =
  /** At the origin, before the first leg, a walk or a bike leg, starts. */
  | { type: 'beforeDeparture'; leaveAtMs: number }
  /** Walking, cycling or driving a shared car. The leg's `to` is a stop, a dock or the destination. */
  | {
      type: 'street';
      /** Index in `leg.steps`. Null when the leg has no steps. */
      stepIndex: number | null;
      /** The start of `leg.steps[stepIndex]`. Null on the last step. */
      nextTurn: { stepIndex: number; distanceMeters: number } | null;
    }
  /** At the stop, pickup point or carpool stop of the leg. See `nextBoarding`. */
  | { type: 'waiting' }
  | {
      type: 'onBoard';
      /** Index in `leg.trip.intermediateStops`; their count when the next stop is `leg.to`. */
      nextStopIndex: number;
      /** Served stops up to and including the alighting stop. Null unless a bus or a train. */
      remainingStopCount: number | null;
      /** Greater than `legIndex` when the user stays aboard for the following legs. */
      alightingLegIndex: number;
      /** The estimate minus the itinerary's times, to add to the times of the remaining stops. */
      delayMs: number;
    }
  | { type: 'arrived' };

export interface Boarding {
  legIndex: number;
  /** `startAt` of the leg; the estimated start for a leg without a fixed time. Can be past. */
  departAtMs: number;
  /** From reaching the stop to the departure, negative when late. Null without a fixed time. */
  spareMs: number | null;
}

export interface GuidanceProblem {
  type:
    /** The user reaches the stop of the leg after its departure. */
    | 'missedConnection'
    /** The user was at the stop in time and is still there well after the departure time. */
    | 'departureOverdue'
    | 'legCancelled'
    /** No vehicle to take, or no dock to return it to. */
    | 'rentalUnavailable'
    /** The user stayed on board past the last stop of the leg. */
    | 'stopPassed'
    | 'offRoute';
  legIndex: number;
}

export interface GuidanceStatus {
  phase: GuidancePhase;
  legIndex: number;
  /** `schedule` without a recent, usable fix: everything here is then a prediction. */
  source: 'position' | 'schedule';
  /** The matched or predicted point on the leg's geometry. */
  point: Coordinate;
  legOffsetMeters: number;
  legRemainingMeters: number;
  /** The estimated end of each leg. Null from a leg that is missed or cancelled. */
  legEndTimesMs: (number | null)[];
  /** Null while a problem makes it unknown. */
  arriveAtMs: number | null;
  /** The next vehicle to board, including the one being waited for. */
  nextBoarding: Boarding | null;
  /** The most urgent one. It clears by itself, for example on boarding the next bus. */
  problem: GuidanceProblem | null;
  /** True once a fix shows the arrival, or well after the arrival time: stop guidance. */
  isEnded: boolean;
}

export type CueContent = { legIndex: number } & (
  | {
      type:
        /** Time to leave the origin. */
        | 'leave'
        /** A street leg, or the wait for a vehicle, begins. Not for the first leg. */
        | 'legStart'
        /** The vehicle being waited for departs within a minute. */
        | 'board'
        /** Two stops remain. `legIndex` is the leg that ends at the alighting stop. */
        | 'getOffSoon'
        /** The next stop is the alighting stop, `to` of the leg. */
        | 'getOff'
        /** The vehicle is about to continue as the leg `legIndex`. */
        | 'stayAboard'
        /** The dock, parking or drop-off point of a leg other than a walk, bus or train is near. */
        | 'legEnd'
        /** The next vehicle leaves from another platform, `from` of the leg. */
        | 'platformChange'
        | 'arrive';
    }
  | { type: 'turn'; stepIndex: number; distanceMeters: number }
  | { type: 'problem'; problemType: GuidanceProblem['type'] }
);

/** `id` is unique within one guidance, and stable across refreshes and restarts. */
export type Cue = CueContent & { id: string };

export type FutureCue = Cue & { timeMs: number };

export interface GuidanceUpdate {
  progress: GuidanceProgress;
  /** Due now, and never returned again for this progress. */
  cues: Cue[];
}
