import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Animated, {
  useReducedMotion,
  type CSSAnimationKeyframes,
} from 'react-native-reanimated';
import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { lightTheme, radius, spacing } from '../../../theme';
import type { ActivationDetails } from '../utils/ticketState';
import { createTicketCode } from '../wallet/ticketCode';
import type { DeviceKey } from '../wallet/types';

const RENEWAL_INTERVAL_MS = 10 * SECOND_MS;
const MAX_SIZE = 280;
const MAX_WINDOW_WIDTH_FRACTION = 0.68;
/** ISO/IEC 18004 asks for a margin of 4 modules, and a ticket's code is 57 modules wide. */
const QUIET_ZONE_FRACTION = 4 / 57;

const RENEWAL_KEYFRAMES: CSSAnimationKeyframes = {
  from: { transform: [{ scaleX: 1 }] },
  to: { transform: [{ scaleX: 0 }] },
};

interface TicketQrCodeProps {
  activation: ActivationDetails;
  deviceKey: DeviceKey;
}

/** Black on white in both themes, and signed again every 10 s. */
export function TicketQrCode({
  activation,
  deviceKey,
}: TicketQrCodeProps): ReactElement {
  const { t } = useTranslation('tickets');
  const isMotionReduced = useReducedMotion();
  const size = Math.min(
    MAX_SIZE,
    Math.round(useWindowDimensions().width * MAX_WINDOW_WIDTH_FRACTION),
  );
  const quietZone = size * QUIET_ZONE_FRACTION;

  const generatedAtMs = useCurrentTime(RENEWAL_INTERVAL_MS).getTime();
  const { activationIndex, activatedAtMs } = activation;
  const { signature } = activation.ticket;
  const code = useMemo(
    () =>
      createTicketCode(
        { signature, activationIndex, activatedAtMs, generatedAtMs },
        deviceKey,
      ),
    [signature, activationIndex, activatedAtMs, generatedAtMs, deviceKey],
  );
  // Signing and laying out a code each take tens of milliseconds on Hermes, so they get a render each.
  const drawnCode = useDeferredValue(code, '');

  const renewalAnimation = {
    animationName: RENEWAL_KEYFRAMES,
    animationDuration: RENEWAL_INTERVAL_MS,
    // Renewals fall on multiples of the interval, so the first code has less time.
    animationDelay: -(generatedAtMs % RENEWAL_INTERVAL_MS),
    animationFillMode: 'forwards',
    animationTimingFunction: 'linear',
  } as const;

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        accessibilityLabel={t('active.code')}
        style={{ width: size, height: size }}
      >
        {drawnCode !== '' && (
          <QRCode value={drawnCode} size={size} quietZone={quietZone} />
        )}
      </View>
      <View style={[styles.track, { marginHorizontal: quietZone }]}>
        <Animated.View
          key={generatedAtMs}
          style={[styles.fill, !isMotionReduced && renewalAnimation]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    paddingBottom: spacing.lg,
  },
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: lightTheme.colors.divider,
  },
  fill: {
    height: 4,
    transformOrigin: 'left',
    backgroundColor: lightTheme.colors.brand,
  },
});
