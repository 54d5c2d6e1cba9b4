import type { Schemas } from '../../src/api/types';
import type { AlertHandler, PushGateway } from '../../src/services';

interface FakePushGateway extends PushGateway {
  /** Delivers `alert` unless its id was delivered before. */
  injectAlert(alert: Schemas['Alert']): Promise<void>;
}

export function createFakePushGateway(): FakePushGateway {
  const deliveredAlertIds = new Set<string>();
  let alertHandler: AlertHandler | null = null;

  return {
    register: async () => {},
    pollAlerts: async () => {},
    onAlert(handler) {
      alertHandler = handler;
    },
    async injectAlert(alert) {
      if (alertHandler && !deliveredAlertIds.has(alert.id)) {
        deliveredAlertIds.add(alert.id);
        await alertHandler(alert);
      }
    },
  };
}
