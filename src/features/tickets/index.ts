export { ActiveTicketBanner } from './components/ActiveTicketBanner';
export { useOrders } from './hooks/useOrders';
export { useSigningTable } from './hooks/useSigningTable';
export { useTicketOffer } from './hooks/useTicketOffer';
export { useTicketOpener } from './hooks/useTicketOpener';
export { useTicketExpiryMs, useUsableTicketCount } from './hooks/useWallet';
export { useAutomaticWalletSync } from './hooks/useWalletSync';
export { createPaymentGateway } from './payment/paymentGateway';
export { BuyTicketsScreen } from './screens/BuyTicketsScreen';
export { ExpiredTicketsScreen } from './screens/ExpiredTicketsScreen';
export { PurchaseHistoryScreen } from './screens/PurchaseHistoryScreen';
export { TicketsScreen } from './screens/TicketsScreen';
export { TicketValidationScreen } from './screens/TicketValidationScreen';
export {
  getTicketOffer,
  type TicketOffer,
  type TicketPurchase,
} from './utils/ticketOffer';
export { clearWallet, syncWallet } from './wallet/syncWallet';
export type { WalletTicket } from './wallet/types';
