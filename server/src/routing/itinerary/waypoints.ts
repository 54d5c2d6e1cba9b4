import type { FlexStop } from '../../feeds/gtfs-flex/types.js';
import type { Coordinate } from '../../geometry/coordinate.js';
import type { LegEndpoint } from '../../model/leg.js';
import type { PoiType } from '../../model/poi.js';

/** Where one leg ends and the next starts. */
export interface Waypoint extends Omit<LegEndpoint, 'isPlatformChanged'> {
  name: string;
}

export function createCoordinateWaypoint({ lat, lon }: Coordinate): Waypoint {
  return {
    name: '',
    lat,
    lon,
    stopId: null,
    platformCode: null,
    wheelchairBoarding: null,
    poiId: null,
    poiType: null,
  };
}

export function createStopWaypoint(stop: FlexStop): Waypoint {
  return {
    ...createCoordinateWaypoint(stop),
    name: stop.name,
    stopId: stop.id,
    platformCode: stop.platformCode,
    wheelchairBoarding: stop.wheelchairBoarding,
  };
}

export function createPoiWaypoint(
  poi: Coordinate & { id: string; name: string | null },
  poiType: PoiType,
): Waypoint {
  return {
    ...createCoordinateWaypoint(poi),
    name: poi.name ?? '',
    poiId: poi.id,
    poiType,
  };
}

/** Whether `waypoint` is the origin or the destination. */
export function isTripEnd({ stopId, poiId }: Waypoint): boolean {
  return stopId === null && poiId === null;
}
