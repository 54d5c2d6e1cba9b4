import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createErrorHandler } from './errorHandler.js';
import { GZIP_OPTIONS } from './jsonBody.js';
import { HttpProblem } from './problem.js';
import { createRequestLogger } from './requestLogger.js';

const MAX_BODY_SIZE = '32kb';

/** Wraps `handlers` in the middleware that every route shares. */
export function createHttpApp(
  logger: Logger,
  handlers: RequestHandler[],
): Express {
  const app = express();
  // Responses depend on the clock or on the user, so none is cacheable.
  app.disable('etag');

  app.use(
    createRequestLogger(logger),
    helmet(),
    compression(GZIP_OPTIONS),
    express.json({ limit: MAX_BODY_SIZE }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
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
