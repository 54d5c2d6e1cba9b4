import MapPin from 'lucide-react-native/icons/map-pin';
import { IconMarker, PositionMarker } from '../../../components/map';
import type { MapMarker } from '../../../services';
import type { Coordinate } from '../../../types/geometry';
import { getAppearance } from '../utils/appearances';
import type { Cluster } from '../utils/clustering';
import type { NearbyPoint } from '../utils/nearbyItems';
import { StackedMarker } from './StackedMarker';

export function buildCenterMarker(
  center: Coordinate,
  isSearchedPlace: boolean,
): MapMarker {
  return isSearchedPlace
    ? {
        id: 'searchedPlace',
        coordinate: center,
        content: <IconMarker icon={MapPin} fill="errorFill" />,
      }
    : { id: 'position', coordinate: center, content: <PositionMarker /> };
}

export function buildSelectedMarker(point: NearbyPoint): MapMarker {
  const { icon, fill } = getAppearance(point);

  return {
    id: `selected ${point.id}`,
    coordinate: toCoordinate(point),
    content: <IconMarker icon={icon} fill={fill} isSelected />,
  };
}

export function buildClusterMarker(
  { id, coordinate, items }: Cluster,
  onPress: () => void,
): MapMarker {
  return { id, coordinate, content: <StackedMarker items={items} />, onPress };
}

/** A viewport is compared by value, so it must not carry a point's changing fields. */
export function toCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}
