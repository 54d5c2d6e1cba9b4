import { TRANSFER_KINDS } from '../transfers/types.js';
import { canEnter, canExit } from './callRules.js';
import { getNodePenalty, type SearchPass } from './searchPass.js';
import type { PathLeg } from './searchPath.js';
import type { Transfer } from './types.js';

const WALK_WEIGHT = 2;
/** Spare time makes a transfer safer, and is better spent than on travelling further and back. */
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

/** Of two visits to a node, the later one is kept. */
function indexEntryPositions(
  pass: SearchPass,
  { route, runIndex, exitPosition }: PathLeg,
): Map<number, number> {
  const positionByNode = new Map<number, number>();
  for (let position = 0; position < exitPosition; position++) {
    if (canEnter(pass, route, runIndex, position)) {
      positionByNode.set(
        pass.network.calls.nodes[route.firstCall + position],
        position,
      );
    }
  }
  return positionByNode;
}

function listOptionsAtExit(
  pass: SearchPass,
  previous: PathLeg,
  next: PathLeg,
  exitPosition: number,
  entryPositionByNode: Map<number, number>,
): TransferOption[] {
  const { edgeOffsets, targetNodes, walkSeconds, totalSeconds } =
    pass.transfers;
  const { calls, times } = pass.network;
  const exitNode = calls.nodes[previous.route.firstCall + exitPosition];
  const exitTime =
    times.getExitTime(previous.route, previous.runIndex, exitPosition) +
    previous.shiftSeconds;
  const options: TransferOption[] = [];

  for (
    let edge = edgeOffsets[exitNode];
    edge < edgeOffsets[exitNode + 1];
    edge++
  ) {
    const entryPosition = entryPositionByNode.get(targetNodes[edge]);
    if (entryPosition === undefined) {
      continue;
    }

    const entryTime =
      times.getEntryTime(next.route, next.runIndex, entryPosition) +
      next.shiftSeconds;
    const spareSeconds = entryTime - exitTime - totalSeconds[edge];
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
  previous: PathLeg,
  next: PathLeg,
): Transfer {
  if (next.isInSeat) {
    return IN_SEAT_TRANSFER;
  }

  const entryPositionByNode = indexEntryPositions(pass, next);
  const options: TransferOption[] = [];
  for (
    let position = previous.entryPosition + 1;
    position < previous.route.stopCount;
    position++
  ) {
    if (canExit(pass, previous.route, previous.runIndex, position)) {
      options.push(
        ...listOptionsAtExit(
          pass,
          previous,
          next,
          position,
          entryPositionByNode,
        ),
      );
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
