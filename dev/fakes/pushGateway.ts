import type { PushedAlert, PushGateway } from '../../src/services';

export interface FakePushGateway extends PushGateway {
  /** Delivers `alert` unless its id was delivered before. */
  injectAlert(alert: PushedAlert): Promise<void>;
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(alert: PushedAlert) => Promise<void>>();
  const deliveredAlertIds = new Set<string>();

  return {
    register: async () => {},
    poll: async () => {},
    onAlert(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async injectAlert(alert) {
      if (deliveredAlertIds.has(alert.id)) {
        return;
      }

      deliveredAlertIds.add(alert.id);
      await Promise.all([...handlers].map(handler => handler(alert)));
    },
  };
}
