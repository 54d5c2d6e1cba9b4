import polylineCodec from '@googlemaps/polyline-codec';
import type { Coordinate } from './coordinate.js';

export function encodePolyline(coordinates: Coordinate[]): string {
  return polylineCodec.encode(coordinates.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): Coordinate[] {
  return polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}
