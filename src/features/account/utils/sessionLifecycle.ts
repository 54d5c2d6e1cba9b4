import { matchQuery } from '@tanstack/react-query';
import { verifySignInCode } from '../../../api/auth';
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
import { syncWallet } from '../../tickets';
import { cacheUser } from '../hooks/useUser';
import {
  addPendingSignOut,
  PENDING_SIGN_OUTS_QUERY_KEY,
} from '../store/pendingSignOuts';
import { getSettingsUpdate, resetAccountSettings } from '../store/settingsSync';

const WALLET_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

export async function signIn(
  services: Services,
  verification: Schemas['CodeVerification'],
  idempotencyKey: string,
): Promise<void> {
  const { token, user } = await verifySignInCode(verification, idempotencyKey);

  // An expired session leaves its user's data on the device.
  const previousUserId = useSessionStore.getState().userId;
  if (previousUserId !== null && previousUserId !== user.id) {
    clearUserData(services);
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

  const { token, endedToken } = useSessionStore.getState();
  const tokenToRevoke = token ?? endedToken;
  if (tokenToRevoke) {
    // A keychain failure must not keep the user signed in.
    await Promise.allSettled([
      addPendingSignOut(services.secureStorage, {
        token: tokenToRevoke,
        settingsUpdate: getSettingsUpdate(),
      }),
    ]);
  }

  clearUserData(services);
  queryClient.invalidateQueries({ queryKey: PENDING_SIGN_OUTS_QUERY_KEY });
}

/** Private queries and search history are erased by subscribers to the session. */
export function clearUserData({ notifications }: Services): void {
  clearSession();
  Promise.allSettled([notifications.dismissAll()]);
  resetAccountSettings();

  // Stored public responses reveal the user's positions, stops and lines.
  queryClient.removeQueries({
    predicate: query =>
      query.meta?.isPersisted === true &&
      !matchQuery({ queryKey: regionQueryOptions.queryKey }, query),
  });
}
