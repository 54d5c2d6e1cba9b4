import { isDeepStrictEqual } from 'node:util';
import type { Clock } from '../clock.js';
import type { Database } from '../db/database.js';
import { isDatabaseUnavailable } from '../db/errors.js';
import type { RentalSnapshot } from '../feeds/gbfs/types.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import { countUnheldBikes, listHoldsByStation, type Hold } from './holds.js';

/** This process's copy of the holds at each bike station. */
export interface HoldCounts {
  /** Keeps the previous counts while PostgreSQL is unreachable. */
  refreshCounts(): Promise<void>;
  /** Returns the same object until `snapshot` or a hold changes. */
  subtractHolds(snapshot: RentalSnapshot): RentalSnapshot;
}

function subtractCounts(
  snapshot: RentalSnapshot,
  holdsByStationId: Map<string, Hold[]>,
): RentalSnapshot {
  return {
    ...snapshot,
    bikeStations: snapshot.bikeStations.map(station => ({
      ...station,
      vehiclesAvailable: countUnheldBikes(
        station.vehiclesAvailable,
        holdsByStationId.get(station.id),
      ),
    })),
  };
}

export function createHoldCounts(database: Database, clock: Clock): HoldCounts {
  const subtractCountsOnce = memoizeLastCall(subtractCounts);
  let holdsByStationId = new Map<string, Hold[]>();

  async function refreshCounts(): Promise<void> {
    try {
      const holds = await listHoldsByStation(database, clock.getCurrentTime());
      if (!isDeepStrictEqual(holds, holdsByStationId)) {
        holdsByStationId = holds;
      }
    } catch (error) {
      if (!isDatabaseUnavailable(error)) {
        throw error;
      }
    }
  }

  return {
    refreshCounts,
    subtractHolds: snapshot => subtractCountsOnce(snapshot, holdsByStationId),
  };
}
