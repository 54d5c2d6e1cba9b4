import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ModalSheet } from '../../../components/modals';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAlertsQuery } from '../hooks/useAlertsQuery';
import {
  filterAlertsByLines,
  groupAlerts,
  listStopAlerts,
} from '../utils/alertRules';
import { AlertBanner } from './AlertBanner';
import { AlertCard } from './AlertCard';

/** The current alerts on `stop` and its lines. */
export function StopAlertBanner({
  stop,
}: {
  stop: Schemas['Stop'];
}): ReactElement {
  return (
    <CurrentAlertBanner selectAlerts={alerts => listStopAlerts(alerts, stop)} />
  );
}

export function LineAlertBanner({ lineId }: { lineId: string }): ReactElement {
  return (
    <CurrentAlertBanner
      selectAlerts={alerts => filterAlertsByLines(alerts, [lineId])}
    />
  );
}

/** A press opens the only alert, or lists several in a sheet. */
function CurrentAlertBanner({
  selectAlerts,
}: {
  selectAlerts: (alerts: Schemas['Alert'][]) => Schemas['Alert'][];
}): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const networkAlerts = useAlertsQuery().data?.alerts ?? [];
  const alerts = groupAlerts(selectAlerts(networkAlerts), now).current;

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
