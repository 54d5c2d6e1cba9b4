import * as z from 'zod';
import { feedScopedIdSchema } from '../../model/ids.js';
import { instantParameter, instantSchema } from '../../http/schemas.js';
import type { BookedStation } from '../../model/poi.js';
import { operatorSchema } from '../pois/schemas.js';

const bookedStationSchema = z
  .object({
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    operator: operatorSchema,
  })
  .meta({ id: 'BookedStation' }) satisfies z.ZodType<BookedStation>;

export const bikeBookingSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    stationId: z.string(),
    station: bookedStationSchema,
    startAt: instantSchema,
    holdUntil: instantSchema,
    state: z.enum(['held', 'started', 'cancelled', 'expired']),
  })
  .meta({ id: 'BikeBooking' });

export const currentBookingSchema = z
  .object({ booking: bikeBookingSchema.nullable() })
  .meta({ id: 'CurrentBooking' });

export const bookingRequestSchema = z
  .object({
    stationId: feedScopedIdSchema,
    startAt: instantParameter
      .optional()
      .meta({ description: 'At most 15 minutes ahead. The default is now.' }),
  })
  .meta({ id: 'BookingRequest' });

export const bookingPathSchema = z.object({ id: z.uuid() });

export type BikeBooking = z.infer<typeof bikeBookingSchema>;
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
