import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes, spacing } from '../../theme';
import { ScalePressable } from '../ui';
import type { SheetLayout } from './mapLayout';
import { Sheet, SheetGrip, type SheetBackground } from './Sheet';

interface MapSheetProps {
  layout: SheetLayout;
  background?: SheetBackground;
  children: ReactNode;
}

/** A persistent sheet, either collapsed or expanded. */
export function MapSheet({
  layout: { collapsedHeight, topInset },
  background,
  children,
}: MapSheetProps): ReactElement {
  const snapPoints = useMemo(
    () => [Math.max(collapsedHeight, sizes.touchTarget), '100%'],
    [collapsedHeight],
  );

  return (
    <Sheet
      snapPoints={snapPoints}
      topInset={topInset}
      background={background}
      handleComponent={SheetToggle}
    >
      {children}
    </Sheet>
  );
}

/** The grip also resizes the sheet on a tap, for users who cannot drag. */
function SheetToggle(): ReactElement {
  const { t } = useTranslation();
  const { animatedIndex, expand, collapse } = useBottomSheet();

  return (
    <ScalePressable
      accessibilityLabel={t('resizeSheet')}
      hitSlop={spacing.md}
      onPress={() => (animatedIndex.value < 0.5 ? expand() : collapse())}
    >
      <SheetGrip />
    </ScalePressable>
  );
}
