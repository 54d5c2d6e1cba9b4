import polylineCodec from '@googlemaps/polyline-codec';
import type { Coordinate } from './coordinate.js';

/** A part of a polyline that can be joined to others without decoding it. */
export interface EncodedSegment {
  start: Coordinate;
  end: Coordinate;
  /** The points after `start`, each encoded as its difference from the one before. */
  encodedDeltas: string;
}

export function encodePolyline(coordinates: Coordinate[]): string {
  return polylineCodec.encode(coordinates.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): Coordinate[] {
  return polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

function encodeDeltas(coordinates: Coordinate[]): string {
  const startLength = encodePolyline(coordinates.slice(0, 1)).length;
  return encodePolyline(coordinates).slice(startLength);
}

export function encodeSegment(coordinates: Coordinate[]): EncodedSegment {
  return {
    start: coordinates[0],
    end: coordinates[coordinates.length - 1],
    encodedDeltas: encodeDeltas(coordinates),
  };
}

/** One polyline through all `segments`, without repeating a point at which two of them meet. */
export function joinSegments(segments: EncodedSegment[]): string {
  let position = segments[0].start;
  let polyline = encodePolyline([position]);

  for (const { start, end, encodedDeltas } of segments) {
    if (start.lat !== position.lat || start.lon !== position.lon) {
      polyline += encodeDeltas([position, start]);
    }
    polyline += encodedDeltas;
    position = end;
  }

  return polyline;
}
