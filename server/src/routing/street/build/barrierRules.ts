import type { OsmTags } from '../../../feeds/osm/types.js';
import { isAccessAllowed } from './accessTags.js';
import { findObstacleKind, FOOT_ONLY_BARRIERS } from '../obstacles.js';
import type { StreetProfile } from '../types.js';

const SOLID_BARRIERS = ['wall', 'fence', 'hedge', 'retaining_wall', 'ditch'];

const CAR_BARRIERS = [
  'bollard',
  'block',
  'bus_trap',
  'chain',
  'cycle_barrier',
  'jersey_barrier',
  'log',
  'motorcycle_barrier',
  'planter',
  'sump_buster',
];

const BIKE_BARRIERS = [...SOLID_BARRIERS, ...FOOT_ONLY_BARRIERS];

/** Any other barrier, such as a gate, is open unless it is locked or has an access tag. */
const BLOCKING_BARRIERS: Record<StreetProfile, string[]> = {
  walk: SOLID_BARRIERS,
  wheelchair: SOLID_BARRIERS,
  bike: BIKE_BARRIERS,
  electricBike: BIKE_BARRIERS,
  car: [...SOLID_BARRIERS, ...FOOT_ONLY_BARRIERS, ...CAR_BARRIERS],
};

export function isBarrierPassable(
  tags: OsmTags,
  profile: StreetProfile,
): boolean {
  if (profile === 'wheelchair' && findObstacleKind(tags)) {
    return false;
  }

  const isOpenByDefault =
    tags.locked !== 'yes' &&
    !BLOCKING_BARRIERS[profile].includes(tags.barrier ?? '');
  return isAccessAllowed(tags, profile, isOpenByDefault);
}
