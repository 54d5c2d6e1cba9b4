import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LightStatusBar } from '../../../components/layout';
import { showToast } from '../../../components/ui';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import type { PlanStackScreenProps } from '../../../types/navigation';
import { EndpointSearchModal } from '../components/form/EndpointSearchModal';
import {
  OptionSheet,
  type OptionSheetName,
} from '../components/form/OptionSheet';
import { FavouriteJourneys } from '../components/home/FavouriteJourneys';
import { PlanActivity } from '../components/home/PlanActivity';
import { usePlanRouteParams } from '../hooks/usePlanRouteParams';
import {
  getUsableEndpoint,
  usePlanSubmission,
} from '../hooks/usePlanSubmission';
import {
  updateTripOptions,
  useStepFreeDefault,
  useTripOptions,
} from '../hooks/useTripOptions';
import { swapEndpoints, usePlanFormStore } from '../store/planForm';
import {
  clearSearchHistory,
  useSearchHistoryStore,
} from '../store/searchHistory';
import { toPlanForm } from '../utils/favouriteJourneys';
import { PlanView } from './PlanScreen.view';

export function PlanScreen({
  navigation,
  route,
}: PlanStackScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const form = usePlanFormStore();
  const options = useTripOptions();
  const stepFreeDefault = useStepFreeDefault();
  const history = useSearchHistoryStore();
  const position = useCurrentPosition();
  const hasLocation = position.status !== 'unavailable';
  const { editedField, setEditedField, submitForm } =
    usePlanSubmission(hasLocation);
  const [sheetName, setSheetName] = useState<OptionSheetName | null>(null);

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
        <FavouriteJourneys
          onSelect={({ journeyQuery }) =>
            submitForm(toPlanForm(journeyQuery, stepFreeDefault))
          }
          onSeeAll={() => navigation.navigate('Favourites')}
        />
      </PlanView>
      {sheetName && (
        <OptionSheet name={sheetName} onClose={() => setSheetName(null)} />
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
