import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const placesPaths: ZodOpenApiPathsObject = {};
