import { transit_realtime } from '#gtfs-realtime';

export type FeedEntity = transit_realtime.IFeedEntity;

export const { Alert, TripDescriptor, TripUpdate, VehiclePosition } =
  transit_realtime;

export function toEpochSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

export function encodeFeedMessage(entities: FeedEntity[], now: Date): Buffer {
  const header = { gtfsRealtimeVersion: '2.0', timestamp: toEpochSeconds(now) };
  return Buffer.from(
    transit_realtime.FeedMessage.encode({
      header,
      entity: entities,
    }).finish(),
  );
}
