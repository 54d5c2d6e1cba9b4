import type { RentalStation } from '../../../feeds/gbfs/types.js';
import { groupBy } from '../../../utils/collections.js';
import type { TripSearch } from '../tripSearch.js';
import type { LegSpan, SharedBikeLeg } from '../legs.js';
import type { LiveState } from '../types.js';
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
export function listSharedBikeServices(
  { cursor, hasOwnBike }: TripSearch,
  live: LiveState,
): VehicleService[] {
  const isLive = isAvailabilityLive(live, cursor.boundarySeconds);
  const systems = groupBy(live.rentals.bikeStations, ({ feedId }) => feedId);

  return [...systems.values()].map(stations => ({
    profile: stations[0].isElectric ? 'electricBike' : 'bike',
    pickupArea: createStationArea(
      stations.filter(station => canRentAt(station, isLive)),
    ),
    dropOffArea: createStationArea(
      stations.filter(station => canReturnAt(station, isLive)),
    ),
    uses: hasOwnBike ? ['egress'] : ['direct', 'access', 'egress'],
    listLegOptions: span => {
      const durationSeconds = span.durationSeconds + UNLOCK_AND_RETURN_SECONDS;
      const leg = createSharedBikeLeg(stations, { ...span, durationSeconds });
      return [{ leg, window: ANY_TIME }];
    },
  }));
}
