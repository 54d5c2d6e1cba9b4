import { createHmac } from 'node:crypto';

/** HMAC-SHA-256 of `parts`. Addresses and codes are too few for an unkeyed hash to hide them. */
export function computeKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
