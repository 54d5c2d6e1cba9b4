import {
  barrierItineraryFixture,
  buildBusItinerary,
  buildItinerary,
  buildTransferItinerary,
  platformChangeItineraryFixture,
} from '../../../../../dev/fixtures/itineraries';
import { buildLegEndpoint } from '../../../../../dev/fixtures/legs';
import { laterCarshareItineraryFixture } from '../../../../../dev/fixtures/multimodalItineraries';
import type { Itinerary } from '../../types';
import { listItineraryNotes } from '../itineraryNotes';
import { SPOKEN } from '../translate';

function listTexts(itinerary: Itinerary, isStepFreeNeeded = true) {
  return listItineraryNotes(itinerary, isStepFreeNeeded, SPOKEN).map(
    note => note.text,
  );
}

it('names the inaccessible stop and each obstacle', () => {
  expect(listTexts(barrierItineraryFixture)).toEqual([
    'Not step-free: Thermes, steps (80 metres), raised kerb',
  ]);
});

it('names no barrier to a user who does not need step-free trips', () => {
  expect(listTexts(barrierItineraryFixture, false)).toEqual([]);
});

it('names an inaccessible vehicle', () => {
  const itinerary = buildBusItinerary({ trip: { wheelchairAccessible: 'no' } });

  expect(listTexts(itinerary)).toEqual(['Not step-free: Bus 1']);
});

it('does not name an inaccessible stop where the user stays on board', () => {
  const stop = buildLegEndpoint('Viviers', { wheelchairBoarding: 'no' });
  const [, firstRide, secondRide] = buildTransferItinerary({
    from: stop,
    trip: { staysAboard: true },
  }).legs;

  expect(
    listTexts(buildItinerary([{ ...firstRide, to: stop }, secondRide])),
  ).toEqual([]);
});

it('gives the new platform', () => {
  expect(listTexts(platformChangeItineraryFixture)).toEqual([
    'Platform changed at Thermes: now C',
  ]);
});

it('qualifies the availability and the price of a later round-trip car', () => {
  expect(listTexts(laterCarshareItineraryFixture)).toEqual([
    'Availability not known yet',
    'Price for the drive there and back, excluding your stay',
  ]);
});
