import { useState } from 'react';
import type { Schemas } from '../../../api/types';
import { findNotifiedAlert } from '../utils/notifiedAlerts';
import { useAlertsQuery } from './useAlertsQuery';

interface AlertResult {
  /** The latest known version, which outlives the alert's removal from the feed. */
  alert: Schemas['Alert'] | undefined;
  /** True once a fresh, complete response lacks the alert. A cached one can predate it. */
  isWithdrawn: boolean;
  isFeedUnavailable: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useAlert(alertId: string): AlertResult {
  const { data, error, isSuccess, isFetchedAfterMount, refetch } =
    useAlertsQuery({ refetchOnMount: 'always' });
  const listedAlert = data?.alerts.find(({ id }) => id === alertId);

  const [alert, setAlert] = useState(
    () => listedAlert ?? findNotifiedAlert(alertId),
  );
  if (listedAlert && listedAlert !== alert) {
    setAlert(listedAlert);
  }

  return {
    alert,
    isWithdrawn:
      isSuccess &&
      isFetchedAfterMount &&
      !data.isFeedUnavailable &&
      !listedAlert,
    isFeedUnavailable: data?.isFeedUnavailable ?? false,
    error,
    refetch,
  };
}
