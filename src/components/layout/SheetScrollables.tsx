import {
  BottomSheetScrollView,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';
import { PullToRefresh } from './PullToRefresh';
import { IsInSheetContext } from './Sheet';

interface SheetScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling content of a sheet, or of the page that replaces it. */
export function SheetScrollView({
  contentStyle,
  children,
}: SheetScrollViewProps): ReactElement {
  const ScrollContainer = useContext(IsInSheetContext)
    ? BottomSheetScrollView
    : ScrollView;
  const padding = useContentPadding();

  return (
    <ScrollContainer
      keyboardShouldPersistTaps="handled"
      // BottomSheetScrollView reads only the first two entries of a style array.
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        padding,
        contentStyle,
      ])}
    >
      {children}
    </ScrollContainer>
  );
}

interface SheetListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Pull to refresh, on a page only: in a sheet the same gesture lowers the sheet. */
  onRefresh?: () => Promise<unknown>;
}

/** The virtualised counterpart of `SheetScrollView`. */
export function SheetList<Item>({
  onRefresh,
  ...listProps
}: SheetListProps<Item>): ReactElement {
  const isInSheet = useContext(IsInSheetContext);
  const renderSheetScrollView = useBottomSheetScrollableCreator();
  const padding = useContentPadding();

  return (
    <FlashList
      contentContainerStyle={padding}
      renderScrollComponent={isInSheet ? renderSheetScrollView : undefined}
      refreshControl={
        onRefresh && !isInSheet ? (
          <PullToRefresh onRefresh={onRefresh} />
        ) : undefined
      }
      {...listProps}
    />
  );
}

function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: useBottomInset() + spacing.lg,
  };
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
