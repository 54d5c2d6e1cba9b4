import { describe, expect, it } from 'vitest';
import { listItems } from '../../../../test/feedMessages.js';
import { encodeTripUpdates } from '../../../../test/tripUpdateFixtures.js';
import { parseTripUpdates } from '../tripUpdates.js';

describe('parseTripUpdates', () => {
  it('tells an absent number from 0', () => {
    const bytes = encodeTripUpdates([
      {
        trip: { tripId: 'T1' },
        stopTimeUpdate: [{ stopId: 'A', arrival: {}, departure: { delay: 0 } }],
      },
    ]);

    expect(listItems(parseTripUpdates(bytes))[0]).toMatchObject({
      directionId: null,
      stopTimeUpdates: [
        {
          stopSequence: null,
          arrival: { delaySeconds: null },
          departure: { delaySeconds: 0, timeSeconds: null },
        },
      ],
    });
  });

  it.each([
    ['HTML', '<!DOCTYPE html><title>Maintenance</title>'],
    ['an empty body', ''],
  ])('refuses %s', (_, body) => {
    expect(() => parseTripUpdates(Buffer.from(body))).toThrow(
      'not a GTFS-Realtime FeedMessage',
    );
  });

  it('refuses a differential feed', () => {
    const bytes = encodeTripUpdates([], { incrementality: 'DIFFERENTIAL' });

    expect(() => parseTripUpdates(bytes)).toThrow(
      'incrementality must be FULL_DATASET',
    );
  });
});
