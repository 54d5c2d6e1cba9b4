import {
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchAlerts } from '../../../api/alerts';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useLanguage } from '../../../i18n';

export const ALERTS_QUERY_KEY = 'alerts';

interface AlertsQueryOptions {
  enabled?: boolean;
  refetchOnMount?: 'always';
}

export function getAlertsQueryOptions(
  language: string,
): FetchQueryOptions<Schemas['AlertList']> {
  return {
    queryKey: [ALERTS_QUERY_KEY, language],
    queryFn: fetchAlerts,
    ...PERSISTED_QUERY_OPTIONS,
  };
}

/** The current and upcoming alerts of the whole network, most severe first. */
export function useAlertsQuery(
  options?: AlertsQueryOptions,
): UseQueryResult<Schemas['AlertList']> {
  return useQuery({
    ...getAlertsQueryOptions(useLanguage()),
    ...usePollingOptions(MINUTE_MS),
    ...options,
  });
}
