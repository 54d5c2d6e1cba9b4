import type { LucideIcon } from 'lucide-react-native';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import { ListCard, SectionHeader } from '../../../../components/ui';
import type { Endpoint } from '../../../../types/geometry';
import { isSameCoordinate } from '../../../../utils/endpoints';
import { getPlaceIcon, useFavourites } from '../../../favourites';
import { useStepFreeDefault } from '../../hooks/useTripOptions';
import { useTripResults } from '../../hooks/useTripResults';
import { toTripOptions } from '../../utils/favouriteJourneys';
import { JourneyRow } from './JourneyRow';

/** Each row runs its own search every minute. */
const MAX_JOURNEY_COUNT = 3;

interface FavouriteJourneysProps {
  onSelect: (favourite: Schemas['JourneyFavourite']) => void;
  onSeeAll: () => void;
}

export function FavouriteJourneys({
  onSelect,
  onSeeAll,
}: FavouriteJourneysProps): ReactElement | null {
  const favourites = useFavourites();
  const journeys = favourites
    .filter(favourite => favourite.kind === 'journey')
    .slice(0, MAX_JOURNEY_COUNT);

  if (journeys.length === 0) {
    return null;
  }

  return (
    <>
      <JourneysHeader onSeeAll={onSeeAll} />
      <ListCard>
        {journeys.map(journey => (
          <LiveJourneyRow
            key={journey.id}
            journey={journey}
            icon={getDestinationIcon(
              journey.journeyQuery.destination,
              favourites,
            )}
            onPress={() => onSelect(journey)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function JourneysHeader({
  onSeeAll,
}: Pick<FavouriteJourneysProps, 'onSeeAll'>): ReactElement {
  const { t } = useTranslation(['planner', 'common']);

  return (
    <SectionHeader
      title={t('journeys.title')}
      action={{ label: t('common:actions.seeAll'), onPress: onSeeAll }}
    />
  );
}

interface LiveJourneyRowProps {
  journey: Schemas['JourneyFavourite'];
  icon: LucideIcon;
  onPress: () => void;
}

function LiveJourneyRow({
  journey: { label, journeyQuery },
  ...rowProps
}: LiveJourneyRowProps): ReactElement {
  const { origin, destination } = journeyQuery;
  const options = toTripOptions(journeyQuery, useStepFreeDefault());
  const { state } = useTripResults({
    origin,
    destination,
    time: { kind: 'now' },
    options,
  });

  return (
    <JourneyRow
      title={label}
      state={state}
      isStepFreeNeeded={options.stepFree}
      {...rowProps}
    />
  );
}

/** A journey to the user's home or work takes that place's icon. */
function getDestinationIcon(
  destination: Endpoint,
  favourites: Schemas['Favourite'][],
): LucideIcon {
  const place = favourites
    .filter(favourite => favourite.kind === 'place')
    .find(
      favourite =>
        destination.kind === 'place' &&
        isSameCoordinate(favourite, destination),
    );

  return place?.icon ? getPlaceIcon(place.icon) : Route;
}
