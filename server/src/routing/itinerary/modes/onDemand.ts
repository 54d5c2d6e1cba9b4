import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getOrCreate } from '../../../utils/collections.js';
import {
  findPickupWindow,
  type FlexSegment,
  getFlexDuration,
  listFlexSegments,
  type StartWindow,
} from '../../../feeds/gtfs-flex/flexSegments.js';
import type { FlexFeed, FlexLocation } from '../../../feeds/gtfs-flex/types.js';
import type { AlertPeriod } from '../../../model/alert.js';
import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import { Interner } from '../../../utils/interner.js';
import { listFlexClosurePeriods } from '../../transit/realtime/closures.js';
import { getBookingTimeSeconds } from '../booking.js';
import type { TripSearch } from '../tripSearch.js';
import type { LegSpan } from '../legs.js';
import type { LiveState } from '../types.js';
import { createStopWaypoint } from '../waypoints.js';
import type { LegOption, ModeProvider, VehicleArea } from './types.js';

/** A search reaches 24 h to either side of its time, and a service day differs from the UTC day by up to one more. */
const SERVICE_DAY_OFFSETS = [-2, -1, 0, 1, 2];

/** The segments between one pair of locations, which share their street searches. */
interface SegmentGroup {
  pickupArea: VehicleArea;
  dropOffArea: VehicleArea;
  segments: FlexSegment[];
}

function createArea(location: FlexLocation): VehicleArea {
  if (location.kind === 'stops') {
    return {
      kind: 'stations',
      stations: location.stops.map(createStopWaypoint),
    };
  }

  return {
    kind: 'zone',
    contains: ({ lat, lon }) =>
      booleanPointInPolygon([lon, lat], location.geometry),
  };
}

function groupSegments(feeds: FlexFeed[]): SegmentGroup[] {
  const locations = new Interner<FlexLocation>();
  const groupsByKey = new Map<string, SegmentGroup>();

  for (const segment of feeds
    .flatMap(feed => feed.trips)
    .flatMap(listFlexSegments)) {
    const { pickup, dropOff } = segment;
    const key = `${locations.getIndex(pickup.location)},${locations.getIndex(dropOff.location)}`;
    const group = getOrCreate(groupsByKey, key, () => ({
      pickupArea: createArea(pickup.location),
      dropOffArea: createArea(dropOff.location),
      segments: [],
    }));
    group.segments.push(segment);
  }

  return [...groupsByKey.values()];
}

/** The parts of `window` from which a leg of `durationSeconds` overlaps none of `periods`. */
function subtractPeriods(
  window: StartWindow,
  periods: AlertPeriod[],
  durationSeconds: number,
): StartWindow[] {
  return periods.reduce(
    (windows, { startSeconds, endSeconds }) =>
      windows
        .flatMap(({ earliestStartSeconds, latestStartSeconds }) => [
          {
            earliestStartSeconds,
            latestStartSeconds: Math.min(
              latestStartSeconds,
              startSeconds - durationSeconds - 1,
            ),
          },
          {
            earliestStartSeconds: Math.max(earliestStartSeconds, endSeconds),
            latestStartSeconds,
          },
        ])
        .filter(part => part.earliestStartSeconds <= part.latestStartSeconds),
    [window],
  );
}

/** One option for each window in which `segment` runs and can still be booked. */
function listSegmentOptions(
  { cursor, isStepFree }: TripSearch,
  live: LiveState,
  segment: FlexSegment,
  span: LegSpan,
): LegOption[] {
  if (isStepFree && segment.trip.wheelchairAccessible === 'no') {
    return [];
  }

  const durationSeconds = getFlexDuration(segment.trip, span.durationSeconds);
  const nowSeconds = getBookingTimeSeconds(live);

  return SERVICE_DAY_OFFSETS.flatMap(dayOffset => {
    const serviceDay =
      Math.floor(cursor.boundarySeconds / SECONDS_PER_DAY) + dayOffset;
    const window = findPickupWindow(segment, {
      serviceDay,
      durationSeconds,
      nowSeconds,
    });
    if (!window) {
      return [];
    }

    const periods = listFlexClosurePeriods(
      live.overlay,
      segment.trip.id,
      serviceDay,
    );
    return subtractPeriods(window, periods, durationSeconds).map(
      (openWindow): LegOption => ({
        leg: { kind: 'flex', ...span, durationSeconds, segment, serviceDay },
        window: openWindow,
      }),
    );
  });
}

/** GTFS-Flex segments. On-demand trips that have a timetable are found by the transit search. */
export function createOnDemandProvider(feeds: FlexFeed[]): ModeProvider {
  const groups = groupSegments(feeds);

  return (search, live) =>
    groups.map(({ pickupArea, dropOffArea, segments }) => ({
      profile: 'car',
      pickupArea,
      dropOffArea,
      uses: ['direct', 'access', 'egress'],
      isPublicTransport: true,
      listLegOptions: span =>
        segments.flatMap(segment =>
          listSegmentOptions(search, live, segment, span),
        ),
    }));
}
