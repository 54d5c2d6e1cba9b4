import { findLandmarkCategory } from '../../src/feeds/osm/landmarkCategories.js';
import type { OsmTags } from '../../src/feeds/osm/types.js';
import type { PlaceCategory } from '../../src/model/place.js';

/** The first rule whose pattern matches the tag's value wins. */
type Rule<Result> = [key: string, pattern: RegExp, result: Result];

interface LineStyle {
  kind: string;
  class?: string;
}

const AREA_RULES: Rule<string>[] = [
  ['natural', /^water$/, 'water'],
  ['waterway', /^riverbank$/, 'water'],
  ['natural', /^wood$/, 'wood'],
  ['landuse', /^forest$/, 'wood'],
  ['natural', /^(beach|sand)$/, 'sand'],
  ['leisure', /^(park|garden|golf_course)$/, 'park'],
  ['landuse', /^(grass|cemetery|recreation_ground)$/, 'park'],
  ['building', /./, 'building'],
];

const LINE_RULES: Rule<LineStyle>[] = [
  [
    'highway',
    /^(motorway|trunk|primary)(_link)?$/,
    { kind: 'street', class: 'major' },
  ],
  [
    'highway',
    /^(secondary|tertiary)(_link)?$/,
    { kind: 'street', class: 'medium' },
  ],
  [
    'highway',
    /^(unclassified|residential|living_street|pedestrian)$/,
    { kind: 'street', class: 'minor' },
  ],
  [
    'highway',
    /^(footway|cycleway|path|track|service)$/,
    { kind: 'street', class: 'path' },
  ],
  ['highway', /^steps$/, { kind: 'street', class: 'steps' }],
  ['railway', /^rail$/, { kind: 'railway' }],
  ['waterway', /^(river|canal)$/, { kind: 'river' }],
  ['man_made', /^pier$/, { kind: 'pier' }],
];

const LABEL_RULES: Rule<string>[] = [
  ['place', /^(city|town)$/, 'town'],
  ['place', /^village$/, 'village'],
  ['place', /^(suburb|quarter|hamlet)$/, 'district'],
  ['natural', /^water$/, 'water'],
  ['leisure', /^park$/, 'park'],
  ['landuse', /^forest$/, 'park'],
];

const LABELLED_CATEGORIES: (PlaceCategory | null)[] = [
  'health',
  'education',
  'publicService',
  'culture',
  'sport',
  'nature',
];

function matchRules<Result>(
  rules: Rule<Result>[],
  tags: OsmTags,
): Result | undefined {
  return rules.find(([key, pattern]) => pattern.test(tags[key] ?? ''))?.[2];
}

export function findAreaKind(tags: OsmTags): string | undefined {
  return matchRules(AREA_RULES, tags);
}

export function findLineStyle(tags: OsmTags): LineStyle | undefined {
  return matchRules(LINE_RULES, tags);
}

export function findLabelClass(tags: OsmTags): string | undefined {
  const isLandmark = LABELLED_CATEGORIES.includes(findLandmarkCategory(tags));
  return matchRules(LABEL_RULES, tags) ?? (isLandmark ? 'landmark' : undefined);
}
