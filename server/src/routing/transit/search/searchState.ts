import { BestScores } from './bestScores.js';
import { RoundLabels } from './roundLabels.js';
import type { SearchPass } from './searchPass.js';
import type { RouteRun } from './searchRoute.js';
import type { SearchTables } from './searchTables.js';
import { TargetScores } from './targetScores.js';

export const NO_BOARDING = -1;

/** An entry into a run. Following previousIndex gives the path back to a source. */
export interface Boarding extends RouteRun {
  shiftSeconds: number;
  entryPosition: number;
  /** The vehicle of the previous boarding goes on as this run. */
  isInSeat: boolean;
  /** The sum of the path's penalties, this entry included. */
  penalty: number;
  /** An index into SearchState.boardings, or NO_BOARDING. */
  previousIndex: number;
  /** The position at which the previous run was left or, without one, the index of the source. */
  previousExit: number;
}

/** The buffers that all passes reuse. */
export class SearchState {
  /** When a path is ready to board at a node. */
  readonly ready: RoundLabels;
  /**
   * When a path leaves a vehicle at a node. Footpaths are not chained, so an arrival by vehicle is
   * kept even where a walk gets there sooner.
   */
  readonly arrivals: RoundLabels;
  readonly target: TargetScores;
  /** Those of the current search. */
  boardings: Boarding[] = [];
  /** By call, the ready score at the call before above which no better run can be entered. */
  readonly thresholds: BestScores;

  constructor({ nodeCount, calls }: SearchTables) {
    this.ready = new RoundLabels(nodeCount);
    this.arrivals = new RoundLabels(nodeCount);
    this.target = new TargetScores(nodeCount);
    this.thresholds = new BestScores(calls.nodes.length);
  }

  startPass(pass: SearchPass): void {
    const { data, calls } = pass.network;
    const nodeCount = data.timetable.nodes.length;
    const isSingleDeparture = pass.query.windowSeconds === 0;

    this.ready.best.resetScores(nodeCount, isSingleDeparture);
    this.arrivals.best.resetScores(nodeCount, isSingleDeparture);
    this.thresholds.resetScores(calls.nodes.length, isSingleDeparture);
    this.target.resetScores(pass);
  }
}
