import {
  Map as MapLibreMap,
  setWorkerUrl,
  type MapLibreEvent,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '../../../src/services';
import { useViewportFit } from '../../../src/services/mapViewport';
import { useTheme, type Theme } from '../../../src/theme';
import { darkMapColors, lightMapColors } from '../../../src/theme/mapColors';
import { BASE_SOURCE_ID, buildBaseLayers } from './baseStyle';
import { BrowserMarker } from './BrowserMarker';
import {
  buildOverlayData,
  buildOverlayLayers,
  OVERLAY_SOURCE_ID,
} from './overlayStyle';

/** MapLibre's zoom is based on 512-point tiles, and MapViewProps' on 256-point ones. */
const ZOOM_OFFSET = 1;
const CAMERA_ANIMATION_MS = 400;
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
};

setWorkerUrl('/vendor/maplibre/maplibre-gl-worker.mjs');

interface BrowserMapViewProps extends MapViewProps {
  /** Without it, markers and overlays are drawn on a plain background. */
  baseMapUrl?: string;
}

export function BrowserMapView(props: BrowserMapViewProps): ReactElement {
  const { baseMapUrl, viewport, markers, polylines, circle } = props;
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const hasFittedRef = useRef(false);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const handleZoomEnd = useEffectEvent((zoom: number) =>
    props.onZoomChange?.(zoom + ZOOM_OFFSET),
  );

  const handleMoveEnd = useEffectEvent((event: MapLibreEvent) => {
    const { top, right, bottom, left } = viewport.padding;
    const { clientWidth, clientHeight } = event.target.getContainer();
    const { lat, lng } = event.target.unproject([
      (left + clientWidth - right) / 2,
      (top + clientHeight - bottom) / 2,
    ]);

    props.onCameraMove?.({
      center: { lat, lon: lng },
      isGesture: event.originalEvent !== undefined,
    });
  });
  const handlePan = useEffectEvent(() => props.onPan?.());

  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    if (event.originalEvent.target === event.target.getCanvas()) {
      props.onPress?.();
    }
  });

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }

    const newMap = createMap(containerRef.current);
    newMap.on('zoomend', () => handleZoomEnd(newMap.getZoom()));
    newMap.on('moveend', event => handleMoveEnd(event));
    // Only a gesture has an originalEvent.
    newMap.on('movestart', event => event.originalEvent && handlePan());
    newMap.on('click', event => handleClick(event));
    newMap.once('style.load', () => setMap(newMap));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    // MapLibre applies only the difference from the current style.
    map?.setStyle(buildStyle(theme, { baseMapUrl, polylines, circle }));
  }, [baseMapUrl, circle, map, polylines, theme]);

  useViewportFit(
    viewport,
    map !== null,
    ({ southWest, northEast }, padding) => {
      map?.fitBounds([southWest, northEast], {
        padding,
        linear: true,
        duration: hasFittedRef.current ? CAMERA_ANIMATION_MS : 0,
      });
      hasFittedRef.current = true;
    },
  );

  return (
    <div ref={containerRef} aria-hidden style={CONTAINER_STYLE}>
      {map &&
        markers?.map((marker, index) => (
          <BrowserMarker key={marker.id} {...marker} map={map} zIndex={index} />
        ))}
    </div>
  );
}

function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    attributionControl: false,
    dragRotate: false,
    fadeDuration: 0,
  });
  map.getCanvas().tabIndex = -1;

  // Screenshots wait until no map is busy.
  container.ariaBusy = 'true';
  map.on('dataloading', () => (container.ariaBusy = 'true'));
  map.on('idle', () => (container.ariaBusy = 'false'));
  return map;
}

function buildStyle(
  { isDark, colors }: Theme,
  {
    baseMapUrl,
    polylines = [],
    circle,
  }: Pick<BrowserMapViewProps, 'baseMapUrl' | 'polylines' | 'circle'>,
): StyleSpecification {
  return {
    version: 8,
    sources: {
      [BASE_SOURCE_ID]: {
        type: 'geojson',
        data: baseMapUrl ?? { type: 'FeatureCollection', features: [] },
      },
      [OVERLAY_SOURCE_ID]: {
        type: 'geojson',
        data: buildOverlayData(polylines, circle),
      },
    },
    layers: [
      ...buildBaseLayers(isDark ? darkMapColors : lightMapColors),
      ...buildOverlayLayers(colors.accentFill),
    ],
  };
}
