import type { ViewToken } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SheetList, SheetScrollView } from '../../../../components/layout';
import {
  Banner,
  DataAgeCaption,
  ErrorState,
  LinkButton,
  ListSkeleton,
} from '../../../../components/ui';
import { useAccessibilityFocus } from '../../../../hooks/useAccessibilityFocus';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { spacing } from '../../../../theme';
import { HeldBookingCard } from '../../../bikes';
import type { NearbyResults } from '../../hooks/useNearbyResults';
import { collapseRacks, type NearbyItem } from '../../utils/nearbyItems';
import { EmptyResults, type EmptyResultsProps } from './EmptyResults';
import { ItemCard } from './ItemCard';
import { ListNotices } from './ListNotices';

/** By default an item is reported after 250 ms on screen, and so never during a fast scroll. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface ItemListProps {
  results: NearbyResults;
  onSelectItem: (item: NearbyItem) => void;
}

export function NearbyList({
  results,
  onSelectItem,
  ...emptyProps
}: ItemListProps & EmptyResultsProps): ReactElement {
  if (results.items.length > 0) {
    // A new key starts the list of another place at its top.
    return (
      <ItemList
        key={JSON.stringify(emptyProps.search.searchedPlace)}
        results={results}
        onSelectItem={onSelectItem}
      />
    );
  }

  return (
    <SheetScrollView>
      <HeldBookingCard />
      <ListPlaceholder results={results} {...emptyProps} />
    </SheetScrollView>
  );
}

function ListPlaceholder({
  results,
  ...emptyProps
}: EmptyResultsProps & { results: NearbyResults }): ReactElement {
  const { t } = useTranslation('nearby');

  if (results.isLoading) {
    return (
      <>
        {!emptyProps.search.area && (
          <Banner
            variant="info"
            icon={LocateFixed}
            message={t('location.locating')}
          />
        )}
        <ListSkeleton rowCount={4} />
      </>
    );
  }
  if (results.error) {
    return (
      <ErrorState isCompact error={results.error} onRetry={results.refetch} />
    );
  }
  return (
    <>
      <ListNotices results={results} />
      <EmptyResults
        {...emptyProps}
        unavailableTypes={results.unavailableTypes}
      />
    </>
  );
}

function ItemList({ results, onSelectItem }: ItemListProps): ReactElement {
  const { t } = useTranslation('nearby');
  const [areRacksExpanded, setAreRacksExpanded] = useState(false);
  // When a detail closes, the screen reader returns to the card that opened it.
  const [pressedKey, setPressedKey] = useState<string>();
  const pressedCardRef = useAccessibilityFocus();
  const listedItems = areRacksExpanded
    ? results.items
    : collapseRacks(results.items);
  const hiddenRackCount = results.items.length - listedItems.length;
  const lastListedRack = listedItems
    .filter(({ type }) => type === 'rack')
    .at(-1);

  useAnnouncement(
    results.pendingTypes.length === 0
      ? t('resultCount', { count: results.items.length })
      : null,
  );

  function reportVisibleItems(tokens: ViewToken<NearbyItem>[]): void {
    const indexes = tokens.flatMap(({ index }) => index ?? []);

    if (indexes.length > 0) {
      results.setVisibleRange({
        firstIndex: Math.min(...indexes),
        lastIndex: Math.max(...indexes),
      });
    }
  }

  function pressItem(item: NearbyItem): void {
    setPressedKey(item.key);
    onSelectItem(item);
  }

  return (
    <SheetList
      data={listedItems}
      onRefresh={results.refetch}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        reportVisibleItems(viewableItems)
      }
      keyExtractor={({ key }) => key}
      getItemType={({ board }) => (board ? 'stop' : 'poi')}
      // A nearer item or a notice must push the list down, not appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <HeldBookingCard />
          <ListNotices results={results} />
          {/* Adds a gap only when something is rendered above. */}
          <View />
        </View>
      }
      ListFooterComponent={
        results.pendingTypes.length > 0 ? (
          <ListSkeleton rowCount={2} />
        ) : (
          <DataAgeCaption updatedAt={results.updatedAtMs} />
        )
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ItemCard
            ref={item.key === pressedKey ? pressedCardRef : undefined}
            item={item}
            hasListError={results.error !== null}
            listUpdatedAtMs={results.updatedAtMs}
            onPress={() => pressItem(item)}
          />
          {hiddenRackCount > 0 && item === lastListedRack && (
            <LinkButton
              label={t('moreRacks', { count: hiddenRackCount })}
              trailingIcon={ChevronDown}
              onPress={() => setAreRacksExpanded(true)}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
