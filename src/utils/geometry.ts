import { decode } from '@googlemaps/polyline-codec';
import type { Coordinate } from '../types/geometry';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** An equirectangular approximation, for distances within a region. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return Math.hypot(
    (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
    (to.lon - from.lon) * getMetersPerLongitudeDegree(from),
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

export function decodePolyline(encodedPolyline: string): Coordinate[] {
  return decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}

function getMetersPerLongitudeDegree({ lat }: Coordinate): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}
