import { useQuery } from '@tanstack/react-query';
import { getFavouritesQueryOptions } from '../../../api/favourites';
import { SECOND_MS } from '../../../constants/time';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useServices } from '../../../services';
import { useReminderStore } from '../../../store/reminders';
import { useSessionStore } from '../../../store/session';
import {
  useStepFreeDefault,
  useTripPreferences,
} from '../hooks/useTripOptions';
import { syncReminders } from './reminderSync';

/** A sync makes requests only for a reminder that is near or not yet planned. */
const SYNC_INTERVAL_MS = 30 * SECOND_MS;

/** Syncs the reminders at launch, on resume, on reconnection, when an input changes and periodically in the foreground. */
export function useReminderSync(): void {
  const services = useServices();
  const { coordinate, status } = useCurrentPosition();
  const stepFreeDefault = useStepFreeDefault();
  const preferences = useTripPreferences();
  const userId = useSessionStore(session => session.userId);
  const commuteIds = useReminderStore(state => state.commuteIds);
  const hasReminders = useReminderStore(state => state.reminders.length > 0);
  const { data: favourites } = useQuery({
    ...getFavouritesQueryOptions(userId),
    enabled: false,
  });

  useQuery({
    queryKey: [
      'reminderSync',
      commuteIds,
      favourites,
      coordinate,
      stepFreeDefault,
      preferences,
    ],
    queryFn: async () => {
      await syncReminders(services, coordinate);
      return null;
    },
    enabled: (hasReminders || commuteIds.length > 0) && status !== 'locating',
    refetchInterval: SYNC_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
