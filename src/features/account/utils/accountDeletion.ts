import { deleteUser, fetchIsUserDeleted } from '../../../api/account';
import { isSessionError } from '../../../api/errors';
import type { Services } from '../../../services';
import { deleteDeliveredAlertIds } from '../../../services/pushGateway';
import { useSessionStore } from '../../../store/session';
import { clearWallet } from '../../tickets';
import { setDeletionNoticeVisible } from '../store/deletionNotice';
import { clearUserData } from './sessionLifecycle';

/** Erases nothing on the device unless the server confirms the deletion. */
export async function deleteAccount(services: Services): Promise<void> {
  const { userId } = useSessionStore.getState();
  if (userId === null) {
    return;
  }

  try {
    await deleteUser();
  } catch (error) {
    // The token is also refused when an earlier request succeeded and its response was lost.
    if (!isSessionError(error) || !(await fetchIsUserDeleted(userId))) {
      throw error;
    }
  }
  await eraseAccount(services, userId);
}

/** If the token was refused because the account is deleted, erases the account from the device and tells the user. */
export async function detectAccountDeletion(services: Services): Promise<void> {
  const { token, userId } = useSessionStore.getState();

  if (token === null && userId !== null && (await fetchIsUserDeleted(userId))) {
    setDeletionNoticeVisible(true);
    await eraseAccount(services, userId);
  }
}

async function eraseAccount(services: Services, userId: string): Promise<void> {
  // Another user may have signed in during the request.
  if (useSessionStore.getState().userId === userId) {
    clearUserData(services);
  }
  await clearWallet(services, userId);
  await deleteDeliveredAlertIds(userId);
}
