import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getFavouritesQueryOptions } from '../../../api/favourites';
import { useRegion } from '../../../api/region';
import { SECOND_MS } from '../../../constants/time';
import { useSessionStore } from '../../../store/session';
import { addRecentStop, useScheduleIndex } from './scheduleIndex';
import { syncSchedules } from './syncSchedules';

/** Lets the requests of the visible screen go first. */
const SYNC_DELAY_MS = 3 * SECOND_MS;

/** Syncs at launch, on resume and reconnection, and when the dataset, the favourites or the recent stops change. */
export function useScheduleSync(): void {
  const userId = useSessionStore(session => session.userId);
  const importedAt = useRegion().data?.importedAt;
  const recentStopIds = useScheduleIndex(index => index.recentStopIds);
  const { data: favourites } = useQuery({
    ...getFavouritesQueryOptions(userId),
    enabled: false,
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function requestSync(): void {
      clearTimeout(timer);
      timer = setTimeout(
        () => Promise.allSettled([syncSchedules()]),
        SYNC_DELAY_MS,
      );
    }

    requestSync();
    const subscriptions = [
      focusManager.subscribe(isFocused => isFocused && requestSync()),
      onlineManager.subscribe(isOnline => isOnline && requestSync()),
    ];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [favourites, importedAt, recentStopIds]);
}

/** Adds an opened stop to those whose schedule is stored. */
export function useRecentStop(stopId: string | undefined): void {
  useEffect(() => {
    if (stopId) {
      addRecentStop(stopId);
    }
  }, [stopId]);
}
