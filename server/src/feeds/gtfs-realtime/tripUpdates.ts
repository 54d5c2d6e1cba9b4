// Ids are source ids, and '' when absent. Instants are epoch seconds.
import { transit_realtime } from '#gtfs-realtime';
import { memoizeLastCall } from '../../utils/memoizeLastCall.js';
import { parseGtfsTime, parseServiceDay } from '../../model/serviceDay.js';
import {
  decodeFeedMessage,
  getOptionalNumber,
  parseEpochSeconds,
  type DecodedFeedMessage,
} from './feedMessage.js';

const TripRelationship = transit_realtime.TripDescriptor.ScheduleRelationship;
const StopRelationship =
  transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

export const MAX_FEED_AGE_SECONDS = 180;

export interface StopTimeEvent {
  timeSeconds: number | null;
  delaySeconds: number | null;
}

export interface StopTimeUpdate {
  stopId: string;
  /** The platform that replaces the scheduled one. */
  assignedStopId: string;
  stopSequence: number | null;
  relationship: 'scheduled' | 'skipped' | 'noData';
  arrival: StopTimeEvent;
  departure: StopTimeEvent;
}

/** The id, date and start time that a DUPLICATED update gives to its copy of a trip. */
interface TripCopy {
  tripId: string;
  serviceDay: number;
  startSeconds: number;
}

/** How a trip update or a vehicle position names its trip. */
export interface TripReference {
  tripId: string;
  routeId: string;
  directionId: number | null;
  /** From the start of the service day. */
  startSeconds: number | null;
  serviceDay: number | null;
}

export interface TripUpdate extends TripReference {
  relationship:
    | 'scheduled'
    | 'added'
    | 'cancelled'
    | 'deleted'
    | 'replacement'
    | 'duplicated'
    | 'unsupported';
  copy: TripCopy | null;
  /** Applies up to the first of stopTimeUpdates. */
  delaySeconds: number | null;
  stopTimeUpdates: StopTimeUpdate[];
}

export type TripUpdateFeed = DecodedFeedMessage<TripUpdate>;

const TRIP_RELATIONSHIPS = new Map<unknown, TripUpdate['relationship']>([
  [TripRelationship.SCHEDULED, 'scheduled'],
  [TripRelationship.ADDED, 'added'],
  [TripRelationship.NEW, 'added'],
  [TripRelationship.CANCELED, 'cancelled'],
  [TripRelationship.DELETED, 'deleted'],
  [TripRelationship.REPLACEMENT, 'replacement'],
  [TripRelationship.DUPLICATED, 'duplicated'],
]);

const STOP_RELATIONSHIPS = new Map<unknown, StopTimeUpdate['relationship']>([
  [StopRelationship.SCHEDULED, 'scheduled'],
  [StopRelationship.SKIPPED, 'skipped'],
]);

const ABSENT_EVENT: StopTimeEvent = { timeSeconds: null, delaySeconds: null };

/** Consecutive trips of a message nearly always have the same start date. */
const parseStartDate = memoizeLastCall(parseServiceDay);

function parseEvent(
  event: transit_realtime.TripUpdate.IStopTimeEvent,
): StopTimeEvent {
  return {
    timeSeconds: parseEpochSeconds(event.time),
    delaySeconds: getOptionalNumber(event, 'delay'),
  };
}

function parseStopTimeUpdate(
  update: transit_realtime.TripUpdate.IStopTimeUpdate,
): StopTimeUpdate {
  return {
    stopId: update.stopId ?? '',
    assignedStopId: update.stopTimeProperties?.assignedStopId ?? '',
    stopSequence: getOptionalNumber(update, 'stopSequence'),
    relationship:
      STOP_RELATIONSHIPS.get(update.scheduleRelationship) ?? 'noData',
    arrival: update.arrival ? parseEvent(update.arrival) : ABSENT_EVENT,
    departure: update.departure ? parseEvent(update.departure) : ABSENT_EVENT,
  };
}

function parseTripCopy(
  properties: transit_realtime.TripUpdate.ITripProperties,
): TripCopy | null {
  const { tripId } = properties;
  const serviceDay = parseServiceDay(properties.startDate ?? '');
  const startSeconds = parseGtfsTime(properties.startTime ?? '');

  return tripId && serviceDay !== null && startSeconds !== null
    ? { tripId, serviceDay, startSeconds }
    : null;
}

export function parseTripReference(
  trip: transit_realtime.ITripDescriptor,
): TripReference {
  return {
    tripId: trip.tripId ?? '',
    routeId: trip.routeId ?? '',
    directionId: getOptionalNumber(trip, 'directionId'),
    startSeconds: parseGtfsTime(trip.startTime ?? ''),
    serviceDay: parseStartDate(trip.startDate ?? ''),
  };
}

function parseTripUpdate(update: transit_realtime.ITripUpdate): TripUpdate {
  const { trip } = update;
  const relationship =
    TRIP_RELATIONSHIPS.get(trip.scheduleRelationship) ?? 'unsupported';

  return Object.assign(parseTripReference(trip), {
    relationship,
    copy:
      relationship === 'duplicated'
        ? parseTripCopy(update.tripProperties ?? {})
        : null,
    delaySeconds: getOptionalNumber(update, 'delay'),
    stopTimeUpdates: (update.stopTimeUpdate ?? []).map(parseStopTimeUpdate),
  });
}

export function parseTripUpdates(bytes: Uint8Array): TripUpdateFeed {
  return decodeFeedMessage(bytes, entity =>
    entity.tripUpdate ? parseTripUpdate(entity.tripUpdate) : null,
  );
}

export function isFeedStale(
  { timestampSeconds }: Pick<TripUpdateFeed, 'timestampSeconds'>,
  nowSeconds: number,
): boolean {
  return nowSeconds - (timestampSeconds ?? nowSeconds) > MAX_FEED_AGE_SECONDS;
}
