import {
  ACCESSIBLE_LINE_IDS,
  INACCESSIBLE_STOP_NAMES,
} from '../description/lines.js';
import {
  movePoint,
  RIGHT_ANGLE,
  toCoordinate,
  type Point,
} from '../geometry/point.js';
import { createSlug } from '../slug.js';
import type { StopSite } from '../town/mainRoutes.js';
import type { Pattern } from '../transit/patterns.js';
import type { CsvRow } from './fileSet.js';

const PLATFORM_OFFSET_METERS = 6;
const WHEELCHAIR_BOARDING = { unknown: 0, yes: 1, no: 2 };
const LOCATION_TYPE = { platform: 0, station: 1 };

function getWheelchairBoarding(site: StopSite, patterns: Pattern[]): number {
  if (INACCESSIBLE_STOP_NAMES.includes(site.name)) {
    return WHEELCHAIR_BOARDING.no;
  }
  const hasAccessibleLine = patterns.some(
    ({ line, stops }) =>
      ACCESSIBLE_LINE_IDS.includes(line.id) &&
      stops.some(stop => stop.site === site),
  );
  return hasAccessibleLine
    ? WHEELCHAIR_BOARDING.yes
    : WHEELCHAIR_BOARDING.unknown;
}

function buildPositionColumns(point: Point): CsvRow {
  const { lat, lon } = toCoordinate(point);
  return { stop_lat: lat, stop_lon: lon };
}

/** One parent station for each site, and the platforms that `patterns` use. */
export function buildStopRows(patterns: Pattern[]): CsvRow[] {
  const rowsById = new Map<string, CsvRow>();

  for (const { site, platform, stopId } of patterns.flatMap(
    pattern => pattern.stops,
  )) {
    const stationId = createSlug(site.name);
    const side = platform === 'A' ? -RIGHT_ANGLE : RIGHT_ANGLE;
    const stationRow = {
      stop_id: stationId,
      stop_name: site.name,
      ...buildPositionColumns(site.node),
      location_type: LOCATION_TYPE.station,
      parent_station: '',
      wheelchair_boarding: getWheelchairBoarding(site, patterns),
    };

    rowsById.set(stationId, stationRow);
    rowsById.set(stopId, {
      ...stationRow,
      stop_id: stopId,
      ...buildPositionColumns(
        movePoint(site.node, site.heading + side, PLATFORM_OFFSET_METERS),
      ),
      location_type: LOCATION_TYPE.platform,
      parent_station: stationId,
    });
  }

  return [...rowsById.values()];
}
