import { privateApi } from './clients';
import type { Schemas } from './types';

export async function registerPushToken(pushToken: string): Promise<void> {
  await privateApi.put('/device', { body: { pushToken } });
}

/** Alerts on the user's subscribed lines that this installation has not acknowledged. */
export async function fetchPendingAlerts(): Promise<Schemas['Alert'][]> {
  const response = await privateApi.get('/notifications');
  return response.data.notifications;
}

export async function acknowledgeAlerts(alertIds: string[]): Promise<void> {
  await privateApi.post('/notifications/acknowledge', { body: { alertIds } });
}
