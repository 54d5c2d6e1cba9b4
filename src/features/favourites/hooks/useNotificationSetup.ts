import { usePermission } from '../../../hooks/usePermission';
import { updateSettings, useSettingsStore } from '../../../store/settings';
import type { NotificationProblem } from '../types';

interface NotificationSetup {
  problem: NotificationProblem | null;
  resolveProblem: () => void;
  /** Shows the system prompt if it can still be shown. Never opens the system settings. */
  requestPermission: () => void;
}

export function useNotificationSetup(): NotificationSetup {
  const areAlertsEnabled = useSettingsStore(settings => settings.alertsEnabled);
  const { status = 'granted', request } = usePermission('notifications');

  function requestPermission(): void {
    if (status === 'requestable') {
      request();
    }
  }

  if (!areAlertsEnabled) {
    return {
      problem: 'disabled',
      resolveProblem: () => updateSettings({ alertsEnabled: true }),
      requestPermission,
    };
  }
  return {
    problem: status === 'granted' ? null : status,
    resolveProblem: request,
    requestPermission,
  };
}
