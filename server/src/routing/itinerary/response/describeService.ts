import {
  getBookingDeadline,
  getBookingOpening,
} from '../../../feeds/gtfs-flex/bookingPeriod.js';
import type { LegBooking, LegRental } from '../../../model/leg.js';
import type { Operator } from '../../../model/poi.js';
import { filterUrl } from '../../../utils/urlFilter.js';
import { findBookedPickup } from '../booking.js';
import type { TimedLeg } from '../legs.js';
import {
  isAvailabilityLive,
  isRentalAvailable,
} from '../modes/availability.js';
import { isRoundTrip } from '../modes/carshare.js';
import { formatInstant } from '../../../model/instant.js';
import type { LiveState, PlannerData } from '../types.js';

interface Contact {
  name: string;
  phone: string | null;
  url?: string | null;
}

function createOperator({ name, phone, url }: Contact): Operator {
  return {
    name,
    phone,
    webUrl: filterUrl(url),
    iosUrl: null,
    androidUrl: null,
  };
}

export function describeOperator(
  { region }: PlannerData,
  leg: TimedLeg,
): Operator | null {
  switch (leg.kind) {
    case 'transit':
      return createOperator(leg.run.route.agency);
    case 'flex':
      return createOperator(leg.segment.trip.agency);
    case 'taxi':
      return region.taxi ? createOperator(region.taxi) : null;
    case 'sharedBike':
      return leg.pickupStation?.operator ?? null;
    case 'carshare':
      return leg.car?.operator ?? null;
    default:
      return null;
  }
}

export function describeBooking(
  data: PlannerData,
  leg: TimedLeg,
  nowSeconds: number,
): LegBooking | null {
  const pickup = findBookedPickup(data, leg);
  if (!pickup) {
    return null;
  }

  const operator = describeOperator(data, leg);
  const deadlineSeconds = getBookingDeadline(pickup);
  const openingSeconds = getBookingOpening(pickup) ?? -Infinity;

  return {
    deadlineAt:
      deadlineSeconds === null ? null : formatInstant(deadlineSeconds),
    opensAt: openingSeconds > nowSeconds ? formatInstant(openingSeconds) : null,
    phone: pickup.rule?.phone ?? operator?.phone ?? null,
    url: pickup.rule?.url ?? operator?.webUrl ?? null,
    message: pickup.rule?.message ?? null,
  };
}

export function describeRental(
  live: LiveState,
  leg: TimedLeg,
  departureSeconds: number,
): LegRental | null {
  if (leg.kind !== 'sharedBike' && leg.kind !== 'carshare') {
    return null;
  }

  const isLive = isAvailabilityLive(live, departureSeconds);
  const { bikeState, carState } = live.rentals;
  const feedState = leg.kind === 'sharedBike' ? bikeState : carState;
  const rental: LegRental = {
    bikesAvailable: null,
    docksAvailable: null,
    // Once the leg has started, the vehicle that left the feed is probably the user's own.
    isAvailable:
      leg.startSeconds < live.nowSeconds ||
      isRentalAvailable(live.rentals, leg, isLive),
    isAvailabilityKnown: isLive && feedState !== 'unavailable',
    returnStationName: null,
  };

  if (leg.kind === 'sharedBike' && isLive) {
    rental.bikesAvailable = leg.pickupStation?.vehiclesAvailable ?? null;
    rental.docksAvailable = leg.returnStation?.docksAvailable ?? null;
  }
  if (leg.kind === 'carshare' && isRoundTrip(leg.car)) {
    rental.returnStationName = leg.from.name;
  }
  return rental;
}
