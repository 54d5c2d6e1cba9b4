import type { Schemas } from '../../../api/types';
import { getDistanceMeters } from '../../../utils/geometry';
import {
  createNearbyBoard,
  readStoredBoard,
  type DepartureBoard,
  type NearbyStopList,
} from '../../stops';
import { getStopType, type NearbyType } from './nearbyTypes';
import type { AreaSnapshot, SearchArea } from './searchArea';

const MAX_LISTED_RACK_COUNT = 2;
const FACILITY_TYPES: NearbyType[] = ['rack', 'box', 'outlet'];

export type NearbyPoint = Schemas['Stop'] | Schemas['Poi'];

interface LocatedItem {
  key: string;
  type: NearbyType;
  distanceMeters: number;
}

export interface StopItem extends LocatedItem {
  point: Schemas['Stop'];
  board: DepartureBoard;
  /** `board` has only the stop's first departure. */
  isTruncated: boolean;
}

export interface PoiItem extends LocatedItem {
  point: Schemas['Poi'];
  /** Every car at the station of `point`, itself included. Empty for another type. */
  cars: Schemas['Poi'][];
  board: null;
}

export type NearbyItem = StopItem | PoiItem;

interface NearbySnapshots {
  stops: AreaSnapshot<NearbyStopList> | undefined;
  /** Listed when there are no `stops`. */
  storedStops?: AreaSnapshot<DepartureBoard[]>;
  pois: AreaSnapshot<Schemas['PoiList']> | undefined;
}

/** The nearest first. Distances are measured again, because a snapshot can have another centre. */
export function listNearbyItems(
  { stops, storedStops, pois }: NearbySnapshots,
  area: SearchArea,
  types: NearbyType[],
): NearbyItem[] {
  const boards =
    stops?.data.stops.map(stop => createNearbyBoard(stop, stops.updatedAtMs)) ??
    storedStops?.data;
  const stopItems = boards?.map((board, index) => ({
    key: `stop ${board.stop.id}`,
    type: getStopType(board.stop.kind),
    distanceMeters: getDistanceMeters(area.center, board.stop),
    point: board.stop,
    board,
    isTruncated: stops?.data.stops[index].isTruncated ?? false,
  }));
  const poiItems = groupPois(pois?.data.pois ?? []).map(([key, group]) => {
    const [point] = group;

    return {
      key,
      type: point.type,
      distanceMeters: getDistanceMeters(area.center, point),
      point,
      cars: point.type === 'sharedCar' ? group : [],
      board: null,
    };
  });

  return [...(stopItems ?? []), ...poiItems]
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

/** Stops and vehicles, then facilities, each in the order of `items`. */
export function rankTransportFirst(items: NearbyItem[]): NearbyItem[] {
  return [
    ...items.filter(({ type }) => !FACILITY_TYPES.includes(type)),
    ...items.filter(({ type }) => FACILITY_TYPES.includes(type)),
  ];
}

/** The listed `board`, extended by whatever else is stored about its stop. */
export function readMergedBoard(board: DepartureBoard): DepartureBoard {
  return readStoredBoard(board.stop.id) ?? board;
}

/** The cars of one station form a group. Any other point is alone in its own. */
function groupPois(pois: Schemas['Poi'][]): [string, Schemas['Poi'][]][] {
  const groupsByKey = new Map<string, Schemas['Poi'][]>();

  for (const poi of pois) {
    const key = getGroupKey(poi);
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), poi]);
  }
  return [...groupsByKey];
}

function getGroupKey({
  type,
  id,
  lat,
  lon,
  operator,
  returnStationName,
}: Schemas['Poi']): string {
  return type === 'sharedCar'
    ? `${type} ${operator?.name} ${returnStationName ?? `${lat},${lon}`}`
    : `${type} ${id}`;
}
