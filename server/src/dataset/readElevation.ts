import type { Bounds } from '../feeds/boundary/types.js';
import { getRasterElevation } from '../feeds/elevation/elevationRaster.js';
import { readElevationFile } from '../feeds/elevation/readElevationFile.js';
import type { Coordinate } from '../geometry/coordinate.js';
import { InputError } from '../InputError.js';
import { readSource } from '../region/localSources.js';
import type { ElevationModel } from '../routing/street/types.js';

const MIN_COVERAGE = 0.95;

/** @param streetPoints One point of each street in the municipalities, which the raster must cover. */
export function readElevation(
  elevationSource: string,
  bounds: Bounds,
  streetPoints: Coordinate[],
): Promise<ElevationModel> {
  return readSource(elevationSource, async path => {
    const raster = await readElevationFile(path, bounds);
    const getElevation: ElevationModel = coordinate =>
      getRasterElevation(raster, coordinate);

    const coveredCount = streetPoints.filter(
      point => !Number.isNaN(getElevation(point)),
    ).length;
    if (coveredCount < MIN_COVERAGE * streetPoints.length) {
      throw new InputError(
        `${path}: the raster has elevations for ${coveredCount} of the municipalities' ${streetPoints.length} streets, and must cover ${MIN_COVERAGE * 100} %`,
      );
    }
    return getElevation;
  });
}
