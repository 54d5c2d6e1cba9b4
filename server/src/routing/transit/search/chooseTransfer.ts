import { TRANSFER_KINDS } from '../transfers/types.js';
import { canEnter, canExit } from './callRules.js';
import { getNodePenalty, type SearchPass } from './searchPass.js';
import { getEntryTime, getExitTime, type PathRide } from './searchPath.js';
import type { Transfer } from './types.js';

const WALK_WEIGHT = 2;
/** Spare time makes a transfer safer, and is better spent than on riding further and back. */
const SPARE_TIME_WEIGHT = 0.25;

const IN_SEAT_TRANSFER: Transfer = {
  kind: 'inSeat',
  walkSeconds: 0,
  distanceMeters: 0,
};

interface TransferOption {
  exitPosition: number;
  entryPosition: number;
  edge: number;
  cost: number;
}

function listOptionsAtExit(
  pass: SearchPass,
  previous: PathRide,
  next: PathRide,
  exitPosition: number,
): TransferOption[] {
  const { edgeOffsets, targetNodes, walkSeconds } = pass.transfers;
  const exitNode = previous.route.nodes[exitPosition];
  const entryNodes = next.route.nodes.subarray(0, next.exitPosition);
  const options: TransferOption[] = [];

  for (
    let edge = edgeOffsets[exitNode];
    edge < edgeOffsets[exitNode + 1];
    edge++
  ) {
    const entryPosition = entryNodes.lastIndexOf(targetNodes[edge]);
    if (
      entryPosition < 0 ||
      !canEnter(pass, next.route, next.runIndex, entryPosition)
    ) {
      continue;
    }

    const spareSeconds =
      getEntryTime(next, entryPosition) -
      getExitTime(previous, exitPosition) -
      pass.transferSeconds[edge];
    if (spareSeconds >= 0) {
      const penalty =
        getNodePenalty(pass, exitNode) +
        getNodePenalty(pass, targetNodes[edge]);
      const cost =
        WALK_WEIGHT * walkSeconds[edge] -
        SPARE_TIME_WEIGHT * spareSeconds +
        penalty;
      options.push({ exitPosition, entryPosition, edge, cost });
    }
  }

  return options;
}

/**
 * RAPTOR changes at the first stop that works. This moves the change between the same two runs
 * to the best stop, by updating previous.exitPosition and next.entryPosition.
 */
export function chooseTransfer(
  pass: SearchPass,
  previous: PathRide,
  next: PathRide,
): Transfer {
  if (next.isInSeat) {
    return IN_SEAT_TRANSFER;
  }

  const options: TransferOption[] = [];
  for (
    let position = previous.entryPosition + 1;
    position < previous.route.stopCount;
    position++
  ) {
    if (canExit(pass, previous.route, previous.runIndex, position)) {
      options.push(...listOptionsAtExit(pass, previous, next, position));
    }
  }

  const { exitPosition, entryPosition, edge } = options.reduce(
    (best, option) => (option.cost < best.cost ? option : best),
  );
  previous.exitPosition = exitPosition;
  next.entryPosition = entryPosition;

  const { kinds, walkSeconds, distancesMeters } = pass.transfers;
  return {
    kind: TRANSFER_KINDS[kinds[edge]],
    walkSeconds: walkSeconds[edge],
    distanceMeters: distancesMeters[edge],
  };
}
