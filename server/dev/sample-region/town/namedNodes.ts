import { DISTRICTS, MUNICIPALITIES } from '../description/municipalities.js';
import {
  BIKE_BOX_STOP_NAMES,
  BIKE_RACK_STOP_NAMES,
  LANDMARKS,
  NEIGHBOURING_TOWNS,
} from '../description/places.js';
import { movePoint } from '../geometry/point.js';
import { getStopSite, type StopSite } from './mainRoutes.js';
import type { TaggedNode } from './mapFeature.js';

const MIN_TOWN_POPULATION = 5000;
const PARKING_DISTANCE_METERS = 55;
const PARKING_ANGLE_RADIANS = 0.2;

function buildBikeParking(
  { name, node, heading }: StopSite,
  type: 'stands' | 'lockers',
): TaggedNode {
  return {
    point: movePoint(
      node,
      heading + PARKING_ANGLE_RADIANS,
      PARKING_DISTANCE_METERS,
    ),
    tags: {
      amenity: 'bicycle_parking',
      bicycle_parking: type,
      capacity: '12',
      name: `${type === 'stands' ? 'Arceaux' : 'Consigne'} ${name}`,
    },
  };
}

export function buildNamedNodes(stopSites: StopSite[]): TaggedNode[] {
  return [
    ...MUNICIPALITIES.map(({ name, centre, population }) => ({
      point: centre,
      tags: {
        place: population >= MIN_TOWN_POPULATION ? 'town' : 'village',
        name,
        population: String(population),
      },
    })),
    ...DISTRICTS.map(({ name, centre }) => ({
      point: centre,
      tags: { place: 'suburb', name },
    })),
    ...LANDMARKS.map(([name, osmKey, osmValue, point]) => ({
      point,
      tags: { [osmKey]: osmValue, name },
    })),
    ...BIKE_RACK_STOP_NAMES.map(name =>
      buildBikeParking(getStopSite(stopSites, name), 'stands'),
    ),
    ...BIKE_BOX_STOP_NAMES.map(name =>
      buildBikeParking(getStopSite(stopSites, name), 'lockers'),
    ),
    ...NEIGHBOURING_TOWNS.map(([name, point]) => ({
      point,
      tags: { place: 'city', name },
    })),
  ];
}
