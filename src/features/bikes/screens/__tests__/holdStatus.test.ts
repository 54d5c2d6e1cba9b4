import { screen } from '@testing-library/react-native';
import { heldBookingFixture } from '../../../../../dev/fixtures/bookings';
import { advanceTime, privateApiMock } from '../../../../../dev/testing';
import { openNearby } from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import {
  HELD_CARD_LABEL,
  mockBookingApi,
  mockCurrentBooking,
  openForm,
  openHeldBooking,
} from './bookingDriver';

const SESSION_ENDED_TITLE = 'Your session has ended';

beforeEach(mockBookingApi);

it("shows the user's own hold on the station's sheet", async () => {
  mockCurrentBooking(heldBookingFixture);
  await openNearby({ isSignedIn: true });

  await pressControl(/^Hôtel de Ville,/);

  expect(screen.getByLabelText('3 other bikes available')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: HELD_CARD_LABEL }),
  ).toBeOnTheScreen();
});

it('stops counting down within 30 s of a cancellation on another device', async () => {
  await openHeldBooking();
  mockCurrentBooking(null);

  await advanceTime(31_000);

  expect(screen.getByText('No bike booked')).toBeOnTheScreen();
});

it.each([
  ['before', openForm],
  ['during', openHeldBooking],
])('says whom a hold binds %s the hold', async (_description, openScreen) => {
  await openScreen();

  expect(
    await screen.findByText(/only among Rivelac riders/),
  ).toBeOnTheScreen();
});

it.each([
  [401, 'session_ended', SESSION_ENDED_TITLE],
  [409, 'booking_limit_reached', 'Too many bookings'],
])(
  'explains a confirmation refused with %i %s',
  async (status, code, title) => {
    privateApiMock.onPost('/bookings').reply(status, { code });
    await openForm();

    await pressControl('Confirm booking');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

it('offers to sign in when the session ends during a hold', async () => {
  await openHeldBooking();
  privateApiMock
    .onGet('/bookings/current')
    .reply(401, { code: 'session_ended' });

  await advanceTime(31_000);

  expect(screen.getByText(SESSION_ENDED_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
