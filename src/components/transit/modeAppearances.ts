import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Footprints from 'lucide-react-native/icons/footprints';
import TrainFront from 'lucide-react-native/icons/train-front';
import Users from 'lucide-react-native/icons/users';
import Van from 'lucide-react-native/icons/van';
import type { Schemas } from '../../api/types';
import type { ColorName, Tone } from '../../theme';

interface ModeAppearance {
  icon: LucideIcon;
  /** Colours of an icon tile, or of a segment that has no line. */
  tone: Tone;
  /** Colour of a map marker or polyline that has no line. */
  fill: ColorName;
}

export const MODE_APPEARANCES: Record<Schemas['LegMode'], ModeAppearance> = {
  walk: { icon: Footprints, tone: 'neutral', fill: 'neutralFill' },
  bus: { icon: BusFront, tone: 'accent', fill: 'brand' },
  train: { icon: TrainFront, tone: 'carpool', fill: 'trainFill' },
  bike: { icon: Bike, tone: 'success', fill: 'bikeFill' },
  ondemand: { icon: Van, tone: 'accent', fill: 'brand' },
  carshare: { icon: CarFront, tone: 'warning', fill: 'carFill' },
  carpool: { icon: Users, tone: 'carpool', fill: 'carpoolFill' },
  taxi: { icon: CarTaxiFront, tone: 'taxi', fill: 'taxiFill' },
};
