import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Schemas } from '../../../api/types';

const PLACE_ICONS = { home: House, work: Briefcase };

export function getPlaceIcon(icon: Schemas['PlaceIcon'] | null): LucideIcon {
  return icon ? PLACE_ICONS[icon] : MapPin;
}
