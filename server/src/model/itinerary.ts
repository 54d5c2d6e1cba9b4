import type { Leg, LegMode } from './leg.js';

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
  cursor?: string;
}

export interface TicketRequirement {
  productId: string;
  qty: number;
  totalCents: number;
  legIndexes: number[];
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
  legs: Leg[];
}

export interface TripPlan {
  itineraries: Itinerary[];
  earlierCursor: string | null;
  laterCursor: string | null;
  earliestArriveAt: string | null;
  unavailableModes: LegMode[];
}
