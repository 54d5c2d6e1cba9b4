import type { LucideIcon } from 'lucide-react-native';
import type { Schemas } from '../../api/types';
import type { ColorName } from '../../theme';
import type { Journey, OpenedTrip } from '../../types/trip';

export type {
  Journey,
  JourneyOptions,
  OpenedTrip,
  TripOptions,
  TripPreferences,
  TripSearch,
  TripTime,
  VehicleMode,
} from '../../types/trip';

export type Itinerary = Schemas['Itinerary'];
export type Leg = Schemas['Leg'];

export type EndpointField = keyof Journey;

export interface ViewedTrip {
  trip: OpenedTrip;
  itinerary: Itinerary;
}

/** A short fact under a leg or on a card. */
export interface Note {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

export type ResultsState =
  | { status: 'searching' | 'samePlace' }
  | { status: 'outsideServiceArea'; field: EndpointField }
  | { status: 'locationUnavailable'; field: EndpointField }
  | { status: 'error'; error: Error }
  | {
      status: 'success';
      plan: Schemas['TripPlan'];
      updatedAt: number;
      refreshError: Error | null;
    };
