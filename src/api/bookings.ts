import { privateClient } from './clients';
import type { Schemas } from './types';

type BikeBooking = Schemas['BikeBooking'];

export async function fetchCurrentBooking(): Promise<BikeBooking | null> {
  const response =
    await privateClient.get<Schemas['CurrentBooking']>('/bookings/current');
  return response.data.booking;
}

export async function createBooking(
  request: Schemas['BookingRequest'],
): Promise<BikeBooking> {
  const response = await privateClient.post<BikeBooking>('/bookings', request);
  return response.data;
}

export async function startBooking(bookingId: string): Promise<BikeBooking> {
  const response = await privateClient.post<BikeBooking>(
    `/bookings/${bookingId}/start`,
  );
  return response.data;
}

export async function cancelBooking(bookingId: string): Promise<BikeBooking> {
  const response = await privateClient.post<BikeBooking>(
    `/bookings/${bookingId}/cancel`,
  );
  return response.data;
}
