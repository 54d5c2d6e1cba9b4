import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeJsonBody,
  describeJsonResponse,
  describeProblemResponse,
} from '../../http/openApiHelpers.js';
import {
  bikeBookingSchema,
  bookingPathSchema,
  bookingRequestSchema,
  currentBookingSchema,
} from './schemas.js';

export const bookingsPaths: ZodOpenApiPathsObject = {
  '/bookings': {
    post: {
      operationId: 'createBooking',
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(bookingRequestSchema),
      responses: {
        201: describeJsonResponse('A 15-minute hold', bikeBookingSchema),
        default: describeProblemResponse(
          'booking_already_held',
          'booking_limit_reached',
          'no_bike_available',
          'station_unavailable',
          'start_time_out_of_range',
        ),
      },
    },
  },
  '/bookings/current': {
    get: {
      operationId: 'getCurrentBooking',
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse(
          'The latest booking unless it was cancelled, until 15 minutes after its holdUntil',
          currentBookingSchema,
        ),
        default: describeProblemResponse(),
      },
    },
  },
  '/bookings/{id}/start': {
    post: {
      operationId: 'startBooking',
      security: BEARER_SECURITY,
      requestParams: { path: bookingPathSchema },
      responses: {
        200: describeJsonResponse('The started booking', bikeBookingSchema),
        default: describeProblemResponse(
          'booking_not_found',
          'booking_not_held',
        ),
      },
    },
  },
  '/bookings/{id}/cancel': {
    post: {
      operationId: 'cancelBooking',
      security: BEARER_SECURITY,
      requestParams: { path: bookingPathSchema },
      responses: {
        200: describeJsonResponse('The cancelled booking', bikeBookingSchema),
        default: describeProblemResponse(
          'booking_not_found',
          'booking_not_held',
        ),
      },
    },
  },
};
