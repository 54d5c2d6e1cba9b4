import type { Coordinate } from '../geometry/coordinate.js';
import type { Place } from '../model/place.js';

export type GeocodingStop = Pick<
  Place,
  'id' | 'name' | 'category' | 'lat' | 'lon' | 'isInServiceArea'
>;

export interface Anchor extends Coordinate {
  houseNumber: string | null;
}

/** A place before it is indexed. */
export interface PlaceRecord extends Omit<Place, 'isInServiceArea'> {
  aliases: string[];
  /** OpenStreetMap tags, such as `amenity=pharmacy`. */
  types: string[];
  /** Empty for a place that is found only by name. */
  anchors: Anchor[];
}

export type LocalityFinder = (coordinate: Coordinate) => string | null;

export interface PlaceQuery {
  query: string;
  /** Favours the places near this coordinate. */
  near?: Coordinate;
  limit: number;
}
