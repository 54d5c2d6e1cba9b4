import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { useIsSignedIn } from '../../../store/session';
import type {
  HomeTabScreenProps,
  PlanStackParamList,
} from '../../../types/navigation';
import { useFavouriteAlerts } from '../../alerts';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import { LiveStopCard } from '../../stops';
import { RenameDialog } from '../components/edit/RenameDialog';
import type { TripFavourite } from '../components/list/TripSections';
import { ScheduleSheet } from '../components/schedule/ScheduleSheet';
import { useFavouritesQuery, useSubmitChange } from '../hooks/queries';
import { useFavouriteRemoval } from '../hooks/useFavouriteRemoval';
import { useNotificationSetup } from '../hooks/useNotificationSetup';
import type { Favourite } from '../types';
import { FavouritesView } from './FavouritesScreen.view';

export function FavouritesScreen({
  navigation,
}: HomeTabScreenProps<'Favourites'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  const favouritesQuery = useFavouritesQuery();
  const { favourites, error, updatedAtMs } = favouritesQuery;
  const { alerts, isFeedUnavailable, refetch } =
    useFavouriteAlerts(favouritesQuery);
  const submitChange = useSubmitChange();
  const removeFavourite = useFavouriteRemoval();
  const notificationSetup = useNotificationSetup();
  const [isEditing, setIsEditing] = useState(false);
  const [renamedFavourite, setRenamedFavourite] = useState<Favourite | null>(
    null,
  );
  const [scheduledJourney, setScheduledJourney] = useState<
    Schemas['JourneyFavourite'] | null
  >(null);

  // Leaving the tab ends the edit mode.
  useFocusEffect(useCallback(() => () => setIsEditing(false), []));

  function setAlertOn({ id }: Favourite, alertOn: boolean): void {
    submitChange({ type: 'update', id, update: { alertOn } });
    if (alertOn) {
      notificationSetup.requestPermission();
    }
  }

  function saveRename(
    { id }: Favourite,
    update: Schemas['FavouriteUpdate'],
  ): void {
    submitChange({ type: 'update', id, update });
    setRenamedFavourite(null);
  }

  return (
    <>
      <FavouritesView
        isSignedIn={isSignedIn}
        favourites={favourites}
        alerts={alerts}
        isAlertFeedUnavailable={isFeedUnavailable}
        error={error}
        updatedAtMs={updatedAtMs}
        isEditing={isEditing}
        notificationProblem={notificationSetup.problem}
        StopCard={LiveStopCard}
        onEditingChange={setIsEditing}
        onAlertChange={setAlertOn}
        onResolveNotificationProblem={notificationSetup.resolveProblem}
        onReorder={ids => submitChange({ type: 'reorder', ids })}
        onRename={setRenamedFavourite}
        onDelete={removeFavourite}
        onRefresh={refetch}
        onOpenAlerts={() => navigation.navigate('Alerts')}
        onOpenLine={lineId => navigation.navigate('Line', { lineId })}
        onOpenStop={stopId => navigation.navigate('Nearby', { stopId })}
        onPlanTrip={favourite =>
          navigation.navigate('PlanTab', {
            screen: 'Plan',
            pop: true,
            params: buildPlanParams(favourite),
          })
        }
        onEditSchedule={setScheduledJourney}
        onAddPlace={() => navigation.navigate('AddFavouritePlace')}
        onFindStops={() => navigation.navigate('Nearby')}
        onSignIn={() => navigation.navigate('SignIn', { reason: 'favourites' })}
      />
      {scheduledJourney && (
        <ScheduleSheet
          journey={scheduledJourney}
          onClose={() => setScheduledJourney(null)}
        />
      )}
      {renamedFavourite && (
        <RenameDialog
          favourite={renamedFavourite}
          onSave={update => saveRename(renamedFavourite, update)}
          onCancel={() => setRenamedFavourite(null)}
        />
      )}
    </>
  );
}

function buildPlanParams(favourite: TripFavourite): PlanStackParamList['Plan'] {
  if (favourite.kind === 'journey') {
    return { favouriteJourneyId: favourite.id };
  }
  return {
    origin: CURRENT_POSITION,
    destination: toEndpoint({ ...favourite, name: favourite.label }),
  };
}
