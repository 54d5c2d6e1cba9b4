import { decode } from '@googlemaps/polyline-codec';
import type { Coordinate } from '../types/geometry';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** The width of the world at zoom 0, in points. */
export const TILE_SIZE = 256;

/** An equirectangular approximation, for distances within a region. */
export function getDisplacement(
  from: Coordinate,
  to: Coordinate,
): { northMeters: number; eastMeters: number } {
  return {
    northMeters: (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
    eastMeters: (to.lon - from.lon) * getMetersPerLongitudeDegree(from),
  };
}

export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  const { northMeters, eastMeters } = getDisplacement(from, to);
  return Math.hypot(northMeters, eastMeters);
}

/** The distance on screen, on a Web Mercator map at `zoom`. */
export function getMapDistancePoints(
  from: Coordinate,
  to: Coordinate,
  zoom: number,
): number {
  return getDistanceMeters(from, to) / getMetersPerPoint(from, zoom);
}

/** The scale of a Web Mercator map at `zoom`, near `coordinate`. */
export function getMetersPerPoint(
  coordinate: Coordinate,
  zoom: number,
): number {
  return (
    (360 * getMetersPerLongitudeDegree(coordinate)) / (TILE_SIZE * 2 ** zoom)
  );
}

export function offsetCoordinate(
  origin: Coordinate,
  northMeters: number,
  eastMeters: number,
): Coordinate {
  return {
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lon: origin.lon + eastMeters / getMetersPerLongitudeDegree(origin),
  };
}

/** Two opposite corners of the square around a circle. */
export function listSquareCorners(
  center: Coordinate,
  radiusMeters: number,
): Coordinate[] {
  return [
    offsetCoordinate(center, -radiusMeters, -radiusMeters),
    offsetCoordinate(center, radiusMeters, radiusMeters),
  ];
}

/** The point halfway along `path`. Undefined when it has no length. */
export function findMidpoint(path: Coordinate[]): Coordinate | undefined {
  const lengthsMeters = path
    .slice(1)
    .map((end, index) => getDistanceMeters(path[index], end));
  let remainingMeters =
    lengthsMeters.reduce((sum, length) => sum + length, 0) / 2;

  for (const [index, lengthMeters] of lengthsMeters.entries()) {
    if (remainingMeters < lengthMeters) {
      const { northMeters, eastMeters } = getDisplacement(
        path[index],
        path[index + 1],
      );
      const ratio = remainingMeters / lengthMeters;
      return offsetCoordinate(
        path[index],
        northMeters * ratio,
        eastMeters * ratio,
      );
    }
    remainingMeters -= lengthMeters;
  }
  return undefined;
}

export function decodePolyline(encodedPolyline: string): Coordinate[] {
  return decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}

function getMetersPerLongitudeDegree({ lat }: Coordinate): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}
