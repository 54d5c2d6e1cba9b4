import { deflateRawSync, inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createGridPlanner } from '../../../../test/gridPlanner.js';
import { buildZoneFeed } from './modeFixtures.js';

const { planTrip, refreshItinerary } = createGridPlanner(
  'L1  B 08:30  C 08:40',
  { flexFeeds: [buildZoneFeed()] },
);
const [{ id: validId }] = planTrip({ to: 10_400 }).itineraries;
const validJson = inflateRawSync(Buffer.from(validId, 'base64url')).toString();

function encodeJson(json) {
  return deflateRawSync(json).toString('base64url');
}

function repeatLeg(legIndex, count) {
  const record = JSON.parse(validJson);
  return encodeJson(
    JSON.stringify({
      ...record,
      legs: Array(count).fill(record.legs[legIndex]),
    }),
  );
}

describe('an itinerary id', () => {
  it('is URL-safe', () => {
    expect(encodeURIComponent(validId)).toBe(validId);
  });

  it.each([
    ['is not deflated', 'hello'],
    ['is truncated', validId.slice(0, 60)],
    ['holds other JSON', encodeJson('[1, 2]')],
    ['inflates to a megabyte', encodeJson(validJson + ' '.repeat(1_000_000))],
    ['has no legs', repeatLeg(0, 0)],
    ['has too many legs', repeatLeg(1, 25)],
    ['has too many vehicle routes to compute', repeatLeg(0, 3)],
  ])('is invalid when it %s', (_, id) => {
    expect(refreshItinerary(id)).toEqual({ failure: 'invalid_itinerary_id' });
  });

  it('never throws when one of its numbers is replaced', () => {
    const numberMatches = [...validJson.matchAll(/(?<=":)[\d.]+/g)];
    const numbers = fc.oneof(
      fc.integer({ min: -5, max: 200_000 }),
      fc.maxSafeInteger(),
      fc.double(),
    );

    fc.assert(
      fc.property(
        fc.constantFrom(...numberMatches),
        numbers,
        (match, value) => {
          const json =
            validJson.slice(0, match.index) +
            value +
            validJson.slice(match.index + match[0].length);

          expect(() => refreshItinerary(encodeJson(json))).not.toThrow();
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
