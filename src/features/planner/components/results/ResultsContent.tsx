import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, StateMessage } from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { getCurrentTime } from '../../../../store/clock';
import type {
  EndpointField,
  Itinerary,
  ResultsState,
  TripSearch,
} from '../../types';
import { VISIBLE } from '../../utils/translate';
import { formatInlineTime } from '../../utils/tripTime';
import type { FormSheetName } from '../form/FormSheet';
import { ItineraryList } from './ItineraryList';
import { ResultsSkeleton } from './ResultsSkeleton';

export interface ResultsContentProps {
  search: TripSearch;
  state: ResultsState;
  stepFreeDefault: boolean;
  onShowSoonestTrips: () => void;
  onOpenItinerary: (itinerary: Itinerary) => void;
  onOpenRun: (itineraryId: string) => void;
  onShowPage: (cursor: string) => void;
  onEditEndpoint: (field: EndpointField) => void;
  onOpenSheet: (name: FormSheetName) => void;
  onRequestLocation: () => void;
  onRefresh: () => Promise<unknown>;
}

/** The itineraries, or the reason why there are none. */
export function ResultsContent({
  search: { time, options },
  state,
  stepFreeDefault,
  onShowSoonestTrips,
  onOpenItinerary,
  onOpenRun,
  onShowPage,
  onEditEndpoint,
  onOpenSheet,
  onRequestLocation,
  onRefresh,
}: ResultsContentProps): ReactElement {
  const { t } = useTranslation('planner');
  const itineraries = state.status === 'success' ? state.plan.itineraries : [];
  const changeOrigin = {
    label: t('results.changeOrigin'),
    onPress: () => onEditEndpoint('origin'),
  };
  const changeDestination = {
    label: t('results.changeDestination'),
    onPress: () => onEditEndpoint('destination'),
  };
  const changeTime = {
    label: t('results.empty.changeTime'),
    onPress: () => onOpenSheet('time'),
  };

  useAnnouncement(
    itineraries.length > 0
      ? t('results.count', { count: itineraries.length })
      : null,
  );

  switch (state.status) {
    case 'searching':
      return <ResultsSkeleton />;
    case 'error':
      return <ErrorState error={state.error} onRetry={onRefresh} />;
    case 'samePlace':
      return (
        <StateMessage
          icon={Flag}
          title={t('results.samePlace.title')}
          message={t('results.samePlace.message')}
          action={changeDestination}
          secondaryAction={changeOrigin}
        />
      );
    case 'outsideServiceArea':
      return (
        <StateMessage
          icon={MapPinOff}
          title={t('results.outside.title')}
          message={t(`results.outside.${state.field}`)}
          action={state.field === 'origin' ? changeOrigin : changeDestination}
        />
      );
    case 'locationUnavailable':
      return (
        <StateMessage
          icon={LocateOff}
          title={t('location.title')}
          message={t('location.message')}
          action={{
            label: t('location.choosePlace'),
            onPress: () => onEditEndpoint(state.field),
          }}
          secondaryAction={{
            label: t('location.turnOn'),
            onPress: onRequestLocation,
          }}
        />
      );
  }

  const { earliestArriveAt } = state.plan;

  if (earliestArriveAt && time.kind === 'arriveBy') {
    const now = getCurrentTime();

    return (
      <StateMessage
        icon={ClockAlert}
        title={t('results.tooLate.title', {
          time: formatInlineTime(time.dateTime, now, VISIBLE),
        })}
        message={t('results.tooLate.message', {
          time: formatInlineTime(earliestArriveAt, now, VISIBLE),
        })}
        action={{
          label: t('results.tooLate.showSoonest'),
          onPress: onShowSoonestTrips,
        }}
        secondaryAction={changeTime}
      />
    );
  }

  if (itineraries.length === 0) {
    return (
      <StateMessage
        icon={RouteOff}
        title={t('results.empty.title')}
        message={t(
          options.stepFree
            ? 'results.empty.stepFreeMessage'
            : 'results.empty.message',
        )}
        action={changeTime}
        secondaryAction={{
          label: t('results.empty.changeOptions'),
          onPress: () => onOpenSheet('options'),
        }}
      />
    );
  }

  return (
    <ItineraryList
      plan={state.plan}
      isStepFreeNeeded={options.stepFree || stepFreeDefault}
      onPress={onOpenItinerary}
      onOpenRun={onOpenRun}
      onShowPage={onShowPage}
    />
  );
}
