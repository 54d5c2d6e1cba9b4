import { privateApi, publicApi } from './clients';
import type { Schemas } from './types';

type User = Schemas['User'];
type Settings = Schemas['Settings'];

export async function fetchUser(): Promise<User> {
  const response = await privateApi.get('/account');
  return response.data;
}

export async function patchUser(update: Schemas['UserUpdate']): Promise<User> {
  const response = await privateApi.patch('/account', { body: update });
  return response.data;
}

export async function deleteUser(): Promise<void> {
  await privateApi.delete('/account');
}

export async function fetchIsUserDeleted(userId: string): Promise<boolean> {
  const response = await publicApi.post('/account/deletion-status', {
    body: { userId },
  });
  return response.data.isDeleted;
}

export async function requestEmailChangeCode(email: string): Promise<void> {
  await privateApi.post('/account/email/code', { body: { email } });
}

export async function changeEmail(
  verification: Schemas['CodeVerification'],
  idempotencyKey: string,
): Promise<User> {
  const response = await privateApi.put('/account/email', {
    body: verification,
    header: { 'idempotency-key': idempotencyKey },
  });
  return response.data;
}

export async function fetchSettings(): Promise<Settings> {
  const response = await privateApi.get('/account/settings');
  return response.data;
}

export async function patchSettings(
  update: Schemas['SettingsUpdate'],
  token: string,
): Promise<Settings> {
  const response = await privateApi.patch('/account/settings', {
    body: update,
    token,
  });
  return response.data;
}
