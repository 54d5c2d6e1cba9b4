import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/session';
import {
  activateTicket,
  type ActivationRequest,
} from '../wallet/activateTicket';
import { ticketQueryKeys } from './queryKeys';
import { useWalletSync } from './useWalletSync';

/**
 * Returns a function that activates a ticket on this device, then starts a sync without waiting
 * for it. It resolves to false, after a toast, if no trip was used.
 */
export function useTicketActivation(): (
  ticketId: string,
  request: ActivationRequest,
) => Promise<boolean> {
  const { t } = useTranslation('tickets');
  const { database, haptics } = useServices();
  const queryClient = useQueryClient();
  const userId = useSessionStore(session => session.userId);
  const { refetch: startSync } = useWalletSync();

  return async (ticketId, request) => {
    if (userId === null) {
      return false;
    }

    const [{ status }] = await Promise.allSettled([
      activateTicket(database, userId, ticketId, request),
    ]);
    const isActivated = status === 'fulfilled';

    haptics.playEffect(isActivated ? 'success' : 'error');
    if (!isActivated) {
      showToast({ message: t('validation.failed'), isError: true });
    }

    await queryClient.invalidateQueries({
      queryKey: ticketQueryKeys.wallet(userId),
      exact: true,
    });
    startSync();
    return isActivated;
  };
}
