import { expect, it } from 'vitest';
import { buildPatterns } from '../../sample-region/transit/patterns.js';
import { listTrips } from '../../sample-region/transit/trips.js';
import { buildTripUpdates } from '../tripUpdates.js';

const CANCELED = 3;
const SKIPPED = 1;

const trips = buildPatterns().bus.flatMap(listTrips);

function listUpdates(time = '2027-01-11T08:00:00+01:00') {
  return buildTripUpdates(trips, new Date(time)).map(
    entity => entity.tripUpdate,
  );
}

function getShare(predicate) {
  const updates = listUpdates();
  return updates.filter(predicate).length / updates.length;
}

function getDelay(update) {
  return update.stopTimeUpdate?.[0].departure?.delay;
}

it('reports most trips on time', () => {
  expect(getShare(update => getDelay(update) === 0)).toBeGreaterThan(0.5);
});

it('reports some trips late', () => {
  expect(getShare(update => getDelay(update) > 0)).toBeGreaterThan(0.1);
});

it('cancels a few trips', () => {
  const share = getShare(
    update => update.trip.scheduleRelationship === CANCELED,
  );

  expect(share).toBeGreaterThan(0);
  expect(share).toBeLessThan(0.1);
});

it('keeps the outcome of a trip between polls', () => {
  const startsAround9 = ({ trip }) => /-5[2-5]\d$/.test(trip.tripId);

  const firstPoll = listUpdates('2027-01-11T08:00:00+01:00').filter(
    startsAround9,
  );
  const secondPoll = listUpdates('2027-01-11T08:30:00+01:00').filter(
    startsAround9,
  );

  expect(firstPoll.length).toBeGreaterThan(20);
  expect(secondPoll).toEqual(firstPoll);
});

it('dates trips after midnight with the previous service date', () => {
  const updates = listUpdates('2027-01-12T02:00:00+01:00');

  expect(new Set(updates.map(({ trip }) => trip.startDate))).toEqual(
    new Set(['20270111']),
  );
});

it('omits weekday trips on a Sunday', () => {
  const updates = listUpdates('2027-01-10T10:00:00+01:00');

  expect(new Set(updates.map(({ trip }) => trip.tripId.split('-')[2]))).toEqual(
    new Set(['daily', 'weekend']),
  );
});

it('skips the stop that the roadworks alert names', () => {
  const update = listUpdates().find(
    ({ trip, stopTimeUpdate }) =>
      trip.tripId.startsWith('2-0-') && stopTimeUpdate,
  );

  expect(update.stopTimeUpdate).toContainEqual({
    stopSequence: 9,
    scheduleRelationship: SKIPPED,
  });
});
