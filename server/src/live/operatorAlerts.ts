import { isDeepStrictEqual } from 'node:util';
import { and, gt, isNull, or } from 'drizzle-orm';
import type { Clock } from '../clock.js';
import type { Database, Transaction } from '../db/database.js';
import { operatorAlerts } from '../db/schema/operatorAlerts.js';
import type { OperatorAlert } from '../model/alert.js';

export const OPERATOR_ALERT_REFRESH_INTERVAL_MS = 5000;
/** 30 s, within which a process must learn of an alert. */
const FAILURE_THRESHOLD = 6;

/** This process's copy of the alerts of publish-alert. */
export interface OperatorAlertCache {
  /** Keeps the previous alerts if it rejects. */
  refreshAlerts(): Promise<void>;
  /** Returns the same array until an alert changes. */
  listAlerts(): OperatorAlert[];
  /** The last refreshes failed, so an alert may be missing. */
  isUnavailable(): boolean;
}

/** The current and upcoming alerts, soonest first. */
export function listOperatorAlerts(
  database: Database | Transaction,
  now: Date,
): Promise<OperatorAlert[]> {
  const { id, activeFrom, activeTo, endedAt } = operatorAlerts;

  return database
    .select()
    .from(operatorAlerts)
    .where(and(isNull(endedAt), or(isNull(activeTo), gt(activeTo, now))))
    .orderBy(activeFrom, id);
}

export function createOperatorAlertCache(
  database: Database,
  clock: Clock,
): OperatorAlertCache {
  let alerts: OperatorAlert[] = [];
  let consecutiveFailureCount = 0;

  async function refreshAlerts(): Promise<void> {
    try {
      const stored = await listOperatorAlerts(database, clock.getCurrentTime());
      if (!isDeepStrictEqual(stored, alerts)) {
        alerts = stored;
      }
      consecutiveFailureCount = 0;
    } catch (error) {
      consecutiveFailureCount += 1;
      throw error;
    }
  }

  return {
    refreshAlerts,
    listAlerts: () => alerts,
    isUnavailable: () => consecutiveFailureCount >= FAILURE_THRESHOLD,
  };
}
