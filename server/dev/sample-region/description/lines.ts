export type ServiceId = 'daily' | 'weekday' | 'weekend';

/** Departures from each terminus, from `startHour` until just before `endHour`. */
export type ServicePeriod = [
  serviceId: ServiceId,
  startHour: number,
  endHour: number,
  headwayMin: number,
];

export interface LineDescription {
  id: string;
  /** Defaults to `id`. */
  shortName?: string;
  color: string;
  /** The termini, and the stops between them that determine the route. */
  via: string[];
  periods: ServicePeriod[];
}

const ALL_NIGHT: ServicePeriod[] = [
  ['daily', 5, 21, 10],
  ['daily', 21, 29, 15],
];
const TOWN: ServicePeriod[] = [
  ['weekday', 6, 22, 15],
  ['weekend', 7, 22, 30],
];
const SUBURBAN: ServicePeriod[] = [
  ['weekday', 6, 21, 30],
  ['weekend', 8, 21, 60],
];
const RURAL: ServicePeriod[] = [
  ['weekday', 6, 20, 60],
  ['weekend', 8, 19, 180],
];
const RAIL: ServicePeriod[] = [['daily', 5.5, 23, 30]];
const CARPOOL: ServicePeriod[] = [
  ['daily', 6, 10, 6],
  ['daily', 10, 16, 12],
  ['daily', 16, 22, 6],
];

export const BUS_LINES: LineDescription[] = [
  {
    id: '1',
    color: 'D6246E',
    via: ['Pont Rouge', 'Thermes', 'Lycée', 'Lido', 'Plage du Bourget'],
    periods: ALL_NIGHT,
  },
  {
    id: '2',
    color: '00806A',
    via: ['Grand Port', 'Thermes', 'Marlioz'],
    periods: ALL_NIGHT,
  },
  {
    id: '3',
    color: 'F5B400',
    via: ['Gare', 'Casino', 'Thermes', 'Grésy Cascade'],
    periods: TOWN,
  },
  {
    id: '4',
    color: 'D9480F',
    via: ['Plage d’Aix', 'Petit Port', 'Hôpital', 'Bellevue', 'Mouxy Le Crêt'],
    periods: TOWN,
  },
  {
    id: '5',
    color: '7B3FB5',
    via: ['Gare', 'Les Jardins', 'Esplanade', 'Brison Les Berthets'],
    periods: TOWN,
  },
  {
    id: '6',
    color: '5C940D',
    via: [
      'Pont Rouge',
      'Gymnase',
      'Les Écoles',
      'Tresserve Mairie',
      'Viviers Gare',
    ],
    periods: SUBURBAN,
  },
  {
    id: '7',
    color: '8D5524',
    via: [
      'Lafin',
      'Les Côtes',
      'Thermes',
      'Clarafond',
      'Méry Mairie',
      'Viviers Gare',
    ],
    periods: SUBURBAN,
  },
  {
    id: '8',
    color: '0B7285',
    via: ['Viviers Gare', 'Voglans Mairie', 'Bourdeau Mairie'],
    periods: SUBURBAN,
  },
  {
    id: '9',
    color: 'C92A2A',
    via: [
      'Gare',
      'Liberté',
      'Temple',
      'Beauregard',
      'Les Massonnats',
      'Montcel Mairie',
    ],
    periods: RURAL,
  },
  {
    id: '10',
    color: 'F08C00',
    via: ['Grésy Gare', 'Entrelacs Le Paradis'],
    periods: SUBURBAN,
  },
  {
    id: '11',
    color: '364FC7',
    via: ['Chindrieux Gare', 'Serrières Mairie'],
    periods: SUBURBAN,
  },
  {
    id: '12',
    color: '0B78C8',
    via: ['Thermes', 'Pont Rouge', 'Chindrieux Mairie', 'Chanaz Mairie'],
    periods: RURAL,
  },
];

export const TRAIN_LINES: LineDescription[] = [
  {
    id: 'albens',
    shortName: 'TER',
    color: '4B3FB5',
    via: ['Viviers-du-Lac', 'Albens'],
    periods: RAIL,
  },
  {
    id: 'vions',
    shortName: 'TER',
    color: '4B3FB5',
    via: ['Viviers-du-Lac', 'Vions-Chanaz'],
    periods: RAIL,
  },
];

/** A carpool line calls only at its `via` stops. */
export const CARPOOL_LINES: LineDescription[] = [
  {
    id: 'C1',
    color: '6D28D9',
    via: ['La Biolle Mairie', 'Pont Rouge', 'Marché', 'Technolac'],
    periods: CARPOOL,
  },
  {
    id: 'C2',
    color: '9C36B5',
    via: ['Saint-Offenge Mairie', 'Montcel Mairie', 'Pont Rouge'],
    periods: CARPOOL,
  },
];

export const INACCESSIBLE_STOP_NAMES = [
  'Les Roselières',
  'Roche du Roi',
  'Panorama',
  'Le Château',
  'Les Falaises',
  'Les Grottes',
  'Chatenod',
  'Vions-Chanaz',
];

/** Stops of these lines are accessible unless listed above. Other stops are unknown. */
export const ACCESSIBLE_LINE_IDS = ['1', '2', '3', '4', '5', '8', 'albens'];
