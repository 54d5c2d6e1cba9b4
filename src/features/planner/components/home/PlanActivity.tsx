import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HeldBookingCard } from '../../../bikes';
import { FavouriteAlertBanner } from '../../../favourites';
import { ActiveTicketBanner } from '../../../tickets';
import { useStepFreeDefault } from '../../hooks/useTripOptions';
import { useSearchHistoryStore } from '../../store/searchHistory';
import { OpenedTripCard } from './OpenedTripCard';

/** What the user has under way. Each card renders nothing when it does not apply. */
export function PlanActivity(): ReactElement {
  const navigation = useNavigation();
  const openedTrips = useSearchHistoryStore(history => history.openedTrips);
  const stepFreeDefault = useStepFreeDefault();

  return (
    <>
      <ActiveTicketBanner
        onPress={ticketId =>
          navigation.navigate('TicketValidation', { ticketId })
        }
      />
      <HeldBookingCard />
      <FavouriteAlertBanner />
      {openedTrips.map((trip, tripIndex) => (
        <OpenedTripCard
          key={tripIndex}
          trip={trip}
          isStepFreeNeeded={trip.options?.stepFree || stepFreeDefault}
          onPress={() => navigation.navigate('ItineraryDetail', trip)}
        />
      ))}
    </>
  );
}
