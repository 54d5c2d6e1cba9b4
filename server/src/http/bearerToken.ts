import type { Request } from 'express';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function getBearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
}
