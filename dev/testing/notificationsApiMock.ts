import type { Schemas } from '../../src/api/types';
import { privateApiMock, publicApiMock } from './apiMocks';

/** Lists `alerts` as published and as pending. Acknowledgements are accepted but not stored. */
export function mockPendingAlerts(alerts: Schemas['Alert'][]): void {
  publicApiMock.onGet('/alerts').reply(200, { alerts });
  privateApiMock.onPut('/device').reply(204);
  privateApiMock.onGet('/notifications').reply(200, { notifications: alerts });
  privateApiMock.onPost('/notifications/acknowledge').reply(204);
}
