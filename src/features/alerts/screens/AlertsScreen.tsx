import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getFavouritesQueryOptions } from '../../../api/favourites';
import { useIsSignedIn, useSessionStore } from '../../../store/session';
import type { RootScreenProps } from '../../../types/navigation';
import { useFavouriteAlerts } from '../hooks/useFavouriteAlerts';
import { AlertsView } from './AlertsScreen.view';

export function AlertsScreen({
  navigation,
}: RootScreenProps<'Alerts'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  const userId = useSessionStore(session => session.userId);
  const favouritesQuery = useQuery({
    ...getFavouritesQueryOptions(userId),
    enabled: isSignedIn,
  });
  const { refetch, ...alertState } = useFavouriteAlerts({
    favourites: favouritesQuery.data,
    error: favouritesQuery.error,
    refetch: favouritesQuery.refetch,
  });

  return (
    <AlertsView
      {...alertState}
      isSignedIn={isSignedIn}
      onOpenAlert={alertId => navigation.navigate('AlertDetail', { alertId })}
      onRefresh={refetch}
      onFindStops={() => navigation.popTo('Home', { screen: 'Nearby' })}
      onSignIn={() => navigation.navigate('SignIn', { reason: 'alerts' })}
      onBack={navigation.goBack}
    />
  );
}
