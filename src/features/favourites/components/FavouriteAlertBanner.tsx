import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { AlertBanner, groupAlerts, useFavouriteAlerts } from '../../alerts';
import { useFavouritesQuery } from '../hooks/queries';

/** The current alerts on the user's favourite lines. Renders nothing without one. */
export function FavouriteAlertBanner(): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const { alerts = [] } = useFavouriteAlerts(useFavouritesQuery());

  return (
    <AlertBanner
      alerts={groupAlerts(alerts, now).current}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
