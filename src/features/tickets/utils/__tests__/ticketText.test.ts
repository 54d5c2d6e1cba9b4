import { productFixtures } from '../../../../../dev/fixtures/tickets';
import { MINUTE_MS } from '../../../../constants/time';
import { describeProduct, formatTimeLeft, formatUntil } from '../ticketText';

it.each([
  ['single', '1 hour, changes included'],
  ['multi', '€1.20 a trip'],
  ['day', '24 hours from validation'],
  ['month', '30 days from validation'],
] as const)('describes the %s product as "%s"', (type, expectedText) => {
  expect(describeProduct(productFixtures[type])).toBe(expectedText);
});

it.each([
  [0.2, '1 min'],
  [320, '5 h 20'],
  [43_199, '29 days'],
])('formats %d remaining minutes as "%s"', (minutes, expectedText) => {
  expect(formatTimeLeft(minutes * MINUTE_MS)).toBe(expectedText);
});

it('names the date of an expiry after midnight in the region', () => {
  const nowMs = Date.parse('2027-01-11T22:30:00Z');

  expect(formatUntil(nowMs + 60 * MINUTE_MS, nowMs)).toBe(
    'Until Tue 12 Jan, 00:30',
  );
});
