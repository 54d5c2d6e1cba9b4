import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { getCurrentTime } from '../../../store/clock';
import type { RootScreenProps } from '../../../types/navigation';
import { restartSearch } from '../store/planForm';
import type { Itinerary, TripSearch } from '../types';
import { buildReplanningSearch, getRemainingTime } from '../utils/replanning';
import { estimateProgress, hasStarted } from '../utils/tripProgress';
import { removeCachedPlans } from './queries';

interface Replanning {
  planAgain: () => void;
  /** True while the position is being read. */
  isReplanning: boolean;
}

/** Opens the results that replace `itinerary`, which is undefined when it could not be loaded. */
export function useReplanning(
  search: TripSearch,
  itinerary: Itinerary | undefined,
): Replanning {
  const navigation =
    useNavigation<RootScreenProps<'ItineraryDetail'>['navigation']>();
  const position = useCurrentPosition();

  async function buildSearch(): Promise<TripSearch> {
    const now = getCurrentTime();

    if (!itinerary) {
      return { ...search, time: getRemainingTime(search.time, now) };
    }

    const coordinate =
      hasStarted(itinerary, now) && position.status !== 'unavailable'
        ? await position.refresh()
        : null;
    const progress = estimateProgress(itinerary, now, coordinate);

    return buildReplanningSearch(search, itinerary, progress, now);
  }

  function openResults(nextSearch: TripSearch): void {
    removeCachedPlans();
    restartSearch(nextSearch);
    navigation.popTo('Home', {
      screen: 'PlanTab',
      params: { screen: 'PlanResults', initial: false },
    });
  }

  const { mutate, isPending } = useMutation({ mutationFn: buildSearch });

  return {
    // A callback given to `mutate` does not run once the screen has closed.
    planAgain: () => mutate(undefined, { onSuccess: openResults }),
    isReplanning: isPending,
  };
}
