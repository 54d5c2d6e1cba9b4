import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { queryClient } from '../../../api/queryClient';
import type { Schemas } from '../../../api/types';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLanguage } from '../../../i18n';
import type { LegAlertActions } from '../components/LegAlertBanners';
import { getAlertsQueryOptions } from './useAlertsQuery';

/**
 * A leg carries only titles, so the full alerts are stored for offline use whenever those of `legs`
 * change, and at each reconnection.
 */
export function useLegAlerts(legs: Schemas['Leg'][]): LegAlertActions {
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const alertsKey = legs
    .filter(leg => leg.alerts.length > 0)
    .map(leg => [...leg.alerts.map(({ id }) => id), leg.otherAlertCount])
    .join();

  useEffect(() => {
    if (isOnline && alertsKey !== '') {
      queryClient.prefetchQuery({
        ...getAlertsQueryOptions(language),
        staleTime: 0,
      });
    }
  }, [alertsKey, isOnline, language]);

  return {
    onOpenAlert: alertId => navigation.navigate('AlertDetail', { alertId }),
    onOpenLineAlerts: ({ id, shortName }) =>
      navigation.navigate('LineAlerts', { lineId: id, lineName: shortName }),
  };
}
