import {
  OPERATORS,
  TIME_ZONE,
} from '../sample-region/description/operators.js';
import { CAR_STATIONS } from '../sample-region/description/rentals.js';
import { toCoordinate } from '../sample-region/geometry/point.js';
import { createSlug } from '../sample-region/slug.js';
import type { GbfsSystem } from './gbfsSystem.js';

const SPACES_PER_STATION = 4;

function localizeText(text: string): object[] {
  return [{ language: 'fr', text }];
}

const SYSTEM_INFORMATION = {
  system_id: 'cars',
  languages: ['fr'],
  name: localizeText(OPERATORS.cars.name),
  url: OPERATORS.cars.url,
  phone_number: OPERATORS.cars.phone,
  opening_hours: '24/7',
  feed_contact_email: 'feeds@example.org',
  timezone: TIME_ZONE,
};

const PRICING_PLAN = {
  plan_id: 'standard',
  name: localizeText('Sans abonnement'),
  description: localizeText(
    '2 € la location, 0,08 € la minute et 0,35 € le kilomètre',
  ),
  currency: 'EUR',
  price: 2,
  is_taxable: false,
  per_min_pricing: [{ start: 0, interval: 1, rate: 0.08 }],
  per_km_pricing: [{ start: 0, interval: 1, rate: 0.35 }],
};

const VEHICLE_TYPES = [
  {
    vehicle_type_id: 'round-trip',
    name: localizeText('Familiale'),
    return_constraint: 'roundtrip_station',
  },
  {
    vehicle_type_id: 'one-way',
    name: localizeText('Citadine'),
    return_constraint: 'any_station',
  },
].map(vehicleType => ({
  ...vehicleType,
  form_factor: 'car',
  propulsion_type: 'electric',
  max_range_meters: 320_000,
  default_pricing_plan_id: PRICING_PLAN.plan_id,
}));

const STATIONS = CAR_STATIONS.map(([name, point]) => ({
  station_id: createSlug(name),
  name: localizeText(name),
  ...toCoordinate(point),
  capacity: SPACES_PER_STATION,
}));

const VEHICLES = CAR_STATIONS.flatMap(([name, , carTypes]) =>
  carTypes.map((carType, index) => {
    const stationId = createSlug(name);
    const vehicleId = `${stationId}-${index + 1}`;
    return {
      vehicle_id: vehicleId,
      vehicle_type_id: carType,
      station_id: stationId,
      home_station_id: carType === 'round-trip' ? stationId : undefined,
      current_range_meters: 240_000,
      is_reserved: false,
      is_disabled: false,
      rental_uris: { web: `${OPERATORS.cars.url}/cars/${vehicleId}` },
    };
  }),
);

function listStationStatuses(lastReported: number | string): object[] {
  return CAR_STATIONS.map(([name, , carTypes]) => ({
    station_id: createSlug(name),
    num_vehicles_available: carTypes.length,
    vehicle_types_available: carTypes.map(carType => ({
      vehicle_type_id: carType,
      count: 1,
    })),
    num_docks_available: SPACES_PER_STATION - carTypes.length,
    is_installed: true,
    is_renting: true,
    is_returning: true,
    last_reported: lastReported,
  }));
}

export const carSystem: GbfsSystem = {
  version: '3.0',
  formatTime: instant => instant.toISOString(),
  buildDiscovery: feeds => ({ feeds }),
  buildFiles: lastReported => ({
    system_information: SYSTEM_INFORMATION,
    system_pricing_plans: { plans: [PRICING_PLAN] },
    vehicle_types: { vehicle_types: VEHICLE_TYPES },
    station_information: { stations: STATIONS },
    station_status: { stations: listStationStatuses(lastReported) },
    vehicle_status: { vehicles: VEHICLES },
  }),
};
