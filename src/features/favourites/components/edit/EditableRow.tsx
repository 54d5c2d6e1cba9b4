import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Card, Icon, ScalePressable, Text } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { sizes, spacing } from '../../../../theme';
import type { Favourite } from '../../types';
import { describeFavourite, getSpokenName } from '../../utils/favouriteText';
import { DeleteButton } from '../DeleteButton';
import { FavouriteIcon } from '../FavouriteIcon';

interface EditableRowProps {
  favourite: Favourite;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: -1 | 1) => void;
  onRename: (favourite: Favourite) => void;
  onDelete: (favourite: Favourite) => void;
}

export function EditableRow({
  favourite,
  canMoveUp,
  canMoveDown,
  onMove,
  onRename,
  onDelete,
}: EditableRowProps): ReactElement {
  const { t } = useTranslation('favourites');
  // With large text only a line keeps its icon, which carries the line number.
  const hasIcon = !useIsLargeText() || favourite.kind === 'line';
  const subtitle = describeFavourite(favourite);
  const moveActions = [
    ...(canMoveUp ? [{ name: 'moveUp', label: t('edit.moveUp') }] : []),
    ...(canMoveDown ? [{ name: 'moveDown', label: t('edit.moveDown') }] : []),
  ];
  const canMove = moveActions.length > 0;

  return (
    <Card hasPadding={false} style={styles.card}>
      <DeleteButton favourite={favourite} onDelete={onDelete} />
      <ScalePressable
        accessibilityLabel={t('edit.rename', {
          name: getSpokenName(favourite),
        })}
        accessibilityHint={subtitle}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={() => onRename(favourite)}
        style={styles.content}
      >
        {hasIcon && <FavouriteIcon favourite={favourite} />}
        <View style={styles.texts}>
          <Text variant="rowTitle">{favourite.label}</Text>
          {subtitle !== '' && (
            <Text variant="secondary" color="foregroundMuted">
              {subtitle}
            </Text>
          )}
        </View>
        <Icon icon={Pencil} color="foregroundMuted" size={sizes.smallIcon} />
      </ScalePressable>
      <Sortable.Handle
        mode={canMove ? 'draggable' : 'non-draggable'}
        style={styles.handle}
      >
        <Icon
          icon={GripVertical}
          color={canMove ? 'foregroundMuted' : 'divider'}
        />
      </Sortable.Handle>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
  handle: {
    width: sizes.touchTarget,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
