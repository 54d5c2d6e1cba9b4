import { act, fireEvent, screen } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import { heldBookingFixture } from '../../../../../dev/fixtures/bookings';
import {
  advanceTime,
  privateApiMock,
  publicApiMock,
  TEST_SESSION,
} from '../../../../../dev/testing';
import { openNearby } from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { Banner } from '../../../../components/ui';
import {
  HELD_CARD_LABEL,
  listBookingPosts,
  mockBookingApi,
  mockCurrentBooking,
  openForm,
  openHeldBooking,
} from './bookingDriver';

const otherStationBooking = { ...heldBookingFixture, stationId: 'bikes:gare' };

beforeEach(mockBookingApi);

describe('form', () => {
  it('shows before confirming that a later start does not extend the hold', async () => {
    await openForm();

    await pressControl('In 10 minutes', 'radio');

    expect(screen.getByLabelText('Start 08:22')).toBeOnTheScreen();
    expect(screen.getByLabelText('Held until 08:27')).toBeOnTheScreen();
  });

  it('sends one request for a double press', async () => {
    await openForm();
    const button = await screen.findByRole('button', {
      name: 'Confirm booking',
    });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1);

    expect(listBookingPosts().map(({ data }) => data)).toEqual([
      '{"stationId":"bikes:hotel-de-ville"}',
    ]);
  });

  it('books for a guest once they have signed in', async () => {
    publicApiMock.onPost('/auth/code').reply(204);
    publicApiMock.onPost('/auth/verify').reply(200, {
      token: TEST_SESSION.token,
      user: { id: TEST_SESSION.userId },
    });
    await openForm({ isSignedIn: false });

    await pressControl('Sign in and book');
    fireEvent.changeText(
      screen.getByLabelText('E-mail address'),
      'rider@example.org',
    );
    await pressControl('Send code');
    fireEvent.changeText(
      await screen.findByLabelText('6-digit code'),
      '123456',
    );

    expect(
      await screen.findByRole('button', { name: 'Start ride' }),
    ).toBeOnTheScreen();
  });

  it('offers no confirmation while a bike is held elsewhere', async () => {
    mockCurrentBooking(otherStationBooking);

    await openForm();

    expect(
      await screen.findByText('You already have a booking'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Confirm booking')).not.toBeOnTheScreen();
  });

  it('leads to a booking that only the server knew of', async () => {
    await openForm();
    privateApiMock
      .onPost('/bookings')
      .reply(409, { code: 'booking_already_held' });
    mockCurrentBooking(otherStationBooking);

    await pressControl('Confirm booking');
    await pressControl('See my booking');

    expect(
      screen.getByRole('button', { name: 'Start ride' }),
    ).toBeOnTheScreen();
  });

  it('shows a booking whose response was lost, without an error', async () => {
    await openForm();
    privateApiMock.onPost('/bookings').timeout();
    mockCurrentBooking(heldBookingFixture);

    await pressControl('Confirm booking');
    await advanceTime(100);

    expect(
      screen.getByRole('button', { name: 'Start ride' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('This is taking too long')).not.toBeOnTheScreen();
  });

  it('says when the last bike was taken', async () => {
    privateApiMock
      .onPost('/bookings')
      .reply(409, { code: 'no_bike_available' });
    await openForm();

    await pressControl('Confirm booking');

    expect(await screen.findByText('No bike left here')).toBeOnTheScreen();
  });

  it('says when there is no connection', async () => {
    privateApiMock.onPost('/bookings').networkError();
    await openForm();

    await pressControl('Confirm booking');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Banner).props.variant).toBe('offline');
  });
});

describe('held booking', () => {
  it('counts down without rendering the rest of the screen again', async () => {
    await openHeldBooking();
    await advanceTime(2000);
    const buttonProps = screen.getByText('Start ride').props;
    const timeProps = screen.getByText('Held until').props;

    await advanceTime(10_000);

    expect(screen.getByText('12:48')).toBeOnTheScreen();
    expect(screen.getByText('Start ride').props).toBe(buttonProps);
    expect(screen.getByText('Held until').props).toBe(timeProps);
  });

  it('expires on screen at holdUntil', async () => {
    await openForm();
    await pressControl('Confirm booking');

    jest.setSystemTime(new Date('2027-01-11T08:24:59+01:00'));
    await advanceTime(2000);

    expect(screen.getByText('Booking expired')).toBeOnTheScreen();
  });

  it('links to the operator once started', async () => {
    await openHeldBooking();

    await pressControl('Start ride');
    await pressControl('Open Vélos du Lac');

    expect(listDeviceEvents('link')).toEqual(['https://bikes.example.org']);
  });

  it('is kept when the user declines to cancel', async () => {
    await openHeldBooking();

    await pressControl('Cancel booking');
    await pressControl('Keep my booking');

    expect(listBookingPosts()).toEqual([]);
  });

  it('is cancelled after confirmation', async () => {
    await openHeldBooking();

    await pressControl('Cancel booking');
    await pressControl('Yes, cancel it');

    expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  });

  it('is still shown after a restart in airplane mode', async () => {
    mockCurrentBooking(heldBookingFixture);
    const { restart } = await openNearby({ isSignedIn: true });
    act(() => updateFakeDevice({ isAirplaneMode: true }));

    await restart();
    await pressControl('Nearby', 'tab');

    expect(await screen.findByLabelText(HELD_CARD_LABEL)).toBeOnTheScreen();
  });
});
