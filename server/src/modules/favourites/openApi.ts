import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const favouritesPaths: ZodOpenApiPathsObject = {};
