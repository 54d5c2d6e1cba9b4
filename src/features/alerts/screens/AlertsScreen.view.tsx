import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import { ErrorState, ListSkeleton, StateMessage } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { StaleDataBanner } from '../../stops';
import { AlertList } from '../components/AlertList';
import { AlertsUnavailableState } from '../components/AlertsUnavailableState';
import { groupAlerts } from '../utils/alertRules';

interface AlertsViewProps {
  isSignedIn: boolean;
  /** The number of favourite lines. Undefined until loaded, like `alerts`. */
  lineCount: number | undefined;
  alerts: Schemas['Alert'][] | undefined;
  isFeedUnavailable: boolean;
  error: Error | null;
  updatedAtMs: number;
  onOpenAlert: (alertId: string) => void;
  onRefresh: () => Promise<unknown>;
  onFindStops: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

export function AlertsView(props: AlertsViewProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { isSignedIn, alerts = [], onRefresh, onBack } = props;
  const now = useCurrentTime(MINUTE_MS);
  const groups = groupAlerts(alerts, now);

  if (groups.current.length === 0 && groups.upcoming.length === 0) {
    return (
      <Screen
        title={t('list.title')}
        onBack={onBack}
        onRefresh={isSignedIn ? onRefresh : undefined}
      >
        <Placeholder {...props} />
      </Screen>
    );
  }

  return (
    <Screen title={t('list.title')} onBack={onBack} isScrollable={false}>
      <AlertList {...props} groups={groups} now={now} />
    </Screen>
  );
}

/** The signed-out, error, loading and empty states. */
function Placeholder({
  isSignedIn,
  lineCount,
  alerts,
  isFeedUnavailable,
  error,
  updatedAtMs,
  onRefresh,
  onFindStops,
  onSignIn,
}: AlertsViewProps): ReactElement {
  const { t } = useTranslation(['alerts', 'favourites']);

  if (!isSignedIn) {
    return (
      <StateMessage
        icon={Bell}
        title={t('list.signedOut.title')}
        message={t('list.signedOut.message')}
        action={{ label: t('favourites:signedOut.action'), onPress: onSignIn }}
      />
    );
  }
  if (lineCount === 0) {
    return (
      <StateMessage
        icon={Star}
        title={t('list.noLines.title')}
        message={t('list.noLines.message')}
        action={{
          label: t('favourites:empty.action'),
          icon: MapPin,
          onPress: onFindStops,
        }}
      />
    );
  }
  if (!alerts) {
    return error ? (
      <ErrorState error={error} onRetry={onRefresh} />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }
  if (isFeedUnavailable) {
    return <AlertsUnavailableState onRetry={onRefresh} />;
  }
  return (
    <>
      <StaleDataBanner error={error} updatedAtMs={updatedAtMs} />
      <StateMessage
        icon={CircleCheck}
        tone="success"
        title={t('list.empty.title')}
        message={t('list.empty.message')}
      />
    </>
  );
}
