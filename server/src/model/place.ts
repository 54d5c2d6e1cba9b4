import type { Coordinate } from '../geometry/coordinate.js';

export const PLACE_KINDS = [
  'municipality',
  'stop',
  'landmark',
  'street',
  'address',
] as const;

export const PLACE_CATEGORIES = [
  'town',
  'neighbourhood',
  'airport',
  'trainStation',
  'metroStation',
  'tramStop',
  'busStop',
  'carpoolStop',
  'street',
  'address',
  'health',
  'education',
  'publicService',
  'culture',
  'worship',
  'sport',
  'nature',
  'food',
  'lodging',
  'shop',
  'parking',
  'other',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export interface Place extends Coordinate {
  id: string;
  kind: PlaceKind;
  category: PlaceCategory;
  name: string;
  /** The street of a stop or landmark, after its house number when that is known. */
  address: string | null;
  locality: string | null;
  stopId: string | null;
  isInServiceArea: boolean;
}
