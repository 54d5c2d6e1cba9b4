import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components/ui';
import { useCurrency } from '../../../hooks/useCurrency';
import { createThemedStyles, spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dateFormat';
import { formatDuration, formatPrice } from '../../../utils/quantityFormat';
import {
  joinDetails,
  joinPhrases,
  joinSentences,
} from '../../../utils/textJoin';
import { getLegName, SegmentBar, SPOKEN, VISIBLE } from '../../planner';
import type { GuidanceSnapshot, Itinerary } from '../types';
import {
  describeArrivalDifference,
  findFirstVehicleLeg,
  getArrivalDifferenceMin,
} from '../utils/alternativeText';
import { describeDeparture } from '../utils/legText';

interface AlternativeCardProps {
  alternative: Itinerary;
  snapshot: GuidanceSnapshot;
  isSuggested: boolean;
  onPress: () => void;
}

export function AlternativeCard({
  alternative,
  snapshot,
  isSuggested,
  onPress,
}: AlternativeCardProps): ReactElement {
  const { t } = useTranslation(['guidance', 'planner']);
  const styles = useStyles();
  const currency = useCurrency();
  const { legs, arriveAt, durationMin, fareEstimateCents } = alternative;
  const time = formatDayAndTime(arriveAt, snapshot.nowMs);
  const differenceMin = getArrivalDifferenceMin(alternative, snapshot);
  const vehicleLeg = findFirstVehicleLeg(alternative);
  const departure = vehicleLeg
    ? describeDeparture(vehicleLeg)
    : t('planner:leg.walk', { duration: formatDuration(durationMin) });
  const fare = fareEstimateCents
    ? formatPrice(fareEstimateCents, currency)
    : null;

  return (
    <Card
      accessibilityLabel={joinSentences([
        t('alternatives.switch'),
        t('arrival.spoken', { time }),
        describeArrivalDifference(differenceMin, SPOKEN),
        departure,
        legs.length > 1 && joinPhrases(legs.map(getLegName)),
        fare,
      ])}
      style={[styles.card, isSuggested && styles.suggestedCard]}
      onPress={onPress}
    >
      <View style={styles.heading}>
        <Text variant="rowTitle" isTabular>
          {t('arrival.time', { time })}
        </Text>
        <Text variant="label" color={differenceMin > 0 ? 'warning' : 'success'}>
          {describeArrivalDifference(differenceMin, VISIBLE)}
        </Text>
      </View>
      <SegmentBar legs={legs} />
      <Text variant="secondary" color="foregroundMuted">
        {joinDetails([departure, fare])}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 6, paddingVertical: spacing.md },
  suggestedCard: { borderWidth: 2, borderColor: colors.accent },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
