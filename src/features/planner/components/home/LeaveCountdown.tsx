import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RealtimeMark } from '../../../../components/transit';
import { Quantity, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import {
  formatClockTime,
  formatDay,
  getDayOffset,
} from '../../../../utils/dateFormat';
import type { Itinerary } from '../../types';
import {
  findBoardingLeg,
  getMinutesUntilDeparture,
} from '../../utils/departureText';

interface LeaveCountdownProps {
  itinerary: Itinerary;
  now: Date;
  isStale?: boolean;
}

/** The minutes left before leaving, or the time and day of a later departure. */
export function LeaveCountdown({
  itinerary,
  now,
  isStale = false,
}: LeaveCountdownProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { departAt } = itinerary;
  const minutes = getMinutesUntilDeparture(itinerary, now);
  const hasRealtime = !isStale && findBoardingLeg(itinerary).delayMin !== null;

  function getTexts(): {
    caption: string;
    value: string | number;
    unit?: string;
  } {
    if (minutes === null) {
      const isToday = getDayOffset(departAt, now) === 0;
      return {
        caption: isToday ? t('journeys.leaveAt') : formatDay(departAt, now),
        value: formatClockTime(departAt),
      };
    }
    if (minutes === 0) {
      return { caption: t('journeys.leave'), value: t('journeys.now') };
    }
    return {
      caption: t('journeys.leaveIn'),
      value: minutes,
      unit: t('common:duration.minuteUnit'),
    };
  }

  const { caption, value, unit } = getTexts();

  return (
    <View style={styles.departure}>
      <Text variant="caption" color="foregroundMuted">
        {caption}
      </Text>
      <View style={styles.row}>
        {hasRealtime && <RealtimeMark />}
        <Quantity
          value={value}
          unit={unit}
          color={hasRealtime ? 'success' : 'foreground'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  departure: { alignItems: 'flex-end' },
});
