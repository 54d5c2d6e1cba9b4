import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../../components/ui';
import { HOUR_MS, MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { spacing } from '../../../../theme';
import { formatDay, formatLongDate } from '../../../../utils/dateFormat';
import { getEndpointName } from '../../../../utils/endpoints';
import { useCachedItinerary } from '../../hooks/queries';
import type { OpenedTrip } from '../../store/searchHistory';
import { describeTimes, formatTimeRange } from '../../utils/itineraryText';
import { SegmentBar } from '../SegmentBar';

/** How long the card outlasts the arrival time, for a trip that runs late. */
const GRACE_PERIOD_MS = HOUR_MS;

interface OpenedTripCardProps {
  trip: OpenedTrip;
  onPress: () => void;
}

/** Leads back to an itinerary that was opened, without a connection or a new search. */
export function OpenedTripCard({
  trip,
  onPress,
}: OpenedTripCardProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const now = useCurrentTime(MINUTE_MS);
  const itinerary = useCachedItinerary(trip.itineraryId);

  if (
    !itinerary ||
    now.getTime() > Date.parse(itinerary.arriveAt) + GRACE_PERIOD_MS
  ) {
    return null;
  }

  const title = t('recent.openedTrip', {
    name: getEndpointName(trip.destination),
  });
  const label = [
    title,
    formatDay(itinerary.departAt, now, formatLongDate),
    describeTimes(itinerary),
  ].join('. ');

  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary" color="foregroundMuted" isTabular>
            {`${formatDay(itinerary.departAt, now)}, ${formatTimeRange(itinerary)}`}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="foregroundMuted" size={18} />
      </View>
      <SegmentBar legs={itinerary.legs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
