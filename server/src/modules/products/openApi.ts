import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const productsPaths: ZodOpenApiPathsObject = {};
