import type { Point } from '../geometry/point.js';

interface Municipality {
  name: string;
  centre: Point;
  population: number;
}

export const MUNICIPALITIES: Municipality[] = [
  { name: 'Aix-les-Bains', centre: [-234, 222], population: 32175 },
  { name: 'Entrelacs', centre: [2571, 10893], population: 6465 },
  { name: 'Le Bourget-du-Lac', centre: [-4440, -4001], population: 5077 },
  { name: 'Grésy-sur-Aix', centre: [1013, 3668], population: 4633 },
  { name: 'Drumettaz-Clarafond', centre: [857, -2890], population: 3016 },
  { name: 'Tresserve', centre: [-1013, -1556], population: 2927 },
  { name: 'La Biolle', centre: [1324, 7558], population: 2922 },
  { name: 'Brison-Saint-Innocent', centre: [-1792, 3779], population: 2443 },
  { name: 'Mouxy', centre: [1792, -667], population: 2291 },
  { name: 'Viviers-du-Lac', centre: [-935, -4446], population: 2282 },
  { name: 'Méry', centre: [1870, -5446], population: 2143 },
  { name: 'Voglans', centre: [-1870, -7892], population: 1998 },
  { name: 'Chindrieux', centre: [-4830, 14338], population: 1488 },
  { name: 'Saint-Offenge', centre: [7556, 6002], population: 1163 },
  { name: 'Serrières-en-Chautagne', centre: [-5141, 21674], population: 1161 },
  { name: 'Montcel', centre: [5531, 3779], population: 1090 },
  { name: 'Pugny-Chatenod', centre: [2493, 778], population: 1060 },
  { name: 'Trévignin', centre: [3428, 1667], population: 861 },
  { name: 'Ruffieux', centre: [-5375, 17784], population: 808 },
  { name: 'Saint-Ours', centre: [4986, 6891], population: 760 },
  { name: 'Bourdeau', centre: [-4440, -1334], population: 579 },
  { name: 'Chanaz', centre: [-9348, 13005], population: 551 },
  { name: 'Saint-Pierre-de-Curtille', centre: [-7712, 11337], population: 488 },
  { name: 'Motz', centre: [-5453, 26454], population: 467 },
  { name: 'Vions', centre: [-8257, 15228], population: 426 },
  {
    name: 'La Chapelle-du-Mont-du-Chat',
    centre: [-4986, 4335],
    population: 267,
  },
  { name: 'Conjux', centre: [-7167, 11560], population: 216 },
  { name: 'Ontex', centre: [-6777, 7114], population: 92 },
];

/** A built-up area away from its municipality's centre. */
interface District {
  name: string;
  municipalityName: string;
  centre: Point;
  radiusMeters: number;
}

export const DISTRICTS: District[] = [
  {
    name: 'Bords du Lac',
    municipalityName: 'Aix-les-Bains',
    centre: [-1350, 1150],
    radiusMeters: 1100,
  },
  {
    name: 'Le Port',
    municipalityName: 'Aix-les-Bains',
    centre: [-1520, 1950],
    radiusMeters: 800,
  },
  {
    name: 'Sierroz',
    municipalityName: 'Aix-les-Bains',
    centre: [-350, 1850],
    radiusMeters: 900,
  },
  {
    name: 'Les Coteaux',
    municipalityName: 'Aix-les-Bains',
    centre: [850, 350],
    radiusMeters: 800,
  },
  {
    name: 'Les Rives',
    municipalityName: 'Aix-les-Bains',
    centre: [-900, -650],
    radiusMeters: 650,
  },
  {
    name: 'Quartier Sud',
    municipalityName: 'Aix-les-Bains',
    centre: [150, -1600],
    radiusMeters: 900,
  },
  {
    name: 'Le Campus',
    municipalityName: 'Le Bourget-du-Lac',
    centre: [-3450, -5150],
    radiusMeters: 850,
  },
];
