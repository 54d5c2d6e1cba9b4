import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import { LineBadge } from '../../../components/transit';
import {
  Banner,
  ErrorState,
  ListCard,
  ListRow,
  ListSkeleton,
  SectionHeader,
  StateMessage,
} from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { joinPhrases } from '../../../utils/textJoin';
import { AlertArticle } from '../components/AlertArticle';
import { AlertsUnavailableState } from '../components/AlertsUnavailableState';
import { getAlertPhase } from '../utils/alertRules';
import { buildLinesLabel } from '../utils/alertText';

interface AlertContentProps {
  alert: Schemas['Alert'] | undefined;
  /** The server no longer lists the alert. */
  isWithdrawn: boolean;
  isFeedUnavailable: boolean;
  error: Error | null;
  onRefresh: () => Promise<unknown>;
  onOpenAlerts: () => void;
  onOpenLine: (lineId: string) => void;
  onOpenUrl: (url: string) => void;
}

interface AlertDetailViewProps extends AlertContentProps {
  onBack: () => void;
}

export function AlertDetailView({
  onBack,
  ...contentProps
}: AlertDetailViewProps): ReactElement {
  const { t } = useTranslation('alerts');

  return (
    <Screen
      title={t('detail.title')}
      onBack={onBack}
      onRefresh={contentProps.onRefresh}
    >
      <AlertContent {...contentProps} />
    </Screen>
  );
}

function AlertContent({
  alert,
  isWithdrawn,
  isFeedUnavailable,
  error,
  onRefresh,
  onOpenAlerts,
  onOpenLine,
  onOpenUrl,
}: AlertContentProps): ReactElement {
  const { t } = useTranslation('alerts');
  const now = useCurrentTime(MINUTE_MS);

  if (!alert && isWithdrawn) {
    return (
      <StateMessage
        icon={CircleCheck}
        tone="success"
        title={t('detail.ended')}
        message={t('detail.endedMessage')}
        action={{ label: t('detail.seeAlerts'), onPress: onOpenAlerts }}
      />
    );
  }
  if (!alert && isFeedUnavailable && !error) {
    return <AlertsUnavailableState onRetry={onRefresh} />;
  }
  if (!alert) {
    return error ? (
      <ErrorState error={error} onRetry={onRefresh} />
    ) : (
      <ListSkeleton rowCount={2} />
    );
  }

  const { url, lines } = alert;
  const hasEnded = isWithdrawn || getAlertPhase(alert, now) === 'ended';

  return (
    <>
      {hasEnded && <Banner variant="success" message={t('detail.ended')} />}
      <AlertArticle alert={alert} now={now} hasEnded={hasEnded} />
      {url !== null && (
        <ListCard>
          <ListRow
            icon={ExternalLink}
            tone="accent"
            title={t('detail.link')}
            onPress={() => onOpenUrl(url)}
          />
        </ListCard>
      )}
      <SectionHeader title={t('detail.lines', { count: lines.length })} />
      <ListCard>
        {lines.map(line => (
          <ListRow
            key={line.id}
            leading={<LineBadge line={line} size="large" />}
            title={line.longName || buildLinesLabel([line])}
            accessibilityLabel={joinPhrases([
              buildLinesLabel([line]),
              line.longName,
            ])}
            onPress={() => onOpenLine(line.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
