import { writeArrayBuffer } from 'geotiff';
import { getDistance, type Point, toCoordinate } from '../geometry/point.js';

const LAKE_ELEVATION_METERS = 232;
const NORTH_WEST: Point = [-16_000, 33_000];
const CELL_METERS = 125;
const COLUMN_COUNT = 240;
const ROW_COUNT = 384;

/** East of the town, the ground rises steadily towards the Revard. */
const EAST_SLOPE = { startX: 900, slope: 0.055 };
const HILLS: { summit: Point; heightMeters: number; radiusMeters: number }[] = [
  // The Mont du Chat, whose village streets are too steep for a wheelchair.
  { summit: [-6200, 4300], heightMeters: 260, radiusMeters: 2600 },
  // The Chambotte.
  { summit: [-1500, 11_500], heightMeters: 120, radiusMeters: 2800 },
];

function getElevation(point: Point): number {
  let elevation =
    LAKE_ELEVATION_METERS +
    Math.max(0, point[0] - EAST_SLOPE.startX) * EAST_SLOPE.slope;
  for (const { summit, heightMeters, radiusMeters } of HILLS) {
    const ratio = Math.min(1, getDistance(point, summit) / radiusMeters);
    elevation += (heightMeters * (1 + Math.cos(Math.PI * ratio))) / 2;
  }
  return elevation;
}

/** A GeoTIFF in WGS 84. The town and the lake's south shore are level. */
export function buildElevationFile(): Uint8Array {
  const [west, north] = NORTH_WEST;
  const elevations = Float32Array.from(
    { length: COLUMN_COUNT * ROW_COUNT },
    (_, index) =>
      getElevation([
        west + ((index % COLUMN_COUNT) + 0.5) * CELL_METERS,
        north - (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_METERS,
      ]),
  );
  const northWest = toCoordinate(NORTH_WEST);
  const southEast = toCoordinate([
    west + COLUMN_COUNT * CELL_METERS,
    north - ROW_COUNT * CELL_METERS,
  ]);

  return new Uint8Array(
    writeArrayBuffer(elevations, {
      width: COLUMN_COUNT,
      height: ROW_COUNT,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelTiepoint: [0, 0, 0, northWest.lon, northWest.lat, 0],
      ModelPixelScale: [
        (southEast.lon - northWest.lon) / COLUMN_COUNT,
        (northWest.lat - southEast.lat) / ROW_COUNT,
        0,
      ],
    }),
  );
}
