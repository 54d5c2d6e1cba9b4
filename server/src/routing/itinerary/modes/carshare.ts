import { deduplicateBy, sortBy } from '../../../utils/aggregates.js';
import type { RentalStation, SharedCar } from '../../../feeds/gbfs/types.js';
import { groupBy } from '../../../utils/collections.js';
import type { TripSearch } from '../tripSearch.js';
import type { CarshareLeg, LegSpan } from '../legs.js';
import type { LiveState } from '../types.js';
import { createPoiWaypoint } from '../waypoints.js';
import { canReturnAt, isAvailabilityLive } from './availability.js';
import {
  ANY_TIME,
  ANYWHERE,
  type LegOption,
  type VehicleArea,
  type VehicleService,
} from './types.js';

const UNLOCK_AND_PARK_SECONDS = 5 * 60;

export function createCarshareLeg(
  cars: SharedCar[],
  span: LegSpan,
): CarshareLeg {
  return {
    kind: 'carshare',
    ...span,
    car: cars.find(({ id }) => id === span.from.poiId) ?? null,
  };
}

export function isRoundTrip(car: SharedCar | null): boolean {
  return car?.returnConstraint === 'roundtrip_station';
}

/** How many times the leg is driven before the rental can end. */
export function countDrives(leg: CarshareLeg): number {
  return isRoundTrip(leg.car) ? 2 : 1;
}

function listLegOptions(cars: SharedCar[], span: LegSpan): LegOption[] {
  const durationSeconds = span.durationSeconds + UNLOCK_AND_PARK_SECONDS;
  const leg = createCarshareLeg(cars, { ...span, durationSeconds });
  const isInRange =
    countDrives(leg) * leg.distanceMeters <= (leg.car?.rangeMeters ?? Infinity);

  return isInRange ? [{ leg, window: ANY_TIME }] : [];
}

/** Of the cars at one position, only the one with the longest range is offered. */
function getPickupArea(cars: SharedCar[]): VehicleArea {
  const carsByRange = sortBy(
    cars,
    car => -(car.rangeMeters ?? Number.MAX_SAFE_INTEGER),
  );
  const stations = deduplicateBy(
    carsByRange,
    car => `${car.lat},${car.lon}`,
  ).map(car =>
    createPoiWaypoint(
      { ...car, name: car.stationName ?? car.name },
      'sharedCar',
    ),
  );
  return { kind: 'stations', stations };
}

function getDropOffArea(
  car: SharedCar,
  carStations: RentalStation[],
  isLive: boolean,
): VehicleArea {
  if (car.returnConstraint !== 'any_station') {
    return ANYWHERE;
  }

  const stations = carStations
    .filter(
      station => station.feedId === car.feedId && canReturnAt(station, isLive),
    )
    .map(station => createPoiWaypoint(station, 'sharedCar'));
  return { kind: 'stations', stations };
}

/** One service for each feed and return constraint. */
export function listCarshareServices(
  { cursor }: TripSearch,
  live: LiveState,
): VehicleService[] {
  const { cars, carStations } = live.rentals;
  const isLive = isAvailabilityLive(live, cursor.boundarySeconds);
  const fleets = groupBy(cars, car => `${car.feedId}:${car.returnConstraint}`);

  return [...fleets.values()].map(fleet => ({
    profile: 'car',
    pickupArea: getPickupArea(fleet),
    dropOffArea: getDropOffArea(fleet[0], carStations, isLive),
    uses: isRoundTrip(fleet[0]) ? ['direct'] : ['direct', 'access', 'egress'],
    listLegOptions: span => listLegOptions(fleet, span),
  }));
}
