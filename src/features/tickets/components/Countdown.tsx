import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { SECOND_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { createThemedStyles, radius, type TextVariant } from '../../../theme';
import { getTimeLeftMs, type ActivationDetails } from '../utils/ticketState';
import { formatTimeLeft } from '../utils/ticketText';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

function useTimeLeftMs(activation: ActivationDetails): number {
  const nowMs = useCurrentTime(TICK_INTERVAL_MS).getTime();

  return Math.max(0, getTimeLeftMs(activation, nowMs));
}

interface CountdownTextProps {
  activation: ActivationDetails;
  textKey?: 'active.timeLeft' | 'active.valid';
  variant: TextVariant;
}

/** "52 min left", in white. */
export function CountdownText({
  activation,
  textKey = 'active.timeLeft',
  variant,
}: CountdownTextProps): ReactElement {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const timeLeftMs = useTimeLeftMs(activation);

  return (
    <Text variant={variant} color="onFill" isTabular style={styles.text}>
      {t(textKey, { duration: formatTimeLeft(timeLeftMs) })}
    </Text>
  );
}

export function CountdownBar({
  activation,
}: {
  activation: ActivationDetails;
}): ReactElement {
  const styles = useStyles();
  const timeLeftMs = useTimeLeftMs(activation);
  const { activatedAtMs, expiresAtMs } = activation;
  const remainingFraction = timeLeftMs / (expiresAtMs - activatedAtMs);

  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${remainingFraction * 100}%` }]} />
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
