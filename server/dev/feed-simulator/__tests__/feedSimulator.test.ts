import { transit_realtime } from '#gtfs-realtime';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { readRentalSystem } from '../../../src/feeds/gbfs/readRentalSystem.js';
import { createFakeClock } from '../../../test/fakeClock.js';
import { startFeedSimulator } from '../feedSimulator.js';

let simulator;

beforeEach(async () => {
  simulator = await startFeedSimulator(createFakeClock('2027-01-11T07:00:00Z'));
});
afterEach(() => simulator.close());

async function fetchFeedMessage(path) {
  const response = await fetch(`${simulator.baseUrl}${path}`);
  return transit_realtime.FeedMessage.decode(
    new Uint8Array(await response.arrayBuffer()),
  ).toJSON();
}

function fetchRentalSystem(feedId) {
  return readRentalSystem(
    {
      feedId,
      discoveryUrl: `${simulator.baseUrl}/${feedId}/gbfs.json`,
      operatorUrlSchemes: [],
    },
    async url => (await fetch(url)).json(),
  );
}

it.each(['bus', 'train'])(
  'serves %s trip updates stamped by the clock',
  async feedId => {
    const { header, entity } = await fetchFeedMessage(
      `/${feedId}/trip-updates`,
    );

    expect(new Date(header.timestamp * 1000)).toEqual(
      new Date('2027-01-11T07:00:00Z'),
    );
    expect(entity[0].tripUpdate.trip.startDate).toBe('20270111');
  },
);

it('serves alerts in French and English', async () => {
  const { entity } = await fetchFeedMessage('/bus/alerts');

  expect(entity[0].alert.headerText.translation).toEqual([
    { language: 'fr', text: 'Ligne 2 déviée jusqu’à vendredi' },
    { language: 'en', text: 'Line 2 diverted until Friday' },
  ]);
});

it('publishes an added alert with the routes of each feed', async () => {
  simulator.addAlert({
    id: 'strike',
    lineIds: ['bus:1', 'train:vions'],
    title: 'Strike',
  });

  const { entity } = await fetchFeedMessage('/train/alerts');

  expect(entity.at(-1)).toMatchObject({
    id: 'strike',
    alert: { informedEntity: [{ routeId: 'vions' }] },
  });
});

it('publishes the delay that is set for a trip', async () => {
  const [{ tripUpdate }] = (await fetchFeedMessage('/bus/trip-updates')).entity;
  simulator.setTripDelay(`bus:${tripUpdate.trip.tripId}`, 720);

  const { entity } = await fetchFeedMessage('/bus/trip-updates');

  expect(entity[0].tripUpdate.stopTimeUpdate[0].departure.delay).toBe(720);
});

it('publishes an alert that is added twice once', async () => {
  const alert = { id: 'strike', lineIds: ['bus:1'], title: 'Strike' };
  simulator.addAlert(alert);
  simulator.addAlert(alert);

  const { entity } = await fetchFeedMessage('/bus/alerts');

  expect(entity.map(({ id }) => id)).toEqual(['line-2-roadworks', 'strike']);
});

it.each([
  [3, 'Hôtel de Ville'],
  [0, 'Parc de Verdure'],
])('has one station with %i bikes', async (bikeCount, expectedName) => {
  const { bikeStations } = await fetchRentalSystem('bikes');

  const stations = bikeStations.filter(
    station => station.vehiclesAvailable === bikeCount,
  );

  expect(stations.map(station => station.name)).toEqual([expectedName]);
});

it('has five round-trip and five one-way cars', async () => {
  const { cars } = await fetchRentalSystem('cars');

  expect(
    cars.filter(car => car.returnConstraint === 'roundtrip_station'),
  ).toHaveLength(5);
  expect(
    cars.filter(car => car.returnConstraint === 'any_station'),
  ).toHaveLength(5);
});

it('gives a car a price and a rental link', async () => {
  const { cars } = await fetchRentalSystem('cars');

  expect(cars[0]).toMatchObject({
    pricingPlan: { baseCents: 200 },
    operator: { webUrl: 'https://cars.example.org/cars/rue-du-casino-1' },
  });
});

it('answers 503 only for the feed that is switched off', async () => {
  simulator.setFeedAvailability('bikes', false);

  expect((await fetch(`${simulator.baseUrl}/bikes/gbfs.json`)).status).toBe(
    503,
  );
  expect((await fetch(`${simulator.baseUrl}/cars/gbfs.json`)).status).toBe(200);
});
