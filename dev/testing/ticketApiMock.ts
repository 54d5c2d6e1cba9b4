import type { Schemas } from '../../src/api/types';
import type { Services } from '../../src/services';
import { createFakeServices } from '../fakes';
import { productListFixture } from '../fixtures/tickets';
import { privateApiMock, publicApiMock } from './apiMocks';

export const ACTIVATION_URL_PATTERN = /^\/tickets\/.+\/activate$/;

/** Answers every request of a wallet sync. Call it again to change the server's wallet. */
export function mockTicketApi(
  tickets: Schemas['Ticket'][],
  overrides: Partial<Schemas['Wallet']> = {},
): void {
  const wallet = {
    tickets,
    isDeviceKeyUsable: true,
    transferBlockedUntil: null,
    ...overrides,
  };

  publicApiMock.onGet('/products').reply(200, productListFixture);
  privateApiMock.onPut('/device').reply(204);
  privateApiMock.onGet('/orders').reply(200, { orders: [], nextCursor: null });
  privateApiMock.onGet('/tickets').reply(200, wallet);
  privateApiMock.onPost(ACTIVATION_URL_PATTERN).reply(200);
}

/** Fake services whose first device key is `deviceKeyFixture`, to which `buildTicket` binds its tickets. */
export function createWalletServices(): Services {
  let nextByte = 2;

  return createFakeServices({
    getRandomBytes: byteCount => new Uint8Array(byteCount).fill(nextByte++),
  });
}
