import { Command, InvalidArgumentError } from 'commander';
import type * as z from 'zod';

/**
 * Call `parse()` before connecting to PostgreSQL. It exits with code 0 after `--help`, and with
 * code 1 after a wrong argument.
 */
export function createCommand(
  scriptName: string,
  description: string,
): Command {
  return new Command(`npm run ${scriptName} --`)
    .description(description)
    .showHelpAfterError();
}

/** Makes the parser of an argument or option. `expectation` completes "Expected …" in its error. */
export function createValueParser<Value>(
  schema: z.ZodType<Value>,
  expectation: string,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text.trim());
    if (!result.success) {
      throw new InvalidArgumentError(`Expected ${expectation}.`);
    }
    return result.data;
  };
}
