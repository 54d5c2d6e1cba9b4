import { act, screen } from '@testing-library/react-native';
import {
  listDeviceEvents,
  setFakePermission,
  updateFakeDevice,
} from '../../../../dev/fakes';
import {
  buildLineFavourite,
  homeFavouriteFixture,
  stopFavouriteFixture,
} from '../../../../dev/fixtures/favourites';
import { lineFixtures } from '../../../../dev/fixtures/stops';
import {
  advanceTime,
  privateApiMock,
  publicApiMock,
} from '../../../../dev/testing';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { mockNearbyApi } from '../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { clearSession } from '../../../store/session';
import { updateSettings, useSettingsStore } from '../../../store/settings';
import { openFavourites } from './favouritesDriver';

const SWITCH_LABEL = 'Alerts for Line 2, Grand Port – Marlioz';
const lineFavourite = buildLineFavourite(lineFixtures[2]);

describe('states', () => {
  it('shows the hint without any favourite', async () => {
    await openFavourites([]);

    expect(
      screen.getByText('Save a stop, line or place with the star.'),
    ).toBeOnTheScreen();
  });

  it('loads the list on retry after a failure', async () => {
    privateApiMock.onGet('/favourites').networkError();
    await renderApp({ isSignedIn: true });
    await pressControl('Favourites', 'tab');
    mockFavouritesApi([homeFavouriteFixture]);

    await pressControl('Try again');

    expect(screen.getByText('Chemin des Vignes, Grésy')).toBeOnTheScreen();
  });

  it('shows the list offline after a restart', async () => {
    const { restart } = await openFavourites([homeFavouriteFixture]);
    act(() => updateFakeDevice({ isAirplaneMode: true }));

    await restart();
    await pressControl('Favourites', 'tab');

    expect(screen.getByText('Chemin des Vignes, Grésy')).toBeOnTheScreen();
    expect(
      screen.getByText('No connection · updated just now'),
    ).toBeOnTheScreen();
  });

  it('replaces the list with a sign-in prompt at sign-out', async () => {
    await openFavourites([homeFavouriteFixture]);

    act(clearSession);
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText('Chemin des Vignes, Grésy')).toBeNull();
  });
});

describe('rows', () => {
  it('shows the live departures of a stop', async () => {
    mockNearbyApi();

    await openFavourites([stopFavouriteFixture]);

    expect(
      await screen.findByRole('button', {
        name: /^Thermes, .*Line 2 to Grand Port/,
      }),
    ).toBeOnTheScreen();
  });

  it('plans a trip to a place', async () => {
    await openFavourites([homeFavouriteFixture]);

    await pressControl('Home, Chemin des Vignes, Grésy');
    await advanceTime(100);

    const planRequest = publicApiMock.history.get.find(
      ({ url }) => url === '/plan',
    );
    expect(planRequest?.params).toMatchObject({
      toLat: 45.7231,
      toLon: 5.9342,
    });
  });

  it('marks a line that has left the timetable, and hides its switch', async () => {
    await openFavourites([
      { ...lineFavourite, line: null, isAvailable: false },
    ]);

    expect(screen.getByText('No longer in the timetable')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('alert toggle', () => {
  it('saves alertOn', async () => {
    const { listStoredFavourites } = await openFavourites([lineFavourite]);

    await pressControl(SWITCH_LABEL, 'switch');

    expect(listStoredFavourites()).toMatchObject([{ alertOn: true }]);
  });

  it('requests the notification permission', async () => {
    setFakePermission('notifications', 'requestable');
    const { services } = await openFavourites([lineFavourite]);

    await pressControl(SWITCH_LABEL, 'switch');

    expect(await services.permissions.getStatus('notifications')).toBe(
      'granted',
    );
  });

  it('offers the system settings when the permission is blocked', async () => {
    setFakePermission('notifications', 'blocked');
    await openFavourites([lineFavourite]);

    await pressControl(SWITCH_LABEL, 'switch');
    await pressControl(/^Notifications are off on this phone/);

    expect(listDeviceEvents('link')).toEqual(['app-settings:']);
  });

  it('offers to enable alerts when they are off in Account', async () => {
    await openFavourites([lineFavourite]);
    act(() => updateSettings({ alertsEnabled: false }));

    await pressControl(SWITCH_LABEL, 'switch');
    await pressControl(/^Alerts are switched off in Account/);

    expect(useSettingsStore.getState().alertsEnabled).toBe(true);
  });
});
