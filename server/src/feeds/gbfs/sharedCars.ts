import type {
  StationInformationRow,
  VehicleRow,
  VehicleTypeRow,
} from './fileSchemas.js';
import { listInstalledStations, listVehicleTypes } from './rentalStations.js';
import {
  buildOperator,
  findPricingPlan,
  type GbfsSystem,
} from './rentalTerms.js';
import type { SharedCar } from './types.js';

const MAX_COUNTED_CARS_PER_TYPE = 20;

/** Stations whose cars are absent from the vehicle file still give a count for each vehicle type. */
function listCountedVehicles(system: GbfsSystem): VehicleRow[] {
  const stationIdsWithVehicles = new Set(
    system.vehicles.map(vehicle => vehicle.station_id),
  );

  return listInstalledStations(system)
    .filter(({ status }) => !stationIdsWithVehicles.has(status.station_id))
    .flatMap(({ status }) =>
      (status.vehicle_types_available ?? []).flatMap(
        ({ vehicle_type_id, count }) =>
          Array.from(
            { length: Math.min(count, MAX_COUNTED_CARS_PER_TYPE) },
            (_, index) => ({
              vehicle_id: `${status.station_id}/${vehicle_type_id}/${index}`,
              vehicle_type_id,
              station_id: status.station_id,
              is_reserved: false,
              is_disabled: false,
            }),
          ),
      ),
    );
}

function listAvailableVehicles(system: GbfsSystem): VehicleRow[] {
  const closedStationIds = new Set(
    system.stationStatuses
      .filter(status => !status.is_installed || !status.is_renting)
      .map(status => status.station_id),
  );

  return [...system.vehicles, ...listCountedVehicles(system)].filter(
    vehicle =>
      !vehicle.is_reserved &&
      !vehicle.is_disabled &&
      !closedStationIds.has(vehicle.station_id ?? ''),
  );
}

function findStation(
  system: GbfsSystem,
  stationId?: string | null,
): StationInformationRow | undefined {
  return stationId
    ? system.stations.find(station => station.station_id === stationId)
    : undefined;
}

function buildSharedCar(
  system: GbfsSystem,
  vehicle: VehicleRow,
  vehicleType: VehicleTypeRow,
): SharedCar | null {
  const station = findStation(system, vehicle.station_id);
  const sourceId = vehicle.vehicle_id ?? vehicle.bike_id;
  const lat = vehicle.lat ?? station?.lat;
  const lon = vehicle.lon ?? station?.lon;
  if (!sourceId || lat === undefined || lon === undefined) {
    return null;
  }

  // Without return_constraint, a round trip is the assumption that never strands a station's car.
  const isStationBased = Boolean(vehicle.station_id ?? vehicle.home_station_id);
  const makeAndModel = [vehicleType.make, vehicleType.model]
    .filter(Boolean)
    .join(' ');

  return {
    id: `${system.feedId}:${sourceId}`,
    feedId: system.feedId,
    name: makeAndModel || vehicleType.name || system.system.name,
    lat,
    lon,
    returnConstraint:
      vehicleType.return_constraint ??
      (isStationBased ? 'roundtrip_station' : 'free_floating'),
    stationName:
      (findStation(system, vehicle.home_station_id) ?? station)?.name ?? null,
    rangeMeters: vehicle.current_range_meters
      ? Math.round(vehicle.current_range_meters)
      : null,
    operator: buildOperator(
      system,
      vehicle.rental_uris ?? station?.rental_uris,
    ),
    pricingPlan: findPricingPlan(
      system,
      vehicle.pricing_plan_id ?? vehicleType.default_pricing_plan_id,
    ),
    updatedAtMs: system.updatedAtMs,
  };
}

export function listSharedCars(system: GbfsSystem): SharedCar[] {
  const carTypesById = new Map(
    listVehicleTypes(system, 'car').map(type => [type.vehicle_type_id, type]),
  );
  if (carTypesById.size === 0) {
    return [];
  }

  return listAvailableVehicles(system).flatMap(vehicle => {
    const vehicleType = carTypesById.get(vehicle.vehicle_type_id ?? '');
    return (vehicleType && buildSharedCar(system, vehicle, vehicleType)) ?? [];
  });
}
