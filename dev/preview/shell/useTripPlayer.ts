import { useEffect, useEffectEvent, useRef } from 'react';
import { SECOND_MS } from '../../../src/constants/time';
import { getRoute } from '../../../src/features/guidance/engine/route';
import type { GuidedTrip } from '../../../src/store/guidedTrip';
import { offsetCoordinate } from '../../../src/utils/geometry';
import { updateFakeDevice } from '../../fakes/device';
import { getPlannedMeters, getRoutePosition } from '../../fakes/tripPosition';
import { useServerClockStore } from '../sharedState';
import { setPhoneTime, useClockUpdate } from './useClockUpdate';

const STEP_INTERVAL_MS = SECOND_MS / 2;
const FINAL_STEP_MS = 20 * SECOND_MS;
const NOISE_METERS = 4;

interface PlayerSettings {
  trip: GuidedTrip | null;
  isPlaying: boolean;
  /** A multiple of real time. */
  speed: number;
  isPositionLost: boolean;
}

export function getPreviewTimeMs(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

/** The next time at which the trip is halfway between two stops, or a leg ends. A step never skips one. */
function findNextHopTimeMs(
  itinerary: GuidedTrip['itinerary'],
  nowMs: number,
): number {
  const timesMs = getRoute(itinerary).flatMap(({ stopTimesMs, endMs }) => [
    ...stopTimesMs
      .slice(1)
      .map((timeMs, index) => (stopTimesMs[index] + timeMs) / 2),
    endMs,
  ]);

  return timesMs.find(timeMs => timeMs > nowMs) ?? nowMs + FINAL_STEP_MS;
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
}: PlayerSettings): { boardNextVehicle: () => void } {
  const { mutateAsync: setTime } = useClockUpdate();
  const travelledRef = useRef({ itineraryId: '', meters: 0 });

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

  async function jumpTo(playedTrip: GuidedTrip, timeMs: number): Promise<void> {
    const time = new Date(timeMs).toISOString();

    // Together, so that guidance sees no fix of the old position at the new time.
    setPhoneTime(time);
    moveDevice(playedTrip);
    await setTime(time);
  }

  function boardNextVehicle(): void {
    const nowMs = getPreviewTimeMs();
    const routeLeg =
      trip &&
      getRoute(trip.itinerary).find(
        ({ leg, startMs }) => leg.trip && startMs > nowMs,
      );

    if (trip && routeLeg) {
      jumpTo(trip, findNextHopTimeMs(trip.itinerary, routeLeg.startMs));
    }
  }

  const playStep = useEffectEvent(async (elapsedMs: number) => {
    if (!trip) {
      return;
    }

    if (speed === 1) {
      moveDevice(trip);
      return;
    }

    const nowMs = getPreviewTimeMs();
    const timeMs = Math.min(
      nowMs + elapsedMs * (speed - 1),
      findNextHopTimeMs(trip.itinerary, nowMs),
    );
    await jumpTo(trip, timeMs);
  });

  useEffect(() => {
    if (!isPlaying) {
      return;
    }

    let isStepping = false;
    let steppedAtMs = performance.now();
    const intervalId = setInterval(() => {
      if (!isStepping) {
        const elapsedMs = performance.now() - steppedAtMs;
        isStepping = true;
        steppedAtMs += elapsedMs;
        playStep(elapsedMs).finally(() => (isStepping = false));
      }
    }, STEP_INTERVAL_MS);

    return () => clearInterval(intervalId);
  }, [isPlaying]);

  return { boardNextVehicle };
}
