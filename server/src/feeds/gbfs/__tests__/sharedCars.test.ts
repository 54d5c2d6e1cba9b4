import { expect, it } from 'vitest';
import {
  buildStation,
  buildStationStatus,
  readSystemFixture,
} from './gbfsFixtures.js';

const CAR_TYPE = {
  vehicle_type_id: 'car',
  form_factor: 'car',
  make: 'Renault',
  model: 'Zoe',
};
const VEHICLE = {
  vehicle_id: 'v1',
  vehicle_type_id: 'car',
  lat: 45.7,
  lon: 5.9,
  is_reserved: false,
  is_disabled: false,
};

async function readCars({ vehicle = {}, vehicleType = {}, files = {} }) {
  const system = await readSystemFixture({
    vehicle_types: { vehicle_types: [{ ...CAR_TYPE, ...vehicleType }] },
    station_information: { stations: [buildStation()] },
    vehicle_status: { vehicles: [{ ...VEHICLE, ...vehicle }] },
    ...files,
  });
  return system.cars;
}

it('reads a car from vehicle_status', async () => {
  expect(await readCars({})).toMatchObject([
    {
      id: 'rental:v1',
      name: 'Renault Zoe',
      lat: 45.7,
      lon: 5.9,
      returnConstraint: 'free_floating',
    },
  ]);
});

it('reads a car from free_bike_status', async () => {
  const system = await readSystemFixture({
    vehicle_types: { vehicle_types: [CAR_TYPE] },
    free_bike_status: {
      bikes: [{ ...VEHICLE, vehicle_id: undefined, bike_id: 'b1' }],
    },
  });

  expect(system.cars.map(car => car.id)).toEqual(['rental:b1']);
});

it('locates a vehicle with only station_id at that station', async () => {
  const cars = await readCars({
    vehicle: { lat: undefined, lon: undefined, station_id: 's1' },
  });

  expect(cars).toMatchObject([
    { lat: 45.688, lon: 5.909, stationName: 'Gare' },
  ]);
});

it.each(['is_reserved', 'is_disabled'])(
  'hides a vehicle with %s',
  async flag => {
    expect(await readCars({ vehicle: { [flag]: true } })).toEqual([]);
  },
);

it('hides a vehicle at a station that is not renting', async () => {
  const files = {
    station_status: { stations: [buildStationStatus({ is_renting: false })] },
  };

  expect(await readCars({ vehicle: { station_id: 's1' }, files })).toEqual([]);
});

it('obeys return_constraint', async () => {
  const cars = await readCars({
    vehicle: { station_id: 's1' },
    vehicleType: { return_constraint: 'any_station' },
  });

  expect(cars[0].returnConstraint).toBe('any_station');
});

it("assumes a round trip for a station's car without return_constraint", async () => {
  const cars = await readCars({ vehicle: { station_id: 's1' } });

  expect(cars[0].returnConstraint).toBe('roundtrip_station');
});

it("converts the vehicle type's pricing plan to cents", async () => {
  const plans = [
    { plan_id: 'other', currency: 'EUR', price: 9 },
    {
      plan_id: 'city',
      currency: 'EUR',
      price: 1.1,
      per_min_pricing: [{ start: 0, interval: 15, rate: 0.875 }],
    },
  ];

  const cars = await readCars({
    vehicleType: { default_pricing_plan_id: 'city' },
    files: { system_pricing_plans: { plans } },
  });

  expect(cars[0].pricingPlan).toEqual({
    currency: 'EUR',
    baseCents: 110,
    perMinute: [{ start: 0, end: null, interval: 15, rateCents: 87.5 }],
    perKm: [],
  });
});
