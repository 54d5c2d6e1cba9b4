import type { Point } from '../geometry/point.js';

export const LAKE_NAME = 'Lac du Bourget';

/** Counterclockwise, so the land is on the right. */
export const SHORE_PATH = `-6076 7892, -4129 2890, -3895 556, -4285 -1890, -4129 -3560, -3500 -3850,
     -3038 -4446, -1870 -4500, -1440 -3779, -1360 -2000, -1340 -222,
     -2181 1223, -1830 2223, -2571 3446, -2649 4600, -1850 5002, -1660 5558,
     -3194 7669, -3320 8670, -4596 12100, -5453 12115, -6466 12893,
     -7350 12338, -6980 11560, -6466 10226`;

/** A stretch of the shore, counterclockwise between the points nearest to `from` and `to`. */
export interface ShoreSection {
  name: string;
  from: Point;
  to: Point;
}

/** Both ends are waypoints of roads. */
export const CYCLE_PATH: ShoreSection = {
  name: 'Voie Verte du Lac',
  from: [-4330, -3620],
  to: [-1620, 2200],
};

export const BEACHES: ShoreSection[] = [
  { name: 'Plage municipale d’Aix', from: [-1330, -520], to: [-1380, -120] },
  { name: 'Plage du Lido', from: [-1370, -2480], to: [-1360, -2150] },
  {
    name: 'Plage municipale du Bourget',
    from: [-4200, -3350],
    to: [-3850, -3750],
  },
  { name: 'Plage de Châtillon', from: [-4596, 12100], to: [-5000, 12150] },
];

export const HARBOURS: ShoreSection[] = [
  { name: 'Port de plaisance', from: [-2060, 1580], to: [-1900, 1950] },
  { name: 'Port des Pêcheurs', from: [-1450, 30], to: [-1600, 250] },
];

export const RIVERS = [
  {
    name: 'Le Sierroz',
    path: `5200 4600, 3000 4400, 1450 4150, 1150 3150, 350 2450, -150 1830,
     -700 1780, -1250 1150, -1750 950, -2100 900`,
  },
  {
    name: 'La Leysse',
    path: '-3500 -8500, -4000 -5800, -4080 -4500, -3720 -3680',
  },
  {
    name: 'Canal de Savières',
    path: '-7250 12400, -8200 13100, -9300 13200, -9900 14200',
  },
];

export const WOODS = [
  {
    name: 'Forêt du Mont du Chat',
    path: `-6700 -1000, -6400 -5200, -5500 -4600, -5100 -2600, -4900 -800,
     -4200 200, -4350 2700, -5400 4000, -5800 5600, -5900 6600, -7300 6500,
     -7000 3000`,
  },
  {
    name: 'Bois d’Hautecombe',
    path: `-7900 9000, -7300 7700, -6350 7900, -6650 10200, -7300 10800,
     -8300 10600`,
  },
  {
    name: 'Forêt du Revard',
    path: `5600 -2000, 6600 1500, 7400 4300, 5900 3000, 4200 1400, 3200 200,
     2600 -1300, 2200 -3000, 2900 -5200, 4500 -5000`,
  },
  {
    name: 'Forêt de Corsuet',
    path: `100 5500, 300 7200, -900 9000, -1500 12000, -3300 14500, -4000 12500,
     -2800 8900, -2400 7400, -1150 5700, -1050 3800, -950 2750, -350 2900,
     0 4000`,
  },
  {
    name: 'Peupleraie de Chautagne',
    path: `-7400 18000, -7500 15600, -5900 15100, -5900 17500, -5800 20600,
     -7000 20500`,
  },
  {
    name: 'Bois des Chênes',
    path: '3300 7300, 2400 6800, 2100 5000, 3100 4900, 4000 6500',
  },
];

/** A park fills the block around `centre`. */
export const PARKS: { name: string; centre: Point }[] = [
  { name: 'Parc de Verdure', centre: [220, -90] },
  { name: 'Jardin des Roses', centre: [-440, 430] },
  { name: 'Parc de l’Esplanade', centre: [-1620, 1300] },
  { name: 'Parc des Sources', centre: [260, -1750] },
  { name: 'Bois Vidal', centre: [600, -350] },
  { name: 'Parc des Sports', centre: [-1000, 880] },
  { name: 'Jardin du Prieuré', centre: [-4150, -4100] },
];

/** A named waypoint is a station. */
export const RAILWAY_PATHS = [
  `-1000 -9000, -701 -4557 Viviers-du-Lac, -480 -3000, -330 -1400,
     -234 -222 Aix-les-Bains, -290 500`,
  `-290 500, -270 1200, 150 2300, 430 3250, 779 3890 Grésy-sur-Aix,
     1700 5800, 2250 8200, 2804 10670 Albens, 3500 12600`,
  `-290 500, -480 1400, -1200 2800, -1380 4500, -1340 5600, -2020 6680,
     -2870 7780, -3000 8750, -3600 10500, -4300 12380, -5064 12560 Chindrieux,
     -6400 13500, -8180 15005 Vions-Chanaz, -9300 16500`,
];
