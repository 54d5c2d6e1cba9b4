import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';
import { getErrorMessage, InputError } from '../../InputError.js';

const { FeedHeader, FeedMessage } = bindings.transit_realtime;

export interface DecodedFeedMessage {
  /** Epoch seconds. */
  timestampSeconds: number | null;
  entities: transit_realtime.IFeedEntity[];
}

/** Null if the field is absent, which the bindings decode as an inherited 0. Converts a Long. */
export function getOptionalNumber<Message extends object>(
  message: Message,
  field: keyof Message,
): number | null {
  return Object.hasOwn(message, field) ? Number(message[field]) : null;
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

export function decodeFeedMessage(bytes: Uint8Array): DecodedFeedMessage {
  const { header, entity } = decodeBytes(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new InputError(
      'incrementality must be FULL_DATASET, got DIFFERENTIAL',
    );
  }

  return {
    timestampSeconds: getOptionalNumber(header, 'timestamp') || null,
    entities: entity.filter(({ isDeleted }) => !isDeleted),
  };
}
