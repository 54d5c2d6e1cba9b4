import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { transferTickets } from '../../../api/tickets';
import { useServices } from '../../../services';
import { syncWallet } from '../wallet/syncWallet';

/** Moves the tickets of the user's other devices to this one. Safe to repeat after an error. */
export function useTicketTransfer(): UseMutationResult<void, Error, void> {
  const services = useServices();

  return useMutation({
    async mutationFn() {
      // The first sync registers this device's key.
      await syncWallet(services);
      await transferTickets();
      await syncWallet(services);
    },
  });
}
