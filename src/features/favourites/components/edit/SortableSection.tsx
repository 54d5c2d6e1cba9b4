import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { SectionHeader } from '../../../../components/ui';
import { useServices } from '../../../../services';
import { spacing } from '../../../../theme';
import type { Favourite } from '../../types';
import { getFavouriteName } from '../../utils/favouriteText';
import { EditableRow } from './EditableRow';

const DRAGGED_ROW_SCALE = 1.03;
const DROP_DURATION_MS = 300;

export interface EditHandlers {
  /** Receives the ids of one section in their new order. */
  onReorder: (ids: string[]) => void;
  onRename: (favourite: Favourite) => void;
  onDelete: (favourite: Favourite) => void;
}

interface SortableSectionProps extends EditHandlers {
  title: string;
  favourites: Favourite[];
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableSection({
  title,
  favourites,
  scrollViewRef,
  onReorder,
  onRename,
  onDelete,
}: SortableSectionProps): ReactElement | null {
  const { t } = useTranslation('favourites');
  const { haptics, screenReader } = useServices();

  // Sortable moves its rows only when `data` changes. Rendering the dropped order
  // makes a rollback such a change, even if the request fails before the next render.
  const [droppedOrder, setDroppedOrder] = useState<Favourite[] | null>(null);

  useEffect(() => {
    if (droppedOrder) {
      const timeoutId = setTimeout(
        () => setDroppedOrder(null),
        DROP_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [droppedOrder]);

  function moveFavourite(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) {
      return;
    }

    const favourite = favourites[fromIndex];
    const ids = favourites
      .map(({ id }) => id)
      .filter(id => id !== favourite.id);
    ids.splice(toIndex, 0, favourite.id);

    onReorder(ids);
    screenReader.announceMessage(
      t('edit.moved', {
        name: getFavouriteName(favourite),
        position: toIndex + 1,
        total: ids.length,
      }),
    );
  }

  if (favourites.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={title} />
      <Sortable.Grid
        customHandle
        data={droppedOrder ?? favourites}
        rowGap={spacing.sm}
        scrollableRef={scrollViewRef}
        activeItemScale={DRAGGED_ROW_SCALE}
        dragActivationDelay={0}
        dropAnimationDuration={DROP_DURATION_MS}
        enableActiveItemSnap={false}
        overDrag="vertical"
        onDragStart={() => haptics.playEffect('impact')}
        onOrderChange={() => haptics.playEffect('selection')}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          setDroppedOrder(data);
          moveFavourite(fromIndex, toIndex);
        }}
        renderItem={({ item, index }) => (
          <EditableRow
            favourite={item}
            canMoveUp={index > 0}
            canMoveDown={index < favourites.length - 1}
            onMove={offset => moveFavourite(index, index + offset)}
            onRename={onRename}
            onDelete={onDelete}
          />
        )}
      />
    </>
  );
}
