import { authorizeWith, privateClient, publicClient } from './clients';
import type { Schemas } from './types';

type User = Schemas['User'];
type Settings = Schemas['Settings'];

export async function fetchUser(): Promise<User> {
  const response = await privateClient.get<User>('/account');
  return response.data;
}

export async function patchUser(update: Schemas['UserUpdate']): Promise<User> {
  const response = await privateClient.patch<User>('/account', update);
  return response.data;
}

export async function deleteUser(): Promise<void> {
  await privateClient.delete('/account');
}

export async function fetchIsUserDeleted(userId: string): Promise<boolean> {
  const response = await publicClient.post<Schemas['DeletionStatus']>(
    '/account/deletion-status',
    { userId },
  );
  return response.data.isDeleted;
}

export async function requestEmailChangeCode(email: string): Promise<void> {
  await privateClient.post('/account/email/code', { email });
}

export async function changeEmail(
  verification: Schemas['CodeVerification'],
  idempotencyKey: string,
): Promise<User> {
  const response = await privateClient.put<User>(
    '/account/email',
    verification,
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );
  return response.data;
}

export async function fetchSettings(): Promise<Settings> {
  const response = await privateClient.get<Settings>('/account/settings');
  return response.data;
}

export async function patchSettings(
  update: Schemas['SettingsUpdate'],
  token: string,
): Promise<Settings> {
  const response = await privateClient.patch<Settings>(
    '/account/settings',
    update,
    authorizeWith(token),
  );
  return response.data;
}
