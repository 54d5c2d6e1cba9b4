import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';

/** The wallet's database or the keychain could not be read. */
export function StorageErrorState({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const helpAction = useHelpAction({ topic: 'ticket' });

  return (
    <StateMessage
      icon={CircleAlert}
      title={t('storageError.title')}
      message={t('storageError.message')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
      secondaryAction={helpAction}
    />
  );
}
