import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeJsonBody,
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  cancellationRequestSchema,
  orderHeadersSchema,
  orderListSchema,
  orderPathSchema,
  orderRequestSchema,
  orderSchema,
  ordersQuerySchema,
  paymentRequestSchema,
} from './schemas.js';

export const ordersPaths: ZodOpenApiPathsObject = {
  '/orders': {
    get: {
      operationId: 'listOrders',
      security: BEARER_SECURITY,
      requestParams: { query: ordersQuerySchema },
      responses: {
        200: describeJsonResponse(
          'One page of orders, newest first',
          orderListSchema,
        ),
        default: describeProblemResponse(),
      },
    },
    post: {
      operationId: 'createOrder',
      security: BEARER_SECURITY,
      requestParams: { header: orderHeadersSchema },
      requestBody: describeJsonBody(orderRequestSchema),
      responses: {
        201: describeJsonResponse(
          'The order, priced by the server',
          orderSchema,
        ),
        default: describeProblemResponse(
          'product_not_found',
          'idempotency_key_reused',
        ),
      },
    },
  },
  '/orders/{id}': {
    get: {
      operationId: 'getOrder',
      security: BEARER_SECURITY,
      requestParams: { path: orderPathSchema },
      responses: {
        200: describeJsonResponse('The order', orderSchema),
        default: describeProblemResponse('order_not_found'),
      },
    },
  },
  '/orders/{id}/payment': {
    post: {
      operationId: 'submitOrderPayment',
      description:
        'Idempotent. Issues the tickets to the device of this session, even if the order had failed.',
      security: BEARER_SECURITY,
      requestParams: { path: orderPathSchema },
      requestBody: describeJsonBody(paymentRequestSchema),
      responses: {
        200: describeJsonResponse('The settled order', orderSchema),
        default: describeProblemResponse(
          'order_not_found',
          'order_already_paid',
          'invalid_receipt',
          'receipt_already_used',
          'device_not_registered',
          'device_key_unusable',
        ),
      },
    },
  },
  '/orders/{id}/cancel': {
    post: {
      operationId: 'cancelOrder',
      description:
        'Marks a pending order as failed, and leaves any other order unchanged.',
      security: BEARER_SECURITY,
      requestParams: { path: orderPathSchema },
      requestBody: {
        ...describeJsonBody(cancellationRequestSchema),
        required: false,
      },
      responses: {
        200: describeJsonResponse('The order', orderSchema),
        default: describeProblemResponse('order_not_found'),
      },
    },
  },
};
