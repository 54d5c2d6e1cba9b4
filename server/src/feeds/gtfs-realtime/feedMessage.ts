import { transit_realtime } from '#gtfs-realtime';
import { getErrorMessage, InputError } from '../../InputError.js';

const { FeedEntity, FeedEnvelope, FeedHeader } = transit_realtime;

const BATCH_ENTITY_COUNT = 20;

export interface DecodedFeedMessage<Item> {
  /** Epoch seconds. */
  timestampSeconds: number | null;
  /** Iterable once. Decodes each batch on demand, so that a large message is never held whole, and throws at an invalid entity. */
  batches: Iterable<Item[]>;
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

function decodeBytes<Message>(
  type: { decode(bytes: Uint8Array): Message },
  bytes: Uint8Array,
): Message {
  try {
    return type.decode(bytes);
  } catch (error) {
    throw new InputError(
      `the body is not a GTFS-Realtime FeedMessage: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}

function* decodeBatches<Item>(
  encodedEntities: Uint8Array[],
  parseEntity: (entity: transit_realtime.IFeedEntity) => Item | null,
): Generator<Item[]> {
  for (
    let index = 0;
    index < encodedEntities.length;
    index += BATCH_ENTITY_COUNT
  ) {
    yield encodedEntities
      .slice(index, index + BATCH_ENTITY_COUNT)
      .map(bytes => decodeBytes(FeedEntity, bytes))
      .filter(entity => !entity.isDeleted)
      .map(parseEntity)
      .filter(item => item !== null);
  }
}

/** Leaves out deleted entities, and those for which `parseEntity` returns null. */
export function decodeFeedMessage<Item>(
  bytes: Uint8Array,
  parseEntity: (entity: transit_realtime.IFeedEntity) => Item | null,
): DecodedFeedMessage<Item> {
  const { header, entity: encodedEntities } = decodeBytes(FeedEnvelope, bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new InputError(
      'incrementality must be FULL_DATASET, got DIFFERENTIAL',
    );
  }

  return {
    timestampSeconds: parseEpochSeconds(header.timestamp),
    batches: decodeBatches(encodedEntities, parseEntity),
  };
}

/** The header's timestamp, without decoding any entity. */
export function decodeTimestamp(bytes: Uint8Array): number | null {
  return decodeFeedMessage(bytes, () => null).timestampSeconds;
}
