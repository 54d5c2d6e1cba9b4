import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createGridPlanner } from '../../../../test/gridPlanner.js';
import { buildZoneFeed } from './modeFixtures.js';

const { planTrip, refreshItinerary } = createGridPlanner(
  'L1  B 08:30  C 08:40',
  { flexFeeds: [buildZoneFeed()] },
);
const [{ id: validId }] = planTrip({ to: 10_400 }).itineraries;
/** The content of the id that version 0.1 gave the same itinerary. */
const DEFLATED_ID_JSON = JSON.stringify({
  isStepFree: false,
  legs: [
    {
      kind: 'flex',
      startSeconds: 1803888720,
      span: {
        from: {
          name: '',
          lat: 45.7,
          lon: 5.9,
          stopId: null,
          platformCode: null,
          wheelchairBoarding: null,
          poiId: null,
          poiType: null,
        },
        to: {
          name: 'B',
          lat: 45.7,
          lon: 5.964383012849135,
          stopId: 't:B',
          platformCode: null,
          wheelchairBoarding: 'unknown',
          poiId: null,
          poiType: null,
        },
        durationSeconds: 900,
        distanceMeters: 5000,
      },
      tripId: 't:Z-1',
      serviceDay: 20878,
      pickupSequence: 1,
      dropOffSequence: 2,
    },
    {
      kind: 'transit',
      startSeconds: 1803889800,
      tripId: 't:L1-1',
      serviceDay: 20878,
      fromStopId: 't:B',
      toStopId: 't:C',
      boardPosition: 0,
      alightPosition: 1,
      staysAboard: false,
    },
    {
      kind: 'walk',
      startSeconds: 1803890400,
      span: {
        from: {
          name: 'C',
          lat: 45.7,
          lon: 6.028766025698269,
          stopId: 't:C',
          platformCode: null,
          wheelchairBoarding: 'unknown',
          poiId: null,
          poiType: null,
        },
        to: {
          name: '',
          lat: 45.7,
          lon: 6.033916666726201,
          stopId: null,
          platformCode: null,
          wheelchairBoarding: null,
          poiId: null,
          poiType: null,
        },
        durationSeconds: 300,
        distanceMeters: 400,
      },
    },
  ],
});
const validJson = Buffer.from(validId.slice(2), 'base64url').toString();

function encodeJson(json) {
  return `2~${Buffer.from(json).toString('base64url')}`;
}

function repeatLeg(legIndex, count) {
  const [isStepFree, walkSpeed, slack, ...legs] = JSON.parse(validJson);
  const repeatedLegs = Array(count).fill(legs[legIndex]);
  return encodeJson(
    JSON.stringify([isStepFree, walkSpeed, slack, ...repeatedLegs]),
  );
}

describe('an itinerary id', () => {
  it('is URL-safe', () => {
    expect(encodeURIComponent(validId)).toBe(validId);
  });

  it.each([
    ['is not encoded', 'hello'],
    ['is truncated', validId.slice(0, 60)],
    ['holds other JSON', encodeJson('[1, 2]')],
    [
      'inflates to a megabyte',
      deflateRawSync(DEFLATED_ID_JSON + ' '.repeat(1_000_000)).toString(
        'base64url',
      ),
    ],
    ['has no legs', repeatLeg(0, 0)],
    ['has too many legs', repeatLeg(1, 25)],
    ['has too many vehicle routes to compute', repeatLeg(0, 3)],
  ])('is invalid when it %s', (_, id) => {
    expect(refreshItinerary(id)).toEqual({ failure: 'invalid_itinerary_id' });
  });

  it('of version 0.1 gives the same itinerary', () => {
    const deflatedId = deflateRawSync(DEFLATED_ID_JSON).toString('base64url');

    expect(refreshItinerary(deflatedId)).toEqual(refreshItinerary(validId));
  });

  it('is not found when the stop that a leg leads to was removed', () => {
    const [isStepFree, walkSpeed, slack, firstLeg] = JSON.parse(validJson);
    const json = JSON.stringify([
      isStepFree,
      walkSpeed,
      slack,
      firstLeg.with(3, 'removed'),
    ]);

    expect(refreshItinerary(encodeJson(json))).toEqual({
      failure: 'itinerary_not_found',
    });
  });

  it('never throws when one of its numbers is replaced', () => {
    const numberMatches = [...validJson.matchAll(/(?<=[[,:])[\d.]+/g)];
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
