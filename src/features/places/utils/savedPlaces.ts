import type { LucideIcon } from 'lucide-react-native';
import type { Schemas } from '../../../api/types';
import { MODE_APPEARANCES } from '../../../components/transit';
import type { NamedCoordinate } from '../../../types/geometry';
import { describeFavourite, getPlaceIcon } from '../../favourites';
import { normalizeText } from './normalizeText';

export interface SavedPlace extends NamedCoordinate {
  id: string;
  icon: LucideIcon;
  /** True for a label such as "Home", which the server's search cannot match. */
  isRenamed: boolean;
}

/** The favourite places and stops whose label contains `text`, ignoring case and accents. */
export function listSavedPlaces(
  favourites: Schemas['Favourite'][],
  text: string,
): SavedPlace[] {
  return favourites
    .filter(favourite =>
      normalizeText(favourite.label).includes(normalizeText(text)),
    )
    .flatMap(favourite => toSavedPlace(favourite) ?? []);
}

function toSavedPlace(favourite: Schemas['Favourite']): SavedPlace | null {
  const names = {
    id: favourite.id,
    name: favourite.label,
    locality: describeFavourite(favourite) || null,
  };

  if (favourite.kind === 'place') {
    return {
      ...names,
      lat: favourite.lat,
      lon: favourite.lon,
      icon: getPlaceIcon(favourite.icon),
      isRenamed: favourite.label !== favourite.name,
    };
  }
  if (favourite.kind === 'stop' && favourite.stop) {
    const { lat, lon, kind, name } = favourite.stop;
    return {
      ...names,
      lat,
      lon,
      icon: MODE_APPEARANCES[kind].icon,
      isRenamed: favourite.label !== name,
    };
  }
  return null;
}
