import RouteOff from 'lucide-react-native/icons/route-off';
import Van from 'lucide-react-native/icons/van';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../../api/errors';
import { Screen } from '../../../components/layout';
import {
  ErrorState,
  ListCard,
  ListRow,
  ListSkeleton,
  StateMessage,
} from '../../../components/ui';
import { LineBadge } from '../../../components/transit';
import type { Line } from '../types';

interface LinePlaceholderProps {
  /** Set for a line that serves on-demand zones, and so has no route to show. */
  zoneLine?: Line;
  error: Error | null;
  favouriteButton?: ReactNode;
  alerts?: ReactNode;
  onBack: () => void;
  onRetry: () => void;
  onPlanTrip: () => void;
}

/** Replaces a route that is loading, failed to load or does not exist. */
export function LinePlaceholder({
  zoneLine,
  error,
  favouriteButton,
  alerts,
  onBack,
  onRetry,
  onPlanTrip,
}: LinePlaceholderProps): ReactElement {
  const { t } = useTranslation('lines');
  const planAction = { label: t('planTrip'), onPress: onPlanTrip };

  function renderContent(): ReactElement {
    if (zoneLine) {
      return (
        <>
          <ListCard>
            <ListRow
              leading={<LineBadge line={zoneLine} size="large" />}
              title={
                zoneLine.longName || t('name', { line: zoneLine.shortName })
              }
              accessory={favouriteButton}
            />
          </ListCard>
          {alerts}
          <StateMessage
            icon={Van}
            title={t('zone.title')}
            message={t('zone.message')}
            action={planAction}
          />
        </>
      );
    }
    if (getProblemCode(error) === 'line_not_found') {
      return (
        <StateMessage
          icon={RouteOff}
          title={t('removed.title')}
          message={t('removed.message')}
          action={planAction}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={onRetry} />
    ) : (
      <ListSkeleton rowCount={7} />
    );
  }

  return (
    <Screen title={t('title')} onBack={onBack}>
      {renderContent()}
    </Screen>
  );
}
