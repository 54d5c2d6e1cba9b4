import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import type { View } from 'react-native';
import { Card, ListRow, Quantity } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { getCurrentTime, getCurrentTimeMs } from '../../../../store/clock';
import { joinDetails } from '../../../../utils/textJoin';
import { StopCard, useStopSchedules } from '../../../stops';
import { getAppearance } from '../../utils/appearances';
import {
  readMergedBoard,
  type NearbyItem,
  type PoiItem,
} from '../../utils/nearbyItems';
import {
  buildPoiLabel,
  describePoi,
  formatSpokenWalk,
  formatWalk,
  formatWalkDuration,
  getPoiTitle,
  getVehicleCount,
} from '../../utils/nearbyLabels';
import { isOutdated } from '../../utils/stopPrefetch';

interface ItemCardProps {
  ref?: Ref<View>;
  item: NearbyItem;
  hasListError: boolean;
  /** The time whose age the list states. A stop that is older states its own. */
  listUpdatedAtMs: number;
  onPress: () => void;
}

export function ItemCard({
  ref,
  item,
  hasListError,
  listUpdatedAtMs,
  onPress,
}: ItemCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { distanceMeters } = item;
  const cardRef = useRef<View>(null);

  useStopSchedules(item.board?.stop.id);
  // An animated component sets its ref only at mount, and `ref` can change later.
  useImperativeHandle<View | null, View | null>(ref, () => cardRef.current);

  return item.board ? (
    <StopCard
      ref={cardRef}
      board={readMergedBoard(item.board)}
      isUpdating={!hasListError && isOutdated(item, getCurrentTimeMs())}
      hasAgeCaption={hasListError && item.board.updatedAtMs < listUpdatedAtMs}
      subtitle={
        isLargeText
          ? formatWalkDuration(distanceMeters)
          : formatWalk(distanceMeters)
      }
      spokenSubtitle={formatSpokenWalk(distanceMeters)}
      onPress={onPress}
    />
  ) : (
    <PoiCard ref={cardRef} item={item} onPress={onPress} />
  );
}

interface PoiCardProps {
  ref?: Ref<View>;
  item: PoiItem;
  onPress: () => void;
}

function PoiCard({ ref, item, onPress }: PoiCardProps): ReactElement {
  const { point: poi, cars, distanceMeters } = item;
  const isLargeText = useIsLargeText();
  const { icon, tone } = getAppearance(poi);
  const vehicleCount = getVehicleCount(item);
  // Every poll renders the card again, which keeps an outlet's status current without a timer.
  const now = getCurrentTime();

  const quantity = vehicleCount ? (
    <Quantity
      value={vehicleCount.count}
      unit={vehicleCount.unit}
      color={vehicleCount.count > 0 ? 'foreground' : 'foregroundMuted'}
    />
  ) : undefined;

  return (
    <Card hasPadding={false}>
      <ListRow
        ref={ref}
        icon={icon}
        tone={tone}
        title={getPoiTitle(poi, cars)}
        subtitle={joinDetails([
          formatWalkDuration(distanceMeters),
          describePoi(poi, now),
        ])}
        trailing={isLargeText ? undefined : quantity}
        accessibilityLabel={buildPoiLabel(item, now)}
        onPress={onPress}
      >
        {isLargeText && quantity}
      </ListRow>
    </Card>
  );
}
