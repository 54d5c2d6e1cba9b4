import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Entrance, ErrorState, StateMessage } from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import type { EndpointField, Itinerary, ResultsState } from '../../types';
import type { OptionSheetName } from '../form/OptionSheet';
import { ItineraryCard } from './ItineraryCard';
import { ResultsSkeleton } from './ResultsSkeleton';

export interface ResultsContentProps {
  state: ResultsState;
  isStepFreeRequested: boolean;
  onOpenItinerary: (itinerary: Itinerary) => void;
  onEditEndpoint: (field: EndpointField) => void;
  onOpenSheet: (name: OptionSheetName) => void;
  onRequestLocation: () => void;
  onRefresh: () => Promise<unknown>;
}

/** The itineraries, or the reason why there are none. */
export function ResultsContent({
  state,
  isStepFreeRequested,
  onOpenItinerary,
  onEditEndpoint,
  onOpenSheet,
  onRequestLocation,
  onRefresh,
}: ResultsContentProps): ReactElement {
  const { t } = useTranslation('planner');
  const itineraries = state.status === 'success' ? state.plan.itineraries : [];
  const endpointActions = {
    action: {
      label: t('results.changeDestination'),
      onPress: () => onEditEndpoint('destination'),
    },
    secondaryAction: {
      label: t('results.changeOrigin'),
      onPress: () => onEditEndpoint('origin'),
    },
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
          {...endpointActions}
        />
      );
    case 'outsideServiceArea':
      return (
        <StateMessage
          icon={MapPinOff}
          title={t('results.outside.title')}
          message={t('results.outside.message')}
          {...endpointActions}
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

  if (itineraries.length === 0) {
    return (
      <StateMessage
        icon={RouteOff}
        title={t('results.empty.title')}
        message={t(
          isStepFreeRequested
            ? 'results.empty.stepFreeMessage'
            : 'results.empty.message',
        )}
        action={{
          label: t('results.empty.changeTime'),
          onPress: () => onOpenSheet('time'),
        }}
        secondaryAction={{
          label: t('results.empty.changeModes'),
          onPress: () => onOpenSheet('modes'),
        }}
      />
    );
  }

  return (
    <>
      {itineraries.map((itinerary, index) => (
        // Keyed by index, so that a refresh updates the cards without replaying their entrance.
        <Entrance key={index} index={index}>
          <ItineraryCard itinerary={itinerary} onPress={onOpenItinerary} />
        </Entrance>
      ))}
    </>
  );
}
