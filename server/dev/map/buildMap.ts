import { bbox } from '@turf/bbox';
import type { FeatureCollection } from 'geojson';
import {
  getDistanceMeters,
  type Coordinate,
} from '../../src/geometry/coordinate.js';
import { readSource } from '../../src/region/localSources.js';
import { readMapFeatures, type MapFeature } from './readMapFeatures.js';

/** Buildings are most of a city's features; the limit keeps the GeoJSON small enough for a browser. */
const MAX_BUILDING_COUNT = 15_000;

function getCorner(feature: MapFeature): Coordinate {
  const [lon, lat] = bbox(feature);
  return { lat, lon };
}

function computeMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];
}

function selectCentralBuildings(buildings: MapFeature[]): MapFeature[] {
  const corners = buildings.map(getCorner);
  const centre = {
    lat: computeMedian(corners.map(corner => corner.lat)),
    lon: computeMedian(corners.map(corner => corner.lon)),
  };

  return buildings
    .map((building, index) => ({
      building,
      distanceMeters: getDistanceMeters(centre, corners[index]),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_BUILDING_COUNT)
    .map(({ building }) => building);
}

/** The base map that the preview draws, from a region's `osmSource`. */
export async function buildMap(osmSource: string): Promise<FeatureCollection> {
  const features = await readSource(osmSource, readMapFeatures);
  const buildings = features.filter(
    ({ properties }) => properties.kind === 'building',
  );
  const otherFeatures = features.filter(
    ({ properties }) => properties.kind !== 'building',
  );

  const map: FeatureCollection = {
    type: 'FeatureCollection',
    features: [...otherFeatures, ...selectCentralBuildings(buildings)],
  };
  return { ...map, bbox: bbox(map) };
}
