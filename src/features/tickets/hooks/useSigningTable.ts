import { useEffect } from 'react';
import { buildSigningTable } from '../wallet/signing';
import { useWallet } from './useWallet';

/** Builds the signing table in idle time, once this device holds a ticket. */
export function useSigningTable(): void {
  const hasTicket = useWallet().data?.tickets.some(
    ticket => ticket.isOnThisDevice,
  );

  useEffect(() => {
    if (!hasTicket) {
      return;
    }

    const callbackId = requestIdleCallback(() => buildSigningTable());
    return () => cancelIdleCallback(callbackId);
  }, [hasTicket]);
}
