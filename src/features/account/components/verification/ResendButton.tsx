import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  LabelledGroup,
  LinkButton,
  Text,
} from '../../../../components/ui';
import { SECOND_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { sizes, spacing } from '../../../../theme';

interface ResendButtonProps {
  resendAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

/** A countdown until `resendAtMs`, then a button. */
export function ResendButton({
  resendAtMs,
  isSending,
  onPress,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation('account');
  const nowMs = useCurrentTime(SECOND_MS).getTime();
  const remainingSeconds = Math.ceil((resendAtMs - nowMs) / SECOND_MS);

  if (remainingSeconds <= 0) {
    return (
      <LinkButton
        icon={RotateCw}
        label={t(isSending ? 'code.resending' : 'code.resend')}
        isDisabled={isSending}
        onPress={onPress}
      />
    );
  }

  return (
    <LabelledGroup
      accessibilityLabel={t('code.spokenResendIn', { count: remainingSeconds })}
      style={styles.countdown}
    >
      <Icon icon={Timer} color="foregroundMuted" size={sizes.smallIcon} />
      <Text
        variant="label"
        color="foregroundMuted"
        isTabular
        style={styles.text}
      >
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  countdown: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
