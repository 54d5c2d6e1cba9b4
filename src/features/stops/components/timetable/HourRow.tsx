import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScalePressable, Text } from '../../../../components/ui';
import { moment } from '../../../../i18n/moment';
import {
  createThemedStyles,
  sizes,
  spacing,
  type ColorName,
} from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';
import type { TimetableEntry } from '../../utils/timetable';

/** One hour of the grid. `entries` is not empty. */
export function HourRow({
  entries,
  onOpenTrip,
}: {
  entries: TimetableEntry[];
  onOpenTrip: (entry: TimetableEntry) => void;
}): ReactElement {
  const styles = useStyles();
  const [{ scheduledAtMs, isOtherDay }] = entries;

  return (
    <View style={styles.row}>
      <View style={styles.hour}>
        <Text
          variant="rowTitle"
          weight="bold"
          color={getHourColor(entries)}
          isTabular
        >
          {moment(scheduledAtMs).format('HH')}
        </Text>
        {isOtherDay && (
          <Text variant="caption" weight="semibold" color="foregroundSecondary">
            {moment(scheduledAtMs).format('ddd')}
          </Text>
        )}
      </View>
      <View style={styles.cells}>
        {entries.map(entry => (
          <MinuteCell
            key={entry.id}
            entry={entry}
            onPress={() => onOpenTrip(entry)}
          />
        ))}
      </View>
    </View>
  );
}

function MinuteCell({
  entry,
  onPress,
}: {
  entry: TimetableEntry;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('lines');
  const styles = useStyles();
  const {
    scheduledAtMs,
    departAtMs,
    delayMin,
    footnote,
    isNext,
    isPast,
    isCancelled,
  } = entry;
  const isBoardable = !isPast && !isCancelled;
  const isRescheduled = isBoardable && delayMin !== 0;
  const color = getMinuteColor(entry);

  return (
    <ScalePressable
      accessibilityLabel={t('tripAt', { time: formatClockTime(scheduledAtMs) })}
      onPress={onPress}
      style={[styles.cell, isNext && styles.nextCell]}
    >
      <View style={styles.minute}>
        <Text
          variant="rowTitle"
          weight={isBoardable ? 'semibold' : 'regular'}
          color={color}
          isTabular
          isStruckThrough={isCancelled || isRescheduled}
        >
          {moment(scheduledAtMs).format('mm')}
        </Text>
        {footnote && (
          <Text variant="caption" color={color}>
            {footnote.mark}
          </Text>
        )}
      </View>
      {isRescheduled && (
        <Text
          variant="caption"
          weight="bold"
          color={isNext ? color : 'warning'}
          isTabular
        >
          {formatClockTime(departAtMs)}
        </Text>
      )}
    </ScalePressable>
  );
}

function getHourColor(entries: TimetableEntry[]): ColorName {
  if (entries.some(({ isNext }) => isNext)) {
    return 'accent';
  }
  return entries.every(({ isPast }) => isPast)
    ? 'foregroundMuted'
    : 'foreground';
}

function getMinuteColor({
  isNext,
  isPast,
  isCancelled,
}: TimetableEntry): ColorName {
  if (isNext) {
    return 'onFill';
  }
  if (isPast) {
    return 'foregroundMuted';
  }
  return isCancelled ? 'error' : 'foreground';
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  hour: {
    minWidth: 38,
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    // Six cells, a departure every ten minutes, fill one line.
    minWidth: '16.6%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: 10,
  },
  minute: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  nextCell: { backgroundColor: colors.accentFill },
}));
