// An itinerary id is deflated JSON in base64url. It names trips, stops and stations by their feed
// ids, so that any process can read it, also after a new import.
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { TimedLeg } from '../legs.js';
import type { Mobility } from '../mobility.js';
import { getStartDelaySeconds } from './delays.js';
import {
  type ItineraryRecord,
  itineraryRecordSchema,
  type LegRecord,
} from './itineraryRecord.js';

const MAX_JSON_BYTES = 32 * 1024;
/** For a record of about 1 kB, zlib's default buffers cost more to allocate than to use. */
const DEFLATE_OPTIONS = {
  level: 1,
  windowBits: 11,
  memLevel: 4,
  chunkSize: 2048,
};

function recordLeg(
  leg: TimedLeg,
  legIndex: number,
  legs: TimedLeg[],
): LegRecord {
  // Without its delay, so that realtime data does not change the id.
  const startSeconds = leg.startSeconds - getStartDelaySeconds(legs, legIndex);
  const { from, to, durationSeconds, distanceMeters } = leg;
  const span = { from, to, durationSeconds, distanceMeters };

  switch (leg.kind) {
    case 'transit':
      return {
        kind: leg.kind,
        startSeconds,
        tripId: leg.run.tripId,
        serviceDay: leg.run.serviceDay,
        fromStopId: from.stopId,
        toStopId: to.stopId,
        boardPosition: leg.boardPosition,
        alightPosition: leg.alightPosition,
        staysAboard: leg.staysAboard,
      };
    case 'flex':
      return {
        kind: leg.kind,
        startSeconds,
        span,
        tripId: leg.segment.trip.id,
        serviceDay: leg.serviceDay,
        pickupSequence: leg.segment.pickup.stopSequence,
        dropOffSequence: leg.segment.dropOff.stopSequence,
      };
    default:
      return { kind: leg.kind, startSeconds, span };
  }
}

export function encodeItineraryId(
  legs: TimedLeg[],
  { isStepFree, walkSpeedMps, transferSlackMin }: Mobility,
): string {
  const record: ItineraryRecord = {
    isStepFree,
    walkSpeedMps,
    transferSlackMin,
    legs: legs.map(recordLeg),
  };
  return deflateRawSync(JSON.stringify(record), DEFLATE_OPTIONS).toString(
    'base64url',
  );
}

/** Null when `id` is malformed. */
export function decodeItineraryId(id: string): ItineraryRecord | null {
  try {
    const json = inflateRawSync(Buffer.from(id, 'base64url'), {
      maxOutputLength: MAX_JSON_BYTES,
    });
    return itineraryRecordSchema.parse(JSON.parse(json.toString()));
  } catch {
    return null;
  }
}
