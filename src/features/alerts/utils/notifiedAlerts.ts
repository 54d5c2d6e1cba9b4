import { queryClient, USER_QUERY_KEY } from '../../../api/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';

type Alert = Schemas['Alert'];

const QUERY_KEY = [USER_QUERY_KEY, 'notifiedAlerts'];
const MAX_ALERT_COUNT = 20;

queryClient.setQueryDefaults(QUERY_KEY, PERSISTED_QUERY_OPTIONS);

/** Lets a notification open its full text offline, and after the alert has left the feed. */
export function storeNotifiedAlert(alert: Alert): void {
  queryClient.setQueryData<Alert[]>(QUERY_KEY, (alerts = []) =>
    [alert, ...alerts].slice(0, MAX_ALERT_COUNT),
  );
}

export function findNotifiedAlert(alertId: string): Alert | undefined {
  return queryClient
    .getQueryData<Alert[]>(QUERY_KEY)
    ?.find(alert => alert.id === alertId);
}
