import { useEffect } from 'react';
import type { PlanStackScreenProps } from '../../../types/navigation';
import { useFavourites } from '../../favourites';
import type { PlanForm } from '../store/planForm';
import { toPlanForm } from '../utils/favouriteJourneys';
import { useStepFreeDefault } from './useTripOptions';

/** Submits the search that another screen passes to Plan, once. */
export function usePlanRouteParams(
  { navigation, route }: PlanStackScreenProps<'Plan'>,
  submitForm: (changes: Partial<PlanForm>) => void,
): void {
  const { origin, destination, favouriteJourneyId } = route.params ?? {};
  const stepFreeDefault = useStepFreeDefault();
  const favourite = useFavourites().find(({ id }) => id === favouriteJourneyId);
  const journeyQuery =
    favourite?.kind === 'journey' ? favourite.journeyQuery : undefined;

  useEffect(() => {
    if (!journeyQuery && !origin && !destination) {
      return;
    }

    navigation.replaceParams({});
    submitForm(
      journeyQuery
        ? toPlanForm(journeyQuery, stepFreeDefault)
        : {
            ...(origin && { origin }),
            ...(destination && { destination }),
            time: { kind: 'now' },
            journeyOptions: null,
          },
    );
  }, [
    journeyQuery,
    origin,
    destination,
    stepFreeDefault,
    navigation,
    submitForm,
  ]);
}
