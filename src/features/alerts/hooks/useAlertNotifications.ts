import { useQuery } from '@tanstack/react-query';
import { USER_QUERY_KEY } from '../../../api/queryClient';
import { SECOND_MS } from '../../../constants/time';
import { useServices } from '../../../services';
import { useIsSignedIn } from '../../../store/session';
import { syncAlertNotifications } from '../utils/alertNotifications';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Displays pending alerts at sign-in, on resume, on reconnection and periodically in the foreground. */
export function useAlertNotifications(): void {
  const services = useServices();

  useQuery({
    queryKey: [USER_QUERY_KEY, 'alertNotifications'],
    queryFn: async () => {
      await syncAlertNotifications(services);
      return null;
    },
    enabled: useIsSignedIn(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
