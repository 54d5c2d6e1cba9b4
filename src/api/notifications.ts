import { privateClient } from './clients';
import type { Schemas } from './types';

export async function registerPushToken(pushToken: string): Promise<void> {
  await privateClient.put('/device', { pushToken });
}

/** Alerts on the user's subscribed lines that this installation has not acknowledged. */
export async function fetchPendingAlerts(): Promise<Schemas['Alert'][]> {
  const response =
    await privateClient.get<Schemas['NotificationList']>('/notifications');
  return response.data.notifications;
}

export async function acknowledgeAlerts(alertIds: string[]): Promise<void> {
  await privateClient.post('/notifications/acknowledge', { alertIds });
}
