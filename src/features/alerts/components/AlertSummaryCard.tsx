import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListCard, ListRow } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';
import { groupAlerts } from '../utils/alertRules';

interface AlertSummaryCardProps {
  /** Undefined until loaded. */
  alerts: Schemas['Alert'][] | undefined;
  isFeedUnavailable: boolean;
  onPress: () => void;
}

/** "Alerts, 1 now · 2 coming up" */
export function AlertSummaryCard({
  alerts,
  isFeedUnavailable,
  onPress,
}: AlertSummaryCardProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { current, upcoming } = groupAlerts(
    alerts ?? [],
    useCurrentTime(MINUTE_MS),
  );
  const hasCurrentAlert = current.length > 0;
  const counts = [
    hasCurrentAlert && t('summary.current', { count: current.length }),
    upcoming.length > 0 && t('summary.upcoming', { count: upcoming.length }),
  ];
  const emptyKey = isFeedUnavailable ? 'summary.unavailable' : 'summary.none';
  const fallbackText = t(alerts ? emptyKey : 'summary.unknown');

  return (
    <ListCard>
      <ListRow
        icon={hasCurrentAlert ? BellRing : Bell}
        tone={hasCurrentAlert ? 'warning' : 'neutral'}
        title={t('list.title')}
        subtitle={joinDetails(counts) || fallbackText}
        accessibilityLabel={joinPhrases([
          t('list.title'),
          joinPhrases(counts) || fallbackText,
        ])}
        onPress={onPress}
      />
    </ListCard>
  );
}
