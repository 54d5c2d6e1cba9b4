// Ids are source ids. Instants are epoch seconds.
import { transit_realtime } from '#gtfs-realtime';
import type { Coordinate } from '../../geometry/coordinate.js';
import type { Occupancy } from '../../model/line.js';
import { flatMapInSteps, type Steps } from '../../utils/steps.js';
import {
  decodeFeedMessage,
  getOptionalNumber,
  parseEpochSeconds,
} from './feedMessage.js';
import { parseTripReference, type TripReference } from './tripUpdates.js';

const { OccupancyStatus, VehicleStopStatus } = transit_realtime.VehiclePosition;

export const MAX_POSITION_AGE_SECONDS = 120;

export interface VehiclePosition extends Coordinate {
  vehicleId: string;
  trip: TripReference;
  /** The call at which the vehicle stands, or that it approaches. */
  stopSequence: number | null;
  isStopped: boolean;
  occupancy: Occupancy | null;
  timestampSeconds: number;
}

export interface VehiclePositionFeed {
  timestampSeconds: number;
  positions: VehiclePosition[];
}

const OCCUPANCIES = new Map<number | null, Occupancy>([
  [OccupancyStatus.EMPTY, 'manySeats'],
  [OccupancyStatus.MANY_SEATS_AVAILABLE, 'manySeats'],
  [OccupancyStatus.FEW_SEATS_AVAILABLE, 'fewSeats'],
  [OccupancyStatus.STANDING_ROOM_ONLY, 'standingOnly'],
  [OccupancyStatus.CRUSHED_STANDING_ROOM_ONLY, 'full'],
  [OccupancyStatus.FULL, 'full'],
]);

/** Null without a fix, which some producers write as 0, 0. */
function parseCoordinate({
  latitude: lat,
  longitude: lon,
}: transit_realtime.IPosition): Coordinate | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

/** Null for a vehicle without a trip or a fix. */
function parsePosition(
  { id, vehicle }: transit_realtime.IFeedEntity,
  defaultTimestampSeconds: number,
): VehiclePosition | null {
  const coordinate = vehicle?.position && parseCoordinate(vehicle.position);
  if (!coordinate || !vehicle.trip) {
    return null;
  }

  return {
    ...coordinate,
    vehicleId: vehicle.vehicle?.id || id,
    trip: parseTripReference(vehicle.trip),
    stopSequence: getOptionalNumber(vehicle, 'currentStopSequence'),
    isStopped: vehicle.currentStatus === VehicleStopStatus.STOPPED_AT,
    occupancy:
      OCCUPANCIES.get(getOptionalNumber(vehicle, 'occupancyStatus')) ?? null,
    timestampSeconds:
      parseEpochSeconds(vehicle.timestamp) ?? defaultTimestampSeconds,
  };
}

/** A missing timestamp is the header's, else `nowSeconds`. */
export function* parseVehiclePositions(
  bytes: Uint8Array,
  nowSeconds: number,
): Steps<VehiclePositionFeed> {
  const message = decodeFeedMessage(bytes, entity => entity);
  const timestampSeconds = message.timestampSeconds ?? nowSeconds;

  const positions = yield* flatMapInSteps(message.batches, entities =>
    entities.flatMap(entity => parsePosition(entity, timestampSeconds) ?? []),
  );
  return { timestampSeconds, positions };
}
