import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const devicesPaths: ZodOpenApiPathsObject = {};
