import type { LineMode } from '../../model/transit.js';

/** Basic and extended route types. The first range that contains a type applies. */
const ROUTE_TYPE_RANGES: [first: number, last: number, mode: LineMode][] = [
  [0, 2, 'train'], // Tram, metro, rail
  [3, 3, 'bus'],
  [5, 5, 'train'], // Cable tram
  [7, 7, 'train'], // Funicular
  [11, 11, 'bus'], // Trolleybus
  [12, 12, 'train'], // Monorail
  [100, 199, 'train'],
  [200, 299, 'bus'], // Coach
  [400, 499, 'train'], // Urban railway
  [715, 715, 'ondemand'],
  [700, 899, 'bus'],
  [900, 999, 'train'], // Tram
  [1400, 1400, 'train'], // Funicular
  [1550, 1560, 'carpool'],
];

const SCHOOL_ROUTE_TYPES = [712, 713];

const LINE_MODES = [...new Set(ROUTE_TYPE_RANGES.map(([, , mode]) => mode))];

/** Null for the types that the planner has no mode for, such as ferries. */
export function getRouteMode(routeType: number): LineMode | null {
  const range = ROUTE_TYPE_RANGES.find(
    ([first, last]) => routeType >= first && routeType <= last,
  );
  return range?.[2] ?? null;
}

export function isTramRouteType(routeType: number): boolean {
  return [0, 5].includes(routeType) || (routeType >= 900 && routeType <= 999);
}

export function isMetroRouteType(routeType: number): boolean {
  return [1, 12].includes(routeType) || (routeType >= 400 && routeType <= 499);
}

export function isSchoolRouteType(routeType: number): boolean {
  return SCHOOL_ROUTE_TYPES.includes(routeType);
}

/** The id of the line formed by the trips of `routeId` whose trip_route_type gives another mode. */
export function toModeVariantId(routeId: string, mode: LineMode): string {
  return `${routeId}@${mode}`;
}

/** The ids of all the lines that the trips of `routeId` can be on. */
export function listLineIds(routeId: string): string[] {
  return [routeId, ...LINE_MODES.map(mode => toModeVariantId(routeId, mode))];
}
