import { buildPlaceIndex } from '../src/geocoding/buildPlaceIndex.js';
import { createGeocoder } from '../src/geocoding/geocoder.js';
import {
  buildTerritoryData,
  createTerritory,
} from '../src/routing/territory/territory.js';
import { getGridCoordinate } from './streetFixtures.js';

/** A square of 5 km. */
function buildMunicipality(name, westMeters) {
  const min = getGridCoordinate(westMeters, 0);
  const max = getGridCoordinate(westMeters + 5000, 5000);
  const ring = [
    [min.lon, min.lat],
    [max.lon, min.lat],
    [max.lon, max.lat],
    [min.lon, max.lat],
    [min.lon, min.lat],
  ];
  return { name, geometry: { type: 'MultiPolygon', coordinates: [[ring]] } };
}

/** Runs 400 m to the east. */
function buildWay(name, eastMeters, northMeters) {
  const nodes = [eastMeters, eastMeters + 400].map((x, id) => ({
    id,
    ...getGridCoordinate(x, northMeters),
  }));
  return { tags: { highway: 'residential', name }, nodes };
}

function buildAddress(houseNumber, streetName, eastMeters, northMeters) {
  return {
    houseNumber,
    streetName,
    ...getGridCoordinate(eastMeters, northMeters),
  };
}

function buildLandmark(
  name,
  category,
  eastMeters,
  northMeters,
  overrides = {},
) {
  const id = `osm:n${eastMeters}${northMeters}`;
  return {
    id,
    name,
    category,
    aliases: [],
    types: [],
    address: null,
    ...getGridCoordinate(eastMeters, northMeters),
    ...overrides,
  };
}

function buildStop(id, name, category, eastMeters, northMeters) {
  return {
    id,
    name,
    category,
    ...getGridCoordinate(eastMeters, northMeters),
    isInServiceArea: eastMeters >= 0,
  };
}

/** Aix-les-Bains spans 0 to 5 km east of the grid origin, and Brison-Saint-Innocent 5 to 10 km. */
export function createFixtureGeocoder() {
  const territoryData = buildTerritoryData([
    buildMunicipality('Aix-les-Bains', 0),
    buildMunicipality('Brison-Saint-Innocent', 5000),
  ]);
  const stops = [
    buildStop('rail:1', 'Aix-les-Bains', 'trainStation', 2000, 2000),
    buildStop('bus:1', 'St-Simond', 'busStop', 3000, 3000),
    buildStop('bus:2', 'Lyon Part-Dieu', 'busStop', -80_000, 7000),
    buildStop('rail:2', 'Pompierre', 'trainStation', 8000, 2500),
    buildStop('tram:1', 'Foch / Joffre', 'tramStop', 6000, 500),
    buildStop('bus:3', 'Joffre - Foch', 'busStop', 6200, 500),
  ];
  const ways = [
    buildWay('Avenue du Lac', 1000, 1000),
    buildWay('Avenue du Lac', 1400, 1000),
    buildWay('Rue de l’Église', 1000, 1500),
    buildWay("Rue de l'Église", 9000, 1500),
    buildWay('Rue du 8 Mai', 1000, 2500),
    buildWay('Boulevard des Sœurs', 1000, 3500),
    buildWay('Chemin Sainte-Anne', 1000, 4000),
    buildWay('Route de la Mare', 2000, 4000),
    buildWay('Place des Thermes', 3000, 4000),
    buildWay('Łęczycka', 4000, 4000),
    buildWay('Route de Grenoble', 2000, 200),
    buildWay('Rue des Trente-Six Ponts', 200, 4800),
    buildWay('Rue de Genève', 200, 3000),
    buildWay('Rue de Genève', 7500, 1500),
    buildWay('Rue du Stade', 11_000, 1000),
  ];
  const addresses = [
    buildAddress('12', 'Avenue du Lac', 1100, 1020),
    buildAddress('12', 'avenue du lac', 1105, 1020),
    buildAddress('12 bis', 'Avenue du Lac', 1130, 1020),
    buildAddress('120', 'Avenue du Lac', 1700, 1020),
    buildAddress('12', 'Rue de Genève', 300, 3020),
    buildAddress('12', 'Rue de Genève', 7600, 1500),
    buildAddress('3', 'Rue du 8 Mai', 1100, 2520),
  ];
  const landmarks = [
    buildLandmark('Aix-les-Bains', 'town', 2500, 2200),
    buildLandmark('Gare d’Aix-les-Bains', 'trainStation', 2010, 2000),
    buildLandmark('Aix Optique', 'shop', 3500, 500),
    buildLandmark('Aix Optique', 'other', 3510, 500),
    buildLandmark('Centre hospitalier', 'health', 4500, 500, {
      aliases: ['Urgences'],
    }),
    buildLandmark('Café Smørrebrød', 'food', 4500, 1500),
    buildLandmark('Le Cosy Bar', 'food', 4500, 2500),
    buildLandmark('Pompierre', 'publicService', 8100, 2500),
    buildLandmark('Mont Griffon', 'nature', 6000, 2500),
    buildLandmark('McDonald’s', 'food', 6000, 3000),
    buildLandmark('Banque de France', 'other', 500, 3020),
    buildLandmark('Lidl', 'shop', 400, 3020, { address: '14 Rue de Genève' }),
    buildLandmark('Lidl', 'shop', 1200, 2520),
    buildLandmark('Pharmacie Dupont', 'health', 4000, 2000, {
      types: ['amenity=pharmacy'],
    }),
    buildLandmark('Croix Verte', 'health', 6000, 1800, {
      types: ['amenity=pharmacy'],
    }),
    buildLandmark('Maison commune', 'publicService', 6000, 1200, {
      types: ['amenity=townhall'],
    }),
    buildLandmark('Hôtel Bellevue', 'lodging', 6500, 1200, {
      types: ['tourism=hotel'],
    }),
    buildLandmark('Cusy', 'town', 12_000, 1000),
  ];

  const distantTowns = [
    buildLandmark('Grenoble', 'town', -14_000, -55_000),
    buildLandmark('Simiane', 'town', -40_000, 60_000),
  ];

  const placeIndex = buildPlaceIndex({
    stops,
    osmData: { ways, addresses, landmarks, distantTowns },
    territoryData,
  });
  return createGeocoder(
    structuredClone(placeIndex),
    createTerritory(territoryData),
  );
}
