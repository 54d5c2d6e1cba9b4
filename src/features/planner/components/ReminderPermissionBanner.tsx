import { useQuery } from '@tanstack/react-query';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services';

/** Render it while a reminder is on. It is empty when the system will display the reminder on time. */
export function ReminderPermissionBanner(): ReactElement | null {
  const { notifications } = useServices();
  const { status = 'granted', request } = usePermission('notifications');
  const { data: isExact = true } = useQuery({
    queryKey: ['canScheduleExactly'],
    queryFn: () => notifications.canScheduleExactly(),
    staleTime: 0,
  });

  if (status !== 'granted') {
    return <ReminderProblemBanner problem="denied" onPress={request} />;
  }
  return isExact ? null : (
    <ReminderProblemBanner
      problem="inexact"
      onPress={() => notifications.openExactScheduleSettings()}
    />
  );
}

interface ReminderProblemBannerProps {
  problem: 'denied' | 'inexact';
  onPress: () => void;
}

export function ReminderProblemBanner({
  problem,
  onPress,
}: ReminderProblemBannerProps): ReactElement {
  const { t } = useTranslation('planner');

  return (
    <Banner
      variant="warning"
      icon={problem === 'denied' ? BellOff : AlarmClockOff}
      message={t(`reminder.${problem}.message`)}
      detail={t(`reminder.${problem}.detail`)}
      onPress={onPress}
    />
  );
}
