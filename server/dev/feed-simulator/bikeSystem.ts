import {
  OPERATORS,
  TIME_ZONE,
} from '../sample-region/description/operators.js';
import { BIKE_STATIONS } from '../sample-region/description/rentals.js';
import { toCoordinate } from '../sample-region/geometry/point.js';
import { createSlug } from '../sample-region/slug.js';
import { toEpochSeconds } from './feedMessage.js';
import type { GbfsSystem } from './gbfsSystem.js';

const SYSTEM_INFORMATION = {
  system_id: 'bikes',
  language: 'fr',
  name: OPERATORS.bikes.name,
  url: OPERATORS.bikes.url,
  phone_number: OPERATORS.bikes.phone,
  timezone: TIME_ZONE,
};

const PRICING_PLAN = {
  plan_id: 'trip',
  name: 'Trajet',
  description: '1 € les 30 premières minutes, puis 0,05 € la minute',
  currency: 'EUR',
  price: 1,
  is_taxable: false,
  per_min_pricing: [{ start: 30, interval: 1, rate: 0.05 }],
};

const VEHICLE_TYPE = {
  vehicle_type_id: 'bike',
  form_factor: 'bicycle',
  propulsion_type: 'human',
  return_constraint: 'any_station',
  default_pricing_plan_id: PRICING_PLAN.plan_id,
};

const STATIONS = BIKE_STATIONS.map(([name, point, , capacity]) => ({
  station_id: createSlug(name),
  name,
  ...toCoordinate(point),
  capacity,
  rental_uris: { web: `${OPERATORS.bikes.url}/stations/${createSlug(name)}` },
}));

function listStationStatuses(lastReported: number | string): object[] {
  return BIKE_STATIONS.map(([name, , bikeCount, capacity]) => ({
    station_id: createSlug(name),
    num_bikes_available: bikeCount,
    vehicle_types_available: [
      { vehicle_type_id: VEHICLE_TYPE.vehicle_type_id, count: bikeCount },
    ],
    num_docks_available: capacity - bikeCount,
    is_installed: true,
    is_renting: true,
    is_returning: true,
    last_reported: lastReported,
  }));
}

export const bikeSystem: GbfsSystem = {
  version: '2.3',
  formatTime: toEpochSeconds,
  buildDiscovery: feeds => ({ fr: { feeds } }),
  buildFiles: lastReported => ({
    system_information: SYSTEM_INFORMATION,
    system_pricing_plans: { plans: [PRICING_PLAN] },
    vehicle_types: { vehicle_types: [VEHICLE_TYPE] },
    station_information: { stations: STATIONS },
    station_status: { stations: listStationStatuses(lastReported) },
  }),
};
