import { bbox } from '@turf/bbox';
import type { Municipality } from '../feeds/boundary/types.js';
import type { OsmData, OsmLandmark } from '../feeds/osm/types.js';
import { type Coordinate, getDistanceMeters } from '../geometry/coordinate.js';
import {
  createTerritory,
  type TerritoryData,
} from '../routing/territory/territory.js';
import { isSameSite, removeNearDuplicates } from './deduplicate.js';
import { findCentralCoordinate, listStreetRecords } from './streetRecords.js';
import type { GeocodingStop, LocalityFinder, PlaceRecord } from './types.js';
import type { PlaceCategory } from '../model/place.js';
import { getNameKey } from './words.js';

const MAX_TOWN_DISTANCE_METERS = 5000;

const STOP_CATEGORIES: Record<GeocodingStop['kind'], PlaceCategory> = {
  bus: 'busStop',
  train: 'trainStation',
  carpool: 'carpoolStop',
};

export interface PlaceSources {
  /** One for each group of platforms in the service area. */
  stops: GeocodingStop[];
  osmData: Pick<OsmData, 'ways' | 'addresses' | 'landmarks'>;
  territoryData: TerritoryData;
}

/** The municipality, or the nearest town in the margin around the territory. */
function createLocalityFinder({
  osmData,
  territoryData,
}: PlaceSources): LocalityFinder {
  const { findMunicipalityName } = createTerritory(territoryData);
  const outerTowns = osmData.landmarks.filter(
    landmark => landmark.category === 'town' && !findMunicipalityName(landmark),
  );

  function findOuterTownName(coordinate: Coordinate): string | null {
    let name: string | null = null;
    let minDistanceMeters = MAX_TOWN_DISTANCE_METERS;
    for (const town of outerTowns) {
      const distanceMeters = getDistanceMeters(coordinate, town);
      if (distanceMeters < minDistanceMeters) {
        name = town.name;
        minDistanceMeters = distanceMeters;
      }
    }
    return name;
  }

  return coordinate =>
    findMunicipalityName(coordinate) ?? findOuterTownName(coordinate);
}

function listStopRecords(
  stops: GeocodingStop[],
  findLocality: LocalityFinder,
): PlaceRecord[] {
  return stops.map(({ id, name, kind, lat, lon }) => ({
    id: `stop:${id}`,
    kind: 'stop',
    category: STOP_CATEGORIES[kind],
    name,
    locality: findLocality({ lat, lon }),
    lat,
    lon,
    stopId: id,
    aliases: [],
    anchors: [{ lat, lon, houseNumber: null }],
  }));
}

function isSettlement({ category }: OsmLandmark): boolean {
  return category === 'town' || category === 'neighbourhood';
}

function listLandmarkRecords(
  { stops, osmData }: PlaceSources,
  findLocality: LocalityFinder,
): PlaceRecord[] {
  const trainStops = stops.filter(({ kind }) => kind === 'train');
  const isListedAsStop = (landmark: OsmLandmark): boolean =>
    landmark.category === 'trainStation' &&
    trainStops.some(stop => isSameSite(stop, landmark));

  const landmarks = removeNearDuplicates(
    osmData.landmarks.filter(landmark => !isListedAsStop(landmark)),
    landmark => `${isSettlement(landmark)}:${getNameKey(landmark.name)}`,
  );

  return landmarks.map(landmark => ({
    ...landmark,
    kind: 'landmark',
    locality: findLocality(landmark),
    stopId: null,
    anchors: isSettlement(landmark)
      ? []
      : [{ lat: landmark.lat, lon: landmark.lon, houseNumber: null }],
  }));
}

function isTownCenter(
  landmark: PlaceRecord,
  municipality: Municipality,
): boolean {
  return (
    landmark.category === 'town' &&
    landmark.locality === municipality.name &&
    getNameKey(landmark.name) === getNameKey(municipality.name)
  );
}

/** The middle of the polygon is the last resort, because a municipality includes its part of the lake. */
function locateMunicipality(
  municipality: Municipality,
  landmarks: PlaceRecord[],
  streets: PlaceRecord[],
): Coordinate {
  const town = landmarks.find(landmark => isTownCenter(landmark, municipality));
  if (town) {
    return { lat: town.lat, lon: town.lon };
  }

  const anchors = streets
    .filter(({ locality }) => locality === municipality.name)
    .flatMap(street => street.anchors);
  if (anchors.length > 0) {
    return findCentralCoordinate(anchors);
  }

  const [minLon, minLat, maxLon, maxLat] = bbox(municipality.geometry);
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

/** Places beyond the streets of the dataset. Having no anchor, they are found only by name. */
export function listDistantRecords(
  stops: GeocodingStop[],
  towns: OsmLandmark[],
): PlaceRecord[] {
  return [
    ...towns.map((town): PlaceRecord => ({
      ...town,
      kind: 'landmark',
      locality: null,
      stopId: null,
      anchors: [],
    })),
    ...listStopRecords(stops, () => null).map(stop => ({
      ...stop,
      anchors: [],
    })),
  ];
}

export function listPlaceRecords(sources: PlaceSources): PlaceRecord[] {
  const { municipalities } = sources.territoryData;
  const findLocality = createLocalityFinder(sources);
  const landmarks = listLandmarkRecords(sources, findLocality);
  const streets = listStreetRecords(sources.osmData, findLocality);

  const municipalityRecords = municipalities.map(
    (municipality): PlaceRecord => ({
      id: `municipality:${municipality.name}`,
      kind: 'municipality',
      category: 'town',
      name: municipality.name,
      locality: null,
      ...locateMunicipality(municipality, landmarks, streets),
      stopId: null,
      aliases: [],
      anchors: [],
    }),
  );

  return [
    ...removeNearDuplicates(municipalityRecords, ({ id }) => id),
    ...listStopRecords(sources.stops, findLocality),
    ...landmarks.filter(
      landmark =>
        !municipalities.some(municipality =>
          isTownCenter(landmark, municipality),
        ),
    ),
    ...streets,
  ];
}
