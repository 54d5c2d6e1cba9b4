import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import {
  useServices,
  type MapViewport,
  type MapViewProps,
} from '../../services';
import { sizes, spacing, useTheme } from '../../theme';
import { ScalePressable } from '../ui';
import { Footer } from './Footer';
import { Sheet, SheetGrip, type SheetBackground } from './Sheet';

const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const MAP_MARGIN = spacing.xxl;
const MIN_VISIBLE_MAP_HEIGHT = 80;

interface MapScreenProps {
  map: Omit<MapViewProps, 'viewport'> & Omit<MapViewport, 'padding'>;
  /** Floats over the top of the map, without gutters. The sheet never covers it. */
  topBar?: ReactNode;
  /** Floats at the bottom right of the map, and is omitted with it. */
  mapAction?: ReactNode;
  /** Share of the height above the footer that the collapsed sheet takes. */
  sheetHeightRatio?: number;
  background?: SheetBackground;
  footer?: ReactNode;
  /** Handles Android's back, for a sheet that shows the detail of a list. */
  onHardwareBack?: () => void;
  /** An optional fixed header, then a `SheetScrollView` or a `SheetList`. */
  children: ReactNode;
}

/** A map under a persistent sheet. With a screen reader or without a map, a plain page. */
export function MapScreen({
  footer,
  onHardwareBack,
  background = 'cardBackground',
  ...layoutProps
}: MapScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const isPage = useIsScreenReaderEnabled() || MapView === null;
  const { topBar, children } = layoutProps;

  useHardwareBack(onHardwareBack);

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {isPage ? (
        <View style={[styles.fill, { paddingTop: insets.top }]}>
          <View style={styles.topBar}>{topBar}</View>
          {children}
        </View>
      ) : (
        <MapWithSheet {...layoutProps} background={background} />
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

function MapWithSheet({
  map,
  topBar,
  mapAction,
  sheetHeightRatio = 0.55,
  background,
  children,
}: MapScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(0);

  const topInset = insets.top + (topBar ? TOP_BAR_HEIGHT : spacing.sm);
  // Until it is measured the area is underestimated: a map rejects padding that exceeds its size.
  const areaHeight = containerHeight || windowHeight / 2;
  const sheetHeight = Math.round(
    Math.min(
      areaHeight * sheetHeightRatio,
      areaHeight - topInset - MIN_VISIBLE_MAP_HEIGHT,
    ),
  );
  const snapPoints = useMemo(
    () => [Math.max(sheetHeight, sizes.touchTarget), '100%'],
    [sheetHeight],
  );

  const { coordinates, revision, ...mapProps } = map;
  const padding = {
    top: topInset + spacing.lg,
    right: MAP_MARGIN,
    bottom: sheetHeight + MAP_MARGIN,
    left: MAP_MARGIN,
  };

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
      {topBar ? (
        <View
          style={[styles.topBar, styles.floatingTopBar, { top: insets.top }]}
        >
          {topBar}
        </View>
      ) : null}
      {mapAction ? (
        <View style={[styles.mapAction, { bottom: sheetHeight + spacing.lg }]}>
          {mapAction}
        </View>
      ) : null}
      <Sheet
        snapPoints={snapPoints}
        topInset={topInset}
        background={background}
        handleComponent={SheetToggle}
      >
        {children}
      </Sheet>
    </View>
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapArea: { flex: 1, overflow: 'hidden' },
  topBar: { paddingVertical: spacing.sm },
  floatingTopBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  mapAction: { position: 'absolute', right: spacing.lg },
});
