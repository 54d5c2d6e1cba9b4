import * as z from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z
      .string()
      .meta({ description: 'Stable identifier that clients translate.' }),
    detail: z.string(),
    field: z.string().optional().meta({
      description:
        'The input at fault: origin or destination for outside_service_area.',
    }),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem document.' });

/** Thrown by routes and services; the error handler sends it as a problem document. */
export class HttpProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly retryAfterSeconds?: number,
    readonly field?: string,
  ) {
    super(detail);
  }
}
