import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import type { ZodType } from 'zod';
import { formatZodError } from '../utils/formatZodError.js';
import { getErrorMessage, InputError } from '../InputError.js';
import { decodeText } from './csv/decodeText.js';

/** Validates `content`. If it rejects or is invalid, throws an InputError that starts with `fileName`. */
export async function parseFileContent<Content>(
  content: Promise<unknown>,
  fileName: string,
  schema: ZodType<Content>,
): Promise<Content> {
  const value = await content.catch((error: unknown) => {
    throw new InputError(`${fileName}: ${getErrorMessage(error)}`, {
      cause: error,
    });
  });

  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InputError(`${fileName}: ${formatZodError(result.error)}`);
  }
  return result.data;
}

export function readJson<Content>(
  stream: Readable,
  fileName: string,
  schema: ZodType<Content>,
): Promise<Content> {
  return parseFileContent(json(decodeText(stream)), fileName, schema);
}
