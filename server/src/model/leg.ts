import type { Coordinate } from '../geometry/coordinate.js';
import type { AlertSummary } from './alert.js';
import type { Obstacle, StreetStep } from './directions.js';
import type { Operator, PoiType } from './poi.js';
import type { Accessibility, Line } from './transit.js';

export const LEG_MODES = [
  'walk',
  'bus',
  'train',
  'bike',
  'ondemand',
  'carshare',
  'carpool',
  'taxi',
] as const;

export type LegMode = (typeof LEG_MODES)[number];

export interface LegEndpoint extends Coordinate {
  stopId: string | null;
  platformCode: string | null;
  isPlatformChanged: boolean;
  wheelchairBoarding: Accessibility | null;
  poiId: string | null;
  poiType: PoiType | null;
}

interface IntermediateStop extends Coordinate {
  stopId: string;
  name: string;
  offsetMeters: number;
  arriveAt: string;
  cancelled: boolean;
}

export interface LegTrip {
  id: string;
  serviceDate: string;
  headsign: string;
  scheduledStartAt: string;
  scheduledEndAt: string;
  realtime: boolean;
  cancelled: boolean;
  staysAboard: boolean;
  headwayMin: number | null;
  wheelchairAccessible: Accessibility;
  intermediateStops: IntermediateStop[];
}

export interface LegRental {
  bikesAvailable: number | null;
  docksAvailable: number | null;
  isAvailable: boolean;
  isAvailabilityKnown: boolean;
  returnStationName: string | null;
}

export interface LegBooking {
  deadlineAt: string | null;
  opensAt: string | null;
  phone: string | null;
  url: string | null;
  message: string | null;
}

export interface LegFare {
  cents: number | null;
  productId: string | null;
}

export interface Connection {
  state: 'ok' | 'tight' | 'missed';
  waitMin: number;
}

export interface Leg {
  mode: LegMode;
  fromName: string;
  toName: string;
  from: LegEndpoint;
  to: LegEndpoint;
  startAt: string;
  endAt: string;
  durationMin: number;
  distanceMeters: number;
  geometry: string;
  steps: StreetStep[];
  obstacles: Obstacle[];
  ascentMeters: number | null;
  descentMeters: number | null;
  elevationProfile: number[] | null;
  lineId: string | null;
  line: Line | null;
  delayMin: number | null;
  trip: LegTrip | null;
  connection: Connection | null;
  rental: LegRental | null;
  booking: LegBooking | null;
  operator: Operator | null;
  fare: LegFare;
  alerts: AlertSummary[];
  otherAlertCount?: number;
}
