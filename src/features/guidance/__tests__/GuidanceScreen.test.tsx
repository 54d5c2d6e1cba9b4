import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  setFakePermission,
  updateFakeDevice,
  useFakeDeviceStore,
} from '../../../../dev/fakes/device';
import { listDeviceEvents } from '../../../../dev/fakes/deviceLog';
import { useFakeNotificationStore } from '../../../../dev/fakes/notifications';
import { getPlannedPosition } from '../../../../dev/fakes/tripPosition';
import { toFixtureTimeMs } from '../../../../dev/fixtures/guidance';
import {
  buildBusItinerary,
  buildItinerary,
  buildLegLine,
  buildTransferItinerary,
  buildTripPlan,
  searchFixture,
} from '../../../../dev/fixtures/itineraries';
import {
  buildTransitLeg,
  toFixtureInstant,
} from '../../../../dev/fixtures/legs';
import { buildTicket } from '../../../../dev/fixtures/tickets';
import { advanceTime, publicApiMock } from '../../../../dev/testing';
import { renderApp } from '../../../../dev/testing/renderApp';
import { mockTicketApi } from '../../../../dev/testing/ticketApiMock';
import { clearSession } from '../../../store/session';
import { setGuidedTrip, useGuidedTripStore } from '../../../store/guidedTrip';
import type { TripSearch } from '../../../types/trip';
import { useStoredGuidanceStore } from '../store/guidanceStore';

const brokenItinerary = buildTransferItinerary({ trip: { cancelled: true } });
const alternative = buildItinerary([
  buildTransitLeg(
    buildLegLine('bus', '1', '#D6246E'),
    ['Viviers', '08:48'],
    ['Technolac', '09:04'],
  ),
]);
const deadlineSearch: TripSearch = {
  ...searchFixture,
  time: { kind: 'arriveBy', dateTime: toFixtureInstant('09:00') },
  options: { ...searchFixture.options, stepFree: true },
};

beforeEach(() => useStoredGuidanceStore.setState({ checkpoint: null }));

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(0);
}

/** Launches the app from a notification at 08:30, with the user on board. */
async function openGuidance(
  itinerary = buildBusItinerary(),
  search = searchFixture,
  isSignedIn = false,
) {
  jest.setSystemTime(toFixtureTimeMs('08:30'));
  updateFakeDevice({ position: getPlannedPosition(itinerary, Date.now()) });
  publicApiMock.onGet(/itineraries/).reply(200, itinerary);
  setGuidedTrip({ search, itinerary, updatedAtMs: Date.now() });
  useFakeNotificationStore.setState({ initialUrl: 'rivelac://guidance' });
  await renderApp({ isSignedIn });
  await advanceTime(2000);
}

function listPlanParameters() {
  return publicApiMock.history.get
    .filter(({ url }) => url === '/plan')
    .map(({ params }) => params);
}

it('answers "Where am I?" aloud', async () => {
  await openGuidance();

  await pressButton('Where am I?');

  expect(listDeviceEvents('speech')).toEqual([
    'You are on Bus 1 to Plage du Bourget.',
    '3 stops to Technolac.',
    'Next stop: Viviers Centre.',
    expect.stringMatching(/^Arrive at 08:4[23]\.$/),
  ]);
});

it('stops following when the map is moved, until it is recentred', async () => {
  await openGuidance();

  fireEvent(screen.getByTestId('map', { includeHiddenElements: true }), 'pan');
  expect(screen.getByTestId('map').props.viewport.coordinates).toEqual([]);
  await pressButton('Recentre the map');

  expect(screen.getByTestId('map').props.viewport.coordinates).not.toEqual([]);
});

it('asks for the location permission', async () => {
  setFakePermission('location', 'requestable');

  await openGuidance();

  expect(useFakeDeviceStore.getState().permissions.location).toBe('granted');
});

it('ends after a confirmation', async () => {
  await openGuidance();

  await pressButton('End guidance');
  expect(useGuidedTripStore.getState().trip).not.toBeNull();
  await pressButton('End guidance');

  expect(useGuidedTripStore.getState().trip).toBeNull();
});

it('ends at sign-out', async () => {
  await openGuidance(buildBusItinerary(), searchFixture, true);

  await act(async () => clearSession());

  expect(screen.getByText('No trip in progress')).toBeOnTheScreen();
});

describe('with an unused ticket', () => {
  beforeEach(async () => {
    mockTicketApi([buildTicket()]);
    await openGuidance(buildBusItinerary(), searchFixture, true);
    await pressButton('Validate ticket');
    await screen.findByRole('button', { name: 'Validate now' });
  });

  it('uses no trip until the user confirms', async () => {
    await pressButton('Close');

    expect(
      screen.getByRole('button', { name: 'Validate ticket' }),
    ).toBeOnTheScreen();
  });

  it('shows the code after the confirmation, offline too', async () => {
    act(() => updateFakeDevice({ isAirplaneMode: true }));

    await pressButton('Validate now');

    expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
  });

  it('returns from the code to guidance, which offers to show it', async () => {
    await pressButton('Validate now');
    await screen.findByLabelText('Ticket QR code');

    await pressButton('Close');

    expect(
      screen.getByRole('button', { name: /^Show ticket/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Validate a ticket')).toBeNull();
  });
});

describe('alternatives', () => {
  it('start at the alighting stop, with the options and the deadline', async () => {
    publicApiMock.onGet('/plan').reply(200, buildTripPlan([alternative]));

    await openGuidance(brokenItinerary, deadlineSearch);

    expect(listPlanParameters()).toMatchObject([
      {
        fromLat: 45.649,
        fromLon: 5.903,
        stepFree: true,
        arriveBy: true,
        dateTime: '2027-01-11T09:00:00+01:00',
      },
    ]);
  });

  it('are the soonest trips when none meets the deadline', async () => {
    publicApiMock
      .onGet('/plan')
      .reply(({ params }) => [
        200,
        buildTripPlan(params.arriveBy ? [] : [alternative]),
      ]);

    await openGuidance(brokenItinerary, deadlineSearch);

    expect(
      screen.getByRole('button', { name: 'Take Bus 1 at 08:48' }),
    ).toBeOnTheScreen();
  });

  it('replace the trip in one tap', async () => {
    publicApiMock.onGet('/plan').reply(200, buildTripPlan([alternative]));
    await openGuidance(brokenItinerary);
    publicApiMock.onGet(/itineraries/).networkError();

    await pressButton('Take Bus 1 at 08:48');

    expect(screen.getByText('Arrive 09:04')).toBeOnTheScreen();
  });

  it('are said to need a connection when offline', async () => {
    publicApiMock.onGet('/plan').networkError();

    await openGuidance(brokenItinerary);

    expect(screen.getByText('Other trips need a connection')).toBeOnTheScreen();
  });
});
