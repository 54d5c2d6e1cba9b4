import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import {
  IconButton,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../../components/ui';
import type { Favourite } from '../../types';
import { describeFavourite } from '../../utils/favouriteText';
import { FavouriteIcon } from '../FavouriteIcon';

export type TripFavourite = Schemas['PlaceFavourite' | 'JourneyFavourite'];

export interface TripSectionsProps {
  favourites: Favourite[];
  onPlanTrip: (favourite: TripFavourite) => void;
  onEditSchedule: (journey: Schemas['JourneyFavourite']) => void;
  onAddPlace: () => void;
}

/** The places and the journeys, whose rows plan a trip. */
export function TripSections({
  favourites,
  onPlanTrip,
  onEditSchedule,
  onAddPlace,
}: TripSectionsProps): ReactElement {
  const { t } = useTranslation('favourites');
  const places = favourites.filter(favourite => favourite.kind === 'place');
  const journeys = favourites.filter(favourite => favourite.kind === 'journey');
  const addAction = {
    label: t('places.add'),
    accessibilityLabel: t('places.addLabel'),
    onPress: onAddPlace,
  };

  function renderRow(favourite: TripFavourite): ReactElement {
    return (
      <ListRow
        key={favourite.id}
        leading={<FavouriteIcon favourite={favourite} />}
        title={favourite.label}
        subtitle={describeFavourite(favourite)}
        onPress={() => onPlanTrip(favourite)}
        accessory={
          favourite.kind === 'journey' ? (
            <IconButton
              icon={CalendarClock}
              variant={favourite.schedule ? 'tinted' : 'neutral'}
              accessibilityLabel={t('schedule.edit', { name: favourite.label })}
              onPress={() => onEditSchedule(favourite)}
            />
          ) : undefined
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('sections.place')}
        action={places.length > 0 ? addAction : undefined}
      />
      <ListCard>
        {places.map(renderRow)}
        {places.length === 0 && (
          <ListRow
            icon={Plus}
            title={t('places.addLabel')}
            subtitle={t('places.addHint')}
            onPress={onAddPlace}
          />
        )}
      </ListCard>
      {journeys.length > 0 && (
        <>
          <SectionHeader title={t('sections.journey')} />
          <ListCard>{journeys.map(renderRow)}</ListCard>
        </>
      )}
    </>
  );
}
