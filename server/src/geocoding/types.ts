import type { Coordinate } from '../geometry/coordinate.js';
import type { Place } from '../model/place.js';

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
