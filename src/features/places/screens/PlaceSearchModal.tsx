import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ModalWindow } from '../../../components/modals';
import { showToast, StarButton, ToastHost } from '../../../components/ui';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import type { Endpoint } from '../../../types/geometry';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import {
  buildPlaceDraft,
  useFavourites,
  useFavouriteToggle,
} from '../../favourites';
import { LineMatchList, useLineMatches } from '../../lines';
import { SavedPlaceList } from '../components/SavedPlaceList';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { listSavedPlaces, type SavedPlace } from '../utils/savedPlaces';
import { MapPicker } from './MapPicker';
import { PlaceSearchView } from './PlaceSearch.view';

interface PlaceSearchModalProps {
  title: string;
  hasCurrentPosition?: boolean;
  onSelect: (endpoint: Endpoint) => void;
  onClose: () => void;
}

/** Full-screen place search, open while mounted. */
export function PlaceSearchModal({
  title,
  hasCurrentPosition,
  onSelect,
  onClose,
}: PlaceSearchModalProps): ReactElement {
  const { t } = useTranslation('places');
  const { mapPicker, ...search } = usePlaceSearch(place =>
    onSelect(toEndpoint(place)),
  );
  const hasServerMatches =
    search.matches.status === 'loading' ||
    (search.matches.status === 'success' && !search.matches.isStored);
  const savedPlaces = listSavedPlaces(useFavourites(), search.text).filter(
    place => place.isRenamed || !hasServerMatches,
  );
  const lines = useLineMatches(search.text);
  const navigation = useNavigation();
  // Called outside the window, whose content unmounts while a guest signs in.
  const { getStarProps } = useFavouriteToggle();
  const position = useCurrentPosition();
  const isAvailable = position.status !== 'unavailable';

  const positionSelection = useSingleFlight(async () => {
    if (isAvailable || (await position.request())) {
      onSelect(CURRENT_POSITION);
    } else if (!position.isPermissionBlocked) {
      showToast({ message: t('position.failed'), isError: true });
    }
  });

  function selectSavedPlace(place: SavedPlace): void {
    search.onChangeText('');
    onSelect(toEndpoint(place));
  }

  function openLine(line: Schemas['Line']): void {
    onClose();
    navigation.navigate('Line', { lineId: line.id });
  }

  function renderStar(place: Schemas['Place']): ReactElement {
    return <StarButton {...getStarProps(buildPlaceDraft(place))} />;
  }

  return (
    <ModalWindow
      accessibilityLabel={title}
      onClose={mapPicker?.onBack ?? onClose}
    >
      {mapPicker ? (
        <MapPicker {...mapPicker} title={title} />
      ) : (
        <PlaceSearchView
          key={title}
          {...search}
          title={title}
          favouritePlaces={
            savedPlaces.length > 0 && (
              <SavedPlaceList
                places={savedPlaces}
                onSelect={selectSavedPlace}
              />
            )
          }
          lineMatches={
            lines.length > 0 && (
              <LineMatchList lines={lines} onSelect={openLine} />
            )
          }
          renderAccessory={renderStar}
          currentPosition={
            hasCurrentPosition
              ? { isAvailable, onSelect: positionSelection.runTask }
              : undefined
          }
          onClose={onClose}
        />
      )}
      <ToastHost />
    </ModalWindow>
  );
}
