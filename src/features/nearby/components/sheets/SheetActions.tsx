import Route from 'lucide-react-native/icons/route';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/ui';
import { spacing } from '../../../../theme';

interface SheetActionsProps {
  onGo: () => void;
  /** `SheetAction` elements. Without any, Go is the main action. */
  children?: ReactNode;
}

/** A sheet's row of buttons, which ends with Go. */
export function SheetActions({
  onGo,
  children,
}: SheetActionsProps): ReactElement {
  const { t } = useTranslation('nearby');

  return (
    <View style={styles.actions}>
      {children}
      <SheetAction
        icon={Route}
        variant={children ? 'tinted' : 'filled'}
        label={t('sheet.go')}
        accessibilityLabel={t('sheet.spokenGo')}
        onPress={onGo}
      />
    </View>
  );
}

export function SheetAction(
  props: ComponentProps<typeof Button>,
): ReactElement {
  return <Button {...props} isCompact style={styles.action} />;
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  action: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
