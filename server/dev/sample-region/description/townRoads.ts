import type { Highway } from '../town/streetNetwork.js';

/** Roads join where they cross or share a waypoint. A named waypoint is a bus stop. */
export type RoadDescription = [name: string, highway: Highway, path: string];

/** Aix-les-Bains. */
export const TOWN_ROADS: RoadDescription[] = [
  [
    'Avenue de Marlioz',
    'primary',
    `110 90 Thermes, 70 -260 Casino, 90 -650 Liberté, 20 -1050 Lycée,
     60 -1500 Hippodrome, 0 -1950 Marlioz, -120 -2500 Golf`,
  ],
  [
    'Rue de Genève',
    'primary',
    `110 90, 10 420 Marché, -60 800 Les Tilleuls, -20 1200 Médiathèque,
     -80 1600 Lafin, -250 2000 Pont Rouge`,
  ],
  [
    'Avenue du Grand Port',
    'primary',
    `10 420, -190 560, -480 720 Les Ateliers, -780 960 Stade, -1100 1300 Puer,
     -1450 1600 Les Roselières, -1800 1750 Grand Port`,
  ],
  [
    'Boulevard de la Gare',
    'secondary',
    '90 -650, -100 -480, -185 -220 Gare, -190 120 Hôtel de Ville, -190 560',
  ],
  [
    'Avenue du Petit Port',
    'secondary',
    `110 90, -190 120, -560 190 Prés Riants, -950 90 Centre Nautique,
     -1330 130 Petit Port`,
  ],
  ['Rue du Viaduc', 'tertiary', '-100 -480, -400 -420, -690 -260'],
  ['Rue du Casino', 'tertiary', '70 -260, -60 -225, -185 -220'],
  [
    'Boulevard du Lac',
    'secondary',
    `-1130 -700 Les Bateliers, -1180 -280 Plage d’Aix, -1330 130,
     -1640 620 Esplanade, -1960 1200 Aquarium, -1800 1750, -1620 2200 Mémard`,
  ],
  [
    'Boulevard des Platanes',
    'primary',
    '20 -1050, -420 -900 Les Platanes, -780 -680 Cornin, -1130 -700',
  ],
  [
    'Boulevard des Côtes',
    'secondary',
    `90 -650, 330 -430 Roche du Roi, 360 -120, 340 170 Temple,
     330 520 Les Côtes, 420 950 Beauregard, 300 1380 Saint-Simond, -80 1600`,
  ],
  [
    'Boulevard du Sierroz',
    'secondary',
    '-250 2000, -700 2120 Gymnase, -1150 2080 Les Cèdres, -1620 2200',
  ],
  [
    'Avenue des Italiens',
    'tertiary',
    `-780 -680, -690 -260 Les Écoles, -560 190, -690 560 Les Jardins,
     -780 960, -800 1420 Collège, -700 2120`,
  ],
  [
    'Avenue de l’Esplanade',
    'tertiary',
    '-690 560, -1150 690 Les Peupliers, -1640 620',
  ],
  [
    'Route du Revard',
    'secondary',
    `110 90, 340 170, 700 120 Hôpital, 1050 330 Chantemerle,
     1500 380 Les Granges, 1780 540 Les Mélèzes, 2000 700 Les Exertiers,
     2493 778 Pugny Mairie, 2750 1010 Les Gentianes, 2950 1250 Chatenod,
     3220 1460 La Bergerie, 3428 1667 Trévignin Mairie`,
  ],
  [
    'Boulevard de la Corniche',
    'tertiary',
    `60 -1500, 520 -1250 Les Sources, 820 -700 Bellevue, 880 -250 Panorama,
     700 120, 790 620 Les Massonnats, 420 950`,
  ],
  ['Escalier des Thermes', 'steps', '340 170, 200 330, 10 420'],
  ['Escalier de la Roche', 'steps', '330 -430, 210 -330, 70 -260'],
];
