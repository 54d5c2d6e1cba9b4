import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const authPaths: ZodOpenApiPathsObject = {};
