import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ModalSheet } from '../../../components/modals';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAlertsQuery } from '../hooks/useAlertsQuery';
import { groupAlerts, listStopAlerts } from '../utils/alertRules';
import { AlertBanner } from './AlertBanner';
import { AlertCard } from './AlertCard';

/** The current alerts on `stop` and its lines. A press opens the only one, or lists several in a sheet. */
export function StopAlertBanner({
  stop,
}: {
  stop: Schemas['Stop'];
}): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const networkAlerts = useAlertsQuery().data?.alerts ?? [];
  const alerts = groupAlerts(listStopAlerts(networkAlerts, stop), now).current;

  function openAlert(alertId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('AlertDetail', { alertId });
  }

  return (
    <>
      <AlertBanner
        alerts={alerts}
        onPress={() =>
          alerts.length === 1 ? openAlert(alerts[0].id) : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <ModalSheet
          title={t('list.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          {alerts.map(alert => (
            <AlertCard
              key={alert.id}
              alert={alert}
              now={now}
              onPress={() => openAlert(alert.id)}
            />
          ))}
        </ModalSheet>
      )}
    </>
  );
}
