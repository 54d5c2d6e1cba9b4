import { bbox } from '@turf/bbox';
import type { Municipality } from '../feeds/boundary/types.js';
import type { OsmData, OsmLandmark } from '../feeds/osm/types.js';
import { type Coordinate, getDistanceMeters } from '../geometry/coordinate.js';
import {
  createTerritory,
  type TerritoryData,
} from '../routing/territory/territory.js';
import { groupBy } from '../utils/collections.js';
import { isSameSite, removeNearDuplicates } from './deduplicate.js';
import { listStopRecords } from './stopRecords.js';
import { findCentralCoordinate, listStreetRecords } from './streetRecords.js';
import type { GeocodingStop, LocalityFinder, PlaceRecord } from './types.js';
import { getNameKey } from './words.js';

const MAX_TOWN_DISTANCE_METERS = 5000;

export interface PlaceSources {
  /** One for each group of platforms. */
  stops: GeocodingStop[];
  osmData: Pick<OsmData, 'ways' | 'addresses' | 'landmarks' | 'distantTowns'>;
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

function isSettlement({ category }: OsmLandmark): boolean {
  return category === 'town' || category === 'neighbourhood';
}

/** A building or car park often repeats the name of what it serves. */
function isGeneric({ category }: OsmLandmark): boolean {
  return category === 'other' || category === 'parking';
}

/** Two shops of a chain can be neighbours, and a post office can bear its station's name. */
function isDistinctLandmark(kept: OsmLandmark, other: OsmLandmark): boolean {
  if (isSettlement(kept) || isGeneric(other)) {
    return false;
  }
  return (
    kept.category !== other.category ||
    (kept.address !== null &&
      other.address !== null &&
      kept.address !== other.address)
  );
}

function listLandmarkRecords(
  landmarks: OsmLandmark[],
  findLocality: LocalityFinder,
): PlaceRecord[] {
  const distinctLandmarks = removeNearDuplicates(
    landmarks.toSorted((a, b) => Number(isGeneric(a)) - Number(isGeneric(b))),
    landmark => `${isSettlement(landmark)}:${getNameKey(landmark.name)}`,
    isDistinctLandmark,
  );

  return distinctLandmarks.map(landmark => ({
    ...landmark,
    kind: 'landmark',
    locality: findLocality(landmark),
    stopId: null,
    anchors: isSettlement(landmark)
      ? []
      : [{ lat: landmark.lat, lon: landmark.lon, houseNumber: null }],
  }));
}

/** A station of the map gives its names to the stop that stands for it, and is not listed itself. */
function mergeStations(
  stops: PlaceRecord[],
  landmarks: PlaceRecord[],
): PlaceRecord[] {
  const stopsByCategory = groupBy(stops, ({ category }) => category);
  const otherLandmarks: PlaceRecord[] = [];

  for (const landmark of landmarks) {
    const stop = stopsByCategory
      .get(landmark.category)
      ?.find(candidate => isSameSite(candidate, landmark));
    if (stop) {
      stop.aliases.push(landmark.name, ...landmark.aliases);
    } else {
      otherLandmarks.push(landmark);
    }
  }
  return [...stops, ...otherLandmarks];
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

export function listPlaceRecords(sources: PlaceSources): PlaceRecord[] {
  const { municipalities } = sources.territoryData;
  const findLocality = createLocalityFinder(sources);
  const landmarks = listLandmarkRecords(
    sources.osmData.landmarks,
    findLocality,
  );
  const streets = listStreetRecords(sources.osmData, findLocality);

  const municipalityRecords = municipalities.map(
    (municipality): PlaceRecord => ({
      id: `municipality:${municipality.name}`,
      kind: 'municipality',
      category: 'town',
      name: municipality.name,
      address: null,
      locality: null,
      ...locateMunicipality(municipality, landmarks, streets),
      stopId: null,
      aliases:
        landmarks.find(landmark => isTownCenter(landmark, municipality))
          ?.aliases ?? [],
      types: [],
      anchors: [],
    }),
  );

  return [
    ...removeNearDuplicates(municipalityRecords, ({ id }) => id),
    ...mergeStations(
      listStopRecords(sources.stops, findLocality),
      landmarks.filter(
        landmark =>
          !municipalities.some(municipality =>
            isTownCenter(landmark, municipality),
          ),
      ),
    ),
    ...streets,
    ...listLandmarkRecords(sources.osmData.distantTowns, () => null),
  ];
}
