import { heldBookingFixture } from '../../../../../dev/fixtures/bookings';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import {
  buildBookingRequest,
  formatCountdown,
  getBookingState,
  getRemainingHoldMs,
} from '../bookingRules';

function parseClockTime(clockTime: string) {
  return new Date(`2027-01-11T${clockTime}+01:00`);
}

describe('getBookingState', () => {
  it.each([
    ['08:24:59', 'held'],
    ['08:25:00', 'expired'],
  ])('at %s gives %s for a hold until 08:25', (clockTime, expectedState) => {
    expect(getBookingState(heldBookingFixture, parseClockTime(clockTime))).toBe(
      expectedState,
    );
  });

  it('does not expire a booking that was started', () => {
    expect(
      getBookingState(
        { ...heldBookingFixture, state: 'started' },
        parseClockTime('09:00:00'),
      ),
    ).toBe('started');
  });
});

describe('the countdown of a hold until 08:25', () => {
  it.each([
    ['08:12:26', '12:34'],
    ['08:24:55', '0:05'],
    ['08:26:00', '0:00'],
    ['07:00:00', '15:00'],
  ])('at %s reads %s', (clockTime, expectedText) => {
    expect(
      formatCountdown(
        getRemainingHoldMs(heldBookingFixture, parseClockTime(clockTime)),
      ),
    ).toBe(expectedText);
  });
});

describe('buildBookingRequest', () => {
  it('leaves an immediate start to the clock of the server', () => {
    expect(buildBookingRequest('bikes:gare', 0, FIXTURE_NOW)).toEqual({
      stationId: 'bikes:gare',
    });
  });

  it('sends a later start as an instant', () => {
    expect(buildBookingRequest('bikes:gare', 10, FIXTURE_NOW).startAt).toBe(
      '2027-01-11T07:22:00.000Z',
    );
  });
});
