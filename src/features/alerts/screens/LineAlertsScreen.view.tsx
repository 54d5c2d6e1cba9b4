import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import { ErrorState, ListSkeleton, StateMessage } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { AlertList } from '../components/AlertList';
import { AlertsUnavailableState } from '../components/AlertsUnavailableState';
import { groupAlerts } from '../utils/alertRules';

interface LineAlertsViewProps {
  lineName: string;
  alerts: Schemas['Alert'][];
  /** `alerts` comes from the cache, which can predate an alert. */
  isLoading: boolean;
  isFeedUnavailable: boolean;
  error: Error | null;
  updatedAtMs: number;
  onOpenAlert: (alertId: string) => void;
  onRefresh: () => Promise<unknown>;
  onBack: () => void;
}

export function LineAlertsView(props: LineAlertsViewProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { lineName, alerts, onRefresh, onBack } = props;
  const title = t('line.title', { name: lineName });
  const now = useCurrentTime(MINUTE_MS);
  const groups = groupAlerts(alerts, now);

  if (groups.current.length === 0 && groups.upcoming.length === 0) {
    return (
      <Screen title={title} onBack={onBack} onRefresh={onRefresh}>
        <Placeholder {...props} />
      </Screen>
    );
  }

  return (
    <Screen title={title} onBack={onBack} isScrollable={false}>
      <AlertList {...props} groups={groups} now={now} />
    </Screen>
  );
}

/** A leg has announced alerts, so only a fresh, complete response can say that there are none. */
function Placeholder({
  isLoading,
  isFeedUnavailable,
  error,
  onRefresh,
}: LineAlertsViewProps): ReactElement {
  const { t } = useTranslation('alerts');

  if (error) {
    return <ErrorState error={error} onRetry={onRefresh} />;
  }
  if (isLoading) {
    return <ListSkeleton rowCount={3} />;
  }
  if (isFeedUnavailable) {
    return <AlertsUnavailableState onRetry={onRefresh} />;
  }
  return (
    <StateMessage
      icon={CircleCheck}
      tone="success"
      title={t('list.empty.title')}
      message={t('line.empty')}
    />
  );
}
