import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, ScalePressable, Text } from '../../../../components/ui';
import { useAccessibilityFocus } from '../../../../hooks/useAccessibilityFocus';
import { createThemedStyles, sizes, spacing } from '../../../../theme';
import { getEndpointName } from '../../../../utils/endpoints';
import type { Journey } from '../../types';

interface ResultsHeaderProps {
  journey: Journey;
  onBack: () => void;
  onEditSearch: () => void;
  onSwap: () => void;
  /** The option chips. */
  children: ReactNode;
}

export function ResultsHeader({
  journey,
  onBack,
  onEditSearch,
  onSwap,
  children,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleRef = useAccessibilityFocus();
  const origin = getEndpointName(journey.origin);
  const destination = getEndpointName(journey.destination);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common:actions.back')}
          onPress={onBack}
        />
        <ScalePressable
          ref={titleRef}
          accessibilityLabel={t('results.title', { origin, destination })}
          onPress={() => onEditSearch()}
          style={styles.title}
        >
          <Text variant="secondary" color="foregroundMuted" numberOfLines={1}>
            {origin}
          </Text>
          <Text variant="section" numberOfLines={2}>
            {destination}
          </Text>
        </ScalePressable>
        <IconButton
          icon={ArrowUpDown}
          variant="neutral"
          accessibilityLabel={t('form.swap')}
          onPress={onSwap}
        />
      </View>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: 6,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  chips: { paddingHorizontal: spacing.lg },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
