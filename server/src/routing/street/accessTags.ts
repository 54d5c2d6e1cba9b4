import type { OsmTags } from '../../feeds/osm/types.js';
import type { StreetProfile } from './types.js';

const MAX_KERB_HEIGHT_METERS = 0.03;
const MAX_INCLINE_PERCENT = 8;

/** From the most specific key to the least. */
const ACCESS_KEYS: Record<StreetProfile, string[]> = {
  walk: ['foot', 'access'],
  wheelchair: ['foot', 'access'],
  bike: ['bicycle', 'vehicle', 'access'],
  car: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
};

// These keys only restrict: `access=yes` does not open a footway to cars.
const GENERAL_KEYS = new Set(['vehicle', 'access']);

const CLOSED_VALUES = new Set([
  'no',
  'private',
  'agricultural',
  'forestry',
  'delivery',
  'emergency',
  'military',
  'permit',
  'use_sidepath',
]);

/** Applies the most specific access tag of a way or barrier to its default for `profile`. */
export function isAccessAllowed(
  tags: OsmTags,
  profile: StreetProfile,
  isAllowedByDefault: boolean,
): boolean {
  for (const key of ACCESS_KEYS[profile]) {
    const values = tags[key]?.split(';');
    if (values) {
      const isClosed = values.every(value => CLOSED_VALUES.has(value.trim()));
      return !isClosed && (isAllowedByDefault || !GENERAL_KEYS.has(key));
    }
  }
  return isAllowedByDefault;
}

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

/** True when the tags of a way or node state an obstacle. Missing data is no obstacle. */
export function hasWheelchairObstacle(tags: OsmTags): boolean {
  return (
    tags.wheelchair === 'no' ||
    tags.kerb === 'raised' ||
    parseHeightMeters(tags['kerb:height'] ?? '') > MAX_KERB_HEIGHT_METERS ||
    parseInclinePercent(tags.incline ?? '') > MAX_INCLINE_PERCENT
  );
}
