import { getTableName } from 'drizzle-orm';
import type { RequestHandler } from 'express';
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

interface RateLimiterOptions {
  database: Database;
  authSecret: string;
  requestsPerMinute: number;
}

/** Counts each client's requests in PostgreSQL, or in this process while PostgreSQL is unreachable. */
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

  return async (request, _response, next) => {
    try {
      await limiter.consume(
        computeKeyedHash(authSecret, 'request', getClientNetwork(request.ip)),
      );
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
