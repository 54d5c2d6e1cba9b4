// On Hermes, the library's default table (window size 6) takes over 200 ms to build, inside the
// first signature. Window size 1 needs no table, and 2 is the only one built in under 50 ms.
import { ed25519 } from '@noble/curves/ed25519.js';

const NO_TABLE_WINDOW_SIZE = 1;
const TABLE_WINDOW_SIZE = 2;

const basePoint = ed25519.Point.BASE.precompute(NO_TABLE_WINDOW_SIZE);
let hasSigningTable = false;

export const { getPublicKey, sign: signMessage } = ed25519;

/** Halves the time of later signatures. Call it only while the user waits for no frame. */
export function buildSigningTable(): void {
  if (!hasSigningTable) {
    // The first multiplication builds the table. This one has a small public scalar, so it is quick.
    basePoint.precompute(TABLE_WINDOW_SIZE).multiplyUnsafe(BigInt(2));
    hasSigningTable = true;
  }
}
