import { poiFixtures } from '../fixtures/pois';
import { busStopFixture, carpoolStopFixture } from '../fixtures/stops';
import { timetableFixture } from '../fixtures/timetable';
import { publicApiMock } from './apiMocks';
import { pressControl } from './pressControl';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './renderApp';
import { advanceTime } from './time';

export const DEPARTURES_URL = '/stops/bus%3Athermes/departures';
export const TIMETABLE_URL = '/stops/bus%3Athermes/timetable';

/** Covers reading the permission, then the position, then the results. */
const LOADING_TIME_MS = 50;

/** Answers with Thermes, a carpool stop and every point of interest of the fixtures. */
export function mockNearbyApi(): void {
  const pois = Object.values(poiFixtures);

  publicApiMock.onGet('/stops/nearby').reply(200, {
    stops: [busStopFixture, carpoolStopFixture],
    isRealtimeUnavailable: false,
  });
  publicApiMock.onGet(DEPARTURES_URL).reply(200, {
    stop: busStopFixture,
    departures: busStopFixture.departures,
    isRealtimeUnavailable: false,
  });
  publicApiMock.onGet(TIMETABLE_URL).reply(200, timetableFixture);
  publicApiMock.onGet('/alerts').reply(200, { alerts: [] });
  publicApiMock.onGet('/pois').reply(200, { pois, unavailableTypes: [] });
  pois.forEach(poi =>
    publicApiMock.onGet(`/pois/${encodeURIComponent(poi.id)}`).reply(200, poi),
  );
}

export async function openNearby(
  options?: RenderAppOptions,
  render = renderApp,
): Promise<RenderedApp> {
  const app = await render(options);

  await pressControl('Nearby', 'tab');
  await advanceTime(LOADING_TIME_MS);
  return app;
}
