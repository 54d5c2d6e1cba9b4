import {
  buildBusItinerary,
  buildTransferItinerary,
} from '../../../../../dev/fixtures/itineraries';
import {
  carpoolItineraryFixture,
  ownBikeItineraryFixture,
  taxiItineraryFixture,
} from '../../../../../dev/fixtures/multimodalItineraries';
import {
  describeItineraryFare,
  describeLegFare,
  describeUncoveredLegs,
} from '../fares';

it.each([
  ['€1.50', buildBusItinerary()],
  ['Price unknown', { ...buildBusItinerary(), fareEstimateCents: null }],
  ['Free', carpoolItineraryFixture],
  ['about €21.00', taxiItineraryFixture],
])('describes a total as "%s"', (expectedText, itinerary) => {
  expect(describeItineraryFare(itinerary, 'EUR')).toBe(expectedText);
});

it('does not call a leg free when an earlier ticket covers it', () => {
  expect(describeLegFare(buildTransferItinerary().legs[2], 'EUR')).toBe(
    'Same ticket',
  );
});

it('names only the paying legs that the ticket does not cover', () => {
  expect(describeUncoveredLegs(ownBikeItineraryFixture)).toBe(
    'Not covered by this ticket: Train TER',
  );
});

it('names no leg when the ticket covers the whole trip', () => {
  expect(describeUncoveredLegs(buildTransferItinerary())).toBeNull();
});
