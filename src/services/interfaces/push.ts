import type { Unsubscribe } from './device';

export interface PushedAlert {
  id: string;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Registers this installation's `token` for the signed-in user. */
  register(token: string): Promise<void>;
  /** `handler` receives each alert id once per installation. */
  onAlert(handler: (alert: PushedAlert) => Promise<void>): Unsubscribe;
  /** Passes the pending alerts to the handlers. */
  poll(): Promise<void>;
}
