import type { Coordinate } from '../geometry/coordinate.js';
import type { LegMode } from './leg.js';

export type Endpoint =
  | { kind: 'currentPosition' }
  | (Coordinate & { kind: 'place'; name: string; locality: string | null });

interface PlaceTarget extends Coordinate {
  kind: 'place';
  name: string | null;
  locality: string | null;
  icon: 'home' | 'work' | null;
}

interface JourneySchedule {
  weekdays: number[];
  kind: 'arriveBy' | 'departAt';
  time: string;
}

interface JourneyTarget {
  kind: 'journey';
  journeyQuery: {
    origin: Endpoint;
    destination: Endpoint;
    modes: LegMode[] | null;
    stepFree: boolean;
    hasOwnBike: boolean;
  };
  schedule?: JourneySchedule | null;
}

/** What a favourite refers to. */
export type FavouriteTarget =
  | PlaceTarget
  | JourneyTarget
  | { kind: 'stop'; refId: string }
  | { kind: 'line'; refId: string };
