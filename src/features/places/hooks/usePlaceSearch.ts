import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { showToast } from '../../../components/ui';
import {
  addRecentPlace,
  clearRecentPlaces,
  useRecentPlacesStore,
} from '../store/recentPlaces';
import { usePlaceMatches, type PlaceMatches } from './usePlaceMatches';

interface PlaceSearch {
  text: string;
  matches: PlaceMatches;
  recentPlaces: Schemas['Place'][];
  onChangeText: (text: string) => void;
  onSelectPlace: (place: Schemas['Place']) => void;
  onClearRecentPlaces: () => void;
}

/** The state and handlers of `PlaceSearchView`. */
export function usePlaceSearch(
  onSelect: (place: Schemas['Place']) => void,
): PlaceSearch {
  const { t } = useTranslation(['places', 'common']);
  const [text, setText] = useState('');
  const matches = usePlaceMatches(text);
  const recentPlaces = useRecentPlacesStore(state => state.places);

  function selectPlace(place: Schemas['Place']): void {
    addRecentPlace(place);
    setText('');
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
    recentPlaces,
    onChangeText: setText,
    onSelectPlace: selectPlace,
    onClearRecentPlaces: clearWithUndo,
  };
}
