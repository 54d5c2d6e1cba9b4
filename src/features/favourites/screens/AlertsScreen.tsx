import type { ReactElement } from 'react';
import { useIsSignedIn } from '../../../store/session';
import type { RootScreenProps } from '../../../types/navigation';
import { useFavouriteAlerts } from '../hooks/useFavouriteAlerts';
import { AlertsView } from './AlertsScreen.view';

export function AlertsScreen({
  navigation,
}: RootScreenProps<'Alerts'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  const { refetch, ...alertState } = useFavouriteAlerts();

  return (
    <AlertsView
      {...alertState}
      isSignedIn={isSignedIn}
      onOpenAlert={alertId => navigation.navigate('AlertDetail', { alertId })}
      onRefresh={refetch}
      onFindStops={() => navigation.popTo('Home', { screen: 'Nearby' })}
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
