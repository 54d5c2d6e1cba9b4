import type { MapViewport } from '../../services';
import { sizes, spacing } from '../../theme';

export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

const TOP_BAR_BUTTON_WIDTH = spacing.lg + sizes.touchTarget;
const MAP_MARGIN = spacing.xxl;
const MIN_VISIBLE_MAP_HEIGHT = 80;

export interface SheetLayout {
  collapsedHeight: number;
  /** The height that the expanded sheet leaves uncovered. */
  topInset: number;
}

export function computeSheetLayout(
  areaHeight: number,
  topInset: number,
  heightRatio = 0.55,
): SheetLayout {
  const maxHeight = areaHeight - topInset - MIN_VISIBLE_MAP_HEIGHT;

  return {
    collapsedHeight: Math.round(Math.min(areaHeight * heightRatio, maxHeight)),
    topInset,
  };
}

export function computeMapPadding(
  { collapsedHeight, topInset }: SheetLayout,
  safeAreaTop: number,
  isBetweenButtons: boolean,
  isAboveAction = false,
): MapViewport['padding'] {
  const sidePadding =
    MAP_MARGIN + (isBetweenButtons ? TOP_BAR_BUTTON_WIDTH : 0);

  return {
    top: isBetweenButtons ? safeAreaTop + MAP_MARGIN : topInset + spacing.lg,
    right: sidePadding,
    bottom:
      collapsedHeight + MAP_MARGIN + (isAboveAction ? sizes.touchTarget : 0),
    left: sidePadding,
  };
}
