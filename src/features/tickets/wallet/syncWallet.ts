import { isSessionError } from '../../../api/errors';
import { queryClient } from '../../../api/queryClient';
import {
  fetchRevokedDeviceKeys,
  fetchWallet,
  registerDeviceKey,
} from '../../../api/tickets';
import type { Schemas } from '../../../api/types';
import type { Services } from '../../../services';
import { useSessionStore } from '../../../store/session';
import { ticketQueryKeys } from '../hooks/queryKeys';
import {
  deleteDeviceKey,
  getOrCreateDeviceKey,
  replaceDeviceKey,
} from './deviceKey';
import { flushOutbox } from './outbox';
import type { DeviceKey } from './types';
import { deleteWallet, readWallet, storeServerWallet } from './walletStore';

let previousSync: Promise<unknown> = Promise.resolve();

/** Requests carry the current token, so a sync must stop when another user signs in. */
function assertCurrentUser(userId: string): void {
  if (useSessionStore.getState().userId !== userId) {
    throw new Error("The session's userId changed during the wallet sync");
  }
}

async function syncWithKey(
  services: Services,
  userId: string,
  deviceKey: DeviceKey,
): Promise<Schemas['Wallet']> {
  assertCurrentUser(userId);
  await registerDeviceKey(deviceKey.publicKey);
  await flushOutbox(services.database, userId);
  await services.paymentGateway.submitUnfinishedTransactions();
  await services.paymentGateway.cancelAbandonedOrders();

  const serverWallet = await fetchWallet();
  assertCurrentUser(userId);
  await storeServerWallet(services.database, userId, serverWallet);

  return serverWallet;
}

async function syncWithSession(
  services: Services,
  userId: string,
  token: string,
): Promise<void> {
  const deviceKey = await getOrCreateDeviceKey(services, userId);
  const { isDeviceKeyUsable } = await syncWithKey(services, userId, deviceKey);

  // A session that started during the sync has no key yet, which is not a revocation.
  if (!isDeviceKeyUsable && useSessionStore.getState().token === token) {
    const newKey = await replaceDeviceKey(services, userId);
    await syncWithKey(services, userId, newKey);
  }
}

/** A transfer ends this device's session, so the device learns of it from the public key list. */
async function syncWithoutSession(
  services: Services,
  userId: string,
): Promise<void> {
  assertCurrentUser(userId);
  if (useSessionStore.getState().endedToken) {
    await flushOutbox(services.database, userId);
  }

  const { tickets } = await readWallet(services.database, userId);
  if (!tickets.some(ticket => ticket.isOnThisDevice)) {
    return;
  }

  const { publicKey } = await getOrCreateDeviceKey(services, userId);
  if ((await fetchRevokedDeviceKeys()).includes(publicKey)) {
    assertCurrentUser(userId);
    await replaceDeviceKey(services, userId);
  }
}

async function syncCurrentUser(services: Services): Promise<void> {
  const { token, userId } = useSessionStore.getState();
  if (userId === null) {
    return;
  }

  try {
    await (token === null
      ? syncWithoutSession(services, userId)
      : syncWithSession(services, userId, token));
  } catch (error) {
    if (isSessionError(error)) {
      await syncWithoutSession(services, userId);
    }
    throw error;
  } finally {
    queryClient.invalidateQueries({ queryKey: ticketQueryKeys.orders });
    await queryClient.invalidateQueries({
      queryKey: ticketQueryKeys.wallet(userId),
    });
  }
}

/**
 * Sends the unsynced activations and receipts, then downloads the tickets. Does nothing for a guest.
 * Syncs run one at a time, so that an older response never replaces a newer one.
 */
export function syncWallet(services: Services): Promise<void> {
  const sync = previousSync.then(() => syncCurrentUser(services));
  previousSync = Promise.allSettled([sync]);
  return sync;
}

/** Erases a deleted account's tickets, activations and key. A sign-out must keep them. */
export async function clearWallet(
  services: Services,
  userId: string,
): Promise<void> {
  await deleteWallet(services.database, userId);
  await deleteDeviceKey(services.secureStorage, userId);
  queryClient.removeQueries({ queryKey: ticketQueryKeys.wallet(userId) });
}
