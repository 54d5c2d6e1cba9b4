import type { ZodOpenApiPathsObject } from 'zod-openapi';

export const notificationsPaths: ZodOpenApiPathsObject = {};
