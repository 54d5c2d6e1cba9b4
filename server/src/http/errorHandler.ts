import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { getDriverError, isDatabaseUnavailable } from '../db/errors.js';
import { getErrorMessage } from '../InputError.js';
import { formatZodError } from '../utils/formatZodError.js';
import { HttpProblem, PROBLEM_CONTENT_TYPE } from './problem.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;

/** Express and its body parser set a 4xx `status` on errors that the request caused. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function convertToProblem(error: unknown): HttpProblem {
  if (error instanceof HttpProblem) {
    return error;
  }
  if (error instanceof ZodError) {
    return new HttpProblem(400, 'invalid_request', formatZodError(error));
  }
  if (isClientError(error)) {
    const code = error.status === 413 ? 'request_too_large' : 'invalid_request';
    return new HttpProblem(error.status, code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpProblem(
      503,
      'database_unavailable',
      'PostgreSQL is unreachable, read-only or too slow',
      DATABASE_RETRY_AFTER_SECONDS,
    );
  }
  return new HttpProblem(500, 'internal_error', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, retryAfterSeconds, field } =
      convertToProblem(error);

    if (status === 500) {
      // Only the stack is logged: other properties of a PostgreSQL error contain row values.
      const cause = getDriverError(error);
      logger.error(
        { stack: cause instanceof Error ? cause.stack : undefined },
        'request failed',
      );
    }
    if (code === 'database_unavailable') {
      logger.warn(
        { reason: getErrorMessage(getDriverError(error)) },
        'database unavailable',
      );
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).type(PROBLEM_CONTENT_TYPE).json({
      title: STATUS_CODES[status],
      status,
      code,
      detail: message,
      field,
    });
  };
}
