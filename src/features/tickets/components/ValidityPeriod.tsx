import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabelledGroup, Text } from '../../../components/ui';
import { getCurrentTimeMs } from '../../../store/clock';
import { spacing, type Theme } from '../../../theme';
import {
  formatClockTime,
  formatDayAndTime,
  formatLongDate,
  formatShortDate,
  getDayOffset,
} from '../../../utils/dateFormat';
import { Perforation } from './Perforation';

interface ValidityPeriodProps {
  startLabel: string;
  startMs: number;
  endMs: number;
  /** A prop, because the card that holds the QR code is light in both themes. */
  colors: Theme['colors'];
}

/** The bottom part of a ticket card. Dates appear unless both times are today. */
export function ValidityPeriod({
  startLabel,
  startMs,
  endMs,
  colors,
}: ValidityPeriodProps): ReactElement {
  const { t } = useTranslation('tickets');
  const nowMs = getCurrentTimeMs();
  const columns = [
    { label: startLabel, timeMs: startMs },
    { label: t('active.expiresAt'), timeMs: endMs },
  ];
  const hasDates = columns.some(
    ({ timeMs }) => getDayOffset(timeMs, nowMs) !== 0,
  );

  return (
    <>
      <Perforation color={colors.divider} />
      <View style={styles.row}>
        {columns.map(({ label, timeMs }) => (
          <LabelledGroup
            key={label}
            accessibilityLabel={`${label} ${formatDayAndTime(timeMs, nowMs, formatLongDate)}`}
            style={styles.column}
          >
            <Text variant="caption" style={{ color: colors.foregroundMuted }}>
              {label}
            </Text>
            <Text
              variant="sheetTitle"
              isTabular
              style={{ color: colors.foreground }}
            >
              {formatClockTime(timeMs)}
            </Text>
            {hasDates && (
              <Text
                variant="secondary"
                style={{ color: colors.foregroundSecondary }}
              >
                {formatShortDate(timeMs)}
              </Text>
            )}
          </LabelledGroup>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.md,
    padding: 14,
  },
  column: { alignItems: 'center' },
});
