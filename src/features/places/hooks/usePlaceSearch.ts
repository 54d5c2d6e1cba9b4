import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegion } from '../../../api/region';
import type { Schemas } from '../../../api/types';
import { showToast } from '../../../components/ui';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useIsScreenReaderEnabled } from '../../../hooks/useIsScreenReaderEnabled';
import { useServices } from '../../../services';
import type { Coordinate } from '../../../types/geometry';
import type { MapPickerProps } from '../screens/MapPicker';
import {
  addRecentPlace,
  clearRecentPlaces,
  useRecentPlacesStore,
} from '../store/recentPlaces';
import { usePlaceMatches, type PlaceMatches } from './usePlaceMatches';

interface PlaceSearch {
  text: string;
  matches: PlaceMatches;
  position: Coordinate | null;
  recentPlaces: Schemas['Place'][];
  onChangeText: (text: string) => void;
  onSelectPlace: (place: Schemas['Place']) => void;
  onClearRecentPlaces: () => void;
  /** Undefined where there is no map, and with a screen reader. */
  onChooseOnMap: (() => void) | undefined;
  /** Set while the map replaces the search. */
  mapPicker: MapPickerProps | undefined;
}

/** The state and handlers of `PlaceSearchView`. */
export function usePlaceSearch(
  onSelect: (place: Schemas['Place']) => void,
): PlaceSearch {
  const { t } = useTranslation(['places', 'common']);
  const [text, setText] = useState('');
  const matches = usePlaceMatches(text);
  const position = useCurrentPosition().coordinate;
  const recentPlaces = useRecentPlacesStore(state => state.places);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const regionCenter = useRegion().data?.center;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { MapView } = useServices();
  const mapPicker =
    MapView && regionCenter && !isScreenReaderEnabled
      ? {
          regionCenter,
          onSelect: selectPlace,
          onBack: () => setIsMapOpen(false),
        }
      : undefined;

  function selectPlace(place: Schemas['Place']): void {
    addRecentPlace(place);
    setText('');
    setIsMapOpen(false);
    onSelect(place);
  }

  function clearWithUndo(): void {
    clearRecentPlaces();
    showToast({
      message: t('recent.cleared'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => useRecentPlacesStore.setState({ places: recentPlaces }),
      },
    });
  }

  return {
    text,
    matches,
    position,
    recentPlaces,
    onChangeText: setText,
    onSelectPlace: selectPlace,
    onClearRecentPlaces: clearWithUndo,
    onChooseOnMap: mapPicker && (() => setIsMapOpen(true)),
    mapPicker: isMapOpen ? mapPicker : undefined,
  };
}
