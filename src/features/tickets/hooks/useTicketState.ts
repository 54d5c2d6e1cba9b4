import { useSessionStore } from '../../../store/session';
import { getValidationState, type ValidationState } from '../utils/ticketState';
import type { DeviceKey } from '../wallet/types';
import { useDeviceKey } from './useDeviceKey';
import { useWallet, useWalletTickets } from './useWallet';

export type UnavailableStatus = 'loading' | 'storageError' | 'notOnThisDevice';

export type TicketState =
  { status: UnavailableStatus } | (ValidationState & { deviceKey: DeviceKey });

/** The state is `loading` until the key is read too, so that no trip is used whose code cannot be signed. */
export function useTicketState(ticketId: string): {
  state: TicketState;
  reloadState: () => void;
} {
  const isGuest = useSessionStore(session => session.userId === null);
  const wallet = useWallet();
  const deviceKey = useDeviceKey();
  const { tickets, nowMs } = useWalletTickets();

  function getState(): TicketState {
    if (isGuest) {
      return { status: 'notOnThisDevice' };
    }
    if (wallet.data && deviceKey.data) {
      return {
        ...getValidationState(tickets, ticketId, nowMs),
        deviceKey: deviceKey.data,
      };
    }
    return {
      status: wallet.isError || deviceKey.isError ? 'storageError' : 'loading',
    };
  }

  return {
    state: getState(),
    reloadState: () => Promise.all([wallet.refetch(), deviceKey.refetch()]),
  };
}
