import { privateApi } from './clients';
import type { Schemas } from './types';

type BikeBooking = Schemas['BikeBooking'];

export async function fetchCurrentBooking(): Promise<BikeBooking | null> {
  const response = await privateApi.get('/bookings/current');
  return response.data.booking;
}

export async function createBooking(
  request: Schemas['BookingRequest'],
): Promise<BikeBooking> {
  const response = await privateApi.post('/bookings', { body: request });
  return response.data;
}

export async function startBooking(bookingId: string): Promise<BikeBooking> {
  const response = await privateApi.post('/bookings/{id}/start', {
    path: { id: bookingId },
  });
  return response.data;
}

export async function cancelBooking(bookingId: string): Promise<BikeBooking> {
  const response = await privateApi.post('/bookings/{id}/cancel', {
    path: { id: bookingId },
  });
  return response.data;
}
