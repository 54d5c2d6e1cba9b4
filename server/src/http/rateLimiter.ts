import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { rateLimits } from '../db/schema/rateLimits.js';
import { getClientNetwork } from './clientNetwork.js';
import { computeKeyedHash } from '../utils/keyedHash.js';
import { HttpProblem } from './problem.js';

const MAX_LEASE_SIZE = 10;
const MAX_LEASE_COUNT = 50_000;

/** Requests that this process has already counted in PostgreSQL for one client. */
interface Lease {
  remainingCount: number;
  expiresAtMs: number;
  renewal: Promise<void> | null;
}

interface RateLimiterOptions {
  database: Database;
  authSecret: string;
  requestsPerMinute: number;
}

/**
 * Counts each client's requests in PostgreSQL, or in this process while PostgreSQL is unreachable.
 * Requests are counted in advance, a few at a time, so that most of them need no query.
 */
export function createRateLimiter({
  database,
  authSecret,
  requestsPerMinute,
}: RateLimiterOptions): RequestHandler {
  const limit = { points: requestsPerMinute, duration: 60 };
  const limiter = new RateLimiterPostgres({
    ...limit,
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    inMemoryBlockOnConsumed: requestsPerMinute + 1,
    insuranceLimiter: new RateLimiterMemory(limit),
  });

  const leaseSize = Math.min(MAX_LEASE_SIZE, Math.ceil(requestsPerMinute / 60));
  const leases = new LRUCache<string, Lease>({
    max: MAX_LEASE_COUNT,
    memoMethod: () => ({ remainingCount: 0, expiresAtMs: 0, renewal: null }),
  });

  async function renewLease(
    clientNetwork: string,
    lease: Lease,
  ): Promise<void> {
    try {
      const { msBeforeNext } = await limiter.consume(
        computeKeyedHash(authSecret, 'request', clientNetwork),
        leaseSize,
      );
      lease.remainingCount = leaseSize;
      lease.expiresAtMs = Date.now() + msBeforeNext;
    } finally {
      lease.renewal = null;
    }
  }

  async function countRequest(clientNetwork: string): Promise<void> {
    const lease = leases.memo(clientNetwork);
    if (Date.now() >= lease.expiresAtMs) {
      lease.remainingCount = 0;
    }
    while (lease.remainingCount === 0) {
      lease.renewal ??= renewLease(clientNetwork, lease);
      await lease.renewal;
    }
    lease.remainingCount -= 1;
  }

  return async (request, _response, next) => {
    try {
      await countRequest(getClientNetwork(request.ip));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      throw new HttpProblem(
        429,
        'too_many_requests',
        `The limit is ${requestsPerMinute} requests per minute`,
        Math.ceil(rejection.msBeforeNext / 1000),
      );
    }
    next();
  };
}
