import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScalePressable, Text } from '../../../../components/ui';
import { createThemedStyles, radius, sizes, spacing } from '../../../../theme';
import { ALL_WEEKDAYS } from '../../constants';
import { formatShortWeekday, formatWeekday } from '../../utils/scheduleText';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  weekdays,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('favourites');
  const styles = useStyles();

  function toggleWeekday(toggledWeekday: number): void {
    onChange(
      weekdays.includes(toggledWeekday)
        ? weekdays.filter(weekday => weekday !== toggledWeekday)
        : [...weekdays, toggledWeekday].sort(),
    );
  }

  return (
    <View
      role="group"
      accessibilityLabel={t('schedule.daysLabel')}
      style={styles.row}
    >
      {ALL_WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday);

        return (
          <ScalePressable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={formatWeekday(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onFill' : 'foregroundSecondary'}
            >
              {formatShortWeekday(weekday)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  day: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.screenBackground,
  },
  selectedDay: { backgroundColor: colors.accentFill },
}));
