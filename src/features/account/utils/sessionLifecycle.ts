import { matchQuery } from '@tanstack/react-query';
import { deleteUser } from '../../../api/account';
import { revokeSession, verifySignInCode } from '../../../api/auth';
import { queryClient } from '../../../api/queryClient';
import { regionQueryOptions } from '../../../api/region';
import type { Schemas } from '../../../api/types';
import { SECOND_MS } from '../../../constants/time';
import type { Services } from '../../../services';
import {
  clearSession,
  startSession,
  useSessionStore,
} from '../../../store/session';
import { clearWallet, syncWallet } from '../../tickets';
import { cacheUser } from '../hooks/useUser';
import { resetAccountSettings } from '../store/settingsSync';

const WALLET_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

export async function signIn(
  verification: Schemas['CodeVerification'],
  idempotencyKey: string,
): Promise<void> {
  const { token, user } = await verifySignInCode(verification, idempotencyKey);

  // An expired session leaves its user's data on the device.
  const previousUserId = useSessionStore.getState().userId;
  if (previousUserId !== null && previousUserId !== user.id) {
    clearUserData();
  }

  startSession({ token, userId: user.id });
  cacheUser(user);
}

/** Works offline. An activation that cannot be sent stays in the outbox until its user signs in again. */
export async function signOut(services: Services): Promise<void> {
  await Promise.race([
    Promise.allSettled([syncWallet(services)]),
    new Promise<void>(resolve => setTimeout(resolve, WALLET_SYNC_TIMEOUT_MS)),
  ]);

  // Not awaited: if it fails, the only copy of the token is erased all the same.
  Promise.allSettled([revokeSession()]);
  clearUserData();
}

/** Erases nothing on the device unless the server confirms the deletion. */
export async function deleteAccount(services: Services): Promise<void> {
  const { userId } = useSessionStore.getState();

  await deleteUser();
  clearUserData();
  if (userId !== null) {
    await clearWallet(services, userId);
  }
}

/** Private queries and search history are erased by subscribers to the session. */
function clearUserData(): void {
  clearSession();
  resetAccountSettings();

  // Stored public responses reveal the user's positions, stops and lines.
  queryClient.removeQueries({
    predicate: query =>
      query.meta?.isPersisted === true &&
      !matchQuery({ queryKey: regionQueryOptions.queryKey }, query),
  });
}
