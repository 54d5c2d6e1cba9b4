import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { USER_QUERY_KEY } from '../../../api/queryClient';
import { useIsSignedIn } from '../../../store/session';
import { useSettingsStore } from '../../../store/settings';
import {
  hasUnsyncedSettings,
  recordChangeTimes,
  syncSettings,
} from '../store/settingsSync';
import { SYNC_QUERY_OPTIONS } from '../utils/syncQueryOptions';

/** Syncs at launch, sign-in, reconnection and resume, after each change, and until a sync succeeds. */
export function useSettingsSync(): void {
  const isSignedIn = useIsSignedIn();

  const { refetch } = useQuery({
    ...SYNC_QUERY_OPTIONS,
    queryKey: [USER_QUERY_KEY, 'settingsSync'],
    queryFn: () => syncSettings().then(() => null),
    enabled: isSignedIn,
  });

  useEffect(
    () =>
      useSettingsStore.subscribe((_settings, previousSettings) => {
        recordChangeTimes(previousSettings);

        if (isSignedIn && hasUnsyncedSettings()) {
          // A running sync sends the change itself, which keeps the requests in order.
          refetch({ cancelRefetch: false });
        }
      }),
    [isSignedIn, refetch],
  );
}
