import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchOrders } from '../../../api/orders';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { DAY_MS } from '../../../constants/time';
import { getCurrentTimeMs } from '../../../store/clock';
import { useIsSignedIn } from '../../../store/session';
import { ticketQueryKeys } from './queryKeys';

type Order = Schemas['Order'];

/** Newest first. */
export function useOrders(): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery<
    Schemas['OrderList'],
    Error,
    Order[],
    QueryKey,
    string | null
  >({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ticketQueryKeys.orders,
    queryFn: ({ pageParam }) => fetchOrders(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.orders),
    enabled: useIsSignedIn(),
  });
}

/** Pending orders of the last day. The purchase history also lists older ones. */
export function useRecentPendingOrders(): Order[] {
  const orders = useOrders().data ?? [];

  return orders.filter(
    order =>
      order.status === 'pending' &&
      getCurrentTimeMs() - Date.parse(order.createdAt) < DAY_MS,
  );
}
