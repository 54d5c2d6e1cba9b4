import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/ui';

export function AlertsUnavailableState({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);

  return (
    <StateMessage
      icon={BellOff}
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
