import type { Coordinate } from '../geometry/coordinate.js';
import type { Place } from '../modules/places/schemas.js';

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

export interface Anchor extends Coordinate {
  houseNumber: string | null;
}

/** A place before it is indexed. */
export interface PlaceRecord extends Omit<Place, 'isInServiceArea'> {
  aliases: string[];
  anchors: Anchor[];
}

export type LocalityFinder = (coordinate: Coordinate) => string | null;

export interface PlaceQuery {
  query: string;
  /** Favours the places near this coordinate. */
  near?: Coordinate;
  limit: number;
}
