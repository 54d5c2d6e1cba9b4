import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** The matched pattern, such as `/stops/:id`. The URL itself contains coordinates and search text. */
export function getRoutePattern(request: Request): string {
  return request.route?.path ?? 'unmatched';
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'request completed',
      );
    });
    next();
  };
}
