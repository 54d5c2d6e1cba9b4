import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/services';
import { useMarkerCoordinate } from '../../../src/services/useMarkerCoordinate';

interface BrowserMarkerProps extends MapMarker {
  map: MapLibreMap;
  zIndex: number;
}

export const BrowserMarker = memo(
  ({
    map,
    content,
    zIndex,
    onPress,
    ...placement
  }: BrowserMarkerProps): ReactElement => {
    const [marker] = useState(
      () =>
        new Marker({
          element: document.createElement('div'),
          subpixelPositioning: true,
        }),
    );
    const { lat, lon } = useMarkerCoordinate(placement);

    useEffect(() => {
      marker.setLngLat([lon, lat]);
      marker.getElement().style.zIndex = String(zIndex);
    }, [lat, lon, marker, zIndex]);

    useEffect(() => {
      marker.addTo(map);

      return () => {
        marker.remove();
      };
    }, [map, marker]);

    return createPortal(
      <div onClick={onPress}>{content}</div>,
      marker.getElement(),
    );
  },
);
