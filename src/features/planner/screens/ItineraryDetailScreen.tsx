import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLinks } from '../../../hooks/useLinks';
import { correctDeviceTimeMs } from '../../../store/clock';
import { useGuidedTripStore, type GuidedTrip } from '../../../store/guidedTrip';
import type { RootScreenProps } from '../../../types/navigation';
import { useLegAlerts } from '../../alerts';
import {
  buildJourneyDraft,
  JourneyStar,
  useFavourites,
} from '../../favourites';
import { useLegVehicleMarkers } from '../../lines';
import { useTicketOffer, useTicketOpener } from '../../tickets';
import { LiveFollowingDepartures } from '../components/detail/FollowingDepartures';
import { ItineraryPlaceholder } from '../components/detail/ItineraryPlaceholder';
import { ReminderPermissionBanner } from '../components/ReminderPermissionBanner';
import { useLiveItinerary } from '../hooks/queries';
import { useReplanning } from '../hooks/useReplanning';
import { useTripNavigation } from '../hooks/useTripNavigation';
import { useStepFreeDefault, useTripOptions } from '../hooks/useTripOptions';
import { useTripReminder } from '../reminders/useTripReminder';
import type { TripSearch } from '../types';
import { getJourneyQuery } from '../utils/favouriteJourneys';
import { buildShareText } from '../utils/itineraryText';
import { expireOnTimeStatus } from '../utils/staleRealtime';
import { ItineraryDetailView } from './ItineraryDetailScreen.view';

export function ItineraryDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ItineraryDetail'>): ReactElement {
  const { itineraryId, time, options, ...journey } = route.params;
  const formOptions = useTripOptions();
  const search: TripSearch = {
    ...journey,
    time: time ?? { kind: 'now' },
    options: options ?? formOptions,
  };
  const query = useLiveItinerary(itineraryId);
  const { dataUpdatedAt, error, refetch } = query;
  const itinerary = query.data && expireOnTimeStatus(query.data, query);
  const { planAgain, isReplanning } = useReplanning(search, itinerary);

  return itinerary ? (
    <LoadedDetail
      trip={{
        search,
        itinerary,
        updatedAtMs: correctDeviceTimeMs(dataUpdatedAt),
      }}
      refreshError={error}
      isReplanning={isReplanning}
      onPlanAgain={planAgain}
    />
  ) : (
    <ItineraryPlaceholder
      error={error}
      onBack={navigation.goBack}
      onRetry={refetch}
      onPlanAgain={planAgain}
    />
  );
}

interface LoadedDetailProps {
  trip: GuidedTrip;
  refreshError: Error | null;
  isReplanning: boolean;
  onPlanAgain: () => void;
}

function LoadedDetail({ trip, ...viewProps }: LoadedDetailProps): ReactElement {
  const { search, itinerary, updatedAtMs } = trip;
  const navigation = useNavigation();
  const { shareText } = useLinks();
  const journeyQuery = getJourneyQuery(
    search,
    useFavourites(),
    useStepFreeDefault(),
  );
  const vehicleMarkers = useLegVehicleMarkers(itinerary.legs);
  const alertActions = useLegAlerts(itinerary.legs);
  const ticketOffer = useTicketOffer(itinerary);
  const { openTicket, validationSheet } = useTicketOpener();
  const { reminderAtMs, setReminder } = useTripReminder(trip);
  const { startGuidance } = useTripNavigation();
  const isGuided = useGuidedTripStore(
    state => state.trip?.itinerary.id === itinerary.id,
  );

  return (
    <>
      <ItineraryDetailView
        vehicleMarkers={vehicleMarkers}
        {...viewProps}
        {...alertActions}
        itinerary={itinerary}
        journey={search}
        time={search.time}
        isStepFreeRequested={search.options.stepFree}
        isGuided={isGuided}
        updatedAt={updatedAtMs}
        ticketOffer={ticketOffer}
        reminderAtMs={reminderAtMs}
        reminderBanner={<ReminderPermissionBanner />}
        favouriteButton={
          <JourneyStar
            draft={buildJourneyDraft(journeyQuery)}
            searchTime={search.time}
          />
        }
        FollowingDepartures={LiveFollowingDepartures}
        onBack={navigation.goBack}
        onGo={() => startGuidance(trip)}
        onReminderChange={setReminder}
        onBuyTickets={({ productId, qty }) =>
          navigation.navigate('BuyTickets', { productId, quantity: qty })
        }
        onOpenTicket={openTicket}
        onShare={() => shareText(buildShareText(itinerary, search))}
        onBookBike={stationId =>
          navigation.navigate('BikeBooking', { stationId })
        }
      />
      {validationSheet}
    </>
  );
}
