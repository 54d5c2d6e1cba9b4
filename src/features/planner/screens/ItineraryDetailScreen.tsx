import type { ReactElement } from 'react';
import { useLinks } from '../../../hooks/useLinks';
import type { RootScreenProps } from '../../../types/navigation';
import { buildJourneyDraft, FavouriteStar } from '../../favourites';
import { useTicketOffer } from '../../tickets';
import { ItineraryPlaceholder } from '../components/detail/ItineraryPlaceholder';
import { removeCachedPlans, useLiveItinerary } from '../hooks/queries';
import { useTripOptions } from '../hooks/useTripOptions';
import { updatePlanForm } from '../store/planForm';
import { toJourneyQuery } from '../utils/favouriteJourneys';
import { buildShareText } from '../utils/itineraryText';
import { expireOnTimeStatus } from '../utils/staleRealtime';
import { getReplanningTime } from '../utils/tripTime';
import { ItineraryDetailView } from './ItineraryDetailScreen.view';

export function ItineraryDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ItineraryDetail'>): ReactElement {
  const { itineraryId, ...journey } = route.params;
  const { shareText } = useLinks();
  const options = useTripOptions();
  const query = useLiveItinerary(itineraryId);
  const { dataUpdatedAt, error, refetch } = query;
  const itinerary = query.data && expireOnTimeStatus(query.data, query);
  const ticketOffer = useTicketOffer(itinerary);

  function planAgain(): void {
    removeCachedPlans();
    updatePlanForm({
      ...journey,
      time: getReplanningTime(itinerary?.departAt, new Date()),
    });
    navigation.popTo('Home', {
      screen: 'PlanTab',
      params: { screen: 'PlanResults', initial: false },
    });
  }

  if (!itinerary) {
    return (
      <ItineraryPlaceholder
        error={error}
        onBack={navigation.goBack}
        onRetry={refetch}
        onPlanAgain={planAgain}
      />
    );
  }

  return (
    <ItineraryDetailView
      itinerary={itinerary}
      journey={journey}
      isStepFreeRequested={options.stepFree}
      updatedAt={dataUpdatedAt}
      refreshError={error}
      onBack={navigation.goBack}
      favouriteButton={
        <FavouriteStar
          variant="floating"
          draft={buildJourneyDraft(toJourneyQuery(journey, options))}
        />
      }
      ticketOffer={ticketOffer}
      onBuyTickets={({ productId, qty }) =>
        navigation.navigate('BuyTickets', { productId, quantity: qty })
      }
      onOpenTicket={ticketId =>
        navigation.navigate('TicketValidation', { ticketId })
      }
      onShare={() => shareText(buildShareText(itinerary, journey))}
      onPlanAgain={planAgain}
      onOpenAlert={alertId => navigation.navigate('AlertDetail', { alertId })}
      onBookBike={stationId =>
        navigation.navigate('BikeBooking', { stationId })
      }
    />
  );
}
