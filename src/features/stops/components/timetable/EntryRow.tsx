import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { formatClockTime, formatShortDate } from '../../../../utils/dateFormat';
import type { TimetableEntry } from '../../utils/timetable';
import { DelayText } from '../DelayText';

/** One departure of the list that replaces the grid. */
export function EntryRow({ entry }: { entry: TimetableEntry }): ReactElement {
  const { t } = useTranslation(['stops', 'common']);
  const {
    scheduledAtMs,
    delayMin,
    footnote,
    isOtherDay,
    isNext,
    isPast,
    isCancelled,
  } = entry;
  const isBoardable = !isPast && !isCancelled;
  const isRescheduled = isBoardable && delayMin !== 0;

  return (
    <View style={styles.row}>
      <Text
        variant="rowTitle"
        weight={isBoardable ? 'semibold' : 'regular'}
        color={isBoardable ? 'foreground' : 'foregroundMuted'}
        isTabular
        isStruckThrough={isCancelled || isRescheduled}
      >
        {formatClockTime(scheduledAtMs)}
      </Text>
      {isOtherDay && (
        <Badge tone="neutral" label={formatShortDate(scheduledAtMs)} />
      )}
      {isNext && <Badge tone="accent" label={t('timetable.next')} />}
      {isCancelled && (
        <Badge tone="error" label={t('common:realtime.cancelled')} />
      )}
      {isRescheduled && <DelayText timing={entry} />}
      {footnote && (
        <Text variant="secondary" color="foregroundMuted">
          {t('timetable.direction', { headsign: footnote.headsign })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
});
