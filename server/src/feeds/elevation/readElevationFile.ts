import { fromFile, type GeoTIFFImage } from 'geotiff';
import { getErrorMessage, InputError } from '../../InputError.js';
import type { Bounds } from '../boundary/types.js';
import type { ElevationRaster } from './elevationRaster.js';

/** WGS 84 in 2D and 3D, then ETRS89, RGF93, SIRGAS 2000 and NAD83, which are within 2 m of it. */
const SUPPORTED_EPSG_CODES = [4326, 4979, 4258, 4171, 4674, 4269];
const PIXEL_IS_POINT = 2;
const MAX_CELL_COUNT = 100_000_000;
/** Many files mark a void with a value such as -32768 and do not declare it. */
const MIN_ELEVATION_METERS = -500;
const MAX_ELEVATION_METERS = 9000;

function assertSupportedProjection(image: GeoTIFFImage): void {
  const geoKeys = image.getGeoKeys();
  const epsgCode =
    geoKeys?.ProjectedCSTypeGeoKey ?? geoKeys?.GeographicTypeGeoKey;
  if (epsgCode === undefined) {
    throw new Error('the raster declares no coordinate system');
  }

  const remedy = 'convert it with "gdalwarp -t_srs EPSG:4326"';
  if (!SUPPORTED_EPSG_CODES.includes(epsgCode)) {
    throw new Error(
      `the projection EPSG:${epsgCode} is not supported; ${remedy}`,
    );
  }
  const matrix = image.fileDirectory.getValue('ModelTransformation');
  if (matrix && (matrix[1] !== 0 || matrix[4] !== 0 || matrix[5] > 0)) {
    throw new Error(`the raster is rotated or flipped; ${remedy}`);
  }
}

async function readWindow(
  image: GeoTIFFImage,
  bounds: Bounds,
): Promise<ElevationRaster> {
  const [west, south, east, north] = image.getBoundingBox();
  const lonStep = (east - west) / image.getWidth();
  const latStep = (north - south) / image.getHeight();
  const left = Math.max(0, Math.floor((bounds.minLon - west) / lonStep));
  const top = Math.max(0, Math.floor((north - bounds.maxLat) / latStep));
  const right = Math.min(
    image.getWidth(),
    Math.ceil((bounds.maxLon - west) / lonStep),
  );
  const bottom = Math.min(
    image.getHeight(),
    Math.ceil((north - bounds.minLat) / latStep),
  );

  if (left >= right || top >= bottom) {
    throw new Error(
      `the raster misses the service area: it covers latitudes ${south.toFixed(3)} to ${north.toFixed(3)} and longitudes ${west.toFixed(3)} to ${east.toFixed(3)}`,
    );
  }
  const cellCount = (right - left) * (bottom - top);
  if (cellCount > MAX_CELL_COUNT) {
    throw new Error(
      `the raster has ${cellCount} cells in the service area, and the limit is ${MAX_CELL_COUNT}; resample it to larger cells`,
    );
  }

  const values = await image.readRasters({
    window: [left, top, right, bottom],
    samples: [0],
    interleave: true,
  });
  const noDataValue = image.getGDALNoData();
  const centerOffset =
    image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;

  return {
    origin: {
      lat: north - (top + centerOffset) * latStep,
      lon: west + (left + centerOffset) * lonStep,
    },
    latStep,
    lonStep,
    columnCount: right - left,
    rowCount: bottom - top,
    elevations: new Float32Array(values).map(value =>
      value === noDataValue ||
      value < MIN_ELEVATION_METERS ||
      value > MAX_ELEVATION_METERS
        ? NaN
        : value,
    ),
  };
}

/** Reads the part of a GeoTIFF's first band that lies within `bounds`. */
export async function readElevationFile(
  filePath: string,
  bounds: Bounds,
): Promise<ElevationRaster> {
  const file = await fromFile(filePath).catch((error: unknown) => {
    throw new InputError(
      `${filePath}: not a GeoTIFF file (${getErrorMessage(error)})`,
    );
  });

  try {
    const image = await file.getImage();
    assertSupportedProjection(image);
    return await readWindow(image, bounds);
  } catch (error) {
    throw new InputError(`${filePath}: ${getErrorMessage(error)}`);
  } finally {
    await file.close();
  }
}
