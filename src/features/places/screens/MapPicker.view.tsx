import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import { IconMarker } from '../../../components/map';
import { Button, IconButton, Text } from '../../../components/ui';
import { useServices } from '../../../services';
import type { Coordinate } from '../../../types/geometry';
import { listSquareCorners } from '../../../utils/geometry';
import type { PinnedPlace } from '../hooks/usePinnedPlace';
import { useStyles } from './MapPicker.styles';

const INITIAL_RADIUS_METERS = 300;
/** Keeps the camera's centre in the middle of the map, where the pin is. */
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface MapPickerViewProps extends PinnedPlace {
  title: string;
  camera: { center: Coordinate; revision: number };
  onMovePin: (coordinate: Coordinate) => void;
  onLocate: () => void;
  onSelect: (place: Schemas['Place']) => void;
  onBack: () => void;
}

export function MapPickerView({
  title,
  camera,
  place,
  isAddressUnknown,
  onMovePin,
  onLocate,
  onSelect,
  onBack,
}: MapPickerViewProps): ReactElement {
  const { t } = useTranslation(['places', 'nearby']);
  const styles = useStyles();
  const { MapView } = useServices();
  const isOutside = place?.isInServiceArea === false;

  const footer = (
    <>
      <Address place={place} isAddressUnknown={isAddressUnknown} />
      <Button
        label={t('map.confirm')}
        isDisabled={!place || isOutside}
        onPress={() => place && onSelect(place)}
      />
    </>
  );

  return (
    <Screen title={title} isScrollable={false} footer={footer} onBack={onBack}>
      {MapView && (
        <MapView
          viewport={{
            coordinates: listSquareCorners(
              camera.center,
              INITIAL_RADIUS_METERS,
            ),
            padding: NO_PADDING,
            revision: camera.revision,
          }}
          onCameraMove={({ center }) => onMovePin(center)}
        />
      )}
      <View style={styles.pinArea}>
        <View style={styles.pin}>
          <IconMarker
            isSelected
            icon={isOutside ? MapPinOff : MapPin}
            fill={isOutside ? 'errorFill' : 'accentFill'}
          />
          <View style={styles.pinStem} />
        </View>
      </View>
      <View style={styles.locateButton}>
        <IconButton
          icon={LocateFixed}
          variant="floating"
          accessibilityLabel={t('nearby:location.recenter')}
          onPress={onLocate}
        />
      </View>
    </Screen>
  );
}

function Address({ place, isAddressUnknown }: PinnedPlace): ReactElement {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const isOutside = place?.isInServiceArea === false;

  function getDetail(): string {
    if (isOutside) {
      return t('map.outsideHint');
    }
    if (isAddressUnknown) {
      return t('map.addressUnknown');
    }
    return place?.locality ?? t('map.hint');
  }

  return (
    <View style={styles.address}>
      <Text
        variant="rowTitle"
        numberOfLines={1}
        color={isOutside ? 'warning' : 'foreground'}
      >
        {isOutside ? t('outside') : (place?.name ?? t('map.loading'))}
      </Text>
      <Text variant="secondary" color="foregroundMuted">
        {getDetail()}
      </Text>
    </View>
  );
}
