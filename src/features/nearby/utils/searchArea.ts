import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';

export const DEFAULT_RADIUS_METERS = 500;
const MAX_RADIUS_METERS = 2000;
/** A covered radius is rounded to this, so that the drift of a position does not count as missing results. */
const COVERED_RADIUS_STEP_METERS = 100;

export type AreaParameters = Coordinate & { radiusMeters: number };

export interface SearchArea {
  center: Coordinate;
  radiusMeters: number;
}

/** A response for `area`, as it was at `updatedAtMs`. */
export interface AreaSnapshot<Data> {
  area: SearchArea;
  data: Data;
  updatedAtMs: number;
  /** When all of `data` was last requested, as opposed to its changing part. */
  listedAtMs?: number;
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
    .filter(({ area }) => getCoveredRadiusMeters(area, coordinate) > 0)
    .sort(
      (a, b) =>
        b.updatedAtMs - a.updatedAtMs ||
        b.area.radiusMeters - a.area.radiusMeters,
    )
    .at(0);
}

/** The most recent of the snapshots that cover all of `area`. */
export function findCoveringSnapshot<Data>(
  snapshots: AreaSnapshot<Data>[],
  area: SearchArea,
): AreaSnapshot<Data> | undefined {
  return findLatestSnapshot(
    snapshots.filter(
      snapshot =>
        getCoveredRadiusMeters(snapshot.area, area.center) >= area.radiusMeters,
    ),
    area.center,
  );
}

/** How far from the centre of `area` all of `snapshots` are complete. Null when they cover `area`. */
export function getPartialRadiusMeters(
  snapshots: AreaSnapshot<unknown>[],
  { center, radiusMeters }: SearchArea,
): number | null {
  const coveredRadiusMeters = Math.min(
    ...snapshots.map(({ area }) => getCoveredRadiusMeters(area, center)),
  );

  return coveredRadiusMeters < radiusMeters ? coveredRadiusMeters : null;
}

/** The radius of the largest circle around `coordinate` that lies in `area`. */
function getCoveredRadiusMeters(
  { center, radiusMeters }: SearchArea,
  coordinate: Coordinate,
): number {
  const marginMeters = radiusMeters - getDistanceMeters(center, coordinate);

  return (
    Math.round(marginMeters / COVERED_RADIUS_STEP_METERS) *
    COVERED_RADIUS_STEP_METERS
  );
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
