import { getHighwayType } from '../../../feeds/osm/highwayType.js';
import type { OsmTags } from '../../../feeds/osm/types.js';
import { isAccessAllowed } from './accessTags.js';
import { findObstacleKind } from '../obstacles.js';
import {
  DEFAULT_SPEED_LIMITS_KPH,
  getCarSpeedMps,
  PROFILE_SPEEDS_MPS,
  STEPS_SPEED_MPS,
} from '../speeds.js';
import type { StreetProfile } from '../types.js';
import type { WayKind } from '../../../model/directions.js';

/** Meters per second along and against the order of the way's nodes; 0 is closed. */
interface WaySpeeds {
  forward: number;
  backward: number;
}

const CLOSED: WaySpeeds = { forward: 0, backward: 0 };

/** The highway types that are closed to cars by default. */
const PATH_KINDS = new Map<string, WayKind>([
  ['footway', 'path'],
  ['pedestrian', 'street'],
  ['corridor', 'path'],
  ['bridleway', 'path'],
  ['path', 'path'],
  ['track', 'path'],
  ['cycleway', 'cycleway'],
  ['steps', 'steps'],
  ['elevator', 'elevator'],
  ['platform', 'platform'],
]);

const CYCLABLE_PATH_TYPES = new Set(['cycleway', 'path', 'track']);
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:left', 'cycleway:right'];

/** By highway type: how much longer a minute feels by bike than on a cycleway. */
const BIKE_COST_FACTORS = new Map([
  ['cycleway', 1],
  ['tertiary', 1.25],
  ['secondary', 1.4],
  ['primary', 1.6],
  ['trunk', 2],
]);
const QUIET_WAY_COST_FACTOR = 1.1;

export function getBikeCostFactor(tags: OsmTags): number {
  const cycleways = [...CYCLEWAY_KEYS, 'cycleway:both'].map(key => tags[key]);
  if (tags.bicycle === 'designated' || cycleways.includes('track')) {
    return 1;
  }

  const type = getHighwayType(tags).replace('_link', '');
  const factor = BIKE_COST_FACTORS.get(type) ?? QUIET_WAY_COST_FACTOR;
  // A painted lane removes half of the discomfort.
  return cycleways.includes('lane') ? (1 + factor) / 2 : factor;
}

/** False for types such as `construction` and `proposed`, which no access tag opens. */
export function isRoutableWay(tags: OsmTags): boolean {
  const type = getHighwayType(tags);
  return PATH_KINDS.has(type) || DEFAULT_SPEED_LIMITS_KPH.has(type);
}

function isMotorRoad({ highway = '', motorroad }: OsmTags): boolean {
  return highway.startsWith('motorway') || motorroad === 'yes';
}

/** A coordinate beside a motorway or above a tunnel has no access to it. */
export function isSnappableWay(tags: OsmTags): boolean {
  return !isMotorRoad(tags) && tags.tunnel !== 'yes';
}

export function getWayKind(tags: OsmTags): WayKind {
  const kind = PATH_KINDS.get(getHighwayType(tags)) ?? 'street';
  const isCrossing = [tags.footway, tags.cycleway, tags.path].includes(
    'crossing',
  );
  return isCrossing && (kind === 'path' || kind === 'cycleway')
    ? 'crossing'
    : kind;
}

function createSpeeds(speedMps: number, oneway = 'no'): WaySpeeds {
  return {
    forward: ['-1', 'reverse'].includes(oneway) ? 0 : speedMps,
    backward: ['yes', 'true', '1'].includes(oneway) ? 0 : speedMps,
  };
}

function getVehicleOneway({ oneway, junction, highway }: OsmTags): string {
  const isImplied =
    junction === 'roundabout' ||
    junction === 'circular' ||
    highway === 'motorway';
  return oneway ?? (isImplied ? 'yes' : 'no');
}

function getBikeOneway(tags: OsmTags): string {
  const hasContraflowLane = CYCLEWAY_KEYS.some(key =>
    tags[key]?.startsWith('opposite'),
  );
  return (
    tags['oneway:bicycle'] ??
    (hasContraflowLane ? 'no' : getVehicleOneway(tags))
  );
}

function isDismountRequired(tags: OsmTags): boolean {
  if (tags.bicycle) {
    return tags.bicycle === 'dismount';
  }
  const type = getHighwayType(tags);
  return PATH_KINDS.has(type) && !CYCLABLE_PATH_TYPES.has(type);
}

function isOpenByDefault(tags: OsmTags, profile: StreetProfile): boolean {
  if (profile === 'car') {
    return DEFAULT_SPEED_LIMITS_KPH.has(getHighwayType(tags));
  }
  return !isMotorRoad(tags);
}

export function getWaySpeeds(tags: OsmTags, profile: StreetProfile): WaySpeeds {
  if (
    !isRoutableWay(tags) ||
    !isAccessAllowed(tags, profile, isOpenByDefault(tags, profile))
  ) {
    return CLOSED;
  }
  if (tags.highway === 'steps') {
    return profile === 'walk' ? createSpeeds(STEPS_SPEED_MPS) : CLOSED;
  }

  switch (profile) {
    case 'walk':
      return createSpeeds(PROFILE_SPEEDS_MPS.walk);
    case 'wheelchair':
      return findObstacleKind(tags)
        ? CLOSED
        : createSpeeds(PROFILE_SPEEDS_MPS.wheelchair);
    case 'bike':
    case 'electricBike':
      return isDismountRequired(tags)
        ? createSpeeds(PROFILE_SPEEDS_MPS.walk)
        : createSpeeds(PROFILE_SPEEDS_MPS.bike, getBikeOneway(tags));
    case 'car':
      return createSpeeds(getCarSpeedMps(tags), getVehicleOneway(tags));
  }
}
