/**
 * A fault in something that an operator supplied: a setting, the region file or a feed.
 * `message` names the input and the cause, and commands print it without a stack trace.
 */
export class InputError extends Error {
  override readonly name = 'InputError';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
