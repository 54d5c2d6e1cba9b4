import type { GeometryStore } from './geometryStore.js';
import type { OsmElement, OsmFeature, OsmTags } from './types.js';

// `alt_name`, `name:fr`, `old_name:en` and the like, but not `name:etymology`.
const NAME_KEY_PATTERN =
  /^((alt|int|loc|nat|official|old|reg|short)_)?name(:[a-z]{2,3})?$/;

export function formatFeatureId(type: string, id: number): string {
  return `osm:${type[0]}${id}`;
}

export function splitValues(value: string | undefined): string[] {
  return value?.split(';').map(part => part.trim()) ?? [];
}

export function isPrivate({ access }: OsmTags): boolean {
  return access === 'private' || access === 'no';
}

/** The translated, former, short and local names, and the brand. */
export function listOtherNames(tags: OsmTags): string[] {
  const names = Object.keys(tags)
    .filter(
      key => key === 'brand' || (key !== 'name' && NAME_KEY_PATTERN.test(key)),
    )
    .flatMap(key => splitValues(tags[key]));
  return [...new Set(names)];
}

export function locateFeature(
  element: OsmElement,
  geometry: GeometryStore,
): OsmFeature {
  return {
    id: formatFeatureId(element.type, element.id),
    ...geometry.locateElement(element),
  };
}
