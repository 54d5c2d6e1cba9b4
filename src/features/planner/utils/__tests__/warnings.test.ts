import {
  buildBusItinerary,
  buildItinerary,
  buildTransferItinerary,
} from '../../../../../dev/fixtures/itineraries';
import { ApiError } from '../../../../api/errors';
import { findItineraryWarning } from '../warnings';

const tightItinerary = buildTransferItinerary({
  connection: { state: 'tight', waitMin: 1 },
});
const missedItinerary = buildTransferItinerary({
  connection: { state: 'missed', waitMin: -1 },
});
const cancelledItinerary = buildBusItinerary({ trip: { cancelled: true } });

it('finds no warning for a delay that breaks nothing', () => {
  expect(findItineraryWarning(buildBusItinerary(), null)).toBeNull();
});

it.each([
  ['warning', 'Tight connection to Bus 12', tightItinerary],
  ['error', 'You would miss your connection to Bus 12', missedItinerary],
  ['error', 'Bus 1 is cancelled', cancelledItinerary],
])('finds the %s "%s"', (severity, message, itinerary) => {
  expect(findItineraryWarning(itinerary, null)).toEqual({ severity, message });
});

it('prefers a later error to an earlier warning', () => {
  const itinerary = buildItinerary([
    ...tightItinerary.legs,
    ...cancelledItinerary.legs,
  ]);

  expect(findItineraryWarning(itinerary, null)?.message).toBe(
    'Bus 1 is cancelled',
  );
});

it('reports a changed timetable when the refresh no longer finds the itinerary', () => {
  const error = new ApiError('problem', { code: 'itinerary_not_found' });

  expect(findItineraryWarning(buildBusItinerary(), error)?.message).toBe(
    'The timetable has changed',
  );
});
