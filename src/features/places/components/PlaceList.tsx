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
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListCard, ListRow, Text } from '../../../components/ui';
import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';
import {
  formatDistance,
  formatSpokenDistance,
} from '../../../utils/quantityFormat';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';

const CATEGORY_ICONS: Record<Schemas['PlaceCategory'], LucideIcon> = {
  town: BuildingComplex,
  neighbourhood: MapIcon,
  airport: Plane,
  trainStation: TrainFront,
  metroStation: TrainFrontTunnel,
  tramStop: TramFront,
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
  /** The user's position, from which each row gives its distance. */
  position?: Coordinate | null;
  onSelectPlace: (place: Schemas['Place']) => void;
  /** Not called for a place outside the service area. */
  renderAccessory?: (place: Schemas['Place']) => ReactNode;
}

export function PlaceList({
  places,
  position,
  onSelectPlace,
  renderAccessory,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation('places');

  return (
    <ListCard>
      {places.map(place => {
        const category = t(`categories.${place.category}`);
        const address = joinPhrases([place.address, place.locality]);
        const distanceMeters =
          position && place.isInServiceArea
            ? getDistanceMeters(position, place)
            : null;
        const warning = place.isInServiceArea ? null : t('outside');

        return (
          <ListRow
            key={place.id}
            icon={CATEGORY_ICONS[place.category]}
            tone={place.kind === 'stop' && !warning ? 'accent' : 'neutral'}
            title={place.name}
            subtitle={joinDetails([
              category,
              distanceMeters !== null && formatDistance(distanceMeters),
              !place.address && place.locality,
            ])}
            accessibilityLabel={joinPhrases([
              place.name,
              category,
              address,
              distanceMeters !== null && formatSpokenDistance(distanceMeters),
              warning,
            ])}
            accessory={
              place.isInServiceArea ? renderAccessory?.(place) : undefined
            }
            onPress={() => onSelectPlace(place)}
          >
            {place.address && (
              <Text variant="secondary" color="foregroundMuted">
                {address}
              </Text>
            )}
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
