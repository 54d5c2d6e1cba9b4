import { IANAZone } from 'luxon';
import { InputError } from '../../InputError.js';
import { getRouteMode, isSchoolRouteType } from './routeTypes.js';
import type { TableReader } from './tableReader.js';
import type { GtfsAgency, GtfsRoute, RouteOptions } from './types.js';

/** The reference requires one agency_timezone for all agencies, so the first one is used. */
export async function readAgencies(
  reader: TableReader,
): Promise<{ agencies: GtfsAgency[]; timeZone: string }> {
  const agencies: GtfsAgency[] = [];
  let timeZone = '';

  await reader.readTable(
    'agency.txt',
    ['agency_name', 'agency_timezone'],
    row => {
      timeZone ||= row.get('agency_timezone');
      agencies.push({
        id: row.get('agency_id'),
        name: row.get('agency_name'),
        url: row.get('agency_url') || null,
        phone: row.get('agency_phone') || null,
      });
      return undefined;
    },
  );

  if (!IANAZone.isValidZone(timeZone)) {
    throw new InputError(
      `agency.txt: agency_timezone must be an IANA time zone, got "${timeZone}"`,
    );
  }
  return { agencies, timeZone };
}

export async function readRoutes(
  reader: TableReader,
  agencies: GtfsAgency[],
  options: RouteOptions,
): Promise<Map<string, GtfsRoute>> {
  const routes = new Map<string, GtfsRoute>();

  await reader.readTable('routes.txt', ['route_id', 'route_type'], row => {
    const id = row.get('route_id');
    if (id === '' || routes.has(id)) {
      return 'blank or duplicate route_id';
    }
    const routeType = row.getNumber('route_type');
    if (routeType === null) {
      return 'invalid route_type';
    }
    if (isSchoolRouteType(routeType) && !options.includeSchoolRoutes) {
      return 'school service (includeSchoolRoutes keeps it)';
    }
    const mode = options.mode ?? getRouteMode(routeType);
    if (!mode) {
      return 'unsupported route_type';
    }
    const agency = agencies.find(
      candidate =>
        agencies.length === 1 || candidate.id === row.get('agency_id'),
    );
    if (!agency) {
      return 'unknown agency_id';
    }

    routes.set(id, {
      id,
      agency,
      shortName: row.get('route_short_name'),
      longName: row.get('route_long_name'),
      routeType,
      mode,
      color: row.get('route_color'),
      textColor: row.get('route_text_color'),
      url: row.get('route_url') || null,
    });
    return undefined;
  });

  return routes;
}
