/** WGS 84 degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export interface NamedCoordinate extends Coordinate {
  name: string;
  locality: string | null;
}

/** The origin or destination of a search. `currentPosition` is resolved when the search runs. */
export type Endpoint =
  { kind: 'currentPosition' } | ({ kind: 'place' } & NamedCoordinate);
