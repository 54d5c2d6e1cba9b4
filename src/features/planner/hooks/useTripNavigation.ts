import { useNavigation } from '@react-navigation/native';
import { getClockOffsetMs } from '../../../store/clock';
import { setGuidedTrip, type GuidedTrip } from '../../../store/guidedTrip';
import { cacheItinerary } from './queries';

interface TripNavigation {
  openDetail: (trip: GuidedTrip) => void;
  /** Resumes guidance if `trip` is the guided one. */
  startGuidance: (trip: GuidedTrip) => void;
}

export function useTripNavigation(): TripNavigation {
  const navigation = useNavigation();

  return {
    openDetail({ search, itinerary, updatedAtMs }) {
      cacheItinerary(itinerary, updatedAtMs + getClockOffsetMs());
      navigation.navigate('ItineraryDetail', {
        itineraryId: itinerary.id,
        ...search,
      });
    },
    startGuidance({ search, itinerary, updatedAtMs }) {
      setGuidedTrip({ search, itinerary, updatedAtMs });
      navigation.navigate('Guidance');
    },
  };
}
