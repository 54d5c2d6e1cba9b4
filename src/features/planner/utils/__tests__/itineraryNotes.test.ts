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
    'Thermes is not step-free. The way has steps (80 metres) and a raised kerb',
  ]);
});

it('names a steep slope with its length', () => {
  const itinerary = buildBusItinerary({
    obstacles: [{ kind: 'steepIncline', lengthMeters: 120 }],
  });

  expect(listTexts(itinerary)).toEqual([
    'The way has a steep slope (120 metres)',
  ]);
});

it('names no barrier to a user who does not need step-free trips', () => {
  expect(listTexts(barrierItineraryFixture, false)).toEqual([]);
});

it('names an inaccessible vehicle', () => {
  const itinerary = buildBusItinerary({ trip: { wheelchairAccessible: 'no' } });

  expect(listTexts(itinerary)).toEqual(['Bus 1 is not step-free']);
});

it('does not name an inaccessible stop where the user stays on board', () => {
  const stop = buildLegEndpoint('Viviers', { wheelchairBoarding: 'no' });
  const [, firstLeg, secondLeg] = buildTransferItinerary({
    from: stop,
    trip: { staysAboard: true },
  }).legs;

  expect(
    listTexts(buildItinerary([{ ...firstLeg, to: stop }, secondLeg])),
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
