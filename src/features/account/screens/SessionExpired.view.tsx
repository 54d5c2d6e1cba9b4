import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { StateMessage } from '../../../components/ui';

interface SessionExpiredViewProps {
  title: string;
  onBack: () => void;
  onSignIn: () => void;
}

export function SessionExpiredView({
  title,
  onBack,
  onSignIn,
}: SessionExpiredViewProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <Screen title={title} onBack={onBack}>
      <StateMessage
        icon={LockKeyhole}
        title={t('expired.title')}
        message={t('expired.message')}
        action={{ label: t('signIn.action'), onPress: onSignIn }}
      />
    </Screen>
  );
}
