import type { Coordinate } from '../geometry/coordinate.js';

// A decimal part or a degree sign is required, so that `12 14` stays a pair of house numbers.
const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`(-?\d{1,3}(?:[.,]\d+°?|°))\s*(?:(${DECIMAL})['′’]\s*)?(?:(${DECIMAL})["″”]\s*)?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^(?:geo:|\()?${ANGLE}([NS])?[,;\s]+${ANGLE}([EWO])?\)?$`,
  'i',
);

function parseDecimal(text = '0'): number {
  return parseFloat(text.replace(',', '.'));
}

function parseAngle([
  degrees,
  minutes,
  seconds,
  hemisphere = '',
]: string[]): number {
  const isNegative = degrees.startsWith('-') || /[SWO]/i.test(hemisphere);
  const magnitude =
    Math.abs(parseDecimal(degrees)) +
    parseDecimal(minutes) / 60 +
    parseDecimal(seconds) / 3600;
  return isNegative ? -magnitude : magnitude;
}

/** Reads a latitude and a longitude: `45.69, 5.91`, `45,69 5,91` or `45°41'24"N 5°54'36"E`. */
export function parseCoordinate(text: string): Coordinate | null {
  const match = COORDINATE_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }

  const lat = parseAngle(match.slice(1, 5));
  const lon = parseAngle(match.slice(5));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
