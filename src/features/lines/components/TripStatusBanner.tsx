import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RealtimeMark } from '../../../components/transit';
import { LabelledGroup, Text } from '../../../components/ui';
import { radius, sizes, spacing, tones, useTheme } from '../../../theme';
import { formatDuration } from '../../../utils/quantityFormat';
import { joinDetails } from '../../../utils/textJoin';
import { buildStatusLabel, listVehicleFacts } from '../utils/lineLabels';
import type { TripStatus } from '../utils/tripStatus';

export function TripStatusBanner({
  status,
}: {
  status: TripStatus;
}): ReactElement {
  const { t } = useTranslation(['lines', 'stops']);
  const { colors } = useTheme();
  const { message, countdownMin, timing, vehicle } = status;
  const { foreground, background } = tones[status.tone];
  const detail = joinDetails([
    ...listVehicleFacts(vehicle),
    !timing.isRealtime && !timing.isCancelled && t('status.scheduled'),
  ]);

  return (
    <LabelledGroup
      accessibilityLabel={buildStatusLabel(status)}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.texts}>
        <Text variant="label" color={foreground}>
          {message}
        </Text>
        {detail ? (
          <Text variant="secondary" color={foreground}>
            {detail}
          </Text>
        ) : null}
      </View>
      {countdownMin !== null && (
        <View style={styles.countdown}>
          {timing.isRealtime && <RealtimeMark />}
          <Text variant="section" color={foreground} isTabular>
            {countdownMin === 0
              ? t('stops:departure.now')
              : formatDuration(countdownMin)}
          </Text>
        </View>
      )}
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
