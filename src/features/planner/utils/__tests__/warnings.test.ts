import {
  buildBusItinerary,
  buildItinerary,
  buildTransferItinerary,
} from '../../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../../dev/fixtures/legs';
import { trainItineraryFixture } from '../../../../../dev/fixtures/multimodalItineraries';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { ApiError } from '../../../../api/errors';
import { findItineraryWarning, restrictTicketOffer } from '../warnings';

const TRIP_STATE = { now: FIXTURE_NOW, refreshError: null };
const tightItinerary = buildTransferItinerary({
  connection: { state: 'tight', waitMin: 1 },
});
const missedItinerary = buildTransferItinerary({
  connection: { state: 'missed', waitMin: -1 },
});
const cancelledItinerary = buildBusItinerary({ trip: { cancelled: true } });

it('finds no warning for a delay that breaks nothing', () => {
  expect(findItineraryWarning(buildBusItinerary(), TRIP_STATE)).toBeNull();
});

it.each([
  ['warning', 'Tight connection to Bus 12', tightItinerary],
  ['error', 'You would miss your connection to Bus 12', missedItinerary],
  ['error', 'Bus 1 is cancelled', cancelledItinerary],
])('finds the %s "%s"', (severity, message, itinerary) => {
  expect(findItineraryWarning(itinerary, TRIP_STATE)).toEqual({
    severity,
    message,
  });
});

it('prefers a later error to an earlier warning', () => {
  const itinerary = buildItinerary([
    ...tightItinerary.legs,
    ...cancelledItinerary.legs,
  ]);

  expect(findItineraryWarning(itinerary, TRIP_STATE)?.message).toBe(
    'Bus 1 is cancelled',
  );
});

it('reports a changed timetable when the refresh no longer finds the itinerary', () => {
  const error = new ApiError('problem', { code: 'itinerary_not_found' });

  expect(
    findItineraryWarning(buildBusItinerary(), {
      ...TRIP_STATE,
      refreshError: error,
    })?.message,
  ).toBe('The timetable has changed');
});

it.each([
  ['08:42', 'You would arrive at 08:43, after 08:42'],
  ['08:43', undefined],
])(
  'compares the arrival with a deadline of %s',
  (deadline, expectedMessage) => {
    const time = {
      kind: 'arriveBy',
      dateTime: toFixtureInstant(deadline),
    } as const;

    expect(
      findItineraryWarning(buildBusItinerary(), { ...TRIP_STATE, time })
        ?.message,
    ).toBe(expectedMessage);
  },
);

describe('after the first departure', () => {
  const tripState = { ...TRIP_STATE, now: new Date(toFixtureInstant('08:57')) };
  const offer = {
    heldTicket: null,
    purchases: [
      { productId: 'single', qty: 1, totalCents: 150, isAdditional: false },
    ],
  };

  it('warns that it has passed', () => {
    expect(findItineraryWarning(buildBusItinerary(), tripState)).toEqual({
      severity: 'warning',
      message: 'Bus 1 was due to leave at 08:20',
    });
  });

  it('sells no ticket for a leg that has left', () => {
    expect(
      restrictTicketOffer(offer, buildBusItinerary(), tripState).purchases,
    ).toEqual([]);
  });

  it('still sells the ticket of a later leg', () => {
    expect(
      restrictTicketOffer(offer, trainItineraryFixture, tripState),
    ).toEqual(offer);
  });
});

it.each([
  ['show', true],
  ['validate', false],
] as const)(
  'on a cancelled trip, keeps a ticket to %s: %s',
  (action, expectedIsKept) => {
    const heldTicket = {
      action,
      ticketId: 'ticket',
      productName: 'Single ticket',
    };

    const offer = restrictTicketOffer(
      { heldTicket, purchases: [] },
      cancelledItinerary,
      TRIP_STATE,
    );

    expect(offer.heldTicket !== null).toBe(expectedIsKept);
  },
);
