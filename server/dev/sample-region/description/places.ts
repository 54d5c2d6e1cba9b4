import type { Point } from '../geometry/point.js';

type Landmark = [name: string, osmKey: string, osmValue: string, point: Point];

/** The foot and the top of the only way to the Belvédère des Côtes. */
export const VIEWPOINT_STEPS: [foot: Point, top: Point] = [
  [362, -279],
  [442, -279],
];

export const LANDMARKS: Landmark[] = [
  ['Centre hospitalier', 'amenity', 'hospital', [680, 170]],
  ['Thermes nationaux', 'tourism', 'attraction', [170, 150]],
  ['Casino du Lac', 'amenity', 'casino', [20, -200]],
  ['Mairie d’Aix-les-Bains', 'amenity', 'townhall', [-140, 160]],
  ['Halles du marché', 'amenity', 'marketplace', [-40, 390]],
  ['Musée des Beaux-Arts', 'tourism', 'museum', [370, 480]],
  ['Office de tourisme', 'information', 'office', [60, 20]],
  ['Théâtre de Verdure', 'amenity', 'theatre', [250, -150]],
  ['Cinéma Les Toiles', 'amenity', 'cinema', [40, -560]],
  ['Médiathèque municipale', 'amenity', 'library', [20, 1220]],
  ['Lycée de Marlioz', 'amenity', 'school', [80, -1090]],
  ['Collège du Sierroz', 'amenity', 'school', [-750, 1440]],
  ['École du Centre', 'amenity', 'school', [-650, -280]],
  ['Stade municipal', 'leisure', 'stadium', [-870, 950]],
  ['Piscine du Lac', 'leisure', 'sports_centre', [-980, 40]],
  ['Aquarium du Lac', 'tourism', 'aquarium', [-2000, 1230]],
  ['Hippodrome de Marlioz', 'leisure', 'sports_centre', [-20, -1520]],
  ['Centre commercial des Bauges', 'shop', 'mall', [500, -2320]],
  ['Campus Technolac', 'amenity', 'university', [-3480, -5120]],
  ['Prieuré du Bourget', 'tourism', 'attraction', [-4480, -4060]],
  ['Cascade de Grésy', 'tourism', 'attraction', [1320, 4220]],
  ['Pharmacie Centrale', 'amenity', 'pharmacy', [-60, 300]],
  ['Pharmacie des Bateliers', 'amenity', 'pharmacy', [-1700, 1660]],
  ['Pharmacie de la Savoyarde', 'amenity', 'pharmacy', [-4430, -4000]],
  ['Pharmacie de l’Albanais', 'amenity', 'pharmacy', [2540, 10_800]],
  ['Alpimarché', 'shop', 'supermarket', [-230, 1900]],
  ['Alpimarché', 'shop', 'supermarket', [60, -1850]],
  ['Alpimarché', 'shop', 'supermarket', [1020, 3650]],
  ['Le Fournil d’Antan', 'shop', 'bakery', [100, 220]],
  ['La Poste', 'amenity', 'post_office', [-180, 90]],
  ['Aéroport de Savoie', 'aeroway', 'aerodrome', [-3250, -6750]],
  ['Aérogare', 'aeroway', 'terminal', [-2740, -6620]],
  ['Belvédère de la Chambotte', 'tourism', 'viewpoint', [-590, 9220]],
  ['Belvédère des Côtes', 'tourism', 'viewpoint', VIEWPOINT_STEPS[1]],
];

/** Towns beyond the 28 municipalities. */
export const NEIGHBOURING_TOWNS: [name: string, point: Point][] = [
  ['Albertville', [37_400, -1600]],
  ['Annecy', [16_900, 23_200]],
  ['Chambéry', [700, -13_800]],
  ['Genève', [18_000, 57_100]],
  ['Grenoble', [-14_600, -55_800]],
  ['Lyon', [-83_900, 8200]],
];

type TicketOutlet = [name: string, point: Point, openingHours: string];

export const TICKET_OUTLETS: TicketOutlet[] = [
  ['Agence Bus du Lac', [70, 260], 'Mo-Fr 08:00-18:30; Sa 09:00-12:30'],
  ['Presse de la Gare', [-150, -330], 'Mo-Su 06:00-21:00'],
  ['Tabac du Grand Port', [-1750, 1700], 'Tu-Su 07:00-12:30,15:00-19:00'],
  ['Presse de Marlioz', [30, -1890], 'Mo-Sa 07:00-19:00'],
  ['Épicerie du Pont Rouge', [-200, 1950], 'Mo-Sa 08:00-20:00; Su 08:00-12:00'],
  ['Librairie du Bourget', [-4400, -4040], 'Tu-Sa 09:00-12:00,14:00-19:00'],
  ['Tabac de Grésy', [990, 3610], 'Mo-Sa 06:30-19:30'],
  ['Maison de la Presse d’Albens', [2570, 10830], 'Mo-Sa 07:00-19:00'],
];

type CarpoolPark = [name: string, point: Point, spaceCount: number];

export const CARPOOL_PARKS: CarpoolPark[] = [
  ['Parking relais de la Gare', [-120, -420], 24],
  ['Aire du Golf', [-90, -2460], 40],
  ['Aire de la Cascade', [1280, 4310], 35],
  ['Aire de Terre Nue', [-1730, -4730], 20],
  ['Aire de Saumont', [-5170, 16620], 12],
];

/** Stops that have a secure bike box beside them. */
export const BIKE_BOX_STOP_NAMES = [
  'Gare',
  'Grand Port',
  'Pont Rouge',
  'Technolac',
  'Viviers Gare',
  'Grésy Gare',
  'Albens Gare',
  'Chindrieux Gare',
];

/** Stops that have a bike rack beside them. */
export const BIKE_RACK_STOP_NAMES = `
  Thermes, Casino, Marché, Lycée, Marlioz, Médiathèque, Stade, Petit Port, Plage d’Aix,
  Esplanade, Hôpital, Collège, Lido, Université, Plage du Bourget, Brison Mairie,
  Drumettaz Mairie, La Biolle Mairie, Entrelacs Mairie, Vions Gare`
  .split(',')
  .map(name => name.trim());
