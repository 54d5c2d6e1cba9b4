import { writeGtfsDirectory } from '../../../../test/gtfsFiles.js';
import { readGtfsFeed } from '../../gtfs/readGtfsFeed.js';
import { parseServiceDay } from '../../../model/serviceDay.js';
import { findPickupWindow, listFlexSegments } from '../flexSegments.js';
import { readFlexFeed } from '../readFlexFeed.js';

export const STOP_TIMES_HEADER =
  'trip_id,stop_sequence,location_id,start_pickup_drop_off_window,end_pickup_drop_off_window,pickup_type,drop_off_type,pickup_booking_rule_id';

export function buildZonesFile(geometry) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', id: 'zone', properties: {}, geometry }],
  });
}

const DEFAULT_FILES = {
  'agency.txt': 'agency_name,agency_timezone\nDial a Bus,UTC',
  'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nstation,Station,45.7,5.9',
  'routes.txt': 'route_id,route_short_name,route_type\nZ,Z,3',
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    weekdays,1,1,1,1,1,0,0,20270101,20271231`,
  'trips.txt':
    'route_id,service_id,trip_id,safe_duration_factor,safe_duration_offset\nZ,weekdays,T,1.5,300',
  'stop_times.txt': `${STOP_TIMES_HEADER}
    T,1,zone,08:00:00,18:00:00,2,1,rule
    T,2,zone,08:00:00,18:00:00,1,2,`,
  'booking_rules.txt':
    'booking_rule_id,booking_type,prior_notice_duration_min\nrule,1,30',
  'locations.geojson': buildZonesFile({
    type: 'Polygon',
    coordinates: [
      [
        [5, 45],
        [7, 45],
        [6, 47],
        [5, 45],
      ],
    ],
  }),
};

export async function readFeedAtPath(path) {
  return readFlexFeed(path, 'flex', await readGtfsFeed(path));
}

/** Reads a feed of one zone that is served on weekdays from 08:00 to 18:00 UTC, with `files` replaced. */
export async function readZoneFeed(files = {}) {
  return readFeedAtPath(
    await writeGtfsDirectory({ ...DEFAULT_FILES, ...files }),
  );
}

export async function readZoneSegments(files = {}) {
  return (await readZoneFeed(files)).trips.flatMap(listFlexSegments);
}

/** Such as "2027-03-01T08:00Z". */
export function formatInstant(epochSeconds) {
  return epochSeconds === null
    ? null
    : `${new Date(epochSeconds * 1000).toISOString().slice(0, 16)}Z`;
}

/** The first and last pickup of a 20 min segment; null when there is none. */
export function listPickupBounds(segment, serviceDate, now) {
  const window = findPickupWindow(segment, {
    serviceDay: parseServiceDay(serviceDate),
    durationSeconds: 1200,
    nowSeconds: Date.parse(now) / 1000,
  });
  return (
    window &&
    [window.earliestStartSeconds, window.latestStartSeconds].map(formatInstant)
  );
}

/** `pickupTime` starts with its service date. */
export function buildPickup({ trip, bookingRule }, pickupTime) {
  return {
    rule: bookingRule,
    serviceDay: parseServiceDay(pickupTime.slice(0, 10)),
    timeZone: trip.timeZone,
    pickupSeconds: Date.parse(pickupTime) / 1000,
  };
}
