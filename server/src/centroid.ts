import type { Coordinate } from './geometry.js';

/** The mean of at least one coordinate. */
export function getCentroid(coordinates: readonly Coordinate[]): Coordinate {
  const { length } = coordinates;
  return {
    lat: coordinates.reduce((sum, { lat }) => sum + lat, 0) / length,
    lon: coordinates.reduce((sum, { lon }) => sum + lon, 0) / length,
  };
}
