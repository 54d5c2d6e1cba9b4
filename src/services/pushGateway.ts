import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  acknowledgeAlerts,
  fetchPendingAlerts,
  registerPushToken,
} from '../api/notifications';
import type { Schemas } from '../api/types';
import { useSessionStore } from '../store/session';
import type { AlertHandler, PushGateway } from './interfaces';

/** Without a user id, it is the key of a list that an earlier release shared between users. */
const STORAGE_KEY_PREFIX = 'deliveredAlertIds';

// The server filters acknowledged ids, so the device only needs the latest ones.
const MAX_STORED_ID_COUNT = 500;

/** A gateway without a push vendor: `poll` asks the server for the pending alerts. */
export function createPushGateway(): PushGateway {
  let alertHandler: AlertHandler | null = null;
  let registeredSessionToken: string | null = null;
  let pendingPoll: Promise<void> | null = null;

  return {
    async register(token) {
      const sessionToken = getSessionToken();

      if (sessionToken !== registeredSessionToken) {
        await registerPushToken(token);
        registeredSessionToken = sessionToken;
      }
    },

    onAlert(handler) {
      alertHandler = handler;
    },

    async pollAlerts() {
      if (!alertHandler) {
        return;
      }

      // Concurrent polls would each deliver the same unacknowledged alerts.
      pendingPoll ??= deliverPendingAlerts(alertHandler).finally(() => {
        pendingPoll = null;
      });
      await pendingPoll;
    },
  };
}

function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

async function deliverPendingAlerts(handler: AlertHandler): Promise<void> {
  const { token, userId } = useSessionStore.getState();
  const alerts = await fetchPendingAlerts();
  if (userId === null || getSessionToken() !== token) {
    return;
  }

  // A failed delivery stays pending on the server and does not block the others.
  const deliveredIds: string[] = [];
  for (const alert of alerts) {
    const [delivery] = await Promise.allSettled([
      deliverAlertOnce(userId, alert, handler),
    ]);
    if (delivery.status === 'fulfilled') {
      deliveredIds.push(alert.id);
    }
  }

  if (deliveredIds.length > 0) {
    await acknowledgeAlerts(deliveredIds);
  }
}

/** The stored ids prevent a duplicate when an acknowledgement does not reach the server. */
async function deliverAlertOnce(
  userId: string,
  alert: Schemas['Alert'],
  handler: AlertHandler,
): Promise<void> {
  const storedIds = await readDeliveredAlertIds(userId);
  if (storedIds.includes(alert.id)) {
    return;
  }

  await handler(alert);
  await AsyncStorage.setItem(
    getStorageKey(userId),
    JSON.stringify([...storedIds, alert.id].slice(-MAX_STORED_ID_COUNT)),
  );
}

function getStorageKey(userId: string): string {
  return `${STORAGE_KEY_PREFIX}.${userId}`;
}

/** The shared list passes to the first user who reads it. */
async function readDeliveredAlertIds(userId: string): Promise<string[]> {
  const sharedJson = await AsyncStorage.getItem(STORAGE_KEY_PREFIX);
  if (sharedJson !== null) {
    await AsyncStorage.setItem(getStorageKey(userId), sharedJson);
    await AsyncStorage.removeItem(STORAGE_KEY_PREFIX);
  }

  return JSON.parse(
    (await AsyncStorage.getItem(getStorageKey(userId))) ?? '[]',
  );
}

export async function deleteDeliveredAlertIds(userId: string): Promise<void> {
  await AsyncStorage.removeItem(getStorageKey(userId));
  await AsyncStorage.removeItem(STORAGE_KEY_PREFIX);
}
