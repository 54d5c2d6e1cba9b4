import type { PaymentOutcome } from '../../../services';
import type { PaymentErrorReason } from '../payment/paymentError';
import type { WalletTicket } from '../wallet/types';

export type PurchaseState =
  | {
      /** `notDownloaded`: the order is paid, but its tickets are not in this device's wallet. */
      status:
        | 'idle'
        | 'paying'
        | 'pending'
        | 'notDownloaded'
        | PaymentOutcome
        | PaymentErrorReason;
      /** The order of an unresolved payment. */
      orderId?: string;
    }
  /** A request failed before any payment. */
  | { status: 'error'; error: unknown; orderId?: never };

/** What is being bought, and the wallet's tickets just before the payment. */
export interface PurchaseBaseline {
  userId: string | null;
  productId: string;
  quantity: number;
  tickets: WalletTicket[];
}

export function listNewTickets(
  tickets: WalletTicket[],
  baseline: PurchaseBaseline,
): WalletTicket[] {
  const previousIds = new Set(baseline.tickets.map(ticket => ticket.id));

  return tickets.filter(
    ({ id, productId, isOnThisDevice }) =>
      isOnThisDevice &&
      productId === baseline.productId &&
      !previousIds.has(id),
  );
}

/** Updates the gateway's result with what has happened since: it is `paid` only once the wallet has the tickets. */
export function resolvePurchaseState(
  state: PurchaseState,
  { hasTickets, isSignedIn }: { hasTickets: boolean; isSignedIn: boolean },
): PurchaseState {
  if (!['paid', 'stillPending', 'sessionEnded'].includes(state.status)) {
    return state;
  }
  if (hasTickets) {
    return { status: 'paid' };
  }
  if (!isSignedIn) {
    return { status: 'sessionEnded', orderId: state.orderId };
  }
  return {
    status: state.status === 'paid' ? 'notDownloaded' : 'stillPending',
    orderId: state.orderId,
  };
}
