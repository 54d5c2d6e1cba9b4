import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import { recordAuditEvent } from '../../db/auditLog.js';
import type { Database, Transaction } from '../../db/database.js';
import { operatorAlerts } from '../../db/schema/operatorAlerts.js';
import { InputError } from '../../InputError.js';
import { listOperatorAlerts } from '../../live/operatorAlerts.js';
import type { OperatorAlert } from '../../model/alert.js';
import { toScopedId } from '../../model/ids.js';

const ID_SCOPE = 'operator';
// Random, because a sequence would repeat after a restore, and a device never notifies of an id twice.
const ID_BYTE_COUNT = 5;

export type AlertDraft = Omit<OperatorAlert, 'id'>;

export interface Publication {
  alert: OperatorAlert;
  outcome: 'published' | 'replaced' | 'unchanged';
}

/** Serializes the commands without blocking the servers, which only read. */
async function lockAlerts(
  transaction: Transaction,
  now: Date,
): Promise<OperatorAlert[]> {
  await transaction.execute(
    sql`lock table ${operatorAlerts} in exclusive mode`,
  );
  return listOperatorAlerts(transaction, now);
}

/** `id` may lack its scope, and be in any letter case. */
function getAlert(alerts: OperatorAlert[], id: string): OperatorAlert {
  const lowerCaseId = id.toLowerCase();
  const alert = alerts.find(candidate =>
    [lowerCaseId, toScopedId(ID_SCOPE, lowerCaseId)].includes(candidate.id),
  );
  if (alert) {
    return alert;
  }

  const rows = alerts.map(other => `\n  ${other.id}  ${other.title.en}`);
  throw new InputError(
    `No current or upcoming alert of publish-alert has the id ${id}. ${rows.length > 0 ? `They are:${rows.join('')}` : 'There is none.'}`,
  );
}

/** Two alerts that have both started are equal whenever each of them did. */
function isSameAlert(
  alert: OperatorAlert,
  draft: AlertDraft,
  now: Date,
): boolean {
  const haveStarted = alert.activeFrom <= now && draft.activeFrom <= now;

  return isDeepStrictEqual(alert, {
    ...alert,
    ...draft,
    activeFrom: haveStarted ? alert.activeFrom : draft.activeFrom,
  });
}

/** Repeating a draft changes nothing. A replacement keeps `replacedId`, so it notifies nobody twice. */
export function publishAlert(
  database: Database,
  draft: AlertDraft,
  now: Date,
  replacedId?: string,
): Promise<Publication> {
  return database.transaction(async transaction => {
    const alerts = await lockAlerts(transaction, now);
    const replaced =
      replacedId === undefined ? undefined : getAlert(alerts, replacedId);
    const duplicate = (replaced ? [replaced] : alerts).find(alert =>
      isSameAlert(alert, draft, now),
    );
    if (duplicate) {
      return { alert: duplicate, outcome: 'unchanged' };
    }

    const id =
      replaced?.id ??
      toScopedId(ID_SCOPE, randomBytes(ID_BYTE_COUNT).toString('hex'));
    const alert = { ...draft, id };
    await transaction
      .insert(operatorAlerts)
      .values(alert)
      .onConflictDoUpdate({ target: operatorAlerts.id, set: draft });
    await recordAuditEvent(transaction, {
      command: 'publish-alert',
      occurredAt: now,
      details: { alertId: id, ...draft },
    });

    return { alert, outcome: replaced ? 'replaced' : 'published' };
  });
}

export function endAlert(
  database: Database,
  id: string,
  now: Date,
): Promise<OperatorAlert> {
  return database.transaction(async transaction => {
    const alert = getAlert(await lockAlerts(transaction, now), id);

    await transaction
      .update(operatorAlerts)
      .set({ endedAt: now })
      .where(eq(operatorAlerts.id, alert.id));
    await recordAuditEvent(transaction, {
      command: 'end-alert',
      occurredAt: now,
      details: { alertId: alert.id },
    });

    return alert;
  });
}
