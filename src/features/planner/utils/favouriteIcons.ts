import type { LucideIcon } from 'lucide-react-native';
import Route from 'lucide-react-native/icons/route';
import type { Schemas } from '../../../api/types';
import type { Endpoint } from '../../../types/geometry';
import { getPlaceIcon } from '../../favourites';
import { isAtEndpoint } from './commutes';

/** A trip to the user's home or work takes that place's icon. */
export function getDestinationIcon(
  destination: Endpoint,
  favourites: Schemas['Favourite'][],
): LucideIcon {
  const place = favourites
    .filter(favourite => favourite.kind === 'place')
    .find(favourite => favourite.icon && isAtEndpoint(favourite, destination));

  return place ? getPlaceIcon(place.icon) : Route;
}
