import { transit_realtime } from '#gtfs-realtime';
import { getErrorMessage, InputError } from '../../InputError.js';

const { FeedHeader, FeedMessage } = transit_realtime;

export interface DecodedFeedMessage<Item> {
  /** Epoch seconds. */
  timestampSeconds: number | null;
  items: Item[];
}

/** Null if the field is absent, which the bindings decode as an inherited 0. */
export function getOptionalNumber<Message extends object>(
  message: Message,
  field: keyof Message,
): number | null {
  return Object.hasOwn(message, field) ? Number(message[field]) : null;
}

/** Null if `time` is absent or 0, which some producers write for "unknown". */
export function parseEpochSeconds(
  time: transit_realtime.IFeedHeader['timestamp'],
): number | null {
  return (typeof time === 'number' ? time : time?.toNumber()) || null;
}

function decodeBytes(bytes: Uint8Array): transit_realtime.FeedMessage {
  try {
    return FeedMessage.decode(bytes);
  } catch (error) {
    throw new InputError(
      `the body is not a GTFS-Realtime FeedMessage: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}

/** Leaves out deleted entities, and those for which `parseEntity` returns null. */
export function decodeFeedMessage<Item>(
  bytes: Uint8Array,
  parseEntity: (entity: transit_realtime.IFeedEntity) => Item | null,
): DecodedFeedMessage<Item> {
  const { header, entity: entities } = decodeBytes(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new InputError(
      'incrementality must be FULL_DATASET, got DIFFERENTIAL',
    );
  }

  return {
    timestampSeconds: parseEpochSeconds(header.timestamp),
    items: entities
      .filter(entity => !entity.isDeleted)
      .map(parseEntity)
      .filter(item => item !== null),
  };
}
