import type { Coordinate } from '../geometry/coordinate.js';
import type { Place } from '../model/place.js';
import type { Stop } from '../model/transit.js';

export type GeocodingStop = Pick<Stop, 'id' | 'name' | 'kind' | 'lat' | 'lon'>;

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
