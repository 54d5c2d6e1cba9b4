import pg from 'pg';
import { getDriverError, isDatabaseUnavailable } from '../db/errors.js';
import { getErrorMessage, InputError } from '../InputError.js';

/** Null for an error that is a defect of the program and not of its input or environment. */
function describeOperatorError(error: unknown): string | null {
  if (error instanceof InputError) {
    return error.message;
  }

  const driverError = getDriverError(error);
  return driverError instanceof pg.DatabaseError || isDatabaseUnavailable(error)
    ? `A PostgreSQL query failed (${getErrorMessage(driverError)}).`
    : null;
}

/** Runs a command's body. An error that the operator can fix is printed without a stack trace and sets exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const message = describeOperatorError(error);
    if (message === null) {
      throw error;
    }
    console.error(message);
    process.exitCode = 1;
  }
}
