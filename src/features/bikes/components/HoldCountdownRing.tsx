import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Schemas } from '../../../api/types';
import { LabelledGroup, Text } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing, useTheme } from '../../../theme';
import { formatSpokenDuration } from '../../../utils/quantityFormat';
import { useRemainingHoldMs } from '../hooks/useRemainingHoldMs';
import { formatCountdown, HOLD_DURATION_MS } from '../utils/bookingRules';

const MAX_DIAMETER = 164;
const MAX_WINDOW_HEIGHT_RATIO = 0.22;
const STROKE_WIDTH = 10;
const WARNING_THRESHOLD_MS = 2 * MINUTE_MS;

/** Large text does not fit in the ring, and is shown without it. */
export function HoldCountdownRing({
  booking,
}: {
  booking: Schemas['BikeBooking'];
}): ReactElement {
  const { t } = useTranslation('bikes');
  const isLargeText = useIsLargeText();
  const remainingMs = useRemainingHoldMs(booking);
  const remainingMin = Math.floor(remainingMs / MINUTE_MS);
  const label =
    remainingMin > 0
      ? t('held.spokenCountdown', {
          duration: formatSpokenDuration(remainingMin),
        })
      : t('held.spokenLastMinute');

  const countdown = (
    <>
      <Text variant="display" isTabular>
        {formatCountdown(remainingMs)}
      </Text>
      <Text variant="secondary" color="foregroundMuted">
        {t('held.countdownCaption')}
      </Text>
    </>
  );

  return (
    <LabelledGroup accessibilityLabel={label} style={styles.countdown}>
      {isLargeText ? (
        countdown
      ) : (
        <Ring remainingMs={remainingMs}>{countdown}</Ring>
      )}
    </LabelledGroup>
  );
}

function Ring({
  remainingMs,
  children,
}: {
  remainingMs: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;

  const diameter = Math.min(
    MAX_DIAMETER,
    windowHeight * MAX_WINDOW_HEIGHT_RATIO,
  );
  const center = diameter / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.divider} />
          <Circle
            {...circle}
            stroke={
              remainingMs < WARNING_THRESHOLD_MS
                ? colors.warning
                : colors.success
            }
            strokeLinecap="round"
            strokeDasharray={[
              (circumference * remainingMs) / HOLD_DURATION_MS,
              circumference,
            ]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.md,
  },
  // An SVG circle starts at 3 o'clock.
  drawing: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
