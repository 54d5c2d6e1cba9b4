import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const bookingsPaths: ZodOpenApiPathsObject = {};
