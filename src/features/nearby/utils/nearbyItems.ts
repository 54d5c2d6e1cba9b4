import type { Schemas } from '../../../api/types';
import { getDistanceMeters } from '../../../utils/geometry';
import type { DepartureBoard } from '../../stops';
import { getStopType, type NearbyType } from './nearbyTypes';
import type { AreaSnapshot, SearchArea } from './searchArea';

const MAX_LISTED_RACK_COUNT = 2;
const FACILITY_TYPES: NearbyType[] = ['rack', 'box', 'outlet'];

export type NearbyPoint = Schemas['Stop'] | Schemas['Poi'];

export type NearbyItem = {
  key: string;
  type: NearbyType;
  distanceMeters: number;
} & (
  | { point: Schemas['Stop']; board: DepartureBoard }
  | { point: Schemas['Poi']; board: null }
);

interface NearbySnapshots {
  stops: AreaSnapshot<Schemas['NearbyStopList']> | undefined;
  pois: AreaSnapshot<Schemas['PoiList']> | undefined;
}

/** The nearest first. Distances are measured again, because a snapshot can have another centre. */
export function listNearbyItems(
  { stops, pois }: NearbySnapshots,
  area: SearchArea,
  types: NearbyType[],
): NearbyItem[] {
  function locatePoint(
    point: NearbyPoint,
    type: NearbyType,
  ): Omit<NearbyItem, 'point' | 'board'> {
    return {
      key: `${type} ${point.id}`,
      type,
      distanceMeters: getDistanceMeters(area.center, point),
    };
  }

  const stopItems = stops?.data.stops.map(stop => ({
    ...locatePoint(stop, getStopType(stop.kind)),
    point: stop,
    board: {
      stop,
      departures: stop.departures,
      updatedAtMs: stops.updatedAtMs,
    },
  }));
  const poiItems = pois?.data.pois.map(poi => ({
    ...locatePoint(poi, poi.type),
    point: poi,
    board: null,
  }));

  return [...(stopItems ?? []), ...(poiItems ?? [])]
    .filter(
      ({ type, distanceMeters }) =>
        types.includes(type) && distanceMeters <= area.radiusMeters,
    )
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}

/** Keeps only the nearest racks, which would otherwise bury the rest of a town centre's list. */
export function collapseRacks(items: NearbyItem[]): NearbyItem[] {
  const racks = items.filter(({ type }) => type === 'rack');
  const distantRacks = new Set(racks.slice(MAX_LISTED_RACK_COUNT));

  return racks.length === items.length
    ? items
    : items.filter(item => !distantRacks.has(item));
}

/** Moves the nearest stop or vehicle above any facility that is nearer, so that the list opens on a way to travel. */
export function promoteNearestTransport(items: NearbyItem[]): NearbyItem[] {
  const transportItem = items.find(
    ({ type }) => !FACILITY_TYPES.includes(type),
  );

  return transportItem
    ? [transportItem, ...items.filter(item => item !== transportItem)]
    : items;
}
