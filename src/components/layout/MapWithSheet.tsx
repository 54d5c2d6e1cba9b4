import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useServices,
  type MapViewport,
  type MapViewProps,
} from '../../services';
import { spacing } from '../../theme';
import { CoverableLayer } from './CoverableLayer';
import {
  computeMapPadding,
  computeSheetLayout,
  TOP_BAR_HEIGHT,
} from './mapLayout';
import { MapSheet } from './MapSheet';
import type { SheetBackground } from './Sheet';

interface Detail {
  /** A `SheetScrollView`. */
  content: ReactNode;
  sheetHeightRatio: number;
  /** Called for Android's back. */
  onClose: () => void;
}

export interface MapWithSheetProps {
  map: Omit<MapViewProps, 'viewport'> & Omit<MapViewport, 'padding'>;
  /** Floats over the top of the map, without gutters. The sheet never covers it. */
  topBar?: ReactNode;
  /** With its vertical margins, for a `topBar` that is taller than a row of buttons. */
  topBarHeight?: number;
  /** Fits the map between the corner buttons of `topBar` instead of below it, for a tall sheet. */
  isMapBetweenButtons?: boolean;
  /** Floats at the bottom right of the map, and is omitted with it. */
  mapAction?: ReactNode;
  /** Fits the map above `mapAction`, for one that is wider than a button. */
  isMapAboveAction?: boolean;
  /** Share of the height above the footer that the collapsed sheet takes. */
  sheetHeightRatio?: number;
  background?: SheetBackground;
  /** Shown instead of `topBar`, `mapAction` and `children`, which stay mounted. */
  detail?: Detail | null;
  /** An optional fixed header, then a `SheetScrollView` or a `SheetList`. */
  children: ReactNode;
}

export function MapWithSheet({
  map,
  topBar,
  topBarHeight = TOP_BAR_HEIGHT,
  isMapBetweenButtons = false,
  mapAction,
  isMapAboveAction = false,
  sheetHeightRatio,
  background,
  detail,
  children,
}: MapWithSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(0);

  // Until it is measured the area is underestimated: a map rejects padding that exceeds its size.
  const areaHeight = containerHeight || windowHeight / 2;
  const layout = computeSheetLayout(
    areaHeight,
    insets.top + (topBar ? topBarHeight : spacing.sm),
    sheetHeightRatio,
  );
  const detailLayout = computeSheetLayout(
    areaHeight,
    insets.top + spacing.sm,
    detail?.sheetHeightRatio,
  );

  const { coordinates, revision, ...mapProps } = map;
  const padding = computeMapPadding(
    detail ? detailLayout : layout,
    insets.top,
    isMapBetweenButtons,
    isMapAboveAction,
  );
  const mapActionBottom = layout.collapsedHeight + spacing.lg;

  return (
    // A hidden screen can be laid out with no height, which is not a valid snap point.
    <View
      style={styles.mapArea}
      onLayout={event =>
        setContainerHeight(event.nativeEvent.layout.height || containerHeight)
      }
    >
      {MapView && (
        <MapView {...mapProps} viewport={{ coordinates, revision, padding }} />
      )}
      <CoverableLayer isCovered={Boolean(detail)}>
        {topBar ? (
          <View style={[styles.topBar, { top: insets.top }]}>{topBar}</View>
        ) : null}
        {mapAction ? (
          <View style={[styles.mapAction, { bottom: mapActionBottom }]}>
            {mapAction}
          </View>
        ) : null}
        <MapSheet layout={layout} background={background}>
          {children}
        </MapSheet>
      </CoverableLayer>
      {detail && <MapSheet layout={detailLayout}>{detail.content}</MapSheet>}
    </View>
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1, overflow: 'hidden' },
  topBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  mapAction: { position: 'absolute', right: spacing.lg },
});
