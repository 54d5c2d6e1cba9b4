import { sumBy } from '../../utils/aggregates.js';
import type {
  StationInformationRow,
  StationStatusRow,
  VehicleTypeRow,
} from './fileSchemas.js';
import {
  buildOperator,
  findPricingPlan,
  type GbfsSystem,
} from './rentalTerms.js';
import type { RentalStation } from './types.js';

export type VehicleKind = 'bike' | 'car';

const FORM_FACTORS: Record<VehicleKind, string[]> = {
  bike: ['bicycle', 'cargo_bicycle'],
  car: ['car'],
};

export function listVehicleTypes(
  system: GbfsSystem,
  kind: VehicleKind,
): VehicleTypeRow[] {
  return system.vehicleTypes.filter(type =>
    FORM_FACTORS[kind].includes(type.form_factor),
  );
}

/** GBFS: a system without vehicle_types.json has only bicycles. */
export function hasVehicleKind(system: GbfsSystem, kind: VehicleKind): boolean {
  return system.vehicleTypes.length === 0
    ? kind === 'bike'
    : listVehicleTypes(system, kind).length > 0;
}

/** Null when the station lists its vehicles by type and serves none of `vehicleTypes`. */
function countVehicles(
  status: StationStatusRow,
  vehicleTypes: VehicleTypeRow[],
): number | null {
  if (!status.vehicle_types_available?.length || vehicleTypes.length === 0) {
    return status.num_vehicles_available ?? status.num_bikes_available ?? 0;
  }

  const entries = status.vehicle_types_available.filter(entry =>
    vehicleTypes.some(type => type.vehicle_type_id === entry.vehicle_type_id),
  );
  return entries.length > 0 ? sumBy(entries, entry => entry.count) : null;
}

export interface InstalledStation {
  information: StationInformationRow;
  status: StationStatusRow;
}

export function listInstalledStations(system: GbfsSystem): InstalledStation[] {
  const statusesById = new Map(
    system.stationStatuses.map(status => [status.station_id, status]),
  );

  return system.stations.flatMap(information => {
    const status = statusesById.get(information.station_id);
    return status?.is_installed ? { information, status } : [];
  });
}

export function listRentalStations(
  system: GbfsSystem,
  kind: VehicleKind,
): RentalStation[] {
  if (!hasVehicleKind(system, kind)) {
    return [];
  }
  const vehicleTypes = listVehicleTypes(system, kind);
  const pricingPlan = findPricingPlan(
    system,
    vehicleTypes.at(0)?.default_pricing_plan_id,
  );
  const isElectric =
    vehicleTypes.length > 0 &&
    vehicleTypes.every(type => type.propulsion_type?.startsWith('electric'));

  return listInstalledStations(system).flatMap(({ information, status }) => {
    const vehicleCount = countVehicles(status, vehicleTypes);
    if (vehicleCount === null) {
      return [];
    }
    return {
      id: `${system.feedId}:${information.station_id}`,
      feedId: system.feedId,
      name: information.name,
      lat: information.lat,
      lon: information.lon,
      vehiclesAvailable: status.is_renting ? vehicleCount : 0,
      docksAvailable: status.is_returning
        ? (status.num_docks_available ?? null)
        : 0,
      isRenting: status.is_renting,
      isReturning: status.is_returning,
      isElectric,
      operator: buildOperator(system, information.rental_uris),
      pricingPlan,
      updatedAtMs: system.updatedAtMs,
    };
  });
}
