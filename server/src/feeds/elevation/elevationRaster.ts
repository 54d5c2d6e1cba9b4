import type { Coordinate } from '../../geometry/coordinate.js';

export interface ElevationRaster {
  /** The center of the north-west cell. */
  origin: Coordinate;
  /** The size of a cell, in degrees. */
  latStep: number;
  lonStep: number;
  columnCount: number;
  rowCount: number;
  /** In meters, row by row from the north. NaN for a void. */
  elevations: Float32Array;
}

/** Interpolates between the four nearest cells, less the voids. NaN when none has a value. */
export function getRasterElevation(
  raster: ElevationRaster,
  { lat, lon }: Coordinate,
): number {
  const { origin, columnCount, rowCount, elevations } = raster;
  const x = (lon - origin.lon) / raster.lonStep;
  const y = (origin.lat - lat) / raster.latStep;
  let weightedSum = 0;
  let totalWeight = 0;

  for (const row of [Math.floor(y), Math.floor(y) + 1]) {
    for (const column of [Math.floor(x), Math.floor(x) + 1]) {
      const isInside =
        row >= 0 && row < rowCount && column >= 0 && column < columnCount;
      const elevation = isInside ? elevations[row * columnCount + column] : NaN;
      if (!Number.isNaN(elevation)) {
        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        weightedSum += weight * elevation;
        totalWeight += weight;
      }
    }
  }
  return weightedSum / totalWeight;
}
