import type { RentalStation } from '../../../feeds/gbfs/types.js';
import type { SearchContext } from '../context.js';
import type { LegSpan, SharedBikeLeg } from '../legs.js';
import { createPoiWaypoint } from '../waypoints.js';
import { canRentAt, canReturnAt, isAvailabilityLive } from './availability.js';
import { ANY_TIME, type VehicleArea, type VehicleService } from './types.js';

const UNLOCK_AND_RETURN_SECONDS = 90;

export function createSharedBikeLeg(
  stations: RentalStation[],
  span: LegSpan,
): SharedBikeLeg {
  return {
    kind: 'sharedBike',
    ...span,
    pickupStation: stations.find(({ id }) => id === span.from.poiId) ?? null,
    returnStation: stations.find(({ id }) => id === span.to.poiId) ?? null,
  };
}

function createStationArea(stations: RentalStation[]): VehicleArea {
  return {
    kind: 'stations',
    stations: stations.map(station =>
      createPoiWaypoint(station, 'bikeStation'),
    ),
  };
}

/** One service for each feed, because a bike must be returned to its own operator. */
export function listSharedBikeServices({
  modes,
  live,
  cursor,
  hasOwnBike,
}: SearchContext): VehicleService[] {
  if (!modes.includes('bike')) {
    return [];
  }

  const { bikeStations } = live.rentals;
  const isLive = isAvailabilityLive(live, cursor.boundarySeconds);
  const feedIds = new Set(bikeStations.map(station => station.feedId));

  return [...feedIds].map(feedId => {
    const stations = bikeStations.filter(station => station.feedId === feedId);
    return {
      profile: 'bike',
      pickupArea: createStationArea(
        stations.filter(station => canRentAt(station, isLive)),
      ),
      dropOffArea: createStationArea(
        stations.filter(station => canReturnAt(station, isLive)),
      ),
      uses: hasOwnBike ? ['egress'] : ['direct', 'access', 'egress'],
      listLegOptions: span => {
        const durationSeconds =
          span.durationSeconds + UNLOCK_AND_RETURN_SECONDS;
        return [
          {
            leg: createSharedBikeLeg(stations, { ...span, durationSeconds }),
            window: ANY_TIME,
          },
        ];
      },
    };
  });
}
