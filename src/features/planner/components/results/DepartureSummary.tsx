import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DelayBadge, RealtimeMark } from '../../../../components/transit';
import { Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import type { Itinerary } from '../../types';
import {
  describeBoarding,
  describeCountdown,
  findBoardingLeg,
  getMinutesUntilDeparture,
} from '../../utils/departureText';
import { isTimetabledLeg } from '../../utils/legs';
import { VISIBLE } from '../../utils/translate';
import { WarningBadges } from './ItineraryBadges';

interface DepartureSummaryProps {
  itinerary: Itinerary;
  now: Date;
}

/** When to leave and where to board, with the marks that qualify it. */
export function DepartureSummary({
  itinerary,
  now,
}: DepartureSummaryProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const leg = findBoardingLeg(itinerary);
  const whenToLeave = describeCountdown(itinerary, now, VISIBLE);
  const hasRealtime = leg.delayMin !== null;
  const isScheduled = isTimetabledLeg(leg) && !hasRealtime;
  const hasCountdown = getMinutesUntilDeparture(itinerary, now) !== null;

  return (
    <View style={styles.summary}>
      {hasRealtime && <RealtimeMark />}
      {whenToLeave && (
        <Text
          variant="label"
          weight="bold"
          color={hasRealtime && hasCountdown ? 'success' : 'foreground'}
        >
          {whenToLeave}
          <Text variant="label" weight="regular">
            {' ·'}
          </Text>
        </Text>
      )}
      <Text variant="label" weight="regular">
        {describeBoarding(leg, VISIBLE)}
        {isScheduled && ' ·'}
      </Text>
      {isScheduled && (
        <Text variant="label" weight="regular" color="foregroundMuted">
          {t('common:realtime.scheduled')}
        </Text>
      )}
      {leg.delayMin ? (
        <DelayBadge delayMin={leg.delayMin} hasIcon={false} />
      ) : null}
      <WarningBadges itinerary={itinerary} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
});
