import type { Coordinate } from '../geometry/coordinate.js';
import type { Line } from './transit.js';

export const OCCUPANCIES = [
  'manySeats',
  'fewSeats',
  'standingOnly',
  'full',
] as const;

export type Occupancy = (typeof OCCUPANCIES)[number];

export interface LineStop extends Coordinate {
  stopId: string;
  name: string;
}

/** One branch of one direction. */
export interface LineDirection {
  directionId: number | null;
  headsign: string;
  stops: LineStop[];
  geometry: string;
  service: {
    firstDepartureAt: string;
    lastDepartureAt: string;
    headwayMin: number | null;
  } | null;
}

export interface LineList {
  lines: Line[];
}

export interface LineDetail {
  line: Line;
  directions: LineDirection[];
}

export interface Vehicle extends Coordinate {
  id: string;
  tripId: string;
  serviceDate: string;
  headsign: string;
  isEstimated: boolean;
  updatedAt: string;
  occupancy: Occupancy | null;
  stopIndex: number;
  isAtStop: boolean;
  stopId: string;
  previousStopId: string | null;
}

export interface VehicleList {
  vehicles: Vehicle[];
}

export interface TripStopTime extends LineStop {
  scheduledAt: string;
  expectedAt: string | null;
  realtime: boolean;
  cancelled: boolean;
}

export interface TripDetail {
  line: Line;
  headsign: string;
  cancelled: boolean;
  headwayMin: number | null;
  stopTimes: TripStopTime[];
  geometry: string;
  vehicle: Vehicle | null;
  isRealtimeUnavailable: boolean;
}
