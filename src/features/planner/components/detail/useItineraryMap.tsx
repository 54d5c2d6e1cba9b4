import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PositionMarker } from '../../../../components/map';
import { IconButton } from '../../../../components/ui';
import { useCurrentPosition } from '../../../../hooks/useCurrentPosition';
import { useLocateAction } from '../../../../hooks/useLocateAction';
import type { MapMarker } from '../../../../services';
import { useTheme } from '../../../../theme';
import type { Leg } from '../../types';
import { buildItineraryMap, type ItineraryMap } from './itineraryMap';

/** The map of `legs` with the user's position, and a button that alternates between the two. */
export function useItineraryMap(
  legs: Leg[],
  vehicleMarkers: MapMarker[] = [],
): {
  map: ItineraryMap;
  locateButton: ReactElement;
} {
  const { t } = useTranslation('nearby');
  const theme = useTheme();
  const map = useMemo(() => buildItineraryMap(legs, theme), [legs, theme]);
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
      markers: [...map.markers, ...vehicleMarkers, ...positionMarkers],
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
