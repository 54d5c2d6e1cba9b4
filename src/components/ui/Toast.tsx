import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import {
  createThemedStyles,
  radius,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar, or a footer with one button. */
const BOTTOM_OFFSET = 88;

interface ToastOptions {
  message: string;
  isError?: boolean;
  /** For example Undo. Pressing it hides the toast. */
  action?: Action;
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage {...props} />,
};

export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.action
      ? VISIBLE_DURATION_WITH_ACTION_MS
      : VISIBLE_DURATION_MS,
  });
}

/** Mounted last in the app, and last in any native modal that shows toasts. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library's own keyboard avoidance works on iOS only.
      avoidKeyboard={false}
      bottomOffset={insets.bottom + keyboardHeight + BOTTOM_OFFSET}
    />
  );
}

function ToastMessage({
  message,
  isError,
  action,
}: ToastOptions): ReactElement {
  const styles = useStyles();

  useAnnouncement(message);

  return (
    <View style={styles.toast}>
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color="inverseForeground"
      />
      <Text
        role="alert"
        variant="label"
        color="inverseForeground"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <LinkButton
          {...action}
          color="inverseAccent"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: sizes.button,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverseBackground,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
