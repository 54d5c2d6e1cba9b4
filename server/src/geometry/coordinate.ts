import { distance } from 'geokdbush';
import { sumBy } from '../utils/aggregates.js';

/** WGS 84 degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export interface Circle extends Coordinate {
  radiusMeters: number;
}

export type AreaPredicate = (coordinate: Coordinate) => boolean;

/** Great-circle distance. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return distance(from.lon, from.lat, to.lon, to.lat) * 1000;
}

export function measureLengthMeters(coordinates: Coordinate[]): number {
  let lengthMeters = 0;
  for (let index = 1; index < coordinates.length; index++) {
    lengthMeters += getDistanceMeters(
      coordinates[index - 1],
      coordinates[index],
    );
  }
  return lengthMeters;
}

/** The mean of at least one coordinate. */
export function getCentroid(coordinates: readonly Coordinate[]): Coordinate {
  const { length } = coordinates;
  return {
    lat: sumBy(coordinates, ({ lat }) => lat) / length,
    lon: sumBy(coordinates, ({ lon }) => lon) / length,
  };
}
