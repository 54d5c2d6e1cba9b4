import { act, screen } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import { poiFixtures } from '../../../../../dev/fixtures/pois';
import { busStopFixture } from '../../../../../dev/fixtures/stops';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import type { Coordinate } from '../../../../types/geometry';
import { showAllTypes, toggleType } from '../../store/filters';
import { NEARBY_TYPES } from '../../utils/nearbyTypes';

const RETRY_DELAY_MS = 1500;
const DRIFTED_POSITION = { lat: 45.6902, lon: 5.9118 };

/** Loads Nearby at 08:12, then starts the app again at 08:18 in airplane mode. */
async function restartOffline(position: Coordinate) {
  const { restart } = await openNearby();
  await advanceTime(2000);

  act(() => updateFakeDevice({ isAirplaneMode: true, position }));
  jest.setSystemTime(new Date('2027-01-11T08:18:10+01:00'));
  await restart();
  await pressControl('Nearby', 'tab');
}

beforeEach(() => {
  showAllTypes();
  mockNearbyApi();
});

describe('after a cold start offline', () => {
  it('states the age of the last results, although the position has drifted', async () => {
    await restartOffline(DRIFTED_POSITION);

    expect(
      await screen.findByText('No connection · updated 6 min ago'),
    ).toBeOnTheScreen();
  });

  it('opens a stop on the remaining departures of the list, as scheduled times', async () => {
    await restartOffline(DRIFTED_POSITION);

    await pressControl(/^Thermes,/);

    expect(
      screen
        .getAllByLabelText(/^Line \d+ to/)
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'Line 3 to Grésy Cascade, cancelled',
      'Line 2 to Grand Port, in 11 minutes, scheduled',
      'Line 1 to Plage du Bourget, in 16 minutes, scheduled',
      'Line 12 to Chanaz Mairie, at 09:25, scheduled',
    ]);
  });

  it('keeps stating the age while a poll gets no answer', async () => {
    await restartOffline(DRIFTED_POSITION);
    await screen.findByText('Thermes');
    publicApiMock.reset();
    publicApiMock.onGet().reply(() => new Promise(() => {}));

    act(() => updateFakeDevice({ isAirplaneMode: false }));
    await advanceTime(1000);

    expect(
      screen.getByText('No connection · updated 6 min ago'),
    ).toBeOnTheScreen();
  });

  it('does not show the results of another town', async () => {
    await restartOffline({ lat: 45.786, lon: 5.948 });

    expect(
      await screen.findByRole('heading', { name: 'No connection' }),
    ).toBeOnTheScreen();
  });
});

describe('after widening the radius', () => {
  it('says offline how far the results go', async () => {
    await restartOffline(DRIFTED_POSITION);

    await pressControl(/^Within 500 metres/);

    expect(
      screen.getByText('Results beyond 500 m have not loaded'),
    ).toBeOnTheScreen();
  });

  it('speaks on a slow server how far the results go', async () => {
    await openNearby();
    publicApiMock.onGet('/stops/nearby').reply(() => new Promise(() => {}));
    await pressControl(/^Within 500 metres/);

    await pressControl('Speak what is nearby');
    await advanceTime(60_000);

    expect(listDeviceEvents('speech').at(-1)).toBe(
      'Results beyond 500 metres have not loaded',
    );
  });

  it('prefers offline an older result that covers the radius', async () => {
    await openNearby();
    await pressControl(/^Within 500 metres/);
    await pressControl(/^Within 1 kilometre/);
    await advanceTime(15_000);
    await pressControl(/^Within 2 kilometres/);
    await advanceTime(15_000);
    act(() => updateFakeDevice({ isAirplaneMode: true }));

    await pressControl(/^Within 500 metres/);
    await advanceTime(100);

    expect(screen.getByText('Thermes')).toBeOnTheScreen();
    expect(screen.queryByText(/have not loaded/)).not.toBeOnTheScreen();
  });
});

it('shows the stops while the request for points of interest hangs', async () => {
  publicApiMock.onGet('/pois').reply(() => new Promise(() => {}));

  await openNearby();

  expect(screen.getByText('Thermes')).toBeOnTheScreen();
});

it('does not suggest a wider radius when the only layer has failed', async () => {
  NEARBY_TYPES.filter(type => type !== 'bikeStation').forEach(toggleType);
  publicApiMock
    .onGet('/pois')
    .reply(200, { pois: [], unavailableTypes: ['bikeStation'] });

  await openNearby();

  expect(screen.getByText('Not known right now')).toBeOnTheScreen();
  expect(screen.queryByText('Widen to 1 km')).not.toBeOnTheScreen();
});

it('marks the layer of a failed feed and shows the others', async () => {
  publicApiMock.onGet('/pois').reply(200, {
    pois: [poiFixtures.sharedCar],
    unavailableTypes: ['bikeStation'],
  });

  await openNearby();

  expect(screen.getByText('Bike stations unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Shared car')).toBeOnTheScreen();
});

it('shows the points of interest when the request for stops fails', async () => {
  publicApiMock.onGet('/stops/nearby').reply(500);

  await openNearby();
  await advanceTime(RETRY_DELAY_MS);

  expect(
    screen.getByLabelText('Partly unavailable, Stops, Carpool'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Hôtel de Ville')).toBeOnTheScreen();
});

it('says when realtime is unavailable', async () => {
  publicApiMock
    .onGet('/stops/nearby')
    .reply(200, { stops: [busStopFixture], isRealtimeUnavailable: true });

  await openNearby();

  expect(
    screen.getByText('Live times are unavailable right now'),
  ).toBeOnTheScreen();
});

it('keeps the results when a refresh fails', async () => {
  await openNearby();
  publicApiMock.onGet('/stops/nearby').reply(500);

  await advanceTime(30_000 + RETRY_DELAY_MS);

  expect(
    screen.getByText('Could not refresh · last update: 08:12'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Thermes')).toBeOnTheScreen();
});

it('recovers from a server error on Try again', async () => {
  publicApiMock.onGet('/stops/nearby').reply(500);
  publicApiMock.onGet('/pois').reply(500);
  await openNearby();
  await advanceTime(RETRY_DELAY_MS);
  mockNearbyApi();

  await pressControl('Try again');

  expect(await screen.findByText('Thermes')).toBeOnTheScreen();
});
