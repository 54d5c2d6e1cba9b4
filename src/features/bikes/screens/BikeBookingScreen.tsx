import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useLinks } from '../../../hooks/useLinks';
import { useRunSignedIn } from '../../../hooks/useRunSignedIn';
import { useIsSignedIn } from '../../../store/session';
import type { RootScreenProps } from '../../../types/navigation';
import { useBookingActions } from '../hooks/useBookingActions';
import { useBookingStep } from '../hooks/useBookingStep';
import { useWalkToStation } from '../hooks/useWalkToStation';
import { BikeBookingScreenView } from './BikeBookingScreen.view';

export function BikeBookingScreen({
  route,
  navigation,
}: RootScreenProps<'BikeBooking'>): ReactElement {
  const { openOperator } = useLinks();
  const isSignedIn = useIsSignedIn();
  const runSignedIn = useRunSignedIn('book');
  const [startDelayMin, setStartDelayMin] = useState(0);

  const step = useBookingStep(route.params?.stationId);
  const walk = useWalkToStation(step.station);
  const { confirm, start, cancel, isPending, error, clearError } =
    useBookingActions();

  const selectStation = useCallback(
    (stationId: string | undefined) => {
      clearError();
      navigation.setParams({ stationId });
    },
    [clearError, navigation],
  );

  // Once a booking is shown, the screen follows it to its end instead of returning to the form.
  useEffect(() => {
    if (step.name === 'booking') {
      selectStation(undefined);
    }
  }, [selectStation, step.name]);

  return (
    <BikeBookingScreenView
      step={step}
      walk={walk}
      startDelayMin={startDelayMin}
      isSignedIn={isSignedIn}
      isPending={isPending}
      actionError={error}
      onSelectStartDelay={setStartDelayMin}
      onConfirm={stationId =>
        runSignedIn(() => confirm(stationId, startDelayMin))
      }
      onShowBooking={() => selectStation(undefined)}
      onStart={start}
      onCancel={cancel}
      onBookAgain={selectStation}
      onOpenOperator={openOperator}
      onFindStation={() => navigation.popTo('Home', { screen: 'Nearby' })}
      onSignIn={() => navigation.navigate('SignIn', { reason: 'booking' })}
      onBack={navigation.goBack}
    />
  );
}
