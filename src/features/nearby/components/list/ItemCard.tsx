import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  item: NearbyItem;
  onPress: () => void;
}

export function ItemCard({ item, onPress }: ItemCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { point, board, distanceMeters } = item;

  return board ? (
    <StopCard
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
    <PoiCard poi={point} distanceMeters={distanceMeters} onPress={onPress} />
  );
}

interface PoiCardProps {
  poi: Schemas['Poi'];
  distanceMeters: number;
  onPress: () => void;
}

function PoiCard({ poi, distanceMeters, onPress }: PoiCardProps): ReactElement {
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
