import { authorizeWith, privateClient, publicClient } from './clients';
import type { Schemas } from './types';

export async function requestSignInCode(email: string): Promise<void> {
  await publicClient.post('/auth/code', { email });
}

export async function verifySignInCode(
  verification: Schemas['CodeVerification'],
  idempotencyKey: string,
): Promise<Schemas['SignInResult']> {
  const response = await publicClient.post<Schemas['SignInResult']>(
    '/auth/verify',
    verification,
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );
  return response.data;
}

export async function revokeSession(token: string): Promise<void> {
  await privateClient.delete('/auth/session', authorizeWith(token));
}

export async function endOtherSessions(): Promise<void> {
  await privateClient.delete('/auth/other-sessions');
}
