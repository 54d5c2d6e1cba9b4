import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../theme';
import { ScreenTitle } from '../layout';
import { Button, Text } from '../ui';
import { Backdrop } from './Backdrop';
import { ModalWindow } from './ModalWindow';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered under the message, for example a warning or a text field. */
  children?: ReactNode;
}

/** Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ModalWindow accessibilityLabel={title} onClose={onCancel}>
      <Backdrop onPress={onCancel} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.dialog,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
          contentContainerStyle={styles.content}
        >
          <ScreenTitle title={title} variant="sheetTitle" />
          {message ? <Text color="foregroundSecondary">{message}</Text> : null}
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructiveFilled' : 'filled'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="text"
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.cardBackground,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { marginTop: spacing.sm },
}));
