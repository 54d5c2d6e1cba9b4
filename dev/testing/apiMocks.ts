import AxiosMockAdapter from 'axios-mock-adapter';
import { privateClient, publicClient } from '../../src/api/clients';
import { regionFixture } from '../fixtures/region';

export const publicApiMock = new AxiosMockAdapter(publicClient);
export const privateApiMock = new AxiosMockAdapter(privateClient);

/** Afterwards only GET /region is answered; any other request gets a 404. */
export function resetApiMocks(): void {
  publicApiMock.reset();
  privateApiMock.reset();
  publicApiMock.onGet('/region').reply(200, regionFixture);
}
