import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../components/transit';
import { IconButton, Text } from '../../../components/ui';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';
import type { Line } from '../types';

interface LineHeaderProps {
  line: Line;
  headsign: string;
  subtitle: string | undefined;
  accessibilityLabel: string;
  onReverse: (() => void) | undefined;
}

export function LineHeader({
  line,
  headsign,
  subtitle,
  accessibilityLabel,
  onReverse,
}: LineHeaderProps): ReactElement {
  const { t } = useTranslation('lines');
  const headingRef = useAccessibilityFocus();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.header}>
      <View
        ref={headingRef}
        accessible
        role="heading"
        accessibilityLabel={accessibilityLabel}
        style={isLargeText ? styles.stackedHeading : styles.heading}
      >
        <LineBadge line={line} size="large" />
        <View style={styles.texts}>
          <Text variant="section">{t('headsign', { headsign })}</Text>
          {subtitle ? (
            <Text variant="secondary" color="foregroundMuted" isTabular>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {onReverse && (
        <IconButton
          icon={ArrowUpDown}
          variant="neutral"
          accessibilityLabel={t('reverse')}
          onPress={onReverse}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedHeading: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
