import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Text } from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { spacing } from '../../../../theme';
import type { Itinerary } from '../../types';
import { COUNTDOWN_INTERVAL_MS } from '../../utils/departureText';
import { listItineraryNotes } from '../../utils/itineraryNotes';
import {
  buildItineraryLabel,
  formatTimeRange,
} from '../../utils/itineraryText';
import { VISIBLE } from '../../utils/translate';
import { ItineraryFacts } from '../ItineraryFacts';
import { NoteList } from '../NoteList';
import { SegmentBar } from '../SegmentBar';
import { TripDuration } from '../TripDuration';
import { DepartureSummary } from './DepartureSummary';

interface ItineraryCardProps {
  itinerary: Itinerary;
  isStepFreeNeeded?: boolean;
  onPress: (itinerary: Itinerary) => void;
}

/** The label and `DepartureSummary` share one clock. The other parts are memoised, so a tick skips them. */
export function ItineraryCard({
  itinerary,
  isStepFreeNeeded = false,
  onPress,
}: ItineraryCardProps): ReactElement {
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const currency = useCurrency();

  return (
    <Card
      accessibilityLabel={buildItineraryLabel(
        itinerary,
        now,
        currency,
        isStepFreeNeeded,
      )}
      onPress={() => onPress(itinerary)}
      style={styles.card}
    >
      <TimesAndSegments itinerary={itinerary} />
      <View style={styles.details}>
        <DepartureSummary itinerary={itinerary} now={now} />
        <ItineraryFacts itinerary={itinerary} />
        <NoteList
          notes={listItineraryNotes(itinerary, isStepFreeNeeded, VISIBLE)}
        />
      </View>
    </Card>
  );
}

const TimesAndSegments = memo(
  ({ itinerary }: { itinerary: Itinerary }): ReactElement => {
    const { t } = useTranslation('planner');
    const [tag] = itinerary.tags;

    return (
      <>
        <View style={styles.row}>
          <View style={styles.times}>
            <Text variant="section" isTabular>
              {formatTimeRange(itinerary)}
            </Text>
            {tag && (
              <Badge
                label={t(`tags.${tag}`)}
                tone={tag === 'best' ? 'accent' : 'neutral'}
              />
            )}
          </View>
          <TripDuration
            variant="sheetTitle"
            durationMin={itinerary.durationMin}
          />
        </View>
        <SegmentBar legs={itinerary.legs} />
      </>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  times: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  details: { gap: spacing.xxs },
});
