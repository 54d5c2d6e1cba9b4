import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  createThemedStyles,
  fonts,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { IconText } from './IconText';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="foregroundSecondary">
        {label}
      </Text>
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? hint}
        placeholderTextColor={colors.foregroundMuted}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          Boolean(errorMessage) && styles.invalidInput,
          style,
        ]}
      />
      {errorMessage ? (
        <IconText icon={CircleAlert} color="error" text={errorMessage} />
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="secondary" color="foregroundMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: radius.card,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.cardBackground,
    color: colors.foreground,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.error },
}));
