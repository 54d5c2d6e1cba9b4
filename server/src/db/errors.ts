import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';
// Classes 08 (connection exception), 53 (insufficient resources) and 57P (server shutdown or startup).
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EHOSTUNREACH',
];
// node-postgres reports these conditions as plain errors without a code.
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Unwraps drizzle's error, whose message contains the bound parameters and must not be logged. */
export function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(
  error: unknown,
  constraintName: string,
): boolean {
  const driverError = getDriverError(error);
  return (
    driverError instanceof pg.DatabaseError &&
    driverError.code === UNIQUE_VIOLATION_SQLSTATE &&
    driverError.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (driverError instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(driverError.code ?? '');
  }
  if (!(driverError instanceof Error)) {
    return false;
  }
  return 'code' in driverError
    ? SOCKET_ERROR_CODES.includes(String(driverError.code))
    : CONNECTION_MESSAGE_PATTERN.test(driverError.message);
}
