import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { IconButton } from '../ui';
import { ScreenTitle } from './ScreenTitle';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  onClose?: () => void;
  action?: ReactNode;
  /** Draws white content and no background, for a screen filled with the brand colour. */
  isOnFill?: boolean;
  /** Pinned under the title, for example chips or tabs. */
  children?: ReactNode;
}

/** A navigation bar with `onBack` or `onClose`, else the large title of a tab. */
export function Header({
  title,
  onBack,
  onClose,
  action,
  isOnFill,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const topInset = { paddingTop: useSafeAreaInsets().top };
  const color = isOnFill ? 'onFill' : 'foreground';

  if (!onBack && !onClose) {
    return (
      <View style={topInset}>
        <View style={styles.largeTitleRow}>
          <ScreenTitle title={title} color={color} />
          {action}
        </View>
        {children}
      </View>
    );
  }

  return (
    <View style={[topInset, !isOnFill && styles.bar]}>
      <View style={styles.barRow}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            color={color}
            accessibilityLabel={t('actions.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon={X}
            color={color}
            accessibilityLabel={t('actions.close')}
            onPress={onClose}
          />
        )}
        <ScreenTitle
          title={title}
          variant="section"
          color={color}
          align="center"
          style={styles.barTitle}
        />
        <View style={styles.barAction}>{action}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  largeTitleRow: {
    minHeight: sizes.touchTarget + spacing.sm + spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  barRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  barTitle: { flex: 1 },
  barAction: { minWidth: sizes.touchTarget },
}));
