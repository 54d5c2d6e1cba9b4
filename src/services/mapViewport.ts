import { useEffect, useEffectEvent } from 'react';
import type { Coordinate } from '../types/geometry';
import type { MapPadding, MapViewport } from './interfaces';

/** About 330 m of latitude: the closest that a fitted camera gets. */
const MIN_SPAN_DEGREES = 0.003;

export interface MapBounds {
  southWest: Coordinate;
  northEast: Coordinate;
}

/** The box around `coordinates`, which must not be empty. */
export function computeBounds(coordinates: Coordinate[]): MapBounds {
  const [south, north] = computeRange(coordinates.map(({ lat }) => lat));
  const [west, east] = computeRange(coordinates.map(({ lon }) => lon));

  return {
    southWest: { lat: south, lon: west },
    northEast: { lat: north, lon: east },
  };
}

function computeRange(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;

  return [min - margin, max + margin];
}

/** Calls `fitCamera` once the map is ready, then whenever the value of `viewport` changes. */
export function useViewportFit(
  viewport: MapViewport,
  isMapReady: boolean,
  fitCamera: (bounds: MapBounds, padding: MapPadding) => void,
): void {
  const viewportJson = JSON.stringify(viewport);

  const fitViewport = useEffectEvent(() => {
    if (viewport.coordinates.length > 0) {
      fitCamera(computeBounds(viewport.coordinates), viewport.padding);
    }
  });

  useEffect(() => {
    if (isMapReady) {
      fitViewport();
    }
  }, [isMapReady, viewportJson]);
}
