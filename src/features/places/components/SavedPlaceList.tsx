import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../components/ui';
import type { SavedPlace } from '../utils/savedPlaces';

interface SavedPlaceListProps {
  places: SavedPlace[];
  onSelect: (place: SavedPlace) => void;
}

export function SavedPlaceList({
  places,
  onSelect,
}: SavedPlaceListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('tabs.favourites')} />
      <ListCard>
        {places.map(place => (
          <ListRow
            key={place.id}
            icon={place.icon}
            tone="accent"
            title={place.name}
            subtitle={place.locality}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListCard>
    </>
  );
}
