import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatDuration } from '../../../utils/quantityFormat';
import { getCountdownMin } from '../utils/departureRules';
import type { Destination } from '../utils/departureSummary';
import { DepartureLayout } from './DepartureLayout';
import { DepartureTime } from './DepartureTime';

/** A line and its headsign, with the next departure and the minutes to the following one. */
export function DestinationRow({ next, following }: Destination): ReactElement {
  const followingMin = following ? getCountdownMin(following) : null;

  return (
    <DepartureLayout
      badge={<LineBadge line={next.line} />}
      time={
        <View style={styles.times}>
          <DepartureTime departure={next} />
          {followingMin !== null && (
            <Text
              variant="secondary"
              color="foregroundMuted"
              align="right"
              isTabular
              style={styles.following}
            >
              {next.isCancelled ? formatDuration(followingMin) : followingMin}
            </Text>
          )}
        </View>
      }
    >
      <Text
        variant="label"
        weight="medium"
        color={next.isCancelled ? 'foregroundMuted' : 'foreground'}
        isStruckThrough={next.isCancelled}
      >
        {next.headsign}
      </Text>
    </DepartureLayout>
  );
}

const styles = StyleSheet.create({
  times: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  following: { minWidth: spacing.lg },
});
