import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RealtimeMark } from '../../../../components/transit';
import { Text } from '../../../../components/ui';
import { useAccessibilityFocus } from '../../../../hooks/useAccessibilityFocus';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { createThemedStyles, spacing } from '../../../../theme';
import {
  formatDay,
  formatLongDate,
  getDayOffset,
} from '../../../../utils/dateFormat';
import { joinSentences } from '../../../../utils/textJoin';
import type { Itinerary } from '../../types';
import {
  COUNTDOWN_INTERVAL_MS,
  describeWhenToLeave,
  findBoardingLeg,
  getMinutesUntilDeparture,
} from '../../utils/departureText';
import { describeItineraryFare } from '../../utils/fares';
import {
  describeTimes,
  describeItineraryFacts,
  formatTimeRange,
} from '../../utils/itineraryText';
import { isArrivalKnown } from '../../utils/legs';
import { SPOKEN, VISIBLE } from '../../utils/translate';
import { ItineraryFacts } from '../ItineraryFacts';
import { TripDuration } from '../TripDuration';

/** At large text it shows only the times, which leaves the sheet to the timeline. */
export function ItineraryHeader({
  itinerary,
}: {
  itinerary: Itinerary;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const headerRef = useAccessibilityFocus();
  const isLargeText = useIsLargeText();
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const fare = describeItineraryFare(itinerary, useCurrency());
  const day =
    getDayOffset(itinerary.departAt, now) === 0
      ? null
      : formatDay(itinerary.departAt, now, formatLongDate);
  const hasCountdown =
    isArrivalKnown(itinerary) &&
    getMinutesUntilDeparture(itinerary, now) !== null;
  const hasRealtime = findBoardingLeg(itinerary).delayMin !== null;
  const label = joinSentences([
    day,
    describeTimes(itinerary),
    hasCountdown && describeWhenToLeave(itinerary, now, SPOKEN),
    describeItineraryFacts(itinerary, SPOKEN),
    itinerary.stepFree && t('stepFree'),
    fare,
  ]);

  return (
    <View
      ref={headerRef}
      accessible
      role="heading"
      accessibilityLabel={label}
      style={styles.header}
    >
      {hasCountdown && (
        <View style={styles.countdown}>
          {hasRealtime && <RealtimeMark />}
          <Text
            variant="label"
            weight="bold"
            color={hasRealtime ? 'success' : 'accent'}
          >
            {describeWhenToLeave(itinerary, now, VISIBLE)}
          </Text>
        </View>
      )}
      {day && !hasCountdown && (
        <Text variant="label" color="accent">
          {day}
        </Text>
      )}
      <View style={styles.row}>
        <Text
          variant={isLargeText ? 'rowTitle' : 'sheetTitle'}
          weight="bold"
          isTabular
        >
          {formatTimeRange(itinerary)}
        </Text>
        {isArrivalKnown(itinerary) && (
          <TripDuration
            variant={isLargeText ? 'rowTitle' : 'screenTitle'}
            durationMin={itinerary.durationMin}
          />
        )}
      </View>
      {!isLargeText && <ItineraryFacts itinerary={itinerary} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
