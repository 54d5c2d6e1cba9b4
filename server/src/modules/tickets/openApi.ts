import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const ticketsPaths: ZodOpenApiPathsObject = {};
