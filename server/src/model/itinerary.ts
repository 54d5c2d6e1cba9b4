import type { Leg, LegMode } from './leg.js';

export const PLAN_PREFERENCES = [
  'balanced',
  'fastest',
  'fewestTransfers',
  'leastWalking',
] as const;
export type PlanPreference = (typeof PLAN_PREFERENCES)[number];

export const MAX_CURSOR_LENGTH = 4000;
export const MIN_WALK_SPEED_MPS = 0.5;
export const MAX_WALK_SPEED_MPS = 2.5;
export const MAX_TRANSFER_SLACK_MIN = 30;

export interface PlanQuery {
  fromLat: number;
  fromLon: number;
  toLat: number;
  toLon: number;
  dateTime?: Date;
  arriveBy: boolean;
  earliestDepartAt?: Date;
  modes?: LegMode[];
  stepFree: boolean;
  hasOwnBike: boolean;
  walkSpeedMetersPerSecond?: number;
  maxWalkMin?: number;
  transferSlackMin?: number;
  preference?: PlanPreference;
  groupRuns?: boolean;
  cursor?: string;
}

export interface TicketRequirement {
  productId: string;
  qty: number;
  totalCents: number;
  legIndexes: number[];
}

export interface ItineraryRun {
  id: string;
  departAt: string;
  arriveAt: string;
}

export interface Itinerary {
  id: string;
  departAt: string;
  arriveAt: string;
  durationMin: number;
  transfers: number;
  walkMin: number;
  stepFree: boolean;
  isRealtimeUnavailable: boolean;
  fareEstimateCents: number | null;
  tickets: TicketRequirement[];
  tags: ('best' | 'fastest')[];
  otherRuns: ItineraryRun[];
  legs: Leg[];
}

export interface TripPlan {
  itineraries: Itinerary[];
  earlierCursor: string | null;
  laterCursor: string | null;
  earliestArriveAt: string | null;
  unavailableModes: LegMode[];
}
