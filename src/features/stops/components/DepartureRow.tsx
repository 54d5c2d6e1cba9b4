import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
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
  renderAccessory: (line: UpcomingDeparture['line']) => ReactNode;
}

/** Omits `now`, so that a clock tick does not change these props. */
interface DepartureDetailsProps extends Omit<UpcomingDeparture, 'now'> {
  hasCountdown: boolean;
}

const MemoizedDepartureDetails = memo(DepartureDetails);

export function DepartureRow({
  departure,
  renderAccessory,
}: DepartureRowProps): ReactElement {
  const { now, ...details } = departure;
  const hasCountdown = getCountdownMin({ ...details, now }) !== null;
  const { line } = departure;
  const accessory = useMemo(
    () => renderAccessory(line),
    [line, renderAccessory],
  );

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
          <MemoizedDepartureDetails {...details} hasCountdown={hasCountdown} />
        </DepartureLayout>
      </LabelledGroup>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

function DepartureDetails({
  headsign,
  hasCountdown,
  ...departure
}: DepartureDetailsProps): ReactElement {
  const { t } = useTranslation('stops');
  const { scheduledAtMs, delayMin, isCancelled, platformCode } = departure;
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
        {platformCode ? (
          <Text
            variant="secondary"
            weight="semibold"
            color="foregroundSecondary"
          >
            {t('departure.platform', { platformCode })}
          </Text>
        ) : null}
      </View>
    </>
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
