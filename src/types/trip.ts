import type { QueryParameters, Schemas } from '../api/types';
import type { Endpoint } from './geometry';

export type VehicleMode = Exclude<Schemas['LegMode'], 'walk'>;

export interface Journey {
  origin: Endpoint;
  destination: Endpoint;
}

export type TripTime =
  | { kind: 'now' }
  | { kind: 'departAt'; dateTime: string }
  | {
      kind: 'arriveBy';
      dateTime: string;
      /** When the user will be at the origin, for a search made on the way there. */
      earliestDepartAt?: string;
    };

/** Only the values that the user has changed from the planner's defaults. */
export type TripPreferences = Pick<
  QueryParameters<'planTrip'>,
  'preference' | 'walkSpeedMetersPerSecond' | 'maxWalkMin' | 'transferSlackMin'
>;

/** The options that a saved journey has of its own. */
export interface JourneyOptions {
  /** Only the modes that the user has switched away from their default: see `isModeEnabled`. */
  modeChoices: Partial<Record<VehicleMode, boolean>>;
  stepFree: boolean;
  hasOwnBike: boolean;
}

export interface TripOptions extends JourneyOptions {
  preferences: TripPreferences;
}

export interface TripSearch extends Journey {
  time: TripTime;
  options: TripOptions;
}

/** An itinerary with the search that found it. Release 0.1.0 stored neither `time` nor `options`. */
export interface OpenedTrip
  extends Journey, Partial<Pick<TripSearch, 'time' | 'options'>> {
  itineraryId: string;
}
