import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { Card, ListRow, Quantity } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { joinDetails } from '../../../../utils/textJoin';
import { StopCard } from '../../../stops';
import { getAppearance } from '../../utils/appearances';
import type { NearbyItem } from '../../utils/nearbyItems';
import {
  buildPoiLabel,
  describePoi,
  formatSpokenWalk,
  formatWalk,
  formatWalkDuration,
  getPoiTitle,
} from '../../utils/nearbyLabels';

interface ItemCardProps {
  ref?: Ref<View>;
  item: NearbyItem;
  onPress: () => void;
}

export function ItemCard({ ref, item, onPress }: ItemCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { point, board, distanceMeters } = item;
  const cardRef = useRef<View>(null);

  // An animated component sets its ref only at mount, and `ref` can change later.
  useImperativeHandle<View | null, View | null>(ref, () => cardRef.current);

  return board ? (
    <StopCard
      ref={cardRef}
      board={board}
      subtitle={
        isLargeText
          ? formatWalkDuration(distanceMeters)
          : formatWalk(distanceMeters)
      }
      spokenSubtitle={formatSpokenWalk(distanceMeters)}
      onPress={onPress}
    />
  ) : (
    <PoiCard
      ref={cardRef}
      poi={point}
      distanceMeters={distanceMeters}
      onPress={onPress}
    />
  );
}

interface PoiCardProps {
  ref?: Ref<View>;
  poi: Schemas['Poi'];
  distanceMeters: number;
  onPress: () => void;
}

function PoiCard({
  ref,
  poi,
  distanceMeters,
  onPress,
}: PoiCardProps): ReactElement {
  const { t } = useTranslation('nearby');
  const isLargeText = useIsLargeText();
  const { icon, tone } = getAppearance(poi);
  const { bikesAvailable } = poi;
  // Every poll renders the card again, which keeps an outlet's status current without a timer.
  const now = new Date();

  const bikeCount =
    bikesAvailable === null ? undefined : (
      <Quantity
        value={bikesAvailable}
        unit={t('poi.bikeUnit', { count: bikesAvailable })}
        color={bikesAvailable > 0 ? 'foreground' : 'foregroundMuted'}
      />
    );

  return (
    <Card hasPadding={false}>
      <ListRow
        ref={ref}
        icon={icon}
        tone={tone}
        title={getPoiTitle(poi)}
        subtitle={joinDetails([
          formatWalkDuration(distanceMeters),
          describePoi(poi, now),
        ])}
        trailing={isLargeText ? undefined : bikeCount}
        accessibilityLabel={buildPoiLabel(poi, distanceMeters, now)}
        onPress={onPress}
      >
        {isLargeText && bikeCount}
      </ListRow>
    </Card>
  );
}
