import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard, ListRow } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';
import { formatDuration } from '../../../../utils/quantityFormat';
import { formatHeadway } from '../../utils/departureLabels';
import type { DirectionTimetable } from '../../utils/timetable';
import { buildHeadwayPeriodLabel } from '../../utils/timetableLabels';

/** The parts of the day in which the line has no exact times. */
export function HeadwayPeriods({
  timetable: { line, direction },
}: {
  timetable: DirectionTimetable;
}): ReactElement | null {
  if (direction.headwayPeriods.length === 0) {
    return null;
  }

  return (
    <View style={styles.periods}>
      <ListCard>
        {direction.headwayPeriods.map((period, index) => (
          <ListRow
            key={index}
            icon={Timer}
            title={`${formatClockTime(period.startAt)} – ${formatClockTime(period.endAt)}`}
            subtitle={formatHeadway(line, formatDuration(period.headwayMin))}
            accessibilityLabel={buildHeadwayPeriodLabel(line, period)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { marginBottom: spacing.sm },
});
