import { expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';
import { traceHop } from '../traceHop.js';

const map = parseStreetMap(
  `
  A-----p-B  x
  D-------C
  `,
  { AB: {}, BCD: {}, AD: { highway: 'footway' } },
);

function traceBetweenLabels(from, to) {
  return traceHop(map.router, map.getCoordinate(from), map.getCoordinate(to));
}

it('follows the car streets', () => {
  expect(map.formatLabels(traceBetweenLabels('p', 'C'))).toBe('pBC');
});

it('returns null when the road is a long detour', () => {
  expect(traceBetweenLabels('A', 'D')).toBeNull();
});

it('returns null for a stop far from any road', () => {
  expect(traceBetweenLabels('p', 'x')).toBeNull();
});
