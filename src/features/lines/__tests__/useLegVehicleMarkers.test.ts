import { updateFakeDevice } from '../../../../dev/fakes';
import { buildTransitLeg } from '../../../../dev/fixtures/legs';
import { buildVehicle } from '../../../../dev/fixtures/lines';
import { lineFixtures } from '../../../../dev/fixtures/stops';
import {
  advanceTime,
  publicApiMock,
  renderHookWithProviders,
} from '../../../../dev/testing';
import { useLegVehicleMarkers } from '../hooks/useLegVehicleMarkers';

const VEHICLES_URL = '/lines/bus%3A1/vehicles';

async function renderMarkers(startTime: string, endTime: string) {
  const leg = buildTransitLeg(
    lineFixtures[1],
    ['Thermes', startTime],
    ['Technolac', endTime],
    {
      trip: { id: 'bus:1-08:18' },
    },
  );
  const { result } = renderHookWithProviders(() => useLegVehicleMarkers([leg]));

  await advanceTime(100);
  return result;
}

function countRequests() {
  return publicApiMock.history.get.filter(({ url }) => url === VEHICLES_URL)
    .length;
}

beforeEach(() => {
  publicApiMock
    .onGet(VEHICLES_URL)
    .reply(200, { vehicles: [buildVehicle('Casino')] });
});

it('follows the vehicle of a leg that starts soon', async () => {
  const result = await renderMarkers('08:18', '08:40');
  publicApiMock
    .onGet(VEHICLES_URL)
    .reply(200, { vehicles: [buildVehicle('Lycée')] });

  await advanceTime(10_000);

  expect(result.current).toMatchObject([
    { coordinate: { lat: 45.6802, lon: 5.9112 } },
  ]);
});

it.each([
  ['07:30', '07:50'],
  ['11:00', '11:20'],
])('requests nothing for a leg from %s to %s', async (startTime, endTime) => {
  await renderMarkers(startTime, endTime);

  expect(publicApiMock.history.get.map(({ url }) => url)).not.toContain(
    VEHICLES_URL,
  );
});

it.each([
  ['about to be boarded', '08:18', 7],
  ['more than 10 minutes away', '08:35', 3],
  ['under way', '08:05', 3],
])(
  'polls the vehicle of a leg that is %s (%s) %i times in a minute',
  async (_state, startTime, expectedCount) => {
    await renderMarkers(startTime, '08:40');

    await advanceTime(60_000);

    expect(countRequests()).toBe(expectedCount);
  },
);

it('requests nothing with a screen reader, which has no map', async () => {
  updateFakeDevice({ isScreenReaderEnabled: true });

  await renderMarkers('08:18', '08:40');

  expect(countRequests()).toBe(0);
});
