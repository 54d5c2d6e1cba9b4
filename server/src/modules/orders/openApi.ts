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
  paymentNotificationSchema,
  paymentRequestSchema,
  storedPaymentSchema,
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
        'Idempotent. Stores the payment and issues its tickets, even if the order has failed, is already paid or no longer exists. After 200 or 202 the client finishes the transaction.',
      security: BEARER_SECURITY,
      requestParams: { path: orderPathSchema },
      requestBody: describeJsonBody(paymentRequestSchema),
      responses: {
        200: describeJsonResponse('The settled order', orderSchema),
        202: describeJsonResponse(
          "The payment is stored, but gave this user no tickets: they went to the order's owner, or it is kept for support",
          storedPaymentSchema,
        ),
        default: describeProblemResponse(
          'invalid_receipt',
          'receipt_already_used',
          'device_not_registered',
          'device_key_unusable',
        ),
      },
    },
  },
  '/payment-notifications': {
    post: {
      operationId: 'receivePaymentNotification',
      description:
        'For App Store Server Notifications V2. Applies payments, refunds and reversed refunds, and ignores other types.',
      requestBody: describeJsonBody(paymentNotificationSchema),
      responses: {
        204: { description: 'The notification is processed' },
        default: describeProblemResponse(
          'invalid_receipt',
          'receipt_already_used',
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
