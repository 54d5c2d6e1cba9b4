import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, IconButton } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import {
  createThemedStyles,
  fonts,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../../theme';

/** The limit of the `query` parameter of GET /places. */
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  text,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Icon icon={Search} color="accent" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={t('field.label')}
        // A placeholder cannot wrap, and the label is shorter.
        placeholder={t(isLargeText ? 'field.label' : 'field.placeholder')}
        placeholderTextColor={colors.foregroundMuted}
        cursorColor={colors.accent}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={sizes.icon}
          color="foregroundMuted"
          accessibilityLabel={t('field.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.foreground,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
}));
