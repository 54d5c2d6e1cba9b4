import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const READ_ONLY_SQLSTATE = '25006';
const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  READ_ONLY_SQLSTATE,
  '25P03', // idle_in_transaction_session_timeout
  '53', // insufficient_resources
  '55P03', // lock_not_available, after lock_timeout
  '57', // operator_intervention: statement_timeout, shutdown or startup
];
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
];
// node-postgres reports these conditions as plain errors without a code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Unwraps drizzle's error, whose message contains the bound parameters and must not be logged. */
export function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isReadOnlyViolation(error: unknown): boolean {
  const driverError = getDriverError(error);
  return (
    driverError instanceof pg.DatabaseError &&
    driverError.code === READ_ONLY_SQLSTATE
  );
}

/** Whether the query failed because of PostgreSQL's state, so that it may succeed later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (driverError instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix =>
      driverError.code?.startsWith(prefix),
    );
  }
  if (!(driverError instanceof Error)) {
    return false;
  }
  return 'code' in driverError
    ? SOCKET_ERROR_CODES.includes(String(driverError.code))
    : CONNECTION_MESSAGE_PATTERN.test(driverError.message);
}
