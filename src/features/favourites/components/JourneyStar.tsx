import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StarButton } from '../../../components/ui';
import type { TripTime } from '../../../types/trip';
import { useFavourites } from '../hooks/queries';
import { useFavouriteToggle } from '../hooks/useFavouriteToggle';
import type { FavouriteDraft } from '../types';
import { findFavourite } from '../utils/drafts';
import { ScheduleSheet } from './schedule/ScheduleSheet';

interface JourneyStarProps {
  draft: FavouriteDraft;
  searchTime: TripTime;
}

/** A floating star that offers a schedule once it has saved the journey `draft`. */
export function JourneyStar({
  draft,
  searchTime,
}: JourneyStarProps): ReactElement {
  const starProps = useFavouriteToggle().getStarProps(draft);
  const favourite = findFavourite(useFavourites(), draft);
  // A guest signs in on another screen before the journey is saved.
  const isFocused = useIsFocused();
  const [isScheduleOffered, setIsScheduleOffered] = useState(false);

  function toggleFavourite(): void {
    setIsScheduleOffered(!starProps.isStarred);
    starProps.onPress();
  }

  return (
    <>
      <StarButton {...starProps} variant="floating" onPress={toggleFavourite} />
      {isScheduleOffered && isFocused && favourite?.kind === 'journey' && (
        <ScheduleSheet
          journey={favourite}
          searchTime={searchTime}
          onClose={() => setIsScheduleOffered(false)}
        />
      )}
    </>
  );
}
