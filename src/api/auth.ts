import { privateApi, publicApi } from './clients';
import type { Schemas } from './types';

export async function requestSignInCode(email: string): Promise<void> {
  await publicApi.post('/auth/code', { body: { email } });
}

export async function verifySignInCode(
  verification: Schemas['CodeVerification'],
  idempotencyKey: string,
): Promise<Schemas['SignInResult']> {
  const response = await publicApi.post('/auth/verify', {
    body: verification,
    header: { 'idempotency-key': idempotencyKey },
  });
  return response.data;
}

export async function revokeSession(token: string): Promise<void> {
  await privateApi.delete('/auth/session', { token });
}

export async function endOtherSessions(): Promise<void> {
  await privateApi.delete('/auth/other-sessions');
}
