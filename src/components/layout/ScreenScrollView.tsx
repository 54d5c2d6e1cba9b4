import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';
import { PullToRefresh } from './PullToRefresh';

interface ScreenScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column of cards, with the screen's gutters. */
export function ScreenScrollView({
  onRefresh,
  contentStyle,
  children,
}: ScreenScrollViewProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
