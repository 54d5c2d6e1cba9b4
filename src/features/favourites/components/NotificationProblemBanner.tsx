import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { NotificationProblem } from '../types';

interface NotificationProblemBannerProps {
  problem: NotificationProblem;
  onResolve: () => void;
}

export function NotificationProblemBanner({
  problem,
  onResolve,
}: NotificationProblemBannerProps): ReactElement {
  const { t } = useTranslation('favourites');
  const message = t(`notificationProblems.${problem}.message`);

  useAnnouncement(message);

  return (
    <Banner
      variant="warning"
      icon={BellOff}
      message={message}
      detail={t(`notificationProblems.${problem}.detail`)}
      onPress={onResolve}
    />
  );
}
