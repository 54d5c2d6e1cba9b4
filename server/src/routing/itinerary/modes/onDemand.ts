import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getOrCreate } from '../../../utils/collections.js';
import {
  findPickupWindow,
  type FlexRide,
  getFlexDuration,
  listFlexRides,
} from '../../../feeds/gtfs-flex/flexRides.js';
import type { FlexFeed, FlexLocation } from '../../../feeds/gtfs-flex/types.js';
import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import { Interner } from '../../../utils/interner.js';
import { getBookingTimeSeconds } from '../booking.js';
import type { SearchContext } from '../context.js';
import type { LegSpan } from '../legs.js';
import { createStopWaypoint } from '../waypoints.js';
import type { LegOption, ModeProvider, VehicleArea } from './types.js';

/** A search reaches 24 h to either side of its time, and a service day differs from the UTC day by up to one more. */
const SERVICE_DAY_OFFSETS = [-2, -1, 0, 1, 2];

/** The rides between one pair of locations, which share their street searches. */
interface RideGroup {
  pickupArea: VehicleArea;
  dropOffArea: VehicleArea;
  rides: FlexRide[];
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

function groupRides(feeds: FlexFeed[]): RideGroup[] {
  const locations = new Interner<FlexLocation>();
  const groupsByKey = new Map<string, RideGroup>();

  for (const ride of feeds.flatMap(feed => feed.trips).flatMap(listFlexRides)) {
    const { pickup, dropOff } = ride;
    const key = `${locations.intern(pickup.location)},${locations.intern(dropOff.location)}`;
    const group = getOrCreate(groupsByKey, key, () => ({
      pickupArea: createArea(pickup.location),
      dropOffArea: createArea(dropOff.location),
      rides: [],
    }));
    group.rides.push(ride);
  }

  return [...groupsByKey.values()];
}

/** One option for each service day on which `ride` can still be booked. */
function listRideOptions(
  { cursor, live, isStepFree }: SearchContext,
  ride: FlexRide,
  span: LegSpan,
): LegOption[] {
  if (isStepFree && ride.trip.wheelchairAccessible === 'no') {
    return [];
  }

  const durationSeconds = getFlexDuration(ride.trip, span.durationSeconds);
  const nowSeconds = getBookingTimeSeconds(live);

  return SERVICE_DAY_OFFSETS.flatMap(dayOffset => {
    const serviceDay =
      Math.floor(cursor.boundarySeconds / SECONDS_PER_DAY) + dayOffset;
    const window = findPickupWindow(ride, {
      serviceDay,
      durationSeconds,
      nowSeconds,
    });
    return window
      ? {
          leg: { kind: 'flex', ...span, durationSeconds, ride, serviceDay },
          window,
        }
      : [];
  });
}

/** GTFS-Flex rides. On-demand trips that have a timetable are found by the transit search. */
export function createOnDemandProvider(feeds: FlexFeed[]): ModeProvider {
  const groups = groupRides(feeds);

  return context => {
    if (!context.modes.includes('ondemand')) {
      return [];
    }

    return groups.map(({ pickupArea, dropOffArea, rides }) => ({
      profile: 'car',
      pickupArea,
      dropOffArea,
      uses: ['direct', 'access', 'egress'],
      isPublicTransport: true,
      listLegOptions: span =>
        rides.flatMap(ride => listRideOptions(context, ride, span)),
    }));
  };
}
