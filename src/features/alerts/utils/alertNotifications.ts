import { queryClient } from '../../../api/queryClient';
import type { Schemas } from '../../../api/types';
import type { Services } from '../../../services';
import { useSessionStore } from '../../../store/session';
import { useSettingsStore } from '../../../store/settings';
import { createUuid } from '../../../utils/uuid';
import { ALERTS_QUERY_KEY } from '../hooks/useAlertsQuery';
import { storeNotifiedAlert } from './notifiedAlerts';

const TOKEN_STORAGE_KEY = 'installationToken';

/** Displays the pending alerts. While notifications are off, alerts stay pending. */
export async function syncAlertNotifications(
  services: Services,
): Promise<void> {
  const { pushGateway } = services;
  if (!(await canDisplayNotifications(services))) {
    return;
  }

  pushGateway.onAlert(alert => displayAlert(services, alert));
  await pushGateway.register(await loadInstallationToken(services));
  await pushGateway.pollAlerts();
}

async function canDisplayNotifications({
  permissions,
}: Services): Promise<boolean> {
  return (
    useSessionStore.getState().token !== null &&
    useSettingsStore.getState().alertsEnabled &&
    (await permissions.getStatus('notifications')) === 'granted'
  );
}

/** Creates the token on first use. Secure storage is not backed up, so two devices never share one. */
async function loadInstallationToken({
  secureStorage,
  getRandomBytes,
}: Services): Promise<string> {
  const storedToken = await secureStorage.getItem(TOKEN_STORAGE_KEY);
  if (storedToken !== null) {
    return storedToken;
  }

  const token = createUuid(getRandomBytes);
  await secureStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

async function displayAlert(
  { notifications }: Services,
  alert: Schemas['Alert'],
): Promise<void> {
  const { id, title, body } = alert;
  await notifications.displayNotification({
    channel: 'alerts',
    id,
    title,
    body,
    url: `rivelac://alerts/${encodeURIComponent(id)}`,
  });

  storeNotifiedAlert(alert);
  queryClient.invalidateQueries(
    { queryKey: [ALERTS_QUERY_KEY] },
    { cancelRefetch: false },
  );
}
