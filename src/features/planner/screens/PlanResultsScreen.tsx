import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { getCurrentTime } from '../../../store/clock';
import type { PlanStackScreenProps } from '../../../types/navigation';
import { EndpointSearchModal } from '../components/form/EndpointSearchModal';
import { FormSheet, type FormSheetName } from '../components/form/FormSheet';
import { pruneCachedItineraries } from '../hooks/queries';
import {
  updateTripOptions,
  useStepFreeDefault,
  useTripOptions,
} from '../hooks/useTripOptions';
import { useTripResults } from '../hooks/useTripResults';
import {
  resetPlanForm,
  swapEndpoints,
  updatePlanForm,
  usePlanFormStore,
} from '../store/planForm';
import { addOpenedTrip, addRecentSearch } from '../store/searchHistory';
import type { EndpointField, Itinerary, Journey } from '../types';
import { getSoonestTime } from '../utils/replanning';
import { PlanResultsView } from './PlanResultsScreen.view';

export function PlanResultsScreen({
  navigation,
}: PlanStackScreenProps<'PlanResults'>): ReactElement | null {
  const { origin, destination, searchRevision } = usePlanFormStore();
  const isComplete = origin !== null && destination !== null;
  const isEditingRef = useRef(false);

  // Signing out on another tab empties the form while this screen stays mounted.
  useFocusEffect(
    useCallback(() => {
      if (!isComplete) {
        navigation.popTo('Plan');
      }
    }, [isComplete, navigation]),
  );

  // A finished search clears the form, which leaves room on Plan for the favourites.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        isEditingRef.current
          ? updatePlanForm({ journeyOptions: null })
          : resetPlanForm(),
      ),
    [navigation],
  );

  function editSearch(): void {
    isEditingRef.current = true;
    navigation.goBack();
  }

  return isComplete ? (
    <JourneyResults
      key={searchRevision}
      origin={origin}
      destination={destination}
      onEditSearch={editSearch}
    />
  ) : null;
}

interface JourneyResultsProps extends Journey {
  onEditSearch: () => void;
}

function JourneyResults({
  origin,
  destination,
  onEditSearch,
}: JourneyResultsProps): ReactElement {
  const navigation = useNavigation();
  const position = useCurrentPosition();
  const time = usePlanFormStore(form => form.time);
  const search = { origin, destination, time, options: useTripOptions() };
  const stepFreeDefault = useStepFreeDefault();
  const { state, refresh, showPage, cacheResult } = useTripResults(search);
  const [editedField, setEditedField] = useState<EndpointField | null>(null);
  const [sheetName, setSheetName] = useState<FormSheetName | null>(null);
  const isSuccess = state.status === 'success';

  useEffect(() => {
    if (isSuccess) {
      addRecentSearch({ origin, destination });
    }
  }, [isSuccess, origin, destination]);

  function openItinerary(itinerary: Itinerary): void {
    cacheResult(itinerary);
    openDetail(itinerary.id);
  }

  function openDetail(itineraryId: string): void {
    const trip = { itineraryId, ...search };

    addOpenedTrip(trip);
    pruneCachedItineraries();
    navigation.navigate('ItineraryDetail', trip);
  }

  function showSoonestTrips(): void {
    const readyAt =
      time.kind === 'arriveBy' ? time.earliestDepartAt : undefined;

    updatePlanForm({ time: getSoonestTime(readyAt, getCurrentTime()) });
  }

  return (
    <>
      <PlanResultsView
        search={search}
        state={state}
        stepFreeDefault={stepFreeDefault}
        onShowSoonestTrips={showSoonestTrips}
        onBack={navigation.goBack}
        onEditSearch={onEditSearch}
        onSwap={swapEndpoints}
        onChangeStepFree={stepFree => updateTripOptions({ stepFree })}
        onOpenSheet={setSheetName}
        onEditEndpoint={setEditedField}
        onRequestLocation={position.request}
        onShowPage={showPage}
        onRefresh={refresh}
        onOpenItinerary={openItinerary}
        onOpenRun={openDetail}
      />
      {sheetName && (
        <FormSheet name={sheetName} onClose={() => setSheetName(null)} />
      )}
      {editedField && (
        <EndpointSearchModal
          field={editedField}
          onSelect={endpoint => {
            updatePlanForm({ [editedField]: endpoint });
            setEditedField(null);
          }}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
