import { encode } from '@googlemaps/polyline-codec';
import type { Schemas } from '../../src/api/types';
import { SECOND_MS } from '../../src/constants/time';
import {
  advanceGuidance,
  getGuidanceStatus,
  INITIAL_PROGRESS,
  listFutureCues,
  type Cue,
  type FutureCue,
  type GuidanceStatus,
} from '../../src/features/guidance/engine';
import type { Coordinate } from '../../src/types/geometry';
import { offsetCoordinate } from '../../src/utils/geometry';
import { buildItinerary, buildLegLine } from '../fixtures/itineraries';
import {
  buildIntermediateStop,
  buildLeg,
  buildTransitLeg,
  toFixtureInstant,
} from '../fixtures/legs';

type Leg = Schemas['Leg'];

/** Meters east and north of the origin. */
export type Point = [number, number];

export function toTimeMs(clockTime: string): number {
  const [hours, minutes, seconds = '0'] = clockTime.split(':');
  return (
    Date.parse(toFixtureInstant(`${hours}:${minutes}`)) +
    Number(seconds) * SECOND_MS
  );
}

function toCoordinate([eastMeters, northMeters]: Point): Coordinate {
  return offsetCoordinate({ lat: 45.69, lon: 5.91 }, northMeters, eastMeters);
}

function listOffsets(points: Point[]): number[] {
  let totalMeters = 0;

  return points.map(([x, y], index) => {
    const [previousX, previousY] = points[Math.max(0, index - 1)];
    totalMeters += Math.hypot(x - previousX, y - previousY);
    return totalMeters;
  });
}

function buildGeometry(
  points: Point[],
): Pick<Leg, 'geometry' | 'distanceMeters'> {
  return {
    geometry: encode(
      points.map(toCoordinate).map(({ lat, lon }) => [lat, lon]),
    ),
    distanceMeters: listOffsets(points)[points.length - 1],
  };
}

/** Each point after the first starts a new step. */
export function buildStreetLeg(
  mode: Leg['mode'],
  startTime: string,
  endTime: string,
  points: Point[],
): Leg {
  const offsets = listOffsets(points);

  return buildLeg(mode, ['origin', startTime], ['destination', endTime], {
    ...buildGeometry(points),
    steps: offsets.slice(1).map((offset, index) => ({
      direction: index === 0 ? 'depart' : 'right',
      heading: 'north',
      streetName: null,
      wayKind: 'street',
      distanceMeters: offset - offsets[index],
    })),
  });
}

/** A bus that runs straight from each stop to the next. */
export function buildBusLeg(
  stops: [string, Point][],
  trip: Partial<Schemas['LegTrip']> = {},
): Leg {
  const points = stops.map(([, point]) => point);
  const offsets = listOffsets(points);
  const leg = buildTransitLeg(
    buildLegLine('bus', '1', '#D6246E'),
    ['Thermes', stops[0][0]],
    ['Technolac', stops[stops.length - 1][0]],
    buildGeometry(points),
  );
  const intermediateStops = stops.slice(1, -1).map(([time, point], index) => ({
    ...buildIntermediateStop(['Marlioz', time]),
    ...toCoordinate(point),
    offsetMeters: offsets[index + 1],
  }));

  return {
    ...leg,
    trip: leg.trip && { ...leg.trip, intermediateStops, ...trip },
  };
}

export const ACCESS_WALK = buildStreetLeg('walk', '08:00', '08:05', [
  [-200, -200],
  [-200, 0],
  [0, 0],
]);
export const BUS_STOPS: [string, Point][] = [
  ['08:08', [0, 0]],
  ['08:10', [600, 0]],
  ['08:12', [1200, 0]],
  ['08:14', [1800, 0]],
  ['08:16', [2400, 0]],
];
export const BUS = buildBusLeg(BUS_STOPS);
export const EGRESS_WALK = buildStreetLeg('walk', '08:16', '08:20', [
  [2400, 0],
  [2400, 300],
]);
export const CONNECTING_BUS = buildBusLeg([
  ['08:19', [2400, 0]],
  ['08:22', [2400, 900]],
  ['08:25', [2400, 1800]],
]);

export interface EngineDriver {
  /** Moves in a straight line, with one fix a second. */
  moveTo(point: Point, clockTime: string): void;
  waitUntil(clockTime: string): void;
  /** Passes time without any fix. */
  skipTo(point: Point, clockTime: string): void;
  refresh(legs: Leg[]): void;
  getStatus(): GuidanceStatus;
  listFutureCues(): FutureCue[];
  listCues(type: Cue['type']): (Cue & { timeMs: number })[];
  getStoredProgress(): string;
}

/** Progress goes through JSON every second, as it does at a restart. */
export function createEngineDriver(
  legs: Leg[],
  startPoint: Point,
  startTime: string,
  accuracyMeters = 10,
): EngineDriver {
  let itinerary = buildItinerary(legs);
  let progress = INITIAL_PROGRESS;
  let position = startPoint;
  let nowMs = toTimeMs(startTime);
  const cues: (Cue & { timeMs: number })[] = [];

  function advanceTo(
    [x, y]: Point,
    clockTime: string,
    hasFixes: boolean,
  ): void {
    while (nowMs < toTimeMs(clockTime)) {
      const ratio = SECOND_MS / (toTimeMs(clockTime) - nowMs);
      position = [
        position[0] + (x - position[0]) * ratio,
        position[1] + (y - position[1]) * ratio,
      ];
      nowMs += SECOND_MS;

      const fix = hasFixes
        ? { ...toCoordinate(position), accuracyMeters, timeMs: nowMs }
        : null;
      const update = advanceGuidance(itinerary, progress, fix, nowMs);
      progress = JSON.parse(JSON.stringify(update.progress));
      cues.push(...update.cues.map(cue => ({ ...cue, timeMs: nowMs })));
    }
  }

  return {
    moveTo: (point, clockTime) => advanceTo(point, clockTime, true),
    waitUntil: clockTime => advanceTo(position, clockTime, true),
    skipTo: (point, clockTime) => advanceTo(point, clockTime, false),
    refresh(newLegs) {
      itinerary = buildItinerary(newLegs);
    },
    getStatus: () => getGuidanceStatus(itinerary, progress, nowMs),
    listFutureCues: () => listFutureCues(itinerary, progress, nowMs),
    listCues: type => cues.filter(cue => cue.type === type),
    getStoredProgress: () => JSON.stringify(progress),
  };
}
