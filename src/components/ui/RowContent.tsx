import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing, type ColorName, type Tone } from '../../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Decorative, and omitted at large text to widen the texts. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile, for example with a line badge. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
}

/** The layout of a list row, without interaction or accessibility props. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {leading ??
        (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="foregroundMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
