import type { Coordinate } from '../../geometry/coordinate.js';
import type { Operator } from '../../model/poi.js';

/** `rateCents` is charged at `start` and again every `interval` (once if 0), until `end`. The unit is minutes or km. */
export interface PricingSegment {
  start: number;
  end: number | null;
  interval: number;
  rateCents: number;
}

export interface PricingPlan {
  currency: string;
  baseCents: number;
  perMinute: PricingSegment[];
  perKm: PricingSegment[];
}

interface RentalPoint extends Coordinate {
  /** `<feed id>:<source id>` */
  id: string;
  feedId: string;
  name: string;
  operator: Operator;
  pricingPlan: PricingPlan | null;
  updatedAtMs: number;
}

export interface RentalStation extends RentalPoint {
  /** 0 when the station is not renting. */
  vehiclesAvailable: number;
  /** 0 when the station is not returning; null when its capacity is unlimited. */
  docksAvailable: number | null;
  isRenting: boolean;
  isReturning: boolean;
  /** Whether the whole fleet is electric, so that the user is sure to get such a vehicle. */
  isElectric: boolean;
}

export type ReturnConstraint =
  'free_floating' | 'roundtrip_station' | 'any_station' | 'hybrid';

/** An available car. `name` is its make and model, else the operator's name. */
export interface SharedCar extends RentalPoint {
  returnConstraint: ReturnConstraint;
  stationName: string | null;
  rangeMeters: number | null;
}

export interface RentalSystemSource {
  feedId: string;
  discoveryUrl: string;
  operatorUrlSchemes: string[];
}

export interface RentalInventory {
  bikeStations: RentalStation[];
  carStations: RentalStation[];
  cars: SharedCar[];
}

/** `absent`: the region has no such service. `unavailable`: its feed is failing or stale. */
export type ServiceState = 'available' | 'unavailable' | 'absent';

/** The inventory of every healthy GBFS feed. Immutable: each change produces a new object. */
export interface RentalSnapshot extends RentalInventory {
  bikeState: ServiceState;
  carState: ServiceState;
}
