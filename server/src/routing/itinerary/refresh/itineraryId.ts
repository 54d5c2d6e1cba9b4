// An itinerary id is ID_PREFIX, then JSON in base64url. It names trips, stops and stations by their
// feed ids, so that any process can read it, also after a new import.
import { inflateRawSync } from 'node:zlib';
import * as z from 'zod';
import type { TimedLeg } from '../legs.js';
import type { Mobility } from '../mobility.js';
import type { Network } from '../network.js';
import {
  createCoordinateWaypoint,
  isTripEnd,
  type Waypoint,
} from '../waypoints.js';
import { getStartDelaySeconds } from './delays.js';
import {
  type ItineraryRecord,
  itineraryRecordSchema,
  type WaypointRecord,
} from './itineraryRecord.js';

const ID_PREFIX = '2~';
const MAX_INFLATED_BYTES = 32 * 1024;

const arraySchema = z.array(z.unknown());

function packWaypoint(
  { timetable }: Network,
  waypoint: Waypoint,
): WaypointRecord | number[] {
  const { stopId, lat, lon } = waypoint;
  if (stopId !== null && timetable.stopIndexById.has(stopId)) {
    return stopId;
  }
  return isTripEnd(waypoint) ? [lat, lon] : waypoint;
}

function unpackWaypoint(packed: unknown): unknown {
  return Array.isArray(packed)
    ? createCoordinateWaypoint({ lat: packed[0], lon: packed[1] })
    : packed;
}

/** The values of a LegRecord without their names, which would be most of an id. */
function packLeg(
  network: Network,
  legs: TimedLeg[],
  legIndex: number,
): unknown[] {
  const leg = legs[legIndex];
  // Without its delay, so that realtime data does not change the id.
  const startSeconds = leg.startSeconds - getStartDelaySeconds(legs, legIndex);
  const values = [
    leg.kind,
    startSeconds,
    packWaypoint(network, leg.from),
    packWaypoint(network, leg.to),
  ];

  if (leg.kind === 'transit') {
    const { run, boardPosition, alightPosition, staysAboard } = leg;
    return [
      ...values,
      run.tripId,
      run.serviceDay,
      boardPosition,
      alightPosition,
      staysAboard,
    ];
  }
  if (leg.kind === 'flex') {
    const { trip, pickup, dropOff } = leg.segment;
    return [
      ...values,
      leg.durationSeconds,
      leg.distanceMeters,
      trip.id,
      leg.serviceDay,
      pickup.stopSequence,
      dropOff.stopSequence,
    ];
  }
  return [...values, leg.durationSeconds, leg.distanceMeters];
}

function unpackLeg(packed: unknown): object {
  const [kind, startSeconds, from, to, ...values] = arraySchema.parse(packed);
  if (kind === 'transit') {
    const [tripId, serviceDay, boardPosition, alightPosition, staysAboard] =
      values;
    return {
      kind,
      startSeconds,
      fromStopId: from,
      toStopId: to,
      tripId,
      serviceDay,
      boardPosition,
      alightPosition,
      staysAboard,
    };
  }

  const [
    durationSeconds,
    distanceMeters,
    tripId,
    serviceDay,
    pickupSequence,
    dropOffSequence,
  ] = values;
  const span = {
    from: unpackWaypoint(from),
    to: unpackWaypoint(to),
    durationSeconds,
    distanceMeters,
  };
  return {
    kind,
    startSeconds,
    span,
    tripId,
    serviceDay,
    pickupSequence,
    dropOffSequence,
  };
}

export function encodeItineraryId(
  network: Network,
  legs: TimedLeg[],
  { isStepFree, walkSpeedMps, transferSlackMin }: Mobility,
): string {
  const json = JSON.stringify([
    isStepFree,
    walkSpeedMps,
    transferSlackMin,
    ...legs.map((_, legIndex) => packLeg(network, legs, legIndex)),
  ]);
  return ID_PREFIX + Buffer.from(json).toString('base64url');
}

function unpackId(id: string): object {
  const json = Buffer.from(id.slice(ID_PREFIX.length), 'base64url').toString();
  const [isStepFree, walkSpeedMps, transferSlackMin, ...legs] =
    arraySchema.parse(JSON.parse(json));

  return {
    isStepFree,
    walkSpeedMps: walkSpeedMps ?? undefined,
    transferSlackMin: transferSlackMin ?? undefined,
    legs: legs.map(unpackLeg),
  };
}

/** An id without the prefix is a deflated ItineraryRecord. Phones keep those of version 0.1. */
function inflateId(id: string): unknown {
  const json = inflateRawSync(Buffer.from(id, 'base64url'), {
    maxOutputLength: MAX_INFLATED_BYTES,
  });
  return JSON.parse(json.toString());
}

/** Null when `id` is malformed. */
export function decodeItineraryId(id: string): ItineraryRecord | null {
  try {
    return itineraryRecordSchema.parse(
      id.startsWith(ID_PREFIX) ? unpackId(id) : inflateId(id),
    );
  } catch {
    return null;
  }
}
