import type { ReactElement } from 'react';
import { correctDeviceTimeMs } from '../../../store/clock';
import type { RootScreenProps } from '../../../types/navigation';
import { useAlertsQuery } from '../hooks/useAlertsQuery';
import { listLineAlerts } from '../utils/alertRules';
import { LineAlertsView } from './LineAlertsScreen.view';

export function LineAlertsScreen({
  navigation,
  route,
}: RootScreenProps<'LineAlerts'>): ReactElement {
  const { lineId, lineName } = route.params;
  const { data, error, dataUpdatedAt, isFetchedAfterMount, refetch } =
    useAlertsQuery({ refetchOnMount: 'always' });

  return (
    <LineAlertsView
      lineName={lineName}
      alerts={data ? listLineAlerts(data.alerts, [lineId]) : []}
      isLoading={!isFetchedAfterMount}
      isFeedUnavailable={data?.isFeedUnavailable ?? false}
      error={error}
      updatedAtMs={correctDeviceTimeMs(dataUpdatedAt)}
      onOpenAlert={alertId => navigation.navigate('AlertDetail', { alertId })}
      onRefresh={refetch}
      onBack={navigation.goBack}
    />
  );
}
