import type { OsmTags } from '../../feeds/osm/types.js';
import { OBSTACLE_KINDS, type ObstacleKind } from '../../model/directions.js';

const MAX_KERB_HEIGHT_METERS = 0.03;
export const MAX_INCLINE_PERCENT = 8;

export const NO_OBSTACLE = -1;

export const FOOT_ONLY_BARRIERS = [
  'stile',
  'step',
  'turnstile',
  'full-height_turnstile',
  'kissing_gate',
];

/** NaN for a value without a number, such as `up`. */
function parseInclinePercent(incline: string): number {
  const value = Math.abs(parseFloat(incline.replace(',', '.')));
  return incline.endsWith('°')
    ? Math.tan((value * Math.PI) / 180) * 100
    : value;
}

function parseHeightMeters(height: string): number {
  const value = parseFloat(height.replace(',', '.'));
  if (height.endsWith('mm')) {
    return value / 1000;
  }
  return height.endsWith('cm') ? value / 100 : value;
}

/** The obstacle that the tags of a way or node state. Missing data is no obstacle. */
export function findObstacleKind(tags: OsmTags): ObstacleKind | null {
  if (tags.highway === 'steps') {
    return 'steps';
  }
  if (
    tags.kerb === 'raised' ||
    parseHeightMeters(tags['kerb:height'] ?? '') > MAX_KERB_HEIGHT_METERS
  ) {
    return 'raisedKerb';
  }
  if (parseInclinePercent(tags.incline ?? '') > MAX_INCLINE_PERCENT) {
    return 'steepIncline';
  }
  if (
    FOOT_ONLY_BARRIERS.includes(tags.barrier ?? '') &&
    tags.wheelchair !== 'yes'
  ) {
    return 'barrier';
  }
  if (tags.wheelchair === 'no') {
    return tags.barrier ? 'barrier' : 'other';
  }
  return null;
}

export function encodeObstacleKind(kind: ObstacleKind | null): number {
  return kind === null ? NO_OBSTACLE : OBSTACLE_KINDS.indexOf(kind);
}
