import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../ui';

interface MapTopBarProps {
  onBack: () => void;
  /** Floating icon buttons, aligned to the right. */
  children?: ReactNode;
}

export function MapTopBar({ onBack, children }: MapTopBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        variant="floating"
        accessibilityLabel={t('actions.back')}
        onPress={onBack}
      />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
