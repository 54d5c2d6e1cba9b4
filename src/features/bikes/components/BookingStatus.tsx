import Bike from 'lucide-react-native/icons/bike';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { WaveDisc } from '../../../components/illustrations/WaveDisc';
import { Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatClockTime } from '../../../utils/dateFormat';
import { BookingHeading } from './BookingHeading';
import { HoldCountdownRing } from './HoldCountdownRing';
import { HoldScopeNote } from './HoldScopeNote';
import { HoldTimes } from './HoldTimes';

const OUTCOME_ICONS = {
  started: Bike,
  cancelled: CalendarX,
  expired: TimerOff,
};

interface BookingStatusProps {
  booking: Schemas['BikeBooking'];
  walkMin: number | undefined;
}

export function BookingStatus({
  booking,
  walkMin,
}: BookingStatusProps): ReactElement {
  const { t } = useTranslation('bikes');
  const { state, station, startAt, holdUntil } = booking;

  return (
    <>
      <BookingHeading
        title={t(`${state}.title`)}
        stationName={station.name}
        walkMin={walkMin}
      />
      {state === 'held' ? (
        <>
          <HoldCountdownRing booking={booking} />
          <HoldTimes startAt={startAt} holdUntil={holdUntil} />
          <HoldScopeNote />
        </>
      ) : (
        <View style={styles.outcome}>
          <WaveDisc
            icon={OUTCOME_ICONS[state]}
            tone={state === 'started' ? 'success' : 'neutral'}
            isCompact
          />
          <Text color="foregroundSecondary" align="center">
            {t(`${state}.message`, {
              operator: station.operator.name,
              time: formatClockTime(holdUntil),
            })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
});
