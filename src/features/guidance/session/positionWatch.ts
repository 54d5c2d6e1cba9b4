import { SECOND_MS } from '../../../constants/time';
import type {
  LocationService,
  PositionFix,
  Unsubscribe,
} from '../../../services';
import type { Coordinate } from '../../../types/geometry';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const FIRST_FIX_TIMEOUT_MS = 5 * SECOND_MS;

export interface PositionWatch {
  isActive(): boolean;
  /** Replaces a watch that is active. */
  startWatch(nowMs: number): void;
  stopWatch(): void;
  /** The latest fix, while it is recent. */
  getPosition(nowMs: number): Coordinate | null;
  /** True once a first fix has had time to arrive. */
  isFixExpected(nowMs: number): boolean;
}

export function createPositionWatch(
  location: LocationService,
  onFix: (fix: PositionFix) => void,
): PositionWatch {
  let unsubscribe: Unsubscribe | null = null;
  let firstStartMs = Infinity;
  let latestFix: PositionFix | null = null;

  function stopWatch(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  return {
    isActive: () => unsubscribe !== null,
    startWatch(nowMs) {
      stopWatch();
      firstStartMs = Math.min(firstStartMs, nowMs);
      unsubscribe = location.watchPosition(fix => {
        latestFix = fix;
        onFix(fix);
      });
    },
    stopWatch,
    getPosition: nowMs =>
      latestFix && nowMs - latestFix.timeMs <= MAX_FIX_AGE_MS
        ? { lat: latestFix.lat, lon: latestFix.lon }
        : null,
    isFixExpected: nowMs => nowMs - firstStartMs >= FIRST_FIX_TIMEOUT_MS,
  };
}
