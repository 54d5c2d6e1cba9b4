import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useFreshPosition } from '../../../../hooks/useFreshPosition';
import { CURRENT_POSITION, toEndpoint } from '../../../../utils/endpoints';
import { getPlaceIcon, useFavourites } from '../../../favourites';
import { useSuggestedTrips } from '../../hooks/useSuggestedTrips';
import { useStepFreeDefault, useTripOptions } from '../../hooks/useTripOptions';
import type { PlanForm } from '../../store/planForm';
import type { TripSearch } from '../../types';
import {
  buildCommuteSearch,
  buildJourneySearch,
  findNextOccurrence,
  isAtEndpoint,
} from '../../utils/commutes';
import { getDestinationIcon } from '../../utils/favouriteIcons';
import { toPlanForm } from '../../utils/favouriteJourneys';
import { JourneyRow } from './JourneyRow';
import { NextCommute } from './NextCommute';

// Each row runs its own search every minute.
const MAX_PLACE_COUNT = 4;
const MAX_JOURNEY_COUNT = 3;

interface FavouriteTripsProps {
  onSubmit: (form: PlanForm) => void;
  onSeeAll: () => void;
}

/** The next commute, then the favourite places and the other journeys, each with its next trip. */
export function FavouriteTrips({
  onSubmit,
  onSeeAll,
}: FavouriteTripsProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const favourites = useFavourites();
  const options = useTripOptions();
  const context = {
    favourites,
    position: useFreshPosition().coordinate,
    stepFreeDefault: useStepFreeDefault(),
    preferences: options.preferences,
    nowMs: useCurrentTime(MINUTE_MS).getTime(),
  };
  const occurrence = findNextOccurrence(context);
  const places = favourites
    .filter(favourite => favourite.kind === 'place')
    .sort((first, second) => Number(!first.icon) - Number(!second.icon))
    .slice(0, MAX_PLACE_COUNT);
  const journeys = favourites
    .filter(favourite => favourite.kind === 'journey')
    .filter(({ id }) => id !== occurrence?.journey.id)
    .slice(0, MAX_JOURNEY_COUNT);
  const seeAllAction = { label: t('common:actions.seeAll'), onPress: onSeeAll };

  function renderPlace(place: (typeof places)[number]): ReactElement {
    const search: TripSearch = {
      origin: CURRENT_POSITION,
      destination: toEndpoint({ ...place, name: place.label }),
      time: { kind: 'now' },
      options,
    };
    const rowProps = { title: place.label, icon: getPlaceIcon(place.icon) };

    return isAtEndpoint(context.position, search.destination) ? (
      <ListRow
        key={place.id}
        {...rowProps}
        tone="accent"
        subtitle={t('journeys.here')}
      />
    ) : (
      <LiveJourneyRow
        key={place.id}
        {...rowProps}
        search={search}
        onPress={() =>
          onSubmit({ ...toPlanForm(search), journeyOptions: null })
        }
      />
    );
  }

  function renderJourney(journey: (typeof journeys)[number]): ReactElement {
    const search = buildJourneySearch(journey, context);

    return (
      <LiveJourneyRow
        key={journey.id}
        title={journey.label}
        icon={getDestinationIcon(search.destination, favourites)}
        search={search}
        onPress={() => onSubmit(toPlanForm(search))}
      />
    );
  }

  return (
    <>
      {occurrence && (
        <NextCommute
          occurrence={occurrence}
          search={buildCommuteSearch(occurrence, context)}
          onOpenResults={search => onSubmit(toPlanForm(search))}
        />
      )}
      {places.length > 0 && (
        <>
          <SectionHeader title={t('journeys.places')} action={seeAllAction} />
          <ListCard>{places.map(renderPlace)}</ListCard>
        </>
      )}
      {journeys.length > 0 && (
        <>
          <SectionHeader
            title={t('journeys.title')}
            action={places.length > 0 ? undefined : seeAllAction}
          />
          <ListCard>{journeys.map(renderJourney)}</ListCard>
        </>
      )}
    </>
  );
}

interface LiveJourneyRowProps {
  title: string;
  icon: LucideIcon;
  search: TripSearch;
  onPress: () => void;
}

function LiveJourneyRow({
  search,
  ...rowProps
}: LiveJourneyRowProps): ReactElement {
  const state = useSuggestedTrips(search);
  const stepFreeDefault = useStepFreeDefault();

  return (
    <JourneyRow
      {...rowProps}
      state={state}
      isStepFreeNeeded={search.options.stepFree || stepFreeDefault}
    />
  );
}
