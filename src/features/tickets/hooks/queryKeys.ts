import type { QueryKey } from '@tanstack/react-query';
import { USER_QUERY_KEY } from '../../../api/queryClient';

export const ticketQueryKeys = {
  products: (language: string): QueryKey => ['productList', language],
  orders: [USER_QUERY_KEY, 'orders'],
  sync: (language: string): QueryKey => [
    USER_QUERY_KEY,
    'walletSync',
    language,
  ],
  // Not under USER_QUERY_KEY, whose queries a 401 removes: it must not hide an active ticket.
  wallet: (userId: string | null): QueryKey => ['wallet', userId],
  deviceKey: (userId: string | null): QueryKey => [
    'wallet',
    userId,
    'deviceKey',
  ],
};
