import type { Schemas } from '../../api/types';
import type { Endpoint } from '../../types/geometry';

export type Itinerary = Schemas['Itinerary'];
export type Leg = Schemas['Leg'];
export type VehicleMode = Exclude<Schemas['LegMode'], 'walk'>;

export interface Journey {
  origin: Endpoint;
  destination: Endpoint;
}

export type EndpointField = keyof Journey;

export type TripTime =
  { kind: 'now' } | { kind: 'departAt' | 'arriveBy'; dateTime: string };

export interface TripOptions {
  /** Only the modes that the user has switched. The others follow `isModeEnabled`. */
  modeChoices: Partial<Record<VehicleMode, boolean>>;
  stepFree: boolean;
  hasOwnBike: boolean;
}

export interface TripSearch extends Journey {
  time: TripTime;
  options: TripOptions;
}

export type ResultsState =
  | { status: 'searching' | 'samePlace' | 'outsideServiceArea' }
  | { status: 'locationUnavailable'; field: EndpointField }
  | { status: 'error'; error: Error }
  | {
      status: 'success';
      plan: Schemas['TripPlan'];
      updatedAt: number;
      refreshError: Error | null;
    };
