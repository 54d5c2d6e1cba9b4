import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PullToRefresh } from '../../../../components/layout';
import { Divider, ScalePressable } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { useIsScreenReaderEnabled } from '../../../../hooks/useIsScreenReaderEnabled';
import { createThemedStyles, radius, spacing } from '../../../../theme';
import { areDeeplyEqual } from '../../../../utils/deepEquality';
import { useDepartureClock } from '../../hooks/useDepartureClock';
import {
  groupEntriesByHour,
  listTimetableEntries,
  type DirectionTimetable,
  type TimetableEntry,
} from '../../utils/timetable';
import { buildEntriesLabel } from '../../utils/timetableLabels';
import { EntryRow } from './EntryRow';
import { GridLegend } from './GridLegend';
import { HeadwayPeriods } from './HeadwayPeriods';
import { HourRow } from './HourRow';

interface TimetableListProps {
  timetable: DirectionTimetable;
  onRefresh: () => Promise<unknown>;
  onOpenTrip: (entry: TimetableEntry) => void;
}

// Most clock ticks change no entry.
const MemoizedEntryList = memo(EntryList, areDeeplyEqual);

/** A row an hour, or a row a departure at large text and with a screen reader. Opens at the next departure. */
export function TimetableList(props: TimetableListProps): ReactElement {
  const now = useDepartureClock();

  return (
    <MemoizedEntryList
      {...props}
      entries={listTimetableEntries(props.timetable, now)}
    />
  );
}

function EntryList({
  timetable,
  entries,
  onRefresh,
  onOpenTrip,
}: TimetableListProps & { entries: TimetableEntry[] }): ReactElement {
  const { t } = useTranslation('lines');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isGrid = !useIsScreenReaderEnabled() && !isLargeText;

  const rows = isGrid
    ? groupEntriesByHour(entries)
    : entries.map(entry => [entry]);

  return (
    <>
      <FlashList
        data={rows}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        keyExtractor={([firstEntry]) => firstEntry.id}
        initialScrollIndex={getInitialRowIndex(rows)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<HeadwayPeriods timetable={timetable} />}
        renderItem={({ item: row, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === rows.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            {isGrid ? (
              <View
                role="group"
                accessibilityLabel={buildEntriesLabel(row)}
                style={styles.hourRow}
              >
                <HourRow entries={row} onOpenTrip={onOpenTrip} />
              </View>
            ) : (
              <ScalePressable
                accessibilityLabel={buildEntriesLabel(row)}
                accessibilityHint={t('tripHint')}
                onPress={() => onOpenTrip(row[0])}
                style={styles.entryRow}
              >
                <EntryRow entry={row[0]} />
              </ScalePressable>
            )}
          </View>
        )}
      />
      {isGrid && <GridLegend timetable={timetable} />}
    </>
  );
}

/** The row before that of the next departure, unless both are visible without scrolling. */
function getInitialRowIndex(rows: TimetableEntry[][]): number | undefined {
  const nextRowIndex = rows.findIndex(row => row.some(({ isNext }) => isNext));

  return nextRowIndex > 2 ? nextRowIndex - 1 : undefined;
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  hourRow: { paddingVertical: spacing.xs },
  entryRow: { paddingVertical: 10 },
}));
