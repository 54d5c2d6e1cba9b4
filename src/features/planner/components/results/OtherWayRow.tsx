import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_APPEARANCES } from '../../../../components/transit';
import { ListRow, Text } from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { spacing } from '../../../../theme';
import { formatDuration } from '../../../../utils/quantityFormat';
import { joinDetails } from '../../../../utils/textJoin';
import {
  COUNTDOWN_INTERVAL_MS,
  describeCountdown,
  findBoardingLeg,
} from '../../utils/departureText';
import { describeItineraryFare } from '../../utils/fares';
import { listItineraryNotes } from '../../utils/itineraryNotes';
import {
  buildItineraryLabel,
  describeItineraryFacts,
  describeModeSequence,
  formatTimeRange,
} from '../../utils/itineraryText';
import { VISIBLE } from '../../utils/translate';
import { NoteList } from '../NoteList';
import type { ItineraryCardProps } from './ItineraryCard';
import { ItineraryTag, WarningBadges } from './ItineraryBadges';
import { OtherRuns } from './OtherRuns';

/** The compact form of an itinerary without bus or train. It has the same spoken label as a card. */
export function OtherWayRow({
  itinerary,
  isStepFreeNeeded = false,
  onPress,
  onOpenRun,
}: ItineraryCardProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const currency = useCurrency();
  const isLargeText = useIsLargeText();
  const { mode, trip } = findBoardingLeg(itinerary);
  const { icon, tone } = MODE_APPEARANCES[mode];

  const totals = (
    <View style={!isLargeText && styles.trailingTotals}>
      <Text variant="section" isTabular>
        {formatDuration(itinerary.durationMin)}
      </Text>
      <Text variant="secondary" color="foregroundMuted" isTabular>
        {describeItineraryFare(itinerary, currency)}
      </Text>
    </View>
  );

  return (
    <View>
      <ListRow
        icon={icon}
        tone={tone}
        title={describeModeSequence(itinerary)}
        subtitle={joinDetails([
          describeItineraryFacts(itinerary, VISIBLE),
          itinerary.walkMin === 0 && t('summary.noWalk'),
          itinerary.stepFree && t('common:stepFree'),
        ])}
        trailing={isLargeText ? null : totals}
        accessibilityLabel={buildItineraryLabel(
          itinerary,
          now,
          currency,
          isStepFreeNeeded,
        )}
        onPress={() => onPress(itinerary)}
      >
        <View style={styles.times}>
          <Text variant="secondary" color="foregroundSecondary" isTabular>
            {joinDetails([
              formatTimeRange(itinerary),
              describeCountdown(itinerary, now, VISIBLE),
              trip?.headwayMin
                ? t('summary.wait', {
                    duration: formatDuration(trip.headwayMin),
                  })
                : null,
            ])}
          </Text>
          <ItineraryTag itinerary={itinerary} />
          <WarningBadges itinerary={itinerary} now={now} />
        </View>
        <NoteList
          notes={listItineraryNotes(itinerary, isStepFreeNeeded, VISIBLE)}
        />
        {isLargeText && totals}
      </ListRow>
      <OtherRuns itinerary={itinerary} now={now} onOpenRun={onOpenRun} />
    </View>
  );
}

const styles = StyleSheet.create({
  trailingTotals: { alignItems: 'flex-end' },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
