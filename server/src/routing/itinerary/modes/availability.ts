import type {
  RentalSnapshot,
  RentalStation,
} from '../../../feeds/gbfs/types.js';
import type { CarshareLeg, SharedBikeLeg } from '../legs.js';
import type { LiveState } from '../types.js';

const LIVE_AVAILABILITY_SECONDS = 3600;

/** Whether the present vehicle and dock counts apply to a trip that starts at `startSeconds`. */
export function isAvailabilityLive(
  live: LiveState,
  startSeconds: number,
): boolean {
  return startSeconds <= live.nowSeconds + LIVE_AVAILABILITY_SECONDS;
}

export function canRentAt(station: RentalStation, isLive: boolean): boolean {
  return isLive ? station.vehiclesAvailable > 0 : station.isRenting;
}

export function canReturnAt(station: RentalStation, isLive: boolean): boolean {
  return isLive ? station.docksAvailable !== 0 : station.isReturning;
}

/** False only when a working feed shows that `leg` cannot be made. */
export function isRentalAvailable(
  rentals: RentalSnapshot,
  leg: SharedBikeLeg | CarshareLeg,
  isLive: boolean,
): boolean {
  if (leg.kind === 'carshare') {
    return leg.car !== null || !isLive || rentals.carState === 'unavailable';
  }

  const { pickupStation, returnStation } = leg;
  if (!pickupStation || !returnStation) {
    return rentals.bikeState === 'unavailable';
  }
  return canRentAt(pickupStation, isLive) && canReturnAt(returnStation, isLive);
}
