import type { Schemas } from '../../src/api/types';
import { deviceKeyFixture, productListFixture } from '../fixtures/tickets';
import { privateApiMock, publicApiMock } from './apiMocks';

export const ACTIVATION_URL_PATTERN = /^\/tickets\/.+\/activate$/;

/** The distinct keys sent to PUT /device, oldest first. */
export function listRegisteredKeys(): string[] {
  const publicKeys = privateApiMock.history.put.flatMap(
    request => JSON.parse(request.data).publicKey ?? [],
  );
  return [...new Set(publicKeys)];
}

function bindToFirstRegisteredKey(
  ticket: Schemas['Ticket'],
): Schemas['Ticket'] {
  return ticket.devicePublicKey === deviceKeyFixture.publicKey
    ? { ...ticket, devicePublicKey: listRegisteredKeys()[0] }
    : ticket;
}

/**
 * Answers every request of a wallet sync. A ticket with the default devicePublicKey
 * is on the device under test. Call it again to change the server's wallet.
 */
export function mockTicketApi(
  tickets: Schemas['Ticket'][],
  overrides: Partial<Schemas['Wallet']> = {},
): void {
  publicApiMock.onGet('/products').reply(200, productListFixture);
  privateApiMock.onPut('/device').reply(204);
  privateApiMock.onGet('/orders').reply(200, { orders: [], nextCursor: null });
  privateApiMock.onPost(ACTIVATION_URL_PATTERN).reply(200);
  privateApiMock.onGet('/tickets').reply(() => [
    200,
    {
      tickets: tickets.map(bindToFirstRegisteredKey),
      networkNames: Object.fromEntries(
        tickets.map(({ productId }) => [productId, 'Bus du Lac']),
      ),
      isDeviceKeyUsable: true,
      transferBlockedUntil: null,
      ...overrides,
    },
  ]);
}

/** Another device has ended the session, by a transfer if `isKeyRevoked`. */
export function mockEndedSession({
  isKeyRevoked,
}: {
  isKeyRevoked: boolean;
}): void {
  privateApiMock.onPut('/device').reply(401, { code: 'session_ended' });
  publicApiMock.onGet('/ticket-keys').reply(200, {
    keys: [],
    revokedDeviceKeys: isKeyRevoked ? listRegisteredKeys() : [],
    refundedTicketIds: [],
  });
}
