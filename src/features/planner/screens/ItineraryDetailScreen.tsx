import type { ReactElement } from 'react';
import { useLinks } from '../../../hooks/useLinks';
import { correctDeviceTimeMs } from '../../../store/clock';
import type { RootScreenProps } from '../../../types/navigation';
import {
  buildJourneyDraft,
  FavouriteStar,
  useFavourites,
} from '../../favourites';
import { useTicketOffer } from '../../tickets';
import { ItineraryPlaceholder } from '../components/detail/ItineraryPlaceholder';
import { useLiveItinerary } from '../hooks/queries';
import { useReplanning } from '../hooks/useReplanning';
import { useStepFreeDefault, useTripOptions } from '../hooks/useTripOptions';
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
  const { shareText } = useLinks();
  const favourites = useFavourites();
  const stepFreeDefault = useStepFreeDefault();
  const formOptions = useTripOptions();
  const search: TripSearch = {
    ...journey,
    time: time ?? { kind: 'now' },
    options: options ?? formOptions,
  };
  const query = useLiveItinerary(itineraryId);
  const { dataUpdatedAt, error, refetch } = query;
  const itinerary = query.data && expireOnTimeStatus(query.data, query);
  const ticketOffer = useTicketOffer(itinerary);
  const { planAgain, isReplanning } = useReplanning(search, itinerary);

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
      time={search.time}
      isStepFreeRequested={search.options.stepFree}
      isReplanning={isReplanning}
      updatedAt={correctDeviceTimeMs(dataUpdatedAt)}
      refreshError={error}
      onBack={navigation.goBack}
      favouriteButton={
        <FavouriteStar
          variant="floating"
          draft={buildJourneyDraft(
            getJourneyQuery(search, favourites, stepFreeDefault),
          )}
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
