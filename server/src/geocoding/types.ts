import type { Coordinate } from '../geometry.js';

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
  'trainStation',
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

export interface GeocodingStop extends Coordinate {
  id: string;
  name: string;
  kind: 'bus' | 'train' | 'carpool';
}
