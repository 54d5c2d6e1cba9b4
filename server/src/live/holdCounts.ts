import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '../clock.js';
import type { Database } from '../db/database.js';
import { isDatabaseUnavailable } from '../db/errors.js';
import type { RentalSnapshot } from '../feeds/gbfs/types.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import { countHoldsByStation } from '../modules/bookings/bookingService.js';

/** This process's copy of the number of held bookings at each bike station. */
export interface HoldCounts {
  /** Keeps the previous counts while PostgreSQL is unreachable. */
  refreshCounts(): Promise<void>;
  /** Returns the same object until `snapshot` or a count changes. */
  subtractHolds(snapshot: RentalSnapshot): RentalSnapshot;
}

function subtractCounts(
  snapshot: RentalSnapshot,
  countsByStationId: Map<string, number>,
): RentalSnapshot {
  return {
    ...snapshot,
    bikeStations: snapshot.bikeStations.map(station => ({
      ...station,
      vehiclesAvailable: Math.max(
        0,
        station.vehiclesAvailable - (countsByStationId.get(station.id) ?? 0),
      ),
    })),
  };
}

export function createHoldCounts(database: Database, clock: Clock): HoldCounts {
  const subtractCountsOnce = memoizeLastCall(subtractCounts);
  let countsByStationId = new Map<string, number>();

  async function refreshCounts(): Promise<void> {
    try {
      const counts = await countHoldsByStation(
        database,
        clock.getCurrentTime(),
      );
      if (!isDeepStrictEqual(counts, countsByStationId)) {
        countsByStationId = counts;
      }
    } catch (error) {
      if (!isDatabaseUnavailable(error)) {
        throw error;
      }
    }
  }

  return {
    refreshCounts,
    subtractHolds: snapshot => subtractCountsOnce(snapshot, countsByStationId),
  };
}
