import { useEffect, useEffectEvent } from 'react';
import type { Schemas } from '../../../api/types';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { getCurrentTimeMs } from '../../../store/clock';
import type { PlanStackScreenProps } from '../../../types/navigation';
import { useFavourites } from '../../favourites';
import type { PlanForm } from '../store/planForm';
import { buildJourneySearch } from '../utils/commutes';
import { toPlanForm } from '../utils/favouriteJourneys';
import { useStepFreeDefault, useTripPreferences } from './useTripOptions';

/** Submits the search that another screen passes to Plan, once. */
export function usePlanRouteParams(
  { navigation, route }: PlanStackScreenProps<'Plan'>,
  submitForm: (changes: Partial<PlanForm>) => void,
): void {
  const { origin, destination, favouriteJourneyId } = route.params ?? {};
  const stepFreeDefault = useStepFreeDefault();
  const preferences = useTripPreferences();
  const position = useCurrentPosition().coordinate;
  const favourites = useFavourites();
  const journey = favourites
    .filter(favourite => favourite.kind === 'journey')
    .find(({ id }) => id === favouriteJourneyId);

  const buildJourneyForm = useEffectEvent(
    (favourite: Schemas['JourneyFavourite']) =>
      toPlanForm(
        buildJourneySearch(favourite, {
          favourites,
          position,
          stepFreeDefault,
          preferences,
          nowMs: getCurrentTimeMs(),
        }),
      ),
  );

  useEffect(() => {
    if (!journey && !origin && !destination) {
      return;
    }

    navigation.replaceParams({});
    submitForm(
      journey
        ? buildJourneyForm(journey)
        : {
            ...(origin && { origin }),
            ...(destination && { destination }),
            time: { kind: 'now' },
            journeyOptions: null,
          },
    );
  }, [journey, origin, destination, navigation, submitForm]);
}
