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
import { getTicketNumber } from '../utils/ticketText';
import { Perforation } from './Perforation';

interface Column {
  label: string;
  value: string;
  spokenValue: string;
  date?: string;
}

interface ValidityPeriodProps {
  startLabel: string;
  startMs: number;
  endMs: number;
  /** Adds a column with the ticket's number. */
  ticketId?: string;
  /** A prop, because the card that holds the QR code is light in both themes. */
  colors: Theme['colors'];
}

/** The bottom part of a ticket card. Dates appear unless both times are today. */
export function ValidityPeriod({
  startLabel,
  startMs,
  endMs,
  ticketId,
  colors,
}: ValidityPeriodProps): ReactElement {
  const { t } = useTranslation('tickets');
  const nowMs = getCurrentTimeMs();
  const times = [
    { label: startLabel, timeMs: startMs },
    { label: t('active.expiresAt'), timeMs: endMs },
  ];
  const hasDates = times.some(
    ({ timeMs }) => getDayOffset(timeMs, nowMs) !== 0,
  );

  const columns: Column[] = times.map(({ label, timeMs }) => ({
    label,
    value: formatClockTime(timeMs),
    spokenValue: formatDayAndTime(timeMs, nowMs, formatLongDate),
    date: hasDates ? formatShortDate(timeMs) : undefined,
  }));
  if (ticketId) {
    const value = getTicketNumber(ticketId);
    columns.push({
      label: t('active.ticket'),
      value,
      spokenValue: [...value].join(' '),
    });
  }

  return (
    <>
      <Perforation color={colors.divider} />
      <View style={styles.row}>
        {columns.map(({ label, value, spokenValue, date }) => (
          <LabelledGroup
            key={label}
            accessibilityLabel={`${label} ${spokenValue}`}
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
              {value}
            </Text>
            {date && (
              <Text
                variant="secondary"
                style={{ color: colors.foregroundSecondary }}
              >
                {date}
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
    padding: spacing.md,
  },
  column: { alignItems: 'center' },
});
