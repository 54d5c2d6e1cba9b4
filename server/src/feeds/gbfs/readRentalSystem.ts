import { readGbfsFiles, type JsonLoader } from './readGbfsFiles.js';
import {
  hasVehicleKind,
  listRentalStations,
  type VehicleKind,
} from './rentalStations.js';
import { listSharedCars } from './sharedCars.js';
import type { RentalInventory, RentalSystemSource } from './types.js';

const VEHICLE_KINDS: VehicleKind[] = ['bike', 'car'];
const MIN_POLL_INTERVAL_SECONDS = 15;
const MAX_POLL_INTERVAL_SECONDS = 300;

export interface RentalSystem extends RentalInventory {
  vehicleKinds: VehicleKind[];
  updatedAtMs: number;
  pollIntervalSeconds: number;
}

export async function readRentalSystem(
  source: RentalSystemSource,
  loadJson: JsonLoader,
): Promise<RentalSystem> {
  const system = {
    ...source,
    ...(await readGbfsFiles(source.discoveryUrl, loadJson)),
  };

  return {
    bikeStations: listRentalStations(system, 'bike'),
    carStations: listRentalStations(system, 'car'),
    cars: listSharedCars(system),
    vehicleKinds: VEHICLE_KINDS.filter(kind => hasVehicleKind(system, kind)),
    updatedAtMs: system.updatedAtMs,
    pollIntervalSeconds: Math.min(
      Math.max(system.ttlSeconds, MIN_POLL_INTERVAL_SECONDS),
      MAX_POLL_INTERVAL_SECONDS,
    ),
  };
}
