import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconText, Text } from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { createThemedStyles, radius, sizes, spacing } from '../../../../theme';
import type { CodeForm } from '../../hooks/useCodeForm';
import { CODE_LENGTH, validateCode } from '../../utils/fieldRules';

/** iOS sends no touches to a view whose opacity is 0.01 or less. */
const INPUT_OPACITY = 0.02;
const MAX_DIGIT_SCALE = 1.5;

/**
 * One box per digit under a single invisible input, so that autofill, paste and screen readers
 * see an ordinary field. It has no maxLength, which would truncate a pasted "123 456".
 */
export function CodeField({
  control,
  onChangeText,
}: Pick<CodeForm, 'control' | 'onChangeText'>): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: validateCode },
  });
  const errorMessage = fieldState.error?.message;

  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.box,
                isFocused &&
                  digitIndex === field.value.length &&
                  styles.focusedBox,
                fieldState.invalid && styles.invalidBox,
              ]}
            >
              <Text
                variant="screenTitle"
                maxFontSizeMultiplier={MAX_DIGIT_SCALE}
                isTabular
              >
                {field.value[digitIndex]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={field.ref}
          accessibilityLabel={t('code.label')}
          accessibilityHint={errorMessage}
          autoComplete="one-time-code"
          autoFocus
          inputMode="numeric"
          value={field.value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage ? (
        <IconText icon={CircleAlert} color="error" text={errorMessage} />
      ) : null}
      <Text variant="secondary" color="foregroundMuted">
        {t('code.hint')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: radius.tile,
    backgroundColor: colors.cardBackground,
  },
  focusedBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: { color: 'transparent', opacity: INPUT_OPACITY },
}));
