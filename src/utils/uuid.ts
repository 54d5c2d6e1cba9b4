import { hex } from '@scure/base';
import type { Services } from '../services';

const UUID_BYTE_COUNT = 16;

/** A version 4 UUID (RFC 9562): the 13th digit is the version and the 17th the variant. */
export function createUuid(getRandomBytes: Services['getRandomBytes']): string {
  const digits = hex.encode(getRandomBytes(UUID_BYTE_COUNT));

  return [
    digits.slice(0, 8),
    digits.slice(8, 12),
    `4${digits.slice(13, 16)}`,
    `8${digits.slice(17, 20)}`,
    digits.slice(20),
  ].join('-');
}
