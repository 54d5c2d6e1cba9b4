import type { OsmTags } from '../../feeds/osm/types.js';
import type { StreetProfile } from './types.js';

export const PROFILE_SPEEDS_MPS = { walk: 1.35, wheelchair: 1, bike: 4.5 };
export const STEPS_SPEED_MPS = 0.7;

const KPH_PER_MPS = 3.6;
const KPH_PER_MPH = 1.609;
// Junctions, signals and traffic keep the mean speed below the limit.
const SPEED_LIMIT_FACTOR = 0.7;

/** The highway types that are open to cars, with the limit assumed when `maxspeed` is absent. */
export const DEFAULT_SPEED_LIMITS_KPH = new Map([
  ['motorway', 130],
  ['motorway_link', 70],
  ['trunk', 90],
  ['trunk_link', 50],
  ['primary', 70],
  ['primary_link', 50],
  ['secondary', 60],
  ['secondary_link', 50],
  ['tertiary', 50],
  ['tertiary_link', 40],
  ['unclassified', 50],
  ['road', 40],
  ['residential', 30],
  ['living_street', 20],
  ['service', 20],
]);
const FALLBACK_SPEED_LIMIT_KPH = 20;

/** By the part of `maxspeed` after the country code, as in `FR:urban`. */
const IMPLICIT_SPEED_LIMITS_KPH = new Map([
  ['walk', 6],
  ['living_street', 20],
  ['urban', 50],
  ['rural', 80],
  ['trunk', 110],
  ['motorway', 130],
]);

function parseSpeedLimitKph(maxspeed: string): number | undefined {
  // Matches `50`, `30 mph`, `FR:zone30` and the first value of `50;70`.
  const match = /([1-9]\d{0,2})\s*(mph)?/.exec(maxspeed);
  if (match) {
    return Number(match[1]) * (match[2] ? KPH_PER_MPH : 1);
  }
  return IMPLICIT_SPEED_LIMITS_KPH.get(maxspeed.replace(/^.*:/, ''));
}

export function getCarSpeedMps({
  maxspeed = '',
  highway = '',
}: OsmTags): number {
  const speedLimitKph =
    parseSpeedLimitKph(maxspeed) ??
    DEFAULT_SPEED_LIMITS_KPH.get(highway) ??
    FALLBACK_SPEED_LIMIT_KPH;
  return (speedLimitKph * SPEED_LIMIT_FACTOR) / KPH_PER_MPS;
}

/** The link between a coordinate and its edge is off the street, so it is travelled on foot. */
export function getLinkSpeedMps(profile: StreetProfile): number {
  return PROFILE_SPEEDS_MPS[profile === 'wheelchair' ? 'wheelchair' : 'walk'];
}
