import type { z } from 'zod';
import type {
  ZodOpenApiRequestBodyObject,
  ZodOpenApiResponseObject,
} from 'zod-openapi';
import { PROBLEM_CONTENT_TYPE, problemSchema } from './problem.js';

export const BEARER_SECURITY = [{ bearerToken: [] }];

export function describeJsonBody(
  schema: z.ZodType,
): ZodOpenApiRequestBodyObject {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(
  description: string,
  schema: z.ZodType,
): ZodOpenApiResponseObject {
  return { description, content: { 'application/json': { schema } } };
}

/** @param codes The problem codes that are specific to the operation. */
export function describeProblemResponse(
  ...codes: string[]
): ZodOpenApiResponseObject {
  return {
    description:
      codes.length > 0
        ? `Problem. Specific codes: ${codes.join(', ')}`
        : 'Problem',
    content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
  };
}
