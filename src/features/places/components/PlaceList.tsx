import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import BusFront from 'lucide-react-native/icons/bus-front';
import Church from 'lucide-react-native/icons/church';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListCard, ListRow, Text } from '../../../components/ui';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';

const CATEGORY_ICONS: Record<Schemas['PlaceCategory'], LucideIcon> = {
  town: BuildingComplex,
  neighbourhood: MapIcon,
  trainStation: TrainFront,
  busStop: BusFront,
  carpoolStop: Users,
  street: Signpost,
  address: MapPin,
  health: HeartPulse,
  education: GraduationCap,
  publicService: Landmark,
  culture: Drama,
  worship: Church,
  sport: Dumbbell,
  nature: Trees,
  food: Utensils,
  lodging: BedDouble,
  shop: ShoppingBag,
  parking: SquareParking,
  other: MapPin,
};

export interface PlaceListProps {
  places: Schemas['Place'][];
  onSelectPlace: (place: Schemas['Place']) => void;
  /** Not called for a place outside the service area. */
  renderAccessory?: (place: Schemas['Place']) => ReactNode;
}

export function PlaceList({
  places,
  onSelectPlace,
  renderAccessory,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation('places');

  return (
    <ListCard>
      {places.map(place => {
        const details = [t(`categories.${place.category}`), place.locality];
        const warning = place.isInServiceArea ? null : t('outside');

        return (
          <ListRow
            key={place.id}
            icon={CATEGORY_ICONS[place.category]}
            tone={place.kind === 'stop' && !warning ? 'accent' : 'neutral'}
            title={place.name}
            subtitle={joinDetails(details)}
            accessibilityLabel={joinPhrases([place.name, ...details, warning])}
            accessory={
              place.isInServiceArea ? renderAccessory?.(place) : undefined
            }
            onPress={() => onSelectPlace(place)}
          >
            {warning && (
              <Text variant="secondary" color="warning">
                {warning}
              </Text>
            )}
          </ListRow>
        );
      })}
    </ListCard>
  );
}
