import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { SECOND_MS } from '../../../constants/time';
import { createThemedStyles, radius, type TextVariant } from '../../../theme';
import { useTicketTimeMs } from '../hooks/useTicketTime';
import type { ActivationDetails } from '../utils/ticketState';
import { formatTimeLeft } from '../utils/ticketText';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

interface CountdownTextProps {
  expiresAtMs: number;
  textKey?: 'active.timeLeft' | 'active.valid';
  variant: TextVariant;
}

/** "52 min left", in white. */
export function CountdownText({
  expiresAtMs,
  textKey = 'active.timeLeft',
  variant,
}: CountdownTextProps): ReactElement {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const nowMs = useTicketTimeMs(TICK_INTERVAL_MS);

  return (
    <Text variant={variant} color="onFill" isTabular style={styles.text}>
      {t(textKey, { duration: formatTimeLeft(expiresAtMs, nowMs) })}
    </Text>
  );
}

export function CountdownBar({
  activation,
}: {
  activation: ActivationDetails;
}): ReactElement {
  const styles = useStyles();
  const nowMs = useTicketTimeMs(TICK_INTERVAL_MS);
  const { activatedAtMs, expiresAtMs } = activation;
  const remainingFraction =
    (expiresAtMs - nowMs) / (expiresAtMs - activatedAtMs);

  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${Math.max(0, remainingFraction) * 100}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: { flexShrink: 1 },
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.onFillMuted,
  },
  fill: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));
