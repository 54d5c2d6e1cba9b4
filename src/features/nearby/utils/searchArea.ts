import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';

export const DEFAULT_RADIUS_METERS = 500;
const MAX_RADIUS_METERS = 2000;

export interface SearchArea {
  center: Coordinate;
  radiusMeters: number;
}

/** A response for `area`, as it was at `updatedAtMs`. */
export interface AreaSnapshot<Data> {
  area: SearchArea;
  data: Data;
  updatedAtMs: number;
}

/** 500 m widens to 1 km, then to 2 km. Null at the widest. */
export function getWiderRadius(radiusMeters: number): number | null {
  return radiusMeters < MAX_RADIUS_METERS ? radiusMeters * 2 : null;
}

/** Rounds the centre to about 10 m, so that the jitter of a position does not start a new query. */
export function roundArea({ center, radiusMeters }: SearchArea): SearchArea {
  return {
    center: {
      lat: Number(center.lat.toFixed(4)),
      lon: Number(center.lon.toFixed(4)),
    },
    radiusMeters,
  };
}

export function isWithinArea(
  { center, radiusMeters }: SearchArea,
  coordinate: Coordinate,
): boolean {
  return getDistanceMeters(center, coordinate) <= radiusMeters;
}

/** The most recent of the snapshots whose area contains `coordinate`. */
export function findLatestSnapshot<Data>(
  snapshots: AreaSnapshot<Data>[],
  coordinate: Coordinate,
): AreaSnapshot<Data> | undefined {
  return snapshots
    .filter(({ area }) => isWithinArea(area, coordinate))
    .sort(
      (a, b) =>
        b.updatedAtMs - a.updatedAtMs ||
        b.area.radiusMeters - a.area.radiusMeters,
    )
    .at(0);
}

/** Null without an area, or beyond the widest radius. */
export function getWalkableDistanceMeters(
  area: SearchArea | null,
  destination: Coordinate,
): number | null {
  const distanceMeters = area
    ? getDistanceMeters(area.center, destination)
    : Infinity;

  return distanceMeters <= MAX_RADIUS_METERS ? distanceMeters : null;
}
