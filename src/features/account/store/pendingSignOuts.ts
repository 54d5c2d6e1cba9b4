import { patchSettings } from '../../../api/account';
import { revokeSession } from '../../../api/auth';
import { isSessionError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import type { SecureStorage, Services } from '../../../services';

const STORAGE_KEY = 'pendingSignOuts';

export const PENDING_SIGN_OUTS_QUERY_KEY = ['pendingSignOuts'];

/** A session that has ended on the device but not yet on the server. */
interface PendingSignOut {
  token: string;
  settingsUpdate: Schemas['SettingsUpdate'] | null;
}

async function readSignOuts(
  secureStorage: SecureStorage,
): Promise<PendingSignOut[]> {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

async function updateSignOuts(
  secureStorage: SecureStorage,
  update: (signOuts: PendingSignOut[]) => PendingSignOut[],
): Promise<void> {
  const signOuts = update(await readSignOuts(secureStorage));
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(signOuts));
}

export function addPendingSignOut(
  secureStorage: SecureStorage,
  signOut: PendingSignOut,
): Promise<void> {
  return updateSignOuts(secureStorage, signOuts => [...signOuts, signOut]);
}

function ignoreSessionError(error: unknown): void {
  if (!isSessionError(error)) {
    throw error;
  }
}

/** Sends each session's last settings, then revokes it. What fails stays stored. */
export async function sendPendingSignOuts({
  secureStorage,
}: Services): Promise<void> {
  for (const { token, settingsUpdate } of await readSignOuts(secureStorage)) {
    if (settingsUpdate) {
      await patchSettings(settingsUpdate, token).catch(ignoreSessionError);
    }
    await revokeSession(token).catch(ignoreSessionError);

    await updateSignOuts(secureStorage, signOuts =>
      signOuts.filter(signOut => signOut.token !== token),
    );
  }
}
