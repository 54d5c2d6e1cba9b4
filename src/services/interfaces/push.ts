import type { Schemas } from '../../api/types';

export type AlertHandler = (alert: Schemas['Alert']) => Promise<void>;

export interface PushGateway {
  /** Registers this installation's `token` for the current session. Idempotent. */
  register(token: string): Promise<void>;
  /**
   * Replaces the handler. It receives each alert id once per user and installation,
   * and again only if it rejects.
   */
  onAlert(handler: AlertHandler): void;
  /** Passes the pending alerts to the handler. */
  pollAlerts(): Promise<void>;
}
