import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../../api/types';
import {
  toSelectedTrip,
  type UpcomingDeparture,
} from '../utils/departureRules';

/** Returns a function that opens the trip of a departure from `stop`. */
export function useTripOpener(
  stop: Schemas['Stop'],
): (departure: UpcomingDeparture) => void {
  const navigation = useNavigation();

  return departure =>
    navigation.navigate('Line', {
      lineId: departure.lineId,
      trip: toSelectedTrip(departure, stop),
    });
}
