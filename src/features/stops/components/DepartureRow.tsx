import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { LabelledGroup, Text } from '../../../components/ui';
import { sizes, spacing } from '../../../theme';
import { formatClockTime } from '../../../utils/dateFormat';
import { buildDepartureLabel } from '../utils/departureLabels';
import {
  getCountdownMin,
  type UpcomingDeparture,
} from '../utils/departureRules';
import { DelayText } from './DelayText';
import { DepartureLayout } from './DepartureLayout';
import { DepartureTime } from './DepartureTime';

interface DepartureRowProps {
  departure: UpcomingDeparture;
  /** A control at the end of the row, which takes its own accessibility focus. */
  accessory: ReactNode;
}

export function DepartureRow({
  departure,
  accessory,
}: DepartureRowProps): ReactElement {
  const { line, headsign, isCancelled } = departure;

  return (
    <View style={styles.row}>
      <LabelledGroup
        accessibilityLabel={buildDepartureLabel(departure)}
        style={styles.content}
      >
        <DepartureLayout
          badge={<LineBadge line={line} size="large" />}
          time={<DepartureTime departure={departure} />}
        >
          <Text
            variant="rowTitle"
            color={isCancelled ? 'foregroundMuted' : 'foreground'}
            isStruckThrough={isCancelled}
          >
            {headsign}
          </Text>
          <DepartureDetails departure={departure} />
        </DepartureLayout>
      </LabelledGroup>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

function DepartureDetails({
  departure,
}: {
  departure: UpcomingDeparture;
}): ReactElement {
  const { t } = useTranslation('stops');
  const { scheduledAtMs, delayMin, isCancelled, platformCode } = departure;
  const isRescheduled = delayMin !== 0 && !isCancelled;
  const isScheduleObsolete = isRescheduled || isCancelled;

  return (
    <View style={styles.details}>
      {(isScheduleObsolete || getCountdownMin(departure) !== null) && (
        <Text
          variant="secondary"
          color="foregroundMuted"
          isTabular
          isStruckThrough={isScheduleObsolete}
        >
          {formatClockTime(scheduledAtMs)}
        </Text>
      )}
      {isRescheduled && <DelayText timing={departure} />}
      {platformCode ? (
        <Text variant="secondary" weight="semibold" color="foregroundSecondary">
          {t('departure.platform', { platformCode })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: {
    flex: 1,
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  // Aligns the icon, not its touch target, with the gutter.
  accessory: { marginRight: -spacing.md },
});
