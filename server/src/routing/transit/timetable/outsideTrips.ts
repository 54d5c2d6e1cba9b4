// A national realtime feed is mostly about trips that the import left out. Their checksums
// tell them from unknown trips, so that the match rate stays meaningful.
import { crc32 } from 'node:zlib';
import { findLowerBound } from '../../../utils/collections.js';

export function hashTripIds(tripIds: string[]): Uint32Array {
  return Uint32Array.from(tripIds, tripId => crc32(tripId)).sort();
}

export function hasTripHash(hashes: Uint32Array, tripId: string): boolean {
  const hash = crc32(tripId);
  return (
    hashes[findLowerBound(hashes.length, index => hashes[index] >= hash)] ===
    hash
  );
}
