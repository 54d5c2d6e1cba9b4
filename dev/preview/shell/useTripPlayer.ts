import { useEffect, useEffectEvent, useRef } from 'react';
import { SECOND_MS } from '../../../src/constants/time';
import type { GuidedTrip } from '../../../src/store/guidedTrip';
import { offsetCoordinate } from '../../../src/utils/geometry';
import { updateFakeDevice } from '../../fakes/device';
import { getPlannedMeters, getRoutePosition } from '../../fakes/tripPosition';
import { useServerClockStore } from '../sharedState';
import { setPhoneTime, useClockUpdate } from './useClockUpdate';

/** The most that the clock moves between two positions: well under the time between two stops. */
const MAX_STEP_MS = 20 * SECOND_MS;
const NOISE_METERS = 4;

interface PlayerSettings {
  trip: GuidedTrip | null;
  isPlaying: boolean;
  /** A multiple of real time, reached if the server follows. */
  speed: number;
  isPositionLost: boolean;
}

export function getPreviewTimeMs(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

function getNoiseMeters(): number {
  return (Math.random() - 0.5) * NOISE_METERS;
}

/** While playing, advances the clocks and moves the phone along the trip. */
export function useTripPlayer({
  trip,
  isPlaying,
  speed,
  isPositionLost,
}: PlayerSettings): void {
  const { mutateAsync: setTime } = useClockUpdate();
  const travelledRef = useRef({ itineraryId: '', meters: 0 });
  const intervalMs = Math.min(SECOND_MS, MAX_STEP_MS / speed);

  function moveDevice({ itinerary, retained }: GuidedTrip): void {
    const { itineraryId, meters: previousMeters } = travelledRef.current;
    const isSameRoute = itineraryId === itinerary.id || retained;
    // A delay holds the vehicle where it is, and does not move it back.
    const meters = Math.max(
      isSameRoute ? previousMeters : 0,
      getPlannedMeters(itinerary, getPreviewTimeMs()),
    );
    const position = offsetCoordinate(
      getRoutePosition(itinerary, meters),
      getNoiseMeters(),
      getNoiseMeters(),
    );

    travelledRef.current = { itineraryId: itinerary.id, meters };
    updateFakeDevice({ position: isPositionLost ? null : position });
  }

  const playStep = useEffectEvent(async () => {
    if (!trip) {
      return;
    }

    if (speed === 1) {
      moveDevice(trip);
      return;
    }

    const timeMs = getPreviewTimeMs() + intervalMs * (speed - 1);
    const time = new Date(timeMs).toISOString();

    // Together, so that guidance sees no fix of the old position at the new time.
    setPhoneTime(time);
    moveDevice(trip);
    await setTime(time);
  });

  useEffect(() => {
    if (!isPlaying) {
      return;
    }

    let isStepping = false;
    const intervalId = setInterval(() => {
      if (!isStepping) {
        isStepping = true;
        playStep().finally(() => (isStepping = false));
      }
    }, intervalMs);

    return () => clearInterval(intervalId);
  }, [intervalMs, isPlaying]);
}
