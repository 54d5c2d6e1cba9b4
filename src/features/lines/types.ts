import type { Schemas } from '../../api/types';
import type { DepartureTiming } from '../stops';

export type Line = Schemas['Line'];
export type Direction = Schemas['LineDirection'];
export type LineStop = Schemas['LineStop'];
export type Vehicle = Schemas['Vehicle'];

/** A stop as the screen shows it at one instant. */
export interface RouteStop extends LineStop {
  /** Null unless a trip with exact times is shown. */
  timing: DepartureTiming | null;
  isPassed: boolean;
  isUserStop: boolean;
  /** Those that stand at it or approach it. */
  vehicles: Vehicle[];
}
