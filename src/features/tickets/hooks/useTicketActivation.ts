import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/session';
import { activateTicket } from '../wallet/activateTicket';
import { ticketQueryKeys } from './queryKeys';
import { useWalletSync } from './useWalletSync';

/** Activates the ticket on this device, then starts a sync without waiting for it. */
export function useTicketActivation(ticketId: string): {
  runTask: () => Promise<void>;
  isRunning: boolean;
} {
  const { t } = useTranslation('tickets');
  const { database, haptics } = useServices();
  const queryClient = useQueryClient();
  const userId = useSessionStore(session => session.userId);
  const { refetch: startSync } = useWalletSync();

  return useSingleFlight(async () => {
    if (userId === null) {
      return;
    }

    try {
      await activateTicket(database, userId, ticketId);
      haptics.playEffect('success');
    } catch {
      haptics.playEffect('error');
      showToast({ message: t('validation.failed'), isError: true });
    }

    await queryClient.invalidateQueries({
      queryKey: ticketQueryKeys.wallet(userId),
      exact: true,
    });
    startSync();
  });
}
