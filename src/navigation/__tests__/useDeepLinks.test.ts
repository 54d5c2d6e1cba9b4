import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { busStopFixture } from '../../../dev/fixtures/stops';
import { advanceTime, publicApiMock } from '../../../dev/testing';
import { mockNearbyApi } from '../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

const STOP_URL = 'rivelac://stops/bus%3Athermes';
const LOADING_TIME_MS = 50;

const onUrl = jest.fn((_listener: (url: string) => void) => () => {});

function createLinks(initialUrl: string | null) {
  return {
    ...createFakeServices().links,
    getInitialUrl: async () => initialUrl,
    onUrl,
  };
}

async function launchApp(initialUrl: string | null = null) {
  await renderApp({ services: { links: createLinks(initialUrl) } });
  await advanceTime(LOADING_TIME_MS);
}

async function openUrl(url: string) {
  const [emitUrl] = onUrl.mock.calls[0];

  await act(async () => emitUrl(url));
  await advanceTime(LOADING_TIME_MS);
}

function getSelectedTab() {
  return screen.getByRole('tab', { selected: true });
}

function CrashingMapView(): never {
  throw new Error('MapView failed to render');
}

beforeEach(mockNearbyApi);

it('opens the URL that launched the app', async () => {
  await launchApp(STOP_URL);

  expect(
    await screen.findByRole('heading', { name: /Thermes/ }),
  ).toBeOnTheScreen();
});

it('opens a stop whose id has a colon and a slash', async () => {
  publicApiMock.onGet('/stops/bus%3Aport%2F2/departures').reply(200, {
    stop: { ...busStopFixture, id: 'bus:port/2', name: 'Grand Port' },
    departures: [],
  });
  await launchApp();

  await openUrl('rivelac://stops/bus%3Aport%2F2');

  expect(
    await screen.findByRole('heading', { name: /Grand Port/ }),
  ).toBeOnTheScreen();
});

it('returns to the existing tabs from a screen that covers them', async () => {
  await launchApp('rivelac://alerts');

  await openUrl(STOP_URL);

  expect(
    screen.getAllByRole('tab', { name: 'Nearby', includeHiddenElements: true }),
  ).toHaveLength(1);
  expect(getSelectedTab()).toHaveAccessibleName('Nearby');
});

it.each([
  ['an unknown path', 'rivelac://lines/2'],
  ['a malformed percent-encoding', 'rivelac://stops/%E0%A4%A'],
  ['another scheme', 'https://stops/bus%3Athermes'],
])('ignores a URL with %s', async (_description, url) => {
  await launchApp();

  await openUrl(url);

  expect(getSelectedTab()).toHaveAccessibleName('Plan');
});

it('restarts at Plan when the URL that launched the app leads to a crash', async () => {
  // React logs every error that a boundary catches.
  const mockConsoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    services: { links: createLinks(STOP_URL), MapView: CrashingMapView },
  });
  mockConsoleError.mockRestore();

  await pressControl('Start again');
  await advanceTime(LOADING_TIME_MS);

  expect(getSelectedTab()).toHaveAccessibleName('Plan');
});
