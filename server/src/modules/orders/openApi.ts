import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const ordersPaths: ZodOpenApiPathsObject = {};
