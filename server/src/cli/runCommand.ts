import { InputError } from '../InputError.js';

/** Runs a command's body. An InputError is printed without a stack trace and sets exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
