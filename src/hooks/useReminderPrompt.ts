import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/Toast';
import { usePermission } from './usePermission';

/** Returns a function to call when a reminder is switched on. It shows the system prompt if it can, and reports a refusal. */
export function useReminderPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { status = 'requestable', request } = usePermission('notifications');

  return async () => {
    const newStatus = status === 'requestable' ? await request() : status;

    if (newStatus !== 'granted') {
      showToast({
        message: t('reminder.denied'),
        isError: true,
        action: { label: t('reminder.allow'), onPress: request },
      });
    }
  };
}
