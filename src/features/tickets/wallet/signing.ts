// By default the library builds a table of window size 6 inside the first signature, which takes
// over 200 ms on Hermes. Window size 1 needs no table, and 2 has the smallest one.
import { ed25519 } from '@noble/curves/ed25519.js';

const NO_TABLE_WINDOW_SIZE = 1;
const TABLE_WINDOW_SIZE = 2;

const basePoint = ed25519.Point.BASE.precompute(NO_TABLE_WINDOW_SIZE);
let hasSigningTable = false;

export const { getPublicKey, sign: signMessage } = ed25519;

/** Halves the time of later signatures. It takes as long as one signature without the table. */
export function buildSigningTable(): void {
  if (!hasSigningTable) {
    const isLazy = false;
    basePoint.precompute(TABLE_WINDOW_SIZE, isLazy);
    hasSigningTable = true;
  }
}
