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
