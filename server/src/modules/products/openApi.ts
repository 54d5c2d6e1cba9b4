import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import { productListSchema } from './schemas.js';

export const productsPaths: ZodOpenApiPathsObject = {
  '/products': {
    get: {
      operationId: 'listProducts',
      responses: {
        200: describeJsonResponse('The products on sale', productListSchema),
        default: describeProblemResponse(),
      },
    },
  },
};
