import { SECOND_MS } from '../../src/constants/time';
import type { LocationService } from '../../src/services';
import { getCurrentTimeMs } from '../../src/store/clock';
import type { Coordinate } from '../../src/types/geometry';
import { useFakeDeviceStore } from './device';

const ACCURACY_METERS = 10;

let watcherCount = 0;

export function countPositionWatchers(): number {
  return watcherCount;
}

function findPosition(): Coordinate | null {
  const { permissions, position } = useFakeDeviceStore.getState();
  return permissions.location === 'granted' ? position : null;
}

export const fakeLocation: LocationService = {
  async getCurrentPosition() {
    const position = findPosition();

    if (!position) {
      throw new Error('Location is denied or switched off');
    }
    return position;
  },

  /** Reports every second, and at once when the fake device changes. */
  watchPosition(listener) {
    function reportFix(): void {
      const position = findPosition();

      if (position) {
        listener({
          ...position,
          accuracyMeters: ACCURACY_METERS,
          timeMs: getCurrentTimeMs(),
        });
      }
    }

    const intervalId = setInterval(reportFix, SECOND_MS);
    const unsubscribe = useFakeDeviceStore.subscribe(reportFix);
    watcherCount += 1;

    return () => {
      clearInterval(intervalId);
      unsubscribe();
      watcherCount -= 1;
    };
  },
};
