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

/** A station has one car of each of its `carTypes`. */
type CarStation = [
  name: string,
  point: Point,
  carTypes: ('round-trip' | 'one-way')[],
];

export const CAR_STATIONS: CarStation[] = [
  ['Rue du Casino', [-50, -238], ['round-trip', 'one-way']],
  ['Rue de Genève', [-55, 700], ['round-trip', 'one-way']],
  ['Grand Port', [-1700, 1730], ['round-trip']],
  ['Technolac', [-3270, -5055], ['round-trip', 'one-way']],
  ['Gare de Grésy', [900, 3800], ['one-way']],
  ['Gare d’Albens', [2690, 10780], ['round-trip']],
  ['Gare de Chindrieux', [-5000, 12680], ['one-way']],
];
