import type { ZodError } from 'zod';

const MAX_REPORTED_ISSUES = 10;

/** One line that names each invalid field, for example `items.0.qty: Too big: expected number to be <=10`. */
export function formatZodError(error: ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ');
}
