import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { rateLimits } from '../db/schema/rateLimits.js';
import { computeKeyedHash } from '../utils/keyedHash.js';
import { getBearerToken } from './bearerToken.js';
import { getClientNetwork } from './clientNetwork.js';
import { HttpProblem } from './problem.js';

const MAX_KNOWN_TOKEN_COUNT = 50_000;
const KNOWN_TOKEN_LIFETIME_MS = 10 * 60_000;

export interface RequestLimits {
  /** For requests without a session. A mobile carrier puts thousands of devices on one address. */
  perNetworkPerMinute: number;
  perSessionPerMinute: number;
}

interface RateLimiterOptions {
  database: Database;
  authSecret: string;
  requestLimits: RequestLimits;
  isDatabaseWritable(): boolean;
  isSessionToken(token: string): Promise<boolean>;
}

/** Throws a 429 problem once `key` has used up its limit. */
async function countRequest(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new HttpProblem(
      429,
      'too_many_requests',
      `The limit is ${limiter.points} requests per minute`,
      Math.ceil(rejection.msBeforeNext / 1000),
    );
  }
}

/**
 * Counts a request for its session if it has one, else for its network, so that guests cannot use
 * up a user's limit. A network is counted in this process, which spares each guest request a query.
 * A session is counted in PostgreSQL, or in this process while PostgreSQL takes no write.
 */
export function createRateLimiter(options: RateLimiterOptions): RequestHandler {
  const { database, authSecret, requestLimits } = options;
  const networkLimiter = new RateLimiterMemory({
    points: requestLimits.perNetworkPerMinute,
    duration: 60,
  });
  const sessionLimit = {
    points: requestLimits.perSessionPerMinute,
    duration: 60,
  };
  const localSessionLimiter = new RateLimiterMemory(sessionLimit);
  const sharedSessionLimiter = new RateLimiterPostgres({
    ...sessionLimit,
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    inMemoryBlockOnConsumed: sessionLimit.points + 1,
    insuranceLimiter: localSessionLimiter,
  });
  const knownTokens = new LRUCache<string, true>({
    max: MAX_KNOWN_TOKEN_COUNT,
    ttl: KNOWN_TOKEN_LIFETIME_MS,
    fetchMethod: async token =>
      (await options.isSessionToken(token)) || undefined,
  });

  /** An invented token gets no limit of its own. One that cannot be checked is presumed genuine. */
  async function hasSession(token: string): Promise<boolean> {
    return (
      !options.isDatabaseWritable() ||
      knownTokens.fetch(token).then(Boolean, () => true)
    );
  }

  return async (request, _response, next) => {
    const token = getBearerToken(request);
    if (token && (await hasSession(token))) {
      await countRequest(
        options.isDatabaseWritable()
          ? sharedSessionLimiter
          : localSessionLimiter,
        computeKeyedHash(authSecret, 'session', token),
      );
    } else {
      await countRequest(networkLimiter, getClientNetwork(request.ip));
    }
    next();
  };
}
