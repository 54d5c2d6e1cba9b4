import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard, ListRow } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { formatDuration } from '../../../../utils/quantityFormat';
import { formatHeadway } from '../../utils/departureLabels';
import type { DirectionTimetable } from '../../utils/timetable';
import {
  buildHeadwayPeriodLabel,
  formatTimetableTime,
} from '../../utils/timetableLabels';

/** The parts of the day in which the line has no exact times. */
export function HeadwayPeriods({
  timetable,
}: {
  timetable: DirectionTimetable;
}): ReactElement | null {
  const { line, direction, serviceDate } = timetable;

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
            title={`${formatTimetableTime(period.startAt, serviceDate)} – ${formatTimetableTime(period.endAt, serviceDate)}`}
            subtitle={formatHeadway(line, formatDuration(period.headwayMin))}
            accessibilityLabel={buildHeadwayPeriodLabel(timetable, period)}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { marginBottom: spacing.sm },
});
