import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import type { Bounds, Municipality } from '../../feeds/boundary/types.js';
import {
  type Coordinate,
  getDistanceMeters,
} from '../../geometry/coordinate.js';
import {
  createProjection,
  findNearestSegmentPoint,
  projectCoordinate,
  unprojectPoint,
} from '../../geometry/planar.js';

const SERVICE_MARGIN_METERS = 5000;
// Keeps a coordinate at exactly SERVICE_MARGIN_METERS inside despite floating-point error.
const TOLERANCE_METERS = 0.001;
// Bounding boxes only preselect, so they are padded beyond any projection error.
const BOX_MARGIN_METERS = SERVICE_MARGIN_METERS * 1.02;
const VALUES_PER_SEGMENT = 4;

export interface TerritoryData {
  /** Each geometry has a `bbox`, which the point-in-polygon test checks first. */
  municipalities: Municipality[];
  bounds: Bounds;
  /** Contains every coordinate of the service area. */
  serviceAreaBounds: Bounds;
  center: Coordinate;
  /** Start lon, start lat, end lon and end lat of every boundary segment. */
  segments: Float64Array;
  /** A Flatbush of `segments`. */
  segmentTreeBytes: Uint8Array;
}

export interface Territory {
  /** True in a municipality or at most 5 km from one. */
  isInServiceArea(coordinate: Coordinate): boolean;
  findMunicipalityName(coordinate: Coordinate): string | null;
}

function getMarginBounds(southWest: Coordinate, northEast: Coordinate): Bounds {
  const shiftDiagonally = (corner: Coordinate, meters: number): Coordinate =>
    unprojectPoint(createProjection(corner), { x: meters, y: meters });
  const min = shiftDiagonally(southWest, -BOX_MARGIN_METERS);
  const max = shiftDiagonally(northEast, BOX_MARGIN_METERS);

  return { minLat: min.lat, minLon: min.lon, maxLat: max.lat, maxLon: max.lon };
}

function listSegments(municipalities: Municipality[]): number[][] {
  return municipalities
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .flatMap(ring =>
      ring.slice(1).map(([endLon, endLat], index) => {
        const [startLon, startLat] = ring[index];
        return [startLon, startLat, endLon, endLat];
      }),
    );
}

function buildSegmentTree(segments: number[][]): Flatbush {
  const tree = new Flatbush(segments.length);
  for (const [startLon, startLat, endLon, endLat] of segments) {
    tree.add(
      Math.min(startLon, endLon),
      Math.min(startLat, endLat),
      Math.max(startLon, endLon),
      Math.max(startLat, endLat),
    );
  }
  tree.finish();
  return tree;
}

export function buildTerritoryData(
  municipalities: Municipality[],
): TerritoryData {
  const segments = listSegments(municipalities);
  const tree = buildSegmentTree(segments);
  const { minX: minLon, minY: minLat, maxX: maxLon, maxY: maxLat } = tree;

  return {
    municipalities: municipalities.map(({ name, geometry }) => ({
      name,
      geometry: { ...geometry, bbox: bbox(geometry) },
    })),
    bounds: { minLat, minLon, maxLat, maxLon },
    serviceAreaBounds: getMarginBounds(
      { lat: minLat, lon: minLon },
      { lat: maxLat, lon: maxLon },
    ),
    center: { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 },
    segments: Float64Array.from(segments.flat()),
    segmentTreeBytes: new Uint8Array(tree.data),
  };
}

function getSegmentDistanceMeters(
  { segments }: TerritoryData,
  segmentIndex: number,
  coordinate: Coordinate,
): number {
  const offset = segmentIndex * VALUES_PER_SEGMENT;
  const start = { lat: segments[offset + 1], lon: segments[offset] };
  const end = { lat: segments[offset + 3], lon: segments[offset + 2] };

  const projection = createProjection(coordinate);
  const nearestPoint = findNearestSegmentPoint(
    { x: 0, y: 0 },
    projectCoordinate(projection, start),
    projectCoordinate(projection, end),
  );
  return getDistanceMeters(
    coordinate,
    unprojectPoint(projection, nearestPoint),
  );
}

export function createTerritory(data: TerritoryData): Territory {
  const segmentTree = Flatbush.from(data.segmentTreeBytes.buffer);

  function findMunicipalityName({ lat, lon }: Coordinate): string | null {
    const position = [lon, lat];
    const municipality = data.municipalities.find(({ geometry }) =>
      booleanPointInPolygon(position, geometry),
    );
    return municipality?.name ?? null;
  }

  function isNearBoundary(coordinate: Coordinate): boolean {
    const box = getMarginBounds(coordinate, coordinate);
    return segmentTree.collides(
      box.minLon,
      box.minLat,
      box.maxLon,
      box.maxLat,
      segmentIndex =>
        getSegmentDistanceMeters(data, segmentIndex, coordinate) <=
        SERVICE_MARGIN_METERS + TOLERANCE_METERS,
    );
  }

  return {
    findMunicipalityName,
    isInServiceArea: coordinate =>
      findMunicipalityName(coordinate) !== null || isNearBoundary(coordinate),
  };
}
