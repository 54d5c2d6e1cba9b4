import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout';
import {
  ErrorState,
  ListSkeleton,
  StateMessage,
} from '../../../../components/ui';
import { isOutdatedItineraryError } from '../../utils/warnings';

interface ItineraryPlaceholderProps {
  /** Null while loading. */
  error: unknown;
  onBack: () => void;
  onRetry: () => void;
  onPlanAgain: () => void;
}

/** Replaces the detail of an itinerary that is not in the cache. */
export function ItineraryPlaceholder({
  error,
  onBack,
  onRetry,
  onPlanAgain,
}: ItineraryPlaceholderProps): ReactElement {
  const { t } = useTranslation('planner');

  function renderContent(): ReactElement {
    if (isOutdatedItineraryError(error)) {
      return (
        <StateMessage
          icon={CalendarX}
          title={t('warnings.outdated')}
          message={t('warnings.outdatedMessage')}
          action={{ label: t('warnings.planAgain'), onPress: onPlanAgain }}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={onRetry} />
    ) : (
      <ListSkeleton rowCount={5} />
    );
  }

  return (
    <Screen title={t('detail.title')} onBack={onBack}>
      {renderContent()}
    </Screen>
  );
}
