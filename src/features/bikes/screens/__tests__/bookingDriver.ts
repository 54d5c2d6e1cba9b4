import { heldBookingFixture } from '../../../../../dev/fixtures/bookings';
import { privateApiMock, publicApiMock } from '../../../../../dev/testing';
import {
  mockNearbyApi,
  openNearby,
} from '../../../../../dev/testing/nearbyDriver';
import { pressControl } from '../../../../../dev/testing/pressControl';
import type { Schemas } from '../../../../api/types';

const BOOKING_URL = `/bookings/${heldBookingFixture.id}`;
export const HELD_CARD_LABEL =
  'Your bike is booked, Hôtel de Ville, until 08:25';

export function mockCurrentBooking(booking: Schemas['BikeBooking'] | null) {
  privateApiMock.onGet('/bookings/current').reply(200, { booking });
}

export function listBookingPosts() {
  return privateApiMock.history.post.filter(({ url }) =>
    url?.startsWith('/bookings'),
  );
}

export async function openForm({ isSignedIn = true } = {}) {
  await openNearby({ isSignedIn });
  await pressControl(/^Hôtel de Ville,/);
  await pressControl('Book');
}

export async function openHeldBooking() {
  mockCurrentBooking(heldBookingFixture);
  await openNearby({ isSignedIn: true });
  await pressControl(HELD_CARD_LABEL);
}

export function mockBookingApi() {
  mockNearbyApi();
  mockCurrentBooking(null);
  publicApiMock.onGet('/plan').reply(200, { itineraries: [] });
  privateApiMock.onPost('/bookings').reply(201, heldBookingFixture);
  privateApiMock
    .onPost(`${BOOKING_URL}/start`)
    .reply(200, { ...heldBookingFixture, state: 'started' });
  privateApiMock
    .onPost(`${BOOKING_URL}/cancel`)
    .reply(200, { ...heldBookingFixture, state: 'cancelled' });
}
