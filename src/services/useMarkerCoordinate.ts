import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinate } from '../types/geometry';
import type { MapMarker } from './interfaces';

/** At street zoom a bus covers under one point in this time. */
const STEP_INTERVAL_MS = 100;

/** Where a map draws a marker: on its way to `coordinate` for `transitionMs` after that changes. */
export function useMarkerCoordinate({
  coordinate: { lat, lon },
  transitionMs = 0,
}: Pick<MapMarker, 'coordinate' | 'transitionMs'>): Coordinate {
  const [current, setCurrent] = useState({ lat, lon });
  const getCurrent = useEffectEvent(() => current);
  const isAnimated = !useReducedMotion() && transitionMs > 0;

  useEffect(() => {
    const start = getCurrent();
    if (!isAnimated || (start.lat === lat && start.lon === lon)) {
      return;
    }

    let elapsedMs = 0;
    const intervalId = setInterval(() => {
      elapsedMs += STEP_INTERVAL_MS;
      const remainingRatio = Math.max(0, 1 - elapsedMs / transitionMs);
      setCurrent({
        lat: lat + (start.lat - lat) * remainingRatio,
        lon: lon + (start.lon - lon) * remainingRatio,
      });
      if (remainingRatio === 0) {
        clearInterval(intervalId);
      }
    }, STEP_INTERVAL_MS);

    return () => clearInterval(intervalId);
  }, [isAnimated, lat, lon, transitionMs]);

  return isAnimated ? current : { lat, lon };
}
