import { sumBy } from '../utils/aggregates.js';
import type { Coordinate } from './coordinate.js';

/** The mean of at least one coordinate. */
export function getCentroid(coordinates: readonly Coordinate[]): Coordinate {
  const { length } = coordinates;
  return {
    lat: sumBy(coordinates, ({ lat }) => lat) / length,
    lon: sumBy(coordinates, ({ lon }) => lon) / length,
  };
}
