import type { Schemas } from '../../api/types';
import type { GuidedTrip } from '../../store/guidedTrip';
import type { Coordinate } from '../../types/geometry';
import type { GuidancePhase, GuidanceStatus } from './engine';

export type Itinerary = Schemas['Itinerary'];
export type Leg = Schemas['Leg'];

export type StreetPhase = Extract<GuidancePhase, { type: 'street' }>;
export type OnBoardPhase = Extract<GuidancePhase, { type: 'onBoard' }>;

/** The state of guidance at `nowMs`, from which every screen and text is derived. */
export interface GuidanceSnapshot {
  trip: GuidedTrip;
  /** The itinerary's legs, with every name filled in. */
  legs: Leg[];
  status: GuidanceStatus;
  /** The latest fix, while it is recent. */
  position: Coordinate | null;
  /** False while a first fix is awaited, and long before the departure. */
  isPositionMissing: boolean;
  /** Why the latest refresh of the itinerary failed. */
  refreshError: Error | null;
  nowMs: number;
}

/** What a banner, a notification or speech says. */
export interface Message {
  title: string;
  detail: string;
}

export type AlternativesState =
  | { status: 'searching' }
  | { status: 'error'; error: Error }
  | { status: 'success'; itineraries: Itinerary[] };
