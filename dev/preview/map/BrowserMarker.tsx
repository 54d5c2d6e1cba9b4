import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/services';

interface BrowserMarkerProps extends MapMarker {
  map: MapLibreMap;
  zIndex: number;
}

export function BrowserMarker({
  map,
  coordinate: { lat, lon },
  content,
  zIndex,
  onPress,
}: BrowserMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    element.style.zIndex = String(zIndex);

    return () => {
      marker.remove();
    };
  }, [element, lat, lon, map, zIndex]);

  return createPortal(<div onClick={onPress}>{content}</div>, element);
}
