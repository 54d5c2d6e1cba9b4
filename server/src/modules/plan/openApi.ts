import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const planPaths: ZodOpenApiPathsObject = {};
