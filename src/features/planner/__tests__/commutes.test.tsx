import { act, screen } from '@testing-library/react-native';
import {
  listDeviceEvents,
  setFakePermission,
  updateFakeDevice,
} from '../../../../dev/fakes';
import {
  listScheduledNotifications,
  pressLatestNotification,
} from '../../../../dev/fakes/notifications';
import {
  commuteFavouriteFixture,
  homeFavouriteFixture,
  workFavouriteFixture,
} from '../../../../dev/fixtures/favourites';
import { toFixtureInstant } from '../../../../dev/fixtures/legs';
import { buildDeparture } from '../../../../dev/fixtures/stops';
import { advanceTime, publicApiMock } from '../../../../dev/testing';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MINUTE_MS } from '../../../constants/time';
import { useGuidedTripStore } from '../../../store/guidedTrip';
import { updatePlanForm } from '../store/planForm';
import {
  getLastPlanParameters,
  listRequests,
  openItinerary,
  resetPlanner,
} from './plannerDriver';

async function returnToPlan() {
  await pressControl('Back');
  await pressControl('Back');
}

beforeEach(resetPlanner);

describe('a commute', () => {
  it('takes its time from the search when it is saved', async () => {
    const listSavedFavourites = mockFavouritesApi();
    updatePlanForm({
      time: { kind: 'arriveBy', dateTime: toFixtureInstant('09:00') },
    });
    await renderApp({ isSignedIn: true });
    await openItinerary();

    await pressControl('Add Technolac to favourites');
    await pressControl('Friday', 'checkbox');
    await pressControl('Save');

    expect(listSavedFavourites()).toMatchObject([
      { schedule: { weekdays: [1, 2, 3, 4], kind: 'arriveBy', time: '09:00' } },
    ]);
  });

  it('loses its schedule in Favourites', async () => {
    const listSavedFavourites = mockFavouritesApi([commuteFavouriteFixture]);
    await renderApp({ isSignedIn: true });
    await pressControl('Favourites', 'tab');

    await pressControl('Days and time for Work');
    await pressControl('Remove days and time');

    expect(listSavedFavourites()).toMatchObject([{ schedule: null }]);
  });

  it('is planned for its deadline, without a taxi', async () => {
    mockFavouritesApi([commuteFavouriteFixture]);
    await renderApp({ isSignedIn: true });

    await screen.findByRole('button', {
      name: /^Work. Weekdays.*Leave at 08:16/,
    });

    expect(getLastPlanParameters()).toMatchObject({
      arriveBy: true,
      dateTime: '2027-01-11T07:45:00.000Z',
      modes: 'walk,bus,train,bike,ondemand,carpool',
    });
  });

  it('starts guidance from Plan', async () => {
    mockFavouritesApi([commuteFavouriteFixture]);
    await renderApp({ isSignedIn: true });

    await pressControl('Go, Work');

    expect(useGuidedTripStore.getState().trip?.itinerary.departAt).toBe(
      '2027-01-11T08:16:00+01:00',
    );
  });

  it('keeps its reminded trip after a restart in airplane mode', async () => {
    mockFavouritesApi([commuteFavouriteFixture]);
    const { restart } = await renderApp({ isSignedIn: true });
    await screen.findByRole('button', { name: 'Go, Work' });
    await pressControl('Remind me to leave', 'switch');
    await advanceTime(1000);

    act(() => updateFakeDevice({ isAirplaneMode: true }));
    await restart();

    expect(
      await screen.findByRole('button', { name: 'Go, Work' }),
    ).toBeOnTheScreen();
    expect(listScheduledNotifications()).toMatchObject([
      { title: 'Leave in 1 minute for Work' },
    ]);
  });

  it('is not polled while Plan is hidden', async () => {
    mockFavouritesApi([commuteFavouriteFixture, homeFavouriteFixture]);
    await renderApp({ isSignedIn: true });
    await screen.findByRole('button', { name: 'Go, Work' });
    await pressControl('Account', 'tab');
    publicApiMock.resetHistory();

    await advanceTime(2 * MINUTE_MS);

    expect(listRequests('/plan')).toEqual([]);
  });
});

it('lists each place with its next trip, or with "You are here"', async () => {
  mockFavouritesApi([homeFavouriteFixture, workFavouriteFixture]);
  updateFakeDevice({ position: { lat: 45.7235, lon: 5.9342 } });

  await renderApp({ isSignedIn: true });

  expect(
    await screen.findByRole('button', { name: /^Work.*Leave in 4 minutes/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Home, You are here')).toBeOnTheScreen();
});

describe('an opened itinerary', () => {
  beforeEach(async () => {
    publicApiMock.onGet(/departures$/).reply(200, {
      departures: [buildDeparture(1, 'Plage du Bourget', '08:30')],
    });
    await renderApp();
    await openItinerary();
  });

  it('is not "Your trip"', async () => {
    await returnToPlan();

    expect(screen.queryByText('Your trip')).toBeNull();
  });

  it('loses its reminder when it is dismissed on Plan', async () => {
    await pressControl('Remind me to leave', 'switch');
    await returnToPlan();

    await pressControl('Dismiss your trip to Technolac');

    expect(listScheduledNotifications()).toEqual([]);
  });

  it('is offered with Go by a press on its reminder', async () => {
    await pressControl('Remind me to leave', 'switch');
    await advanceTime(3 * MINUTE_MS + 1000);

    await act(async () => pressLatestNotification());

    expect(
      await screen.findByRole('button', { name: 'Go, Technolac' }),
    ).toBeOnTheScreen();
  });

  it('starts guidance with Go', async () => {
    await pressControl('Go');

    expect(
      useGuidedTripStore.getState().trip?.search.destination,
    ).toMatchObject({ name: 'Technolac' });
  });

  it('offers Plan again instead of Go once its bus has left', async () => {
    jest.setSystemTime(new Date(toFixtureInstant('08:21')));
    await advanceTime(MINUTE_MS);

    expect(
      screen.getByRole('button', { name: 'Plan again' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go' })).toBeNull();
  });

  it('shows the following departure', async () => {
    expect(await screen.findByText('Next departure: 08:30')).toBeOnTheScreen();
  });

  it('is spoken leg by leg', async () => {
    await pressControl('Speak');

    expect(listDeviceEvents('speech').join('. ')).toContain(
      'Bus 1 to Plage du Bourget, 08:20 from Thermes, delayed by 2 minutes',
    );
  });
});

it('says that a reminder cannot appear when notifications are blocked', async () => {
  setFakePermission('notifications', 'blocked');
  await renderApp();
  await openItinerary();

  await pressControl('Remind me to leave', 'switch');

  expect(
    await screen.findByRole('button', { name: /^Reminders cannot appear/ }),
  ).toBeOnTheScreen();
});
