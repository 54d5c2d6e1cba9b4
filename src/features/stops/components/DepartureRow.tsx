import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { ScalePressable, Text } from '../../../components/ui';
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
import { PlatformText } from './PlatformText';

/** Omits `now`, so that a clock tick does not change these props. */
interface DepartureDetailsProps extends Omit<UpcomingDeparture, 'now'> {
  hasCountdown: boolean;
}

const MemoizedDepartureDetails = memo(DepartureDetails);

export function DepartureRow({
  departure,
  onPress,
}: {
  departure: UpcomingDeparture;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('lines');
  const { now, ...details } = departure;
  const hasCountdown = getCountdownMin({ ...details, now }) !== null;

  return (
    <ScalePressable
      accessibilityLabel={buildDepartureLabel(departure)}
      accessibilityHint={t('tripHint')}
      onPress={onPress}
      style={styles.row}
    >
      <DepartureLayout
        badge={<LineBadge line={departure.line} size="large" />}
        time={<DepartureTime departure={departure} />}
      >
        <MemoizedDepartureDetails {...details} hasCountdown={hasCountdown} />
      </DepartureLayout>
    </ScalePressable>
  );
}

function DepartureDetails({
  headsign,
  hasCountdown,
  ...departure
}: DepartureDetailsProps): ReactElement {
  const { scheduledAtMs, delayMin, isCancelled } = departure;
  const isRescheduled = delayMin !== 0 && !isCancelled;
  const isScheduleObsolete = isRescheduled || isCancelled;

  return (
    <>
      <Text
        variant="rowTitle"
        color={isCancelled ? 'foregroundMuted' : 'foreground'}
        isStruckThrough={isCancelled}
      >
        {headsign}
      </Text>
      <View style={styles.details}>
        {(isScheduleObsolete || hasCountdown) && (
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
        <PlatformText departure={departure} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
