import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenTitle } from '../../../../components/layout';
import { IconButton } from '../../../../components/ui';
import { spacing } from '../../../../theme';

interface SheetHeaderProps {
  title: string;
  /** A button before Close. */
  action?: ReactNode;
  onClose: () => void;
  /** Rendered under the title. */
  children?: ReactNode;
}

export function SheetHeader({
  title,
  action,
  onClose,
  children,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <ScreenTitle title={title} variant="sheetTitle" />
        {children}
      </View>
      {action}
      <IconButton
        icon={X}
        variant="neutral"
        accessibilityLabel={t('actions.close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1, alignSelf: 'center' },
});
