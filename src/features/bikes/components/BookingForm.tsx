import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Badge, Banner, Chip, Text } from '../../../components/ui';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme';
import {
  formatDuration,
  formatSpokenDuration,
} from '../../../utils/quantityFormat';
import {
  HOLD_DURATION_MIN,
  HOLD_DURATION_MS,
  START_DELAYS_MIN,
} from '../utils/bookingRules';
import { BookingHeading } from './BookingHeading';
import { HoldScopeNote } from './HoldScopeNote';
import { HoldTimes } from './HoldTimes';

interface BookingFormProps {
  station: Schemas['Poi'];
  walkMin: number | undefined;
  startDelayMin: number;
  onSelectStartDelay: (startDelayMin: number) => void;
}

export function BookingForm({
  station,
  walkMin,
  startDelayMin,
  onSelectStartDelay,
}: BookingFormProps): ReactElement {
  const { t } = useTranslation('bikes');
  const bikeCount = station.bikesAvailable ?? 0;

  function formatStartDelay(
    delayMin: number,
    formatMinutes: typeof formatDuration,
  ): string {
    return delayMin === 0
      ? t('form.now')
      : t('form.startDelay', { duration: formatMinutes(delayMin) });
  }

  return (
    <>
      <BookingHeading
        title={t('form.title')}
        stationName={station.name}
        walkMin={walkMin}
      />
      <View style={styles.row}>
        <Badge
          icon={Bike}
          tone={bikeCount > 0 ? 'success' : 'neutral'}
          label={t('form.bikesAvailable', { count: bikeCount })}
        />
      </View>
      <Text
        role="heading"
        variant="rowTitle"
        align="center"
        style={styles.question}
      >
        {t('form.startQuestion')}
      </Text>
      <View role="radiogroup" style={styles.row}>
        {START_DELAYS_MIN.map(delayMin => (
          <Chip
            key={delayMin}
            role="radio"
            label={formatStartDelay(delayMin, formatDuration)}
            accessibilityLabel={formatStartDelay(
              delayMin,
              formatSpokenDuration,
            )}
            isSelected={delayMin === startDelayMin}
            onPress={() => onSelectStartDelay(delayMin)}
          />
        ))}
      </View>
      <ProjectedHoldTimes startDelayMin={startDelayMin} />
      {walkMin !== undefined && walkMin > HOLD_DURATION_MIN ? (
        <Banner
          variant="warning"
          message={t('form.longWalk', { holdMin: HOLD_DURATION_MIN })}
        />
      ) : (
        <Text variant="secondary" color="foregroundMuted" align="center">
          {t('form.holdRule', { holdMin: HOLD_DURATION_MIN })}
        </Text>
      )}
      <HoldScopeNote />
    </>
  );
}

/** The times of a booking that would be confirmed now. */
function ProjectedHoldTimes({
  startDelayMin,
}: {
  startDelayMin: number;
}): ReactElement {
  const nowMs = useCurrentTime(SECOND_MS).getTime();

  return (
    <HoldTimes
      startAt={nowMs + startDelayMin * MINUTE_MS}
      holdUntil={nowMs + HOLD_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  question: { marginTop: spacing.md },
});
