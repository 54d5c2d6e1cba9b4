import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const healthPaths: ZodOpenApiPathsObject = {};
