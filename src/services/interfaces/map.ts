import type { ReactElement } from 'react';
import type { Coordinate } from '../../types/geometry';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Compared by value: the camera moves only when one of these fields changes. */
export interface MapViewport {
  /** All are kept in view. A single coordinate is shown at street level; none leaves the camera as it is. */
  coordinates: Coordinate[];
  /** Points covered by bars and sheets, plus any margin. */
  padding: MapPadding;
  /** Increment to return to the same viewport after the user has panned. */
  revision?: number;
}

export interface MapMarker {
  /** Android caches `content` as a bitmap, so a new appearance needs a new id. */
  id: string;
  coordinate: Coordinate;
  /** Centred on the coordinate. Later markers are drawn above earlier ones. */
  content: ReactElement;
  /** The time that the marker takes to reach a new coordinate. By default it jumps. */
  transitionMs?: number;
  onPress?: () => void;
}

/** Later polylines are drawn above earlier ones. */
export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDotted?: boolean;
}

export interface MapCircle {
  center: Coordinate;
  radiusMeters: number;
}

export interface MapCameraMove {
  /** The middle of the area inside the viewport's padding. */
  center: Coordinate;
  /** True when the user dragged the map, false when it was fitted to the viewport. */
  isGesture: boolean;
}

/** The map fills its parent and is hidden from screen readers. */
export interface MapViewProps {
  viewport: MapViewport;
  markers?: MapMarker[];
  polylines?: MapPolyline[];
  circle?: MapCircle;
  /** Web Mercator zoom at which the world is 256 * 2 ** zoom points wide. */
  onZoomChange?: (zoom: number) => void;
  /** Called each time that the camera comes to rest. */
  onCameraMove?: (move: MapCameraMove) => void;
  /** Called when the user moves or zooms the map, possibly several times in one gesture. */
  onPan?: () => void;
  /** Not called for a press on a marker. */
  onPress?: () => void;
}
