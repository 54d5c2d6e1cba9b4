import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/ui';
import { createThemedStyles, radius, shadows, spacing } from '../../../theme';

interface WhereAmIButtonProps {
  isFloating?: boolean;
  onPress: () => void;
}

export function WhereAmIButton({
  isFloating,
  onPress,
}: WhereAmIButtonProps): ReactElement {
  const { t } = useTranslation('guidance');
  const styles = useStyles();

  return (
    <Button
      isCompact
      variant="tinted"
      icon={MessageCircleQuestionMark}
      label={t('whereAmI')}
      style={isFloating && styles.floating}
      onPress={onPress}
    />
  );
}

interface MapControlsProps {
  isFollowing: boolean;
  onRecentre: () => void;
  /** Null when the sheet has that button. */
  onWhereAmI: (() => void) | null;
}

export function MapControls({
  isFollowing,
  onRecentre,
  onWhereAmI,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {onWhereAmI && <WhereAmIButton isFloating onPress={onWhereAmI} />}
      <IconButton
        icon={LocateFixed}
        variant="floating"
        color={isFollowing ? 'accent' : 'foreground'}
        accessibilityLabel={t('recentre')}
        onPress={onRecentre}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  floating: {
    borderWidth: 1,
    borderColor: isDark ? colors.controlBorder : colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
}));
