import type { OsmTags } from '../../../feeds/osm/types.js';
import type { StreetProfile } from '../types.js';

/** From the most specific key to the least. */
const ACCESS_KEYS: Record<StreetProfile, string[]> = {
  walk: ['foot', 'access'],
  wheelchair: ['foot', 'access'],
  bike: ['bicycle', 'vehicle', 'access'],
  electricBike: ['bicycle', 'vehicle', 'access'],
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
