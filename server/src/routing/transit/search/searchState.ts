import { BestScores } from './bestScores.js';
import { RoundLabels } from './roundLabels.js';
import type { SearchPass } from './searchPass.js';
import type { SearchRoute } from './searchRoute.js';
import type { SearchTables } from './searchTables.js';
import { TargetScores } from './targetScores.js';

export const NO_BOARDING = -1;

/** An entry into a run. Following previousIndex gives the path back to a source. */
export interface Boarding {
  /** Its own index in SearchState.boardings. */
  index: number;
  route: SearchRoute;
  runIndex: number;
  shiftSeconds: number;
  entryPosition: number;
  /** NO_BOARDING on the first leg. */
  previousIndex: number;
  /** Where the previous run was left or, on the first leg, the index of the source. */
  previousExit: number;
  isInSeat: boolean;
  /** The sum of the path's penalties, this entry included. */
  penalty: number;
}

/** The buffers that all passes reuse. */
export class SearchState {
  /** When the user is ready to board at a node. */
  readonly ready: RoundLabels;
  /**
   * When the user leaves a vehicle at a node. Footpaths are not chained, so an arrival by
   * vehicle is kept even where a walk gets there sooner.
   */
  readonly arrivals: RoundLabels;
  readonly target: TargetScores;
  /** A pool: only the first poolSize entries are in use. */
  readonly boardings: Boarding[] = [];
  poolSize = 0;
  /** By call, the ready score at the call before above which no better run can be entered. */
  readonly bestRunScores: BestScores;

  constructor({ nodeCount, calls }: SearchTables) {
    this.ready = new RoundLabels(nodeCount);
    this.arrivals = new RoundLabels(nodeCount);
    this.target = new TargetScores(nodeCount);
    this.bestRunScores = new BestScores(calls.nodes.length);
  }

  /** Takes a boarding from the pool. The caller links it to the previous one. */
  allocateBoarding(
    route: SearchRoute,
    runIndex: number,
    shiftSeconds: number,
    entryPosition: number,
    penalty: number,
  ): Boarding {
    const index = this.poolSize++;
    if (index === this.boardings.length) {
      this.boardings.push({
        index,
        route,
        runIndex,
        shiftSeconds,
        entryPosition,
        previousIndex: NO_BOARDING,
        previousExit: 0,
        isInSeat: false,
        penalty,
      });
    }

    const boarding = this.boardings[index];
    boarding.route = route;
    boarding.runIndex = runIndex;
    boarding.shiftSeconds = shiftSeconds;
    boarding.entryPosition = entryPosition;
    boarding.isInSeat = false;
    boarding.penalty = penalty;
    return boarding;
  }

  reset(pass: SearchPass): void {
    const { data, calls } = pass.network;
    const nodeCount = data.timetable.nodes.length;
    const isSingleDeparture = pass.query.windowSeconds === 0;

    this.ready.best.reset(nodeCount, isSingleDeparture);
    this.arrivals.best.reset(nodeCount, isSingleDeparture);
    this.bestRunScores.reset(calls.nodes.length, isSingleDeparture);
    this.target.reset(pass);
  }
}
