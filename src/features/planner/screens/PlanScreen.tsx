import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LightStatusBar } from '../../../components/layout';
import { showToast } from '../../../components/ui';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import type { PlanStackScreenProps } from '../../../types/navigation';
import { useFavourites } from '../../favourites';
import { EndpointSearchModal } from '../components/form/EndpointSearchModal';
import { FormSheet, type FormSheetName } from '../components/form/FormSheet';
import { FavouriteTrips } from '../components/home/FavouriteTrips';
import { PlanActivity } from '../components/home/PlanActivity';
import { usePlanRouteParams } from '../hooks/usePlanRouteParams';
import {
  getUsableEndpoint,
  usePlanSubmission,
} from '../hooks/usePlanSubmission';
import { updateTripOptions, useTripOptions } from '../hooks/useTripOptions';
import { useViewedTrips } from '../hooks/useViewedTrips';
import { swapEndpoints, usePlanFormStore } from '../store/planForm';
import {
  clearSearchHistory,
  useSearchHistoryStore,
} from '../store/searchHistory';
import { PlanView } from './PlanScreen.view';

export function PlanScreen({
  navigation,
  route,
}: PlanStackScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const form = usePlanFormStore();
  const options = useTripOptions();
  const viewedTrips = useViewedTrips();
  const hasFavourites = useFavourites().some(
    ({ kind }) => kind === 'place' || kind === 'journey',
  );
  const history = useSearchHistoryStore();
  const position = useCurrentPosition();
  const hasLocation = position.status !== 'unavailable';
  const { editedField, setEditedField, submitForm } = usePlanSubmission(
    hasLocation,
    position.coordinate,
  );
  const [sheetName, setSheetName] = useState<FormSheetName | null>(null);

  usePlanRouteParams({ navigation, route }, submitForm);

  function clearHistoryWithUndo(): void {
    clearSearchHistory();
    showToast({
      message: t('recent.cleared'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => useSearchHistoryStore.setState(history),
      },
    });
  }

  return (
    <>
      {!editedField && <LightStatusBar />}
      <PlanView
        origin={getUsableEndpoint(form.origin, hasLocation)}
        destination={getUsableEndpoint(form.destination, hasLocation)}
        time={form.time}
        options={options}
        hasLocation={hasLocation}
        recentSearches={history.searches}
        viewedTrips={viewedTrips}
        hasFavourites={hasFavourites}
        onOpenTrip={trip => navigation.navigate('ItineraryDetail', trip)}
        onEditEndpoint={setEditedField}
        onSwap={swapEndpoints}
        onOpenSheet={setSheetName}
        onChangeStepFree={stepFree => updateTripOptions({ stepFree })}
        onSubmit={submitForm}
        onRequestLocation={position.request}
        onClearRecentSearches={clearHistoryWithUndo}
        onOpenNearby={() => navigation.navigate('Nearby')}
        onOpenTickets={() => navigation.navigate('Tickets')}
      >
        <PlanActivity />
        <FavouriteTrips
          onSubmit={submitForm}
          onSeeAll={() => navigation.navigate('Favourites')}
        />
      </PlanView>
      {sheetName && (
        <FormSheet name={sheetName} onClose={() => setSheetName(null)} />
      )}
      {editedField && (
        <EndpointSearchModal
          field={editedField}
          onSelect={endpoint => submitForm({ [editedField]: endpoint })}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
