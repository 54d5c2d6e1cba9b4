import type { Coordinate } from '../geometry/coordinate.js';

export const POI_TYPES = [
  'rack',
  'box',
  'bikeStation',
  'sharedCar',
  'outlet',
] as const;

export type PoiType = (typeof POI_TYPES)[number];

export interface Operator {
  name: string;
  phone: string | null;
  webUrl: string | null;
  iosUrl: string | null;
  androidUrl: string | null;
}

/** A rack, box or outlet as the dataset stores it. */
export interface StaticPoi extends Coordinate {
  id: string;
  type: PoiType;
  name: string;
  address: string | null;
  capacity?: number | null;
  openingHours?: string | null;
}

export interface Poi extends Required<StaticPoi> {
  bikesAvailable: number | null;
  docksAvailable: number | null;
  rangeMeters: number | null;
  returnStationName: string | null;
  operator: Operator | null;
  updatedAt: string;
}

export interface PoiList {
  pois: (Poi & { distanceMeters: number })[];
  unavailableTypes: PoiType[];
}

export interface BookedStation extends Coordinate {
  name: string;
  operator: Operator;
}
