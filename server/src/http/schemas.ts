import * as z from 'zod';

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/** Query parameter holding a number. Unlike `z.coerce`, it rejects an empty string. */
export function createNumberParameter(
  schema: z.ZodNumber,
): z.ZodType<number, string> {
  const { type, minimum, maximum } = z.toJSONSchema(schema);
  return z
    .string()
    .refine(value => DECIMAL_PATTERN.test(value), 'must be a decimal number')
    .transform(Number)
    .pipe(schema)
    .meta({ type, minimum, maximum });
}

/** Query parameter holding a comma-separated list. */
export function createListParameter<Item extends string>(
  itemSchema: z.ZodType<Item, string>,
  maxItemCount: number,
): z.ZodType<Item[], string> {
  return z
    .string()
    .transform(value => value.split(','))
    .pipe(z.array(itemSchema).max(maxItemCount));
}

/** Trimmed single-line text. Control characters are rejected; PostgreSQL cannot store U+0000. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      value => !/[\p{Cc}\p{Cs}]/u.test(value),
      'must not contain control characters',
    );
}

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const latitudeParameter = createNumberParameter(latitudeSchema);
export const longitudeParameter = createNumberParameter(longitudeSchema);

/** An instant in a response: RFC 3339 text in UTC. */
export const instantSchema = z.string().meta({ format: 'date-time' });

/** An instant in a request: RFC 3339 text with an offset, parsed to a Date. */
export const instantParameter = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value))
  .refine(
    date => date.getUTCFullYear() >= 2000 && date.getUTCFullYear() < 2100,
    'year must be between 2000 and 2099',
  );
