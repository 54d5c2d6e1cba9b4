import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, Platform } from 'react-native';
import MapView, {
  type Details,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  SafeAreaListener,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { TILE_SIZE } from '../../utils/geometry';
import type { MapPadding, MapViewProps } from '../interfaces';
import { useViewportFit } from '../mapViewport';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './googleMapStyles';
import { NativeMapOverlays, toLatLng } from './NativeMapOverlays';

const INITIAL_SPAN_DEGREES = 0.02;
const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMapView({
  viewport,
  onZoomChange,
  onCameraMove,
  onPan,
  onPress,
  ...overlays
}: MapViewProps): ReactElement {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  // Apple Maps does not say what moved its camera.
  const hasDraggedRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [width, setWidth] = useState(0);
  const [insets, setInsets] = useState(NO_INSETS);
  const mapPadding = computeNativePadding(viewport.padding, insets);

  // On Android, a map that leaves the window before it is ready never draws its overlays again.
  const isMounted = useIsFocused() || isMapReady;

  // Google Maps throws when asked to fit before it has a size.
  useViewportFit(
    { ...viewport, padding: mapPadding },
    isMapReady && width > 0,
    ({ southWest, northEast }) => {
      mapRef.current?.fitToCoordinates([southWest, northEast].map(toLatLng), {
        animated: hasFittedRef.current && !isMotionReduced,
      });
      hasFittedRef.current = true;
      hasDraggedRef.current = false;
    },
  );

  function reportZoom({ longitudeDelta }: Region): void {
    const visibleWidth = width - viewport.padding.left - viewport.padding.right;
    const zoom = Math.log2((360 * visibleWidth) / (TILE_SIZE * longitudeDelta));

    if (Number.isFinite(zoom)) {
      onZoomChange?.(zoom);
    }
  }

  function handleRegionChange(region: Region, details: Details): void {
    reportZoom(region);
    onCameraMove?.({
      center: { lat: region.latitude, lon: region.longitude },
      isGesture: hasDraggedRef.current || details.isGesture === true,
    });
    hasDraggedRef.current = false;
  }

  function handleDrag(): void {
    hasDraggedRef.current = true;
    onPan?.();
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.();
    }
  }

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <SafeAreaListener onChange={event => setInsets(event.insets)}>
        {isMounted && (
          <MapView
            ref={mapRef}
            style={StyleSheet.absoluteFill}
            initialRegion={getInitialRegion(viewport)}
            // Applies to every fit, and keeps the provider's logo clear of the sheet.
            mapPadding={mapPadding}
            mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
            customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
            moveOnMarkerPress={false}
            pitchEnabled={false}
            rotateEnabled={false}
            showsIndoors={false}
            showsPointsOfInterests={false}
            toolbarEnabled={false}
            onMapReady={() => setIsMapReady(true)}
            onPress={handlePress}
            onPanDrag={handleDrag}
            onRegionChangeComplete={handleRegionChange}
            onRegionChangeStart={(_region, { isGesture }) =>
              isGesture && onPan?.()
            }
          >
            <NativeMapOverlays {...overlays} />
          </MapView>
        )}
      </SafeAreaListener>
    </View>
  );
}

/** On iOS the padding becomes layoutMargins, to which UIKit adds the view's safe-area `insets`. */
function computeNativePadding(
  padding: MapPadding,
  insets: EdgeInsets,
): MapPadding {
  return Platform.OS === 'ios'
    ? {
        ...padding,
        top: Math.max(0, padding.top - insets.top),
        bottom: Math.max(0, padding.bottom - insets.bottom),
      }
    : padding;
}

/** Shown until the first fit, in place of the whole world. */
function getInitialRegion({
  coordinates,
}: MapViewProps['viewport']): Region | undefined {
  const center = coordinates.at(0);

  return (
    center && {
      ...toLatLng(center),
      latitudeDelta: INITIAL_SPAN_DEGREES,
      longitudeDelta: INITIAL_SPAN_DEGREES,
    }
  );
}
