import { expect, it } from 'vitest';
import { parseCoordinate } from '../parseCoordinate.js';

it.each([
  ['45.5, 5.25', 45.5, 5.25],
  ['45.5,5.25', 45.5, 5.25],
  ['45,5 5,25', 45.5, 5.25],
  ['(-30.5, -51.25)', -30.5, -51.25],
  ['45.5° N, 1.25° O', 45.5, -1.25],
  [`45°30'00.0"N 5°15'00.0"E`, 45.5, 5.25],
])('reads %s', (text, lat, lon) => {
  expect(parseCoordinate(text)).toEqual({ lat, lon });
});

it.each(['12 14', '12, 14', '95.5, 5.25', '45.5'])('rejects %s', text => {
  expect(parseCoordinate(text)).toBeNull();
});
