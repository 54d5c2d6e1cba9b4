import type { Point } from '../geometry/point.js';

type BikeStation = [
  name: string,
  point: Point,
  bikeCount: number,
  capacity: number,
];

export const BIKE_STATIONS: BikeStation[] = [
  ['Hôtel de Ville', [-110, 120], 3, 12],
  ['Parvis de la Gare', [-175, -130], 11, 20],
  ['Parc de Verdure', [372, -120], 0, 10],
  ['Grand Port', [-1820, 1700], 8, 16],
  ['Petit Port', [-1290, 140], 6, 14],
  ['Plage d’Aix', [-1160, -330], 7, 14],
  ['Stade', [-740, 940], 5, 12],
  ['Pont Rouge', [-290, 2030], 6, 12],
  ['Hôpital', [650, 105], 4, 10],
  ['Marlioz', [-20, -2000], 5, 12],
  ['Gare de Viviers', [-780, -4515], 9, 16],
  ['Technolac', [-3400, -5025], 12, 24],
  ['Plage du Bourget', [-4360, -3670], 5, 12],
  ['Gare de Grésy', [860, 3840], 4, 10],
  ['Gare d’Albens', [2730, 10740], 6, 10],
];

export interface CarStation {
  name: string;
  point: Point;
  roundTripCarCount: number;
  oneWayCarCount: number;
}

export const CAR_STATIONS: CarStation[] = [
  {
    name: 'Rue du Casino',
    point: [-50, -238],
    roundTripCarCount: 1,
    oneWayCarCount: 1,
  },
  {
    name: 'Rue de Genève',
    point: [-55, 700],
    roundTripCarCount: 1,
    oneWayCarCount: 1,
  },
  {
    name: 'Grand Port',
    point: [-1700, 1730],
    roundTripCarCount: 1,
    oneWayCarCount: 0,
  },
  {
    name: 'Technolac',
    point: [-3270, -5055],
    roundTripCarCount: 1,
    oneWayCarCount: 1,
  },
  {
    name: 'Gare de Grésy',
    point: [900, 3800],
    roundTripCarCount: 0,
    oneWayCarCount: 1,
  },
  {
    name: 'Gare d’Albens',
    point: [2690, 10780],
    roundTripCarCount: 1,
    oneWayCarCount: 0,
  },
  {
    name: 'Gare de Chindrieux',
    point: [-5000, 12680],
    roundTripCarCount: 0,
    oneWayCarCount: 1,
  },
];
