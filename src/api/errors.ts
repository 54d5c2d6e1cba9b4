import { AxiosError } from 'axios';
import type { Schemas } from './types';

/**
 * `offline`: no response arrived. `problem`: the server refused the request
 * with a 4xx problem document. `server`: any other failure.
 */
export type ApiErrorKind = 'offline' | 'timeout' | 'problem' | 'server';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  field?: string;
  retryAfterSeconds?: number;
}

/** What both HTTP clients reject with. Unlike an AxiosError it holds no token. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  /** The input at fault, for a code that has several. */
  readonly field: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`API request failed: ${details.code ?? details.status ?? kind}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.field = details.field ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function toApiError({
  code: transportCode,
  response,
}: AxiosError<Partial<Schemas['Problem']> | undefined>): ApiError {
  if (!response) {
    const isTimeout =
      transportCode === AxiosError.ECONNABORTED ||
      transportCode === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'offline');
  }

  const { status, data, headers } = response;
  const isProblem = status < 500 && data?.code !== undefined;

  return new ApiError(isProblem ? 'problem' : 'server', {
    status,
    code: data?.code,
    field: data?.field,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}

export function getErrorKind(error: unknown): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'server';
}

/** The problem document's `code`, such as `outside_service_area`. */
export function getProblemCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

/** True when no response arrived, so the server may or may not have acted. */
export function isConnectionError(error: unknown): boolean {
  const kind = getErrorKind(error);
  return kind === 'offline' || kind === 'timeout';
}

/** True when the server refused the token: the session expired or was ended, or the account was deleted. */
export function isSessionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
