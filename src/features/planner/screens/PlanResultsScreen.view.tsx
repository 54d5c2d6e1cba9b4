import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScreenScrollView } from '../../../components/layout';
import { StaleDataBanner } from '../../stops';
import { OptionChips } from '../components/form/OptionChips';
import { CoverageBanners } from '../components/results/CoverageBanners';
import {
  ResultsContent,
  type ResultsContentProps,
} from '../components/results/ResultsContent';
import { ResultsHeader } from '../components/results/ResultsHeader';
import { ResultsPager } from '../components/results/ResultsPager';
import { isTransitItinerary } from '../utils/resultGroups';
import { useStyles } from './PlanResultsScreen.styles';

interface PlanResultsViewProps extends ResultsContentProps {
  onBack: () => void;
  onEditSearch: () => void;
  onSwap: () => void;
  onChangeStepFree: (stepFree: boolean) => void;
}

export function PlanResultsView({
  onBack,
  onEditSearch,
  onSwap,
  onChangeStepFree,
  ...contentProps
}: PlanResultsViewProps): ReactElement {
  const styles = useStyles();
  const { search, state, onOpenSheet, onShowPage, onRefresh } = contentProps;
  const { time, options } = search;
  const {
    earlierCursor = null,
    laterCursor = null,
    itineraries = [],
  } = state.status === 'success' ? state.plan : {};
  // With a bus or train itinerary, `ItineraryList` has the page links.
  const hasPager =
    (earlierCursor !== null || laterCursor !== null) &&
    !itineraries.some(isTransitItinerary);

  return (
    <View style={styles.screen}>
      <ResultsHeader
        journey={search}
        onBack={onBack}
        onEditSearch={onEditSearch}
        onSwap={onSwap}
      >
        <OptionChips
          time={time}
          options={options}
          onOpenSheet={onOpenSheet}
          onChangeStepFree={onChangeStepFree}
        />
      </ResultsHeader>
      <ScreenScrollView onRefresh={onRefresh}>
        {hasPager && (
          <ResultsPager
            earlierCursor={earlierCursor}
            laterCursor={laterCursor}
            onShowPage={onShowPage}
          />
        )}
        {state.status === 'success' && (
          <>
            <StaleDataBanner
              error={state.refreshError}
              updatedAtMs={state.updatedAt}
            />
            <CoverageBanners
              plan={state.plan}
              searchTime={time.kind === 'now' ? state.updatedAt : time.dateTime}
            />
          </>
        )}
        <ResultsContent {...contentProps} />
      </ScreenScrollView>
    </View>
  );
}
