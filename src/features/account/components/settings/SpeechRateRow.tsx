import Slider from '@react-native-community/slider';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { LinkButton, ListRow, Text } from '../../../../components/ui';
import { sizes, spacing, useTheme } from '../../../../theme';

const MIN_RATE = 0.5;
const MAX_RATE = 2;
const RATE_STEP = 0.25;

interface SpeechRateRowProps {
  rate: number;
  isSpeaking: boolean;
  onChange: (rate: number) => void;
  onToggleSample: () => void;
}

export function SpeechRateRow({
  rate,
  isSpeaking,
  onChange,
  onToggleSample,
}: SpeechRateRowProps): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();

  function adjustRate({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') {
      onChange(Math.min(rate + RATE_STEP, MAX_RATE));
    } else if (nativeEvent.actionName === 'decrement') {
      onChange(Math.max(rate - RATE_STEP, MIN_RATE));
    }
  }

  return (
    <View>
      <ListRow
        icon={Volume2}
        title={t('speech.title')}
        subtitle={t('speech.rate', { rate })}
        accessory={
          <View style={styles.sampleButton}>
            <LinkButton
              label={t(isSpeaking ? 'speech.stop' : 'speech.listen')}
              accessibilityLabel={t(
                isSpeaking ? 'speech.stopLabel' : 'speech.listenLabel',
              )}
              onPress={onToggleSample}
            />
          </View>
        }
      />
      {/* The native slider would read out the thumb's position, not the rate. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('speech.title')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={adjustRate}
        aria-valuemin={toPercentage(MIN_RATE)}
        aria-valuemax={toPercentage(MAX_RATE)}
        aria-valuenow={toPercentage(rate)}
        aria-valuetext={t('speech.spokenRate', {
          percentage: toPercentage(rate),
        })}
        style={styles.sliderRow}
      >
        <Text variant="secondary" color="foregroundMuted">
          {t('speech.rate', { rate: MIN_RATE })}
        </Text>
        <View aria-hidden style={styles.slider}>
          <Slider
            value={rate}
            minimumValue={MIN_RATE}
            maximumValue={MAX_RATE}
            step={RATE_STEP}
            tapToSeek
            minimumTrackTintColor={colors.accentFill}
            maximumTrackTintColor={colors.controlBorder}
            thumbTintColor={colors.accentFill}
            onValueChange={onChange}
          />
        </View>
        <Text variant="secondary" color="foregroundMuted">
          {t('speech.rate', { rate: MAX_RATE })}
        </Text>
      </View>
    </View>
  );
}

/** Native accessibility values must be integers. */
function toPercentage(rate: number): number {
  return Math.round(rate * 100);
}

const styles = StyleSheet.create({
  sampleButton: { marginRight: spacing.xs },
  sliderRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  slider: { flex: 1 },
});
