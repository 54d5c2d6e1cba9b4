import {
  getActionFromState,
  getStateFromPath,
  useNavigation,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services';
import type { RootStackParamList } from '../types/navigation';

const URL_PREFIX = 'rivelac://';

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  screens: {
    Home: {
      screens: {
        PlanTab: { screens: { Plan: 'plan' } },
        Nearby: 'stops/:stopId?',
        Tickets: 'tickets',
      },
    },
    TicketValidation: 'tickets/:ticketId',
    Guidance: 'guidance',
    Alerts: 'alerts',
    AlertDetail: 'alerts/:alertId',
  },
};

/** Opens rivelac:// URLs from other apps and from notifications. The initial URL is the one that launched the app. */
export function useDeepLinks(shouldOpenInitialUrl: boolean): void {
  const navigation = useNavigation();
  const { links, notifications } = useServices();

  useEffect(() => {
    function openUrl(url: string | null): void {
      const state =
        url?.startsWith(URL_PREFIX) &&
        getStateFromPath(url.slice(URL_PREFIX.length), LINK_CONFIG);
      const action = state && getActionFromState(state, LINK_CONFIG);
      if (action) {
        navigation.dispatch(action);
      }
    }

    if (shouldOpenInitialUrl) {
      links.getInitialUrl().then(openUrl);
      notifications.getInitialUrl().then(openUrl);
    }

    const subscriptions = [
      links.onUrl(openUrl),
      notifications.onPress(openUrl),
    ];

    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, navigation, notifications, shouldOpenInitialUrl]);
}
