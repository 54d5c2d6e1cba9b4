import { useMemo } from 'react';
import type { Schemas } from '../../../api/types';
import { correctDeviceTimeMs } from '../../../store/clock';
import { listLineAlerts } from '../utils/alertRules';
import { useAlertsQuery } from './useAlertsQuery';

type Alert = Schemas['Alert'];

interface FavouritesQuery {
  favourites: Schemas['Favourite'][] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface FavouriteAlerts {
  /** Undefined until the favourites have loaded. */
  lineCount: number | undefined;
  /** Undefined until the favourites and the alerts have loaded. */
  alerts: Alert[] | undefined;
  /** The server cannot read an operator's feed, so `alerts` may be incomplete. */
  isFeedUnavailable: boolean;
  error: Error | null;
  updatedAtMs: number;
  /** Refetches the favourites and the alerts. */
  refetch: () => Promise<unknown>;
}

/** The alerts on the user's favourite lines, whether or not their `alertOn` is set. */
export function useFavouriteAlerts(
  favouritesQuery: FavouritesQuery,
): FavouriteAlerts {
  const { favourites } = favouritesQuery;
  const lineIds = useMemo(
    () =>
      favourites
        ?.filter(favourite => favourite.kind === 'line')
        .map(({ refId }) => refId),
    [favourites],
  );
  const { data, error, dataUpdatedAt, refetch } = useAlertsQuery({
    enabled: Boolean(lineIds?.length),
  });

  const alerts = useMemo(
    () => lineIds && data && listLineAlerts(data.alerts, lineIds),
    [data, lineIds],
  );

  return {
    lineCount: lineIds?.length,
    alerts,
    isFeedUnavailable: data?.isFeedUnavailable ?? false,
    error: favourites ? error : favouritesQuery.error,
    updatedAtMs: correctDeviceTimeMs(dataUpdatedAt),
    refetch: () => Promise.all([favouritesQuery.refetch(), refetch()]),
  };
}
