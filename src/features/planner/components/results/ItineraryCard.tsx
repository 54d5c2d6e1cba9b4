import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ScalePressable, Text } from '../../../../components/ui';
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
import { ItineraryTag } from './ItineraryBadges';
import { OtherRuns } from './OtherRuns';

export interface ItineraryCardProps {
  itinerary: Itinerary;
  isStepFreeNeeded?: boolean;
  onPress: (itinerary: Itinerary) => void;
  onOpenRun: (itineraryId: string) => void;
}

/** The label and `DepartureSummary` share one clock. The other parts are memoised, so a tick skips them. */
export function ItineraryCard({
  itinerary,
  isStepFreeNeeded = false,
  onPress,
  onOpenRun,
}: ItineraryCardProps): ReactElement {
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const currency = useCurrency();

  return (
    <Card hasPadding={false}>
      <ScalePressable
        accessibilityLabel={buildItineraryLabel(
          itinerary,
          now,
          currency,
          isStepFreeNeeded,
        )}
        onPress={() => onPress(itinerary)}
        style={styles.summary}
      >
        <TimesAndSegments itinerary={itinerary} />
        <View style={styles.details}>
          <DepartureSummary itinerary={itinerary} now={now} />
          <ItineraryFacts itinerary={itinerary} />
          <NoteList
            notes={listItineraryNotes(itinerary, isStepFreeNeeded, VISIBLE)}
          />
        </View>
      </ScalePressable>
      <OtherRuns itinerary={itinerary} now={now} onOpenRun={onOpenRun} />
    </Card>
  );
}

const TimesAndSegments = memo(
  ({ itinerary }: { itinerary: Itinerary }): ReactElement => (
    <>
      <View style={styles.row}>
        <View style={styles.times}>
          <Text variant="section" isTabular>
            {formatTimeRange(itinerary)}
          </Text>
          <ItineraryTag itinerary={itinerary} />
        </View>
        <TripDuration
          variant="sheetTitle"
          durationMin={itinerary.durationMin}
        />
      </View>
      <SegmentBar legs={itinerary.legs} />
    </>
  ),
);

const styles = StyleSheet.create({
  summary: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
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
