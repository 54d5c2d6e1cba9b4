import type { OsmTags } from './types.js';

/** The `highway` value, `platform` for a platform that has none, or an empty string. */
export function getHighwayType(tags: OsmTags): string {
  const isPlatform =
    tags.railway === 'platform' || tags.public_transport === 'platform';
  return tags.highway ?? (isPlatform ? 'platform' : '');
}
