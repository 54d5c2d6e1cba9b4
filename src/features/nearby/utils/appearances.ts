import Bike from 'lucide-react-native/icons/bike';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Store from 'lucide-react-native/icons/store';
import { MODE_APPEARANCES } from '../../../components/transit';
import type { NearbyPoint } from './nearbyItems';
import type { NearbyType } from './nearbyTypes';

type Appearance = typeof MODE_APPEARANCES.bus;

export const TYPE_APPEARANCES: Record<NearbyType, Appearance> = {
  stop: MODE_APPEARANCES.bus,
  carpoolStop: MODE_APPEARANCES.carpool,
  bikeStation: MODE_APPEARANCES.bike,
  sharedCar: MODE_APPEARANCES.carshare,
  rack: { icon: Bike, tone: 'neutral', fill: 'neutralFill' },
  box: { icon: LockKeyhole, tone: 'neutral', fill: 'neutralFill' },
  outlet: { icon: Store, tone: 'neutral', fill: 'destinationFill' },
};

export function getAppearance(point: NearbyPoint): Appearance {
  return 'kind' in point
    ? MODE_APPEARANCES[point.kind]
    : TYPE_APPEARANCES[point.type];
}
