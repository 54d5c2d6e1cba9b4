import { BestScores, MAX_RIDE_COUNT } from './bestScores.js';
import { RideBounds } from './rideBounds.js';
import { RoundLabels } from './roundLabels.js';
import type { SearchNetwork } from './searchNetwork.js';
import type { SearchPass } from './searchPass.js';
import type { SearchRoute } from './searchRoute.js';
import { NEVER } from './timeAxis.js';
import { TimeBounds } from './timeBounds.js';

export const NO_BOARDING = -1;

/** An entry into a run. Following previousIndex gives the path back to a source. */
export interface Boarding {
  /** Its own index in SearchState.boardings. */
  index: number;
  route: SearchRoute;
  runIndex: number;
  shiftSeconds: number;
  entryPosition: number;
  /** NO_BOARDING on the first ride. */
  previousIndex: number;
  /** Where the previous run was left or, on the first ride, the index of the source. */
  previousExit: number;
  isInSeat: boolean;
  /** The sum of the path's penalties, this entry included. */
  penalty: number;
}

/** The buffers that all searches on one network reuse. */
export class SearchState {
  /** When the rider is ready to board at a node. */
  readonly ready: RoundLabels;
  /**
   * When the rider leaves a vehicle at a node. Footpaths are not chained, so an arrival by
   * vehicle is kept even where a walk gets there sooner.
   */
  readonly arrivals: RoundLabels;
  /**
   * By ride count, the best score at the destination with at most that many rides. It is -NEVER,
   * which nothing beats, for every count above the query's limit that a bound can give.
   */
  readonly targetScores = new Int32Array(2 * (MAX_RIDE_COUNT + 1));
  /** A pool: only the first boardingCount entries are in use. */
  readonly boardings: Boarding[] = [];
  boardingCount = 0;
  /** By call, the best run that a rider has been aboard on the way to it. */
  readonly bestRunScores: BestScores;
  readonly timeBounds: TimeBounds;
  readonly rideBounds: RideBounds;

  constructor(readonly network: SearchNetwork) {
    const nodeCount = network.data.timetable.nodes.length;
    // The scanner reads one entry past a call, even past the last.
    const callCount = network.calls.nodes.length + 1;

    this.ready = new RoundLabels(nodeCount);
    this.arrivals = new RoundLabels(nodeCount);
    this.bestRunScores = new BestScores(callCount);
    this.timeBounds = new TimeBounds(nodeCount);
    this.rideBounds = new RideBounds(nodeCount, callCount);
  }

  /** The bounds hold for every pass of the same query. */
  computeBounds(pass: SearchPass): void {
    // Without a window there is one search only, which does not repay computing them.
    if (pass.query.windowSeconds === 0) {
      this.timeBounds.minSeconds.fill(0);
      this.rideBounds.ready.rideCounts.fill(1);
      this.rideBounds.callRideCounts.fill(1);
      return;
    }

    this.timeBounds.compute(pass);
    this.rideBounds.compute(pass);
  }

  /** Takes a boarding from the pool. The caller links it to the previous one. */
  allocateBoarding(
    route: SearchRoute,
    runIndex: number,
    shiftSeconds: number,
    entryPosition: number,
    penalty: number,
  ): Boarding {
    const index = this.boardingCount++;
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

  reset(maxRideCount: number): void {
    this.ready.best.reset();
    this.arrivals.best.reset();
    this.bestRunScores.reset();
    this.targetScores.fill(NEVER).fill(-NEVER, maxRideCount + 1);
  }
}
