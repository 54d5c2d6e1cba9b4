import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchProducts } from '../../../api/orders';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { useLanguage } from '../../../i18n';
import { ticketQueryKeys } from './queryKeys';

export function useProducts(): UseQueryResult<Schemas['ProductList']> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ticketQueryKeys.products(useLanguage()),
    queryFn: fetchProducts,
  });
}
