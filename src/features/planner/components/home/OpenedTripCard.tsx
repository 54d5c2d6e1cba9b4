import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../../components/ui';
import { HOUR_MS, MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { spacing } from '../../../../theme';
import { formatDay, formatLongDate } from '../../../../utils/dateFormat';
import { getEndpointName } from '../../../../utils/endpoints';
import { joinSentences } from '../../../../utils/textJoin';
import { useCachedItinerary, useLiveItinerary } from '../../hooks/queries';
import type { Itinerary, Note, OpenedTrip } from '../../types';
import { listItineraryNotes } from '../../utils/itineraryNotes';
import { describeTimes, formatTimeRange } from '../../utils/itineraryText';
import { SPOKEN, VISIBLE, type TextFormat } from '../../utils/translate';
import { findItineraryWarning } from '../../utils/warnings';
import { NoteList } from '../NoteList';
import { SegmentBar } from '../SegmentBar';

/** How long the card outlasts the arrival time, for a trip that runs late. */
const GRACE_PERIOD_MS = HOUR_MS;

interface OpenedTripCardProps {
  trip: OpenedTrip;
  isStepFreeNeeded: boolean;
  onPress: () => void;
}

interface TripCardViewProps extends OpenedTripCardProps {
  itinerary: Itinerary;
  refreshError: Error | null;
}

/** Leads back to an itinerary that was opened, without a connection or a new search. */
export function OpenedTripCard(
  props: OpenedTripCardProps,
): ReactElement | null {
  const now = useCurrentTime(MINUTE_MS);
  const itinerary = useCachedItinerary(props.trip.itineraryId);

  return itinerary &&
    now.getTime() <= Date.parse(itinerary.arriveAt) + GRACE_PERIOD_MS ? (
    <RefreshedTripCard {...props} itinerary={itinerary} />
  ) : null;
}

/** A component of its own, so that only a trip on display is polled. */
function RefreshedTripCard(
  props: Omit<TripCardViewProps, 'refreshError'>,
): ReactElement {
  const { error } = useLiveItinerary(props.trip.itineraryId);

  return <TripCardView {...props} refreshError={error} />;
}

export function TripCardView({
  trip,
  itinerary,
  refreshError,
  isStepFreeNeeded,
  onPress,
}: TripCardViewProps): ReactElement {
  const { t } = useTranslation('planner');
  const now = useCurrentTime(MINUTE_MS);
  const warning = findItineraryWarning(itinerary, {
    now,
    time: trip.time,
    refreshError,
  });

  function listNotes(format: TextFormat): Note[] {
    const notes = listItineraryNotes(itinerary, isStepFreeNeeded, format);

    return warning
      ? [
          {
            icon: TriangleAlert,
            text: warning.message,
            color: warning.severity,
          },
          ...notes,
        ]
      : notes;
  }

  const title = t('recent.openedTrip', {
    name: getEndpointName(trip.destination),
  });
  const label = joinSentences([
    title,
    ...listNotes(SPOKEN).map(note => note.text),
    formatDay(itinerary.departAt, now, formatLongDate),
    describeTimes(itinerary),
  ]);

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
      <NoteList notes={listNotes(VISIBLE)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
});
