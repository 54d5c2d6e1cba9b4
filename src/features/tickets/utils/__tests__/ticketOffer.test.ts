import {
  buildBusItinerary,
  buildTransferItinerary,
} from '../../../../../dev/fixtures/itineraries';
import {
  buildWalletTicket,
  walletTicketFixtures,
} from '../../../../../dev/fixtures/walletTickets';
import { getTicketOffer } from '../ticketOffer';

const { activeSingle, startedMulti, unusedDayPass, unusedSingle } =
  walletTicketFixtures;

function formatTime(time: string) {
  return `2027-01-11T${time}:00+01:00`;
}

function parseTime(time: string) {
  return Date.parse(formatTime(time));
}

/** One 10-minute bus leg for each boarding time. `paidTimes` are those that need a new 60-minute ticket. */
function buildTrip(boardingTimes: string[], paidTimes = [boardingTimes[0]]) {
  const busLeg = buildTransferItinerary().legs[1];

  return {
    legs: boardingTimes.map(time => ({
      ...busLeg,
      startAt: formatTime(time),
      endAt: new Date(parseTime(time) + 600_000).toISOString(),
      fare: { productId: 'single', cents: paidTimes.includes(time) ? 150 : 0 },
    })),
    tickets: [
      {
        productId: 'single',
        qty: paidTimes.length,
        totalCents: 150 * paidTimes.length,
        legIndexes: [...boardingTimes.keys()],
      },
    ],
  };
}

const nowMs = parseTime('08:12');
const twoTicketTrip = buildTrip(['08:20', '09:30'], ['08:20', '09:30']);

it('offers the purchase of every ticket to an empty wallet', () => {
  expect(getTicketOffer([], twoTicketTrip, nowMs)).toEqual({
    heldTicket: null,
    purchases: [
      { productId: 'single', qty: 2, totalCents: 300, isAdditional: false },
    ],
  });
});

it('offers one more ticket to a user who holds one of two', () => {
  expect(getTicketOffer([unusedSingle], twoTicketTrip, nowMs)).toMatchObject({
    heldTicket: { action: 'validate', ticketId: 'ticket-single' },
    purchases: [{ qty: 1, totalCents: 150, isAdditional: true }],
  });
});

it('counts each trip of a multi-trip ticket', () => {
  const { purchases } = getTicketOffer([startedMulti], twoTicketTrip, nowMs);

  expect(purchases).toEqual([]);
});

it("does not count another device's ticket", () => {
  const ticket = buildWalletTicket({ isOnThisDevice: false });

  expect(getTicketOffer([ticket], buildBusItinerary(), nowMs)).toMatchObject({
    heldTicket: null,
    purchases: [{ qty: 1 }],
  });
});

describe('with a ticket that is active until 09:04', () => {
  it('shows it when it lasts until the last boarding', () => {
    const trip = buildTrip(['08:20', '09:00']);

    expect(getTicketOffer([startedMulti, activeSingle], trip, nowMs)).toEqual({
      heldTicket: {
        action: 'show',
        ticketId: 'active-single',
        productName: 'Single ticket',
      },
      purchases: [],
    });
  });

  it('offers one more for the boardings after it expires', () => {
    const trip = buildTrip(['08:20', '09:10', '09:30'], ['08:20', '09:30']);

    expect(getTicketOffer([activeSingle], trip, nowMs)).toMatchObject({
      heldTicket: { action: 'show' },
      purchases: [{ qty: 1, isAdditional: true }],
    });
  });

  it('does not show it for a later trip', () => {
    expect(
      getTicketOffer([activeSingle], buildTrip(['09:10']), nowMs),
    ).toMatchObject({ heldTicket: null, purchases: [{ qty: 1 }] });
  });

  it('defers the validation that it blocks', () => {
    const { heldTicket } = getTicketOffer(
      [activeSingle, unusedSingle],
      buildTrip(['09:10']),
      parseTime('09:00'),
    );

    expect(heldTicket?.action).toBe('validateLater');
  });

  it('asks for no other ticket when it expires on board', () => {
    expect(
      getTicketOffer([activeSingle], buildTrip(['09:00']), parseTime('09:06')),
    ).toEqual({ heldTicket: null, purchases: [] });
  });
});

describe('with an unused ticket', () => {
  it('offers neither validation nor a purchase hours before the trip', () => {
    expect(
      getTicketOffer([unusedSingle], buildTrip(['17:00']), nowMs),
    ).toMatchObject({ heldTicket: { action: 'validateLater' }, purchases: [] });
  });

  it('defers a validation that would expire before the last boarding', () => {
    const trip = buildTrip(['08:30', '09:20']);

    const { heldTicket } = getTicketOffer([unusedSingle], trip, nowMs);

    expect(heldTicket?.action).toBe('validateLater');
  });

  it('offers a single trip before a pass', () => {
    const { heldTicket } = getTicketOffer(
      [unusedDayPass, unusedSingle],
      buildBusItinerary(),
      nowMs,
    );

    expect(heldTicket?.ticketId).toBe('ticket-single');
  });

  it('offers a purchase beside a pass', () => {
    expect(
      getTicketOffer([unusedDayPass], buildBusItinerary(), nowMs),
    ).toMatchObject({
      heldTicket: { action: 'validate', productName: 'Day pass' },
      purchases: [{ qty: 1, isAdditional: false }],
    });
  });
});

it('ignores the legs that have ended', () => {
  const { purchases } = getTicketOffer([], twoTicketTrip, parseTime('09:00'));

  expect(purchases).toMatchObject([{ qty: 1 }]);
});
