import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { LineBadge, ModeIcon } from '../../../components/transit';
import { IconTile } from '../../../components/ui';
import type { Favourite } from '../types';
import { getPlaceIcon } from '../utils/placeIcons';

export function FavouriteIcon({
  favourite,
}: {
  favourite: Favourite;
}): ReactElement {
  switch (favourite.kind) {
    case 'line':
      return favourite.line ? (
        <LineBadge line={favourite.line} size="large" />
      ) : (
        <IconTile icon={RouteOff} />
      );
    case 'stop':
      return favourite.stop ? (
        <ModeIcon mode={favourite.stop.kind} />
      ) : (
        <IconTile icon={MapPinOff} />
      );
    case 'place':
      return <IconTile icon={getPlaceIcon(favourite.icon)} tone="accent" />;
    case 'journey':
      return <IconTile icon={Route} tone="accent" />;
  }
}
