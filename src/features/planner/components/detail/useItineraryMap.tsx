import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PositionMarker } from '../../../../components/map';
import { IconButton } from '../../../../components/ui';
import { useCurrentPosition } from '../../../../hooks/useCurrentPosition';
import { useLocateAction } from '../../../../hooks/useLocateAction';
import type { MapMarker, MapViewProps } from '../../../../services';
import { useTheme } from '../../../../theme';
import type { Leg } from '../../types';
import { buildLabelMarkers } from './itineraryLabels';
import { buildItineraryMap, type ItineraryMap } from './itineraryMap';

/** Used until the map reports its zoom. */
const INITIAL_ZOOM = 13;

/** The map of `legs` with the user's position, and a button that alternates between the two. */
export function useItineraryMap(
  legs: Leg[],
  vehicleMarkers: MapMarker[] = [],
): {
  map: ItineraryMap & Pick<MapViewProps, 'onZoomChange'>;
  locateButton: ReactElement;
} {
  const { t } = useTranslation('nearby');
  const theme = useTheme();
  const map = useMemo(() => buildItineraryMap(legs, theme), [legs, theme]);
  const { fontScale } = useWindowDimensions();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const labelMarkers = useMemo(
    () => buildLabelMarkers(legs, zoom, fontScale),
    [fontScale, legs, zoom],
  );
  const position = useCurrentPosition();
  const [isLocated, setIsLocated] = useState(false);
  const locate = useLocateAction(position, () => setIsLocated(true));
  const { coordinate } = position;

  const positionMarkers = coordinate
    ? [{ id: 'position', coordinate, content: <PositionMarker /> }]
    : [];
  const isOnPosition = isLocated && coordinate !== null;

  return {
    map: {
      ...map,
      coordinates: isOnPosition ? [coordinate] : map.coordinates,
      markers: [
        ...map.markers,
        ...labelMarkers,
        ...vehicleMarkers,
        ...positionMarkers,
      ],
      onZoomChange: setZoom,
    },
    locateButton: (
      <IconButton
        variant="floating"
        icon={isOnPosition ? Route : LocateFixed}
        accessibilityLabel={t(
          isOnPosition ? 'location.showTrip' : 'location.recenter',
        )}
        onPress={isOnPosition ? () => setIsLocated(false) : locate}
      />
    ),
  };
}
