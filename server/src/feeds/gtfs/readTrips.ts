import { getOrCreate } from '../../utils/collections.js';
import { parseAccessibility } from './readStops.js';
import {
  getRouteMode,
  isSchoolRouteType,
  toModeVariantId,
} from './routeTypes.js';
import type { TableReader } from './tableReader.js';
import type { GtfsFeed, GtfsRoute, GtfsTrip, RouteOptions } from './types.js';

/**
 * The extension trip_route_type marks the coaches that run under a rail route. A line has one
 * mode, so such trips get a copy of their route, which is added to `routes`.
 */
function getTripRoute(
  route: GtfsRoute,
  routeType: number | null,
  routes: GtfsFeed['routes'],
): GtfsRoute {
  if (routeType === null || route.mode === 'carpool') {
    return route;
  }
  const mode = getRouteMode(routeType);
  if (mode === null || mode === route.mode) {
    return route;
  }

  const id = toModeVariantId(route.id, mode);
  return getOrCreate(routes, id, () => ({ ...route, id, routeType, mode }));
}

export async function readTrips(
  reader: TableReader,
  { routes, services }: Pick<GtfsFeed, 'routes' | 'services'>,
  { includeSchoolRoutes }: RouteOptions,
): Promise<Map<string, GtfsTrip>> {
  const trips = new Map<string, GtfsTrip>();

  await reader.readTable(
    'trips.txt',
    ['route_id', 'service_id', 'trip_id'],
    row => {
      const id = row.get('trip_id');
      if (id === '' || trips.has(id)) {
        return 'blank or duplicate trip_id';
      }
      const route = routes.get(row.get('route_id'));
      if (!route) {
        return 'unknown or skipped route_id';
      }
      const service = services.get(row.get('service_id'));
      if (!service) {
        return 'unknown or skipped service_id';
      }
      const routeType = row.getNumber('trip_route_type');
      if (
        routeType !== null &&
        isSchoolRouteType(routeType) &&
        !includeSchoolRoutes
      ) {
        return 'school service (includeSchoolRoutes keeps it)';
      }

      trips.set(id, {
        id,
        lineNumber: row.lineNumber,
        route: getTripRoute(route, routeType, routes),
        service,
        headsign: row.get('trip_headsign'),
        directionId: row.getNumber('direction_id'),
        shapeId: row.get('shape_id'),
        blockId: row.get('block_id'),
        wheelchairAccessible: parseAccessibility(
          row.getNumber('wheelchair_accessible'),
        ),
        safeDurationFactor: row.getNumber('safe_duration_factor'),
        safeDurationOffset: row.getNumber('safe_duration_offset'),
        frequencies: [],
      });
      return undefined;
    },
  );

  return trips;
}
