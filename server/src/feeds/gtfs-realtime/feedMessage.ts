import { transit_realtime } from '#gtfs-realtime';
import protobuf from 'protobufjs/minimal.js';
import { getErrorMessage, InputError } from '../../InputError.js';

const { FeedEntity, FeedHeader } = transit_realtime;

// A Protocol Buffers tag is the field number, then three bits of wire type.
const WIRE_TYPE_MASK = 0b111;
const WIRE_TYPE_LENGTH_DELIMITED = 2;
const HEADER_TAG = (1 << 3) | WIRE_TYPE_LENGTH_DELIMITED;
const ENTITY_TAG = (2 << 3) | WIRE_TYPE_LENGTH_DELIMITED;

/** Returns null to leave the entity out. */
type EntityParser<Item> = (entity: transit_realtime.IFeedEntity) => Item | null;

interface MessageFields<Item> {
  header: transit_realtime.FeedHeader;
  items: Item[];
}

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

/**
 * Parses each entity as soon as it is decoded. FeedMessage.decode would keep all of them alive
 * at once, and the garbage collector would copy them before it could free them.
 */
function readFields<Item>(
  bytes: Uint8Array,
  parseEntity: EntityParser<Item>,
): MessageFields<Item> {
  const reader = protobuf.Reader.create(bytes);
  const items: Item[] = [];
  let header: transit_realtime.FeedHeader | undefined;

  while (reader.pos < reader.len) {
    const tag = reader.tag();
    if (tag === HEADER_TAG) {
      header = FeedHeader.decodeDelimited(reader);
    } else if (tag === ENTITY_TAG) {
      const entity = FeedEntity.decodeDelimited(reader);
      const item = entity.isDeleted ? null : parseEntity(entity);
      if (item !== null) {
        items.push(item);
      }
    } else {
      reader.skipType(tag & WIRE_TYPE_MASK);
    }
  }

  if (!header) {
    throw new Error('header is missing');
  }
  return { header, items };
}

function decodeBytes<Item>(
  bytes: Uint8Array,
  parseEntity: EntityParser<Item>,
): MessageFields<Item> {
  try {
    return readFields(bytes, parseEntity);
  } catch (error) {
    throw new InputError(
      `the body is not a GTFS-Realtime FeedMessage: ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
}

export function decodeFeedMessage<Item>(
  bytes: Uint8Array,
  parseEntity: EntityParser<Item>,
): DecodedFeedMessage<Item> {
  const { header, items } = decodeBytes(bytes, parseEntity);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new InputError(
      'incrementality must be FULL_DATASET, got DIFFERENTIAL',
    );
  }

  return { timestampSeconds: parseEpochSeconds(header.timestamp), items };
}
