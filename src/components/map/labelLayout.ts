import { typography } from '../../theme';
import type { Coordinate } from '../../types/geometry';
import { getDisplacement, getMetersPerPoint } from '../../utils/geometry';

export const MAX_LABEL_WIDTH = 120;
export const LABEL_PADDING = 6;
export const LABEL_BORDER_WIDTH = 1;
/** Left free for the marker that is labelled. */
export const LABELLED_MARKER_HEIGHT = 32;
/** Larger labels would hide the route, and the list gives the same names. */
export const MAX_LABEL_FONT_SCALE = 1.3;

/** Markers cannot be measured before they are drawn. Few bold names are wider than this, in em a character. */
const CHARACTER_WIDTH_RATIO = 0.6;

export type LabelSide = 'above' | 'below';

export interface MapLabel {
  coordinate: Coordinate;
  text: string;
  side: LabelSide;
}

/** A rectangle in points, whose centre is `offsetY` above `coordinate`. */
export interface MapBox {
  coordinate: Coordinate;
  width: number;
  height: number;
  offsetY?: number;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

function getLabelBox(
  { coordinate, text, side }: MapLabel,
  fontScale: number,
): MapBox {
  const { fontSize, lineHeight } = typography.caption;
  const scale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const width =
    estimateTextWidth(text, fontSize * scale) +
    2 * (LABEL_PADDING + LABEL_BORDER_WIDTH);
  const height = lineHeight * scale + 2 * LABEL_BORDER_WIDTH;
  const distance = (LABELLED_MARKER_HEIGHT + height) / 2;

  return {
    coordinate,
    width: Math.min(width, MAX_LABEL_WIDTH),
    height,
    offsetY: side === 'above' ? distance : -distance,
  };
}

function isOverlapping(first: MapBox, second: MapBox, zoom: number): boolean {
  const metersPerPoint = getMetersPerPoint(first.coordinate, zoom);
  const { eastMeters, northMeters } = getDisplacement(
    first.coordinate,
    second.coordinate,
  );
  const deltaX = eastMeters / metersPerPoint;
  const deltaY =
    northMeters / metersPerPoint + (second.offsetY ?? 0) - (first.offsetY ?? 0);

  return (
    Math.abs(deltaX) < (first.width + second.width) / 2 &&
    Math.abs(deltaY) < (first.height + second.height) / 2
  );
}

/**
 * Moves a label to its other side if it would cover one of `obstacles` or an earlier label, and
 * omits it if it would there too.
 */
export function layOutLabels(
  labels: MapLabel[],
  obstacles: MapBox[],
  { zoom, fontScale }: { zoom: number; fontScale: number },
): MapLabel[] {
  const occupiedBoxes = [...obstacles];

  function hasFreeBox(label: MapLabel): boolean {
    const box = getLabelBox(label, fontScale);
    return !occupiedBoxes.some(other => isOverlapping(box, other, zoom));
  }

  return labels.flatMap(label => {
    const otherSide: LabelSide = label.side === 'above' ? 'below' : 'above';
    const freeLabel = [label, { ...label, side: otherSide }].find(hasFreeBox);
    if (!freeLabel) {
      return [];
    }

    occupiedBoxes.push(getLabelBox(freeLabel, fontScale));
    return freeLabel;
  });
}
