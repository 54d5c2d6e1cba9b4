import { transit_realtime } from '#gtfs-realtime';
import { describe, expect, it } from 'vitest';
import { listItems } from '../../../../test/feedMessages.js';
import { decodeFeedMessage } from '../feedMessage.js';

function encodeEntities(entity, header = {}) {
  return transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', ...header },
    entity,
  }).finish();
}

function decodeIds(bytes) {
  return decodeFeedMessage(bytes, entity => entity.id);
}

describe('decodeFeedMessage', () => {
  it('leaves out a deleted entity', () => {
    const bytes = encodeEntities([{ id: 'a', isDeleted: true }, { id: 'b' }]);

    expect(listItems(decodeIds(bytes))).toEqual(['b']);
  });

  it('keeps every entity of a message with several batches, in order', () => {
    const ids = Array.from({ length: 45 }, (_, index) => String(index));

    const message = decodeIds(encodeEntities(ids.map(id => ({ id }))));

    expect(listItems(message)).toEqual(ids);
  });

  it('skips an extension field', () => {
    // Field 1000, length-delimited, with two bytes of content.
    const extension = Buffer.from([0xc2, 0x3e, 0x02, 0x12, 0x00]);
    const bytes = Buffer.concat([extension, encodeEntities([{ id: 'a' }])]);

    expect(listItems(decodeIds(bytes))).toEqual(['a']);
  });

  it('reads a timestamp above 32 bits', () => {
    const bytes = encodeEntities([], { timestamp: 5_000_000_000 });

    expect(decodeIds(bytes).timestampSeconds).toBe(5_000_000_000);
  });

  it('reads a timestamp of 0 as unknown', () => {
    const bytes = encodeEntities([], { timestamp: 0 });

    expect(decodeIds(bytes).timestampSeconds).toBeNull();
  });

  it('refuses a body that ends inside an entity', () => {
    const bytes = encodeEntities([{ id: 'a', isDeleted: false }]);

    expect(() => decodeIds(bytes.subarray(0, -2))).toThrow(
      'not a GTFS-Realtime FeedMessage',
    );
  });
});
