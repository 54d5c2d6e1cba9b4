import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { showToast } from '../../../components/ui';
import { useRunSignedIn } from '../../../hooks/useRunSignedIn';
import type { RootScreenProps } from '../../../types/navigation';
import { useFavouriteToggle, type FavouriteDraft } from '../../favourites';
import { PlaceIconChips, type PlaceIcon } from '../components/PlaceIconChips';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { MapPicker } from './MapPicker';
import { PlaceSearchView } from './PlaceSearch.view';

export function AddFavouritePlaceScreen({
  navigation,
}: RootScreenProps<'AddFavouritePlace'>): ReactElement {
  const { t } = useTranslation('places');
  const [icon, setIcon] = useState<PlaceIcon>(null);
  const { isFavourite, addFavourite } = useFavouriteToggle();
  const runSignedIn = useRunSignedIn('addFavourite');
  const { mapPicker, ...search } = usePlaceSearch(place =>
    runSignedIn(() => savePlace(place)),
  );

  function savePlace({ name, locality, lat, lon }: Schemas['Place']): void {
    const label = icon ? t(`add.${icon}`) : name;
    const draft: FavouriteDraft = {
      kind: 'place',
      label,
      icon,
      name,
      locality,
      lat,
      lon,
    };

    if (isFavourite(draft)) {
      showToast({ message: t('add.alreadySaved', { name }), isError: true });
      return;
    }

    addFavourite(draft);
    navigation.goBack();
  }

  if (mapPicker) {
    return <MapPicker {...mapPicker} title={t('add.title')} />;
  }
  return (
    <PlaceSearchView
      {...search}
      title={t('add.title')}
      onClose={navigation.goBack}
    >
      <PlaceIconChips selectedIcon={icon} onSelect={setIcon} />
    </PlaceSearchView>
  );
}
