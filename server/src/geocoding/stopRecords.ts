import { isMetroRouteType, isTramRouteType } from '../feeds/gtfs/routeTypes.js';
import type { PlaceCategory } from '../model/place.js';
import type { RailCategory } from '../model/transit.js';
import type {
  StopGroup,
  Timetable,
  TransitRoute,
} from '../routing/transit/timetable/types.js';
import type { GeocodingStop, LocalityFinder, PlaceRecord } from './types.js';

/** For a group of the kind `train`: its heaviest type of rail service decides. */
export function getRailCategory(
  { routeIndexes }: StopGroup,
  routes: TransitRoute[],
): RailCategory {
  const routeTypes = routeIndexes
    .map(routeIndex => routes[routeIndex])
    .filter(({ line }) => line.mode === 'train')
    .map(({ routeType }) => routeType)
    .filter(routeType => !isTramRouteType(routeType));
  if (routeTypes.length === 0) {
    return 'tramStop';
  }
  return routeTypes.every(isMetroRouteType) ? 'metroStation' : 'trainStation';
}

function getStopCategory(
  group: StopGroup,
  routes: TransitRoute[],
): PlaceCategory {
  if (group.kind === 'train') {
    return getRailCategory(group, routes);
  }
  return group.kind === 'bus' ? 'busStop' : 'carpoolStop';
}

export function listGeocodingStops({
  stopGroups,
  routes,
}: Pick<Timetable, 'stopGroups' | 'routes'>): GeocodingStop[] {
  return stopGroups.map(group => ({
    ...group,
    category: getStopCategory(group, routes),
  }));
}

/** A stop outside the service area has no locality and no anchor. */
export function listStopRecords(
  stops: GeocodingStop[],
  findLocality: LocalityFinder,
): PlaceRecord[] {
  return stops.map(({ id, name, category, lat, lon, isInServiceArea }) => ({
    id: `stop:${id}`,
    kind: 'stop',
    category,
    name,
    address: null,
    locality: isInServiceArea ? findLocality({ lat, lon }) : null,
    lat,
    lon,
    stopId: id,
    aliases: [],
    types: [],
    anchors: isInServiceArea ? [{ lat, lon, houseNumber: null }] : [],
  }));
}
