import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import type { Logger } from 'pino';
import { createErrorHandler } from './errorHandler.js';
import { GZIP_OPTIONS } from './jsonBody.js';
import { HttpProblem } from './problem.js';
import { createRequestLogger } from './requestLogger.js';

const MAX_BODY_SIZE = '32kb';

/** Only the headers that protect a JSON response. Those for HTML pages would outweigh a polled body. */
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/**
 * No cache may store a response: it is private, or its URL reveals a position. The app keeps bodies
 * in memory and sends If-None-Match itself, which Express answers with 304.
 */
const applyCachePolicy: RequestHandler = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  // Some HTTP stacks add `no-cache` to a conditional request, and Express would then ignore the condition.
  delete request.headers['cache-control'];
  next();
};

/** Wraps `handlers` in the middleware that every route shares. */
export function createHttpApp(
  logger: Logger,
  handlers: RequestHandler[],
): Express {
  const app = express();

  app.use(
    createRequestLogger(logger),
    helmet(HELMET_OPTIONS),
    compression(GZIP_OPTIONS),
    express.json({ limit: MAX_BODY_SIZE }),
  );
  app.use(applyCachePolicy);
  app.use(handlers);
  app.use(request => {
    throw new HttpProblem(
      404,
      'route_not_found',
      `No ${request.method} route matches this path`,
    );
  });
  app.use(createErrorHandler(logger));

  return app;
}
