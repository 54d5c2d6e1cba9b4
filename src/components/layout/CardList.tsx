import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list of cards, with the screen's gutters. */
export function CardList<Item>({
  contentContainerStyle,
  ...listProps
}: FlashListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <FlashList
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
        contentContainerStyle,
      ])}
      // New items arrive at the top, and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  gap: { height: spacing.sm },
});
