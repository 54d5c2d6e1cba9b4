import type { Feature } from 'geojson';
import {
  ON_DEMAND_ZONES,
  type OnDemandZone,
} from '../description/onDemandZones.js';
import { OPERATORS } from '../description/operators.js';
import { closeRing, parsePoints } from '../geometry/path.js';
import { toPosition } from '../geometry/point.js';
import { formatCsv, type CsvRow, type FileSet } from './fileSet.js';
import { AGENCY_ID, buildAgencyAndCalendar } from './gtfsCommon.js';

const ON_DEMAND_ROUTE_TYPE = 715;
const SAME_DAY_BOOKING_TYPE = 1;
const NOT_AVAILABLE = 1;
const MUST_PHONE_AGENCY = 2;

function buildLocation({ id, name, outline }: OnDemandZone): Feature {
  return {
    type: 'Feature',
    id,
    properties: { stop_name: name },
    geometry: {
      type: 'Polygon',
      coordinates: [closeRing(parsePoints(outline)).map(toPosition)],
    },
  };
}

function buildRouteRow({ id, name }: OnDemandZone): CsvRow {
  return {
    route_id: id,
    agency_id: AGENCY_ID,
    route_short_name: id,
    route_long_name: `${name} à la demande`,
    route_type: ON_DEMAND_ROUTE_TYPE,
    route_color: '0E7490',
  };
}

/** Travel inside one zone takes a pickup row and a drop-off row. */
function buildStopTimeRows({ id }: OnDemandZone): CsvRow[] {
  const row = {
    trip_id: id,
    location_id: id,
    start_pickup_drop_off_window: '06:00:00',
    end_pickup_drop_off_window: '21:00:00',
    pickup_booking_rule_id: id,
    drop_off_booking_rule_id: id,
  };
  return [
    {
      ...row,
      stop_sequence: 1,
      pickup_type: MUST_PHONE_AGENCY,
      drop_off_type: NOT_AVAILABLE,
    },
    {
      ...row,
      stop_sequence: 2,
      pickup_type: NOT_AVAILABLE,
      drop_off_type: MUST_PHONE_AGENCY,
    },
  ];
}

function buildBookingRuleRow({ id, priorNoticeMin }: OnDemandZone): CsvRow {
  return {
    booking_rule_id: id,
    booking_type: SAME_DAY_BOOKING_TYPE,
    prior_notice_duration_min: priorNoticeMin,
    phone_number: OPERATORS.ondemand.phone,
    booking_url: `${OPERATORS.ondemand.url}/book`,
  };
}

export function buildFlexFeed(today: Date): FileSet {
  return {
    ...buildAgencyAndCalendar(OPERATORS.ondemand, today),
    'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\n',
    'routes.txt': formatCsv(ON_DEMAND_ZONES.map(buildRouteRow)),
    'trips.txt': formatCsv(
      ON_DEMAND_ZONES.map(({ id }) => ({
        route_id: id,
        service_id: 'daily',
        trip_id: id,
      })),
    ),
    'stop_times.txt': formatCsv(ON_DEMAND_ZONES.flatMap(buildStopTimeRows)),
    'booking_rules.txt': formatCsv(ON_DEMAND_ZONES.map(buildBookingRuleRow)),
    'locations.geojson': JSON.stringify({
      type: 'FeatureCollection',
      features: ON_DEMAND_ZONES.map(buildLocation),
    }),
  };
}
