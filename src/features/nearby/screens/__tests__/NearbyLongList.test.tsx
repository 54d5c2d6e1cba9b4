import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import { DEFAULT_POSITION } from '../../../../../dev/fakes/device';
import {
  buildDeparture,
  busStopFixture,
  lineFixtures,
} from '../../../../../dev/fixtures/stops';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { MINUTE_MS, SECOND_MS } from '../../../../constants/time';
import { offsetCoordinate } from '../../../../utils/geometry';

/** The height that FlashList's Jest setup gives every item. Nine are on screen. */
const ITEM_HEIGHT = 100;

const stops = Array.from({ length: 80 }, (_, index) => ({
  ...busStopFixture,
  ...offsetCoordinate(DEFAULT_POSITION, 0, 5 * index),
  id: `bus:${index}`,
  name: `Stop ${index}`,
  lines: [lineFixtures[1], lineFixtures[2]],
  departures: [
    buildDeparture(1, 'Technolac', '08:14'),
    buildDeparture(2, 'Marlioz', '08:40', { expectedTime: '08:45' }),
  ],
}));

/** As the server does, truncates all but the nearest stops unless `stopIds` selects some. */
function mockStops(listedStops = stops) {
  publicApiMock.onGet('/stops/nearby').reply(({ params: { stopIds } }) => [
    200,
    {
      isRealtimeUnavailable: false,
      stops: stopIds
        ? listedStops.filter(({ id }) => stopIds.includes(id))
        : listedStops.map((stop, index) =>
            index < 6
              ? stop
              : {
                  ...stop,
                  departures: stop.departures.slice(0, 1),
                  isTruncated: true,
                },
          ),
    },
  ]);
}

function listRequestedIds() {
  return publicApiMock.history.get
    .filter(({ url }) => url === '/stops/nearby')
    .map(({ params }) => params.stopIds);
}

async function scrollToStop(index: number) {
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList).findByType(ScrollView), {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ITEM_HEIGHT },
      contentSize: { width: 400, height: stops.length * ITEM_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(SECOND_MS);
}

function getCardLabel(index: number) {
  return screen.getByLabelText(new RegExp(`^Stop ${index},`)).props
    .accessibilityLabel;
}

function goOffline() {
  act(() => updateFakeDevice({ isAirplaneMode: true }));
}

let app: Awaited<ReturnType<typeof openNearby>>;

beforeEach(async () => {
  updateFakeDevice({ isScreenReaderEnabled: true });
  mockNearbyApi();
  mockStops();
  publicApiMock.onGet('/pois').reply(200, { pois: [], unavailableTypes: [] });
  app = await openNearby();
});

it('has the next stops complete before they are scrolled to', async () => {
  publicApiMock.onGet('/stops/nearby').reply(() => new Promise(() => {}));

  await scrollToStop(6);

  expect(getCardLabel(14)).toMatch(/Line 2 to Marlioz, in 32 minutes/);
});

it('completes a far stop once it is scrolled to', async () => {
  await scrollToStop(70);

  expect(getCardLabel(72)).toMatch(/Line 2 to Marlioz, in 32 minutes/);
});

it('polls only the visible and the spoken stops', async () => {
  await scrollToStop(50);
  publicApiMock.resetHistory();

  await advanceTime(30 * SECOND_MS);

  expect(listRequestedIds().map(ids => ids.sort().join(' '))).toEqual([
    [0, 1, 2, 3, 4, 49, 5, 50, 51, 52, 53, 54, 55, 56, 57, 58, 59]
      .map(index => `bus:${index}`)
      .join(' '),
  ]);
});

it('speaks live times for the nearest stops from far down the list', async () => {
  await scrollToStop(70);
  await advanceTime(4 * MINUTE_MS);

  await pressControl('Speak what is nearby');

  expect(listDeviceEvents('speech')[1]).toBe(
    'Line 2 to Marlioz, in 28 minutes',
  );
});

it('drops a stop that the server no longer has', async () => {
  mockStops(stops.filter(({ id }) => id !== 'bus:2'));

  await advanceTime(30 * SECOND_MS);

  expect(screen.queryByText('Stop 2')).toBeNull();
});

describe('while the response for a far stop is awaited', () => {
  it('shows its first departure and its other line', async () => {
    publicApiMock.onGet('/stops/nearby').reply(() => new Promise(() => {}));

    await scrollToStop(70);

    expect(getCardLabel(72)).toMatch(/Line 1 to Technolac, in 1 minute.* 2/);
  });

  it('says that it is loading once that departure has left', async () => {
    await advanceTime(3 * MINUTE_MS);
    publicApiMock.onGet('/stops/nearby').reply(() => new Promise(() => {}));

    await scrollToStop(70);

    expect(getCardLabel(72)).toMatch(/Loading the next departures/);
  });
});

describe('offline', () => {
  it('says that the departures of a stop that was never completed are not known', async () => {
    await advanceTime(3 * MINUTE_MS);
    goOffline();

    await scrollToStop(70);

    expect(getCardLabel(72)).toMatch(/The next departures are not known/);
  });

  it('gives a stop that was scrolled past its own age after a restart', async () => {
    await scrollToStop(70);
    await scrollToStop(0);
    await advanceTime(4 * MINUTE_MS);
    goOffline();
    await app.restart();
    await pressControl('Nearby', 'tab');
    await screen.findByText('Stop 0');

    await scrollToStop(70);

    expect(getCardLabel(72)).toMatch(
      /Line 2 to Marlioz, in 23 minutes, scheduled.*pdated 4 minutes ago/,
    );
  });
});
