import { and, desc, eq, inArray, lte } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { alertAcknowledgements } from '../../db/schema/alertAcknowledgements.js';
import { HttpProblem } from '../../http/problem.js';
import { lockUser } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';

// Rows are bounded by count and not by age, because an alert can stay in its feed for years.
const MAX_ACKNOWLEDGEMENTS_PER_USER = 10_000;

interface Installation {
  userId: string;
  pushToken: string;
}

export function getInstallation({ userId, pushToken }: Session): Installation {
  if (pushToken === null) {
    throw new HttpProblem(
      409,
      'device_not_registered',
      'The session must first send a pushToken to PUT /device',
    );
  }
  return { userId, pushToken };
}

/** The subset of `alertIds` that the installation has acknowledged. */
export async function findAcknowledgedIds(
  database: Database,
  { userId, pushToken }: Installation,
  alertIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .select({ alertId: alertAcknowledgements.alertId })
    .from(alertAcknowledgements)
    .where(
      and(
        eq(alertAcknowledgements.userId, userId),
        eq(alertAcknowledgements.pushToken, pushToken),
        inArray(alertAcknowledgements.alertId, alertIds),
      ),
    );
  return new Set(rows.map(row => row.alertId));
}

async function deleteExcessAcknowledgements(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const userFilter = eq(alertAcknowledgements.userId, userId);
  const newestExcessId = transaction
    .select({ id: alertAcknowledgements.id })
    .from(alertAcknowledgements)
    .where(userFilter)
    .orderBy(desc(alertAcknowledgements.id))
    .offset(MAX_ACKNOWLEDGEMENTS_PER_USER)
    .limit(1);

  await transaction
    .delete(alertAcknowledgements)
    .where(and(userFilter, lte(alertAcknowledgements.id, newestExcessId)));
}

/** `alertIds` are not checked against the feed: another process may have polled it more recently. */
export function acknowledgeAlerts(
  database: Database,
  installation: Installation,
  alertIds: string[],
): Promise<void> {
  return database.transaction(async transaction => {
    await lockUser(transaction, installation.userId);

    await transaction
      .insert(alertAcknowledgements)
      .values(alertIds.map(alertId => ({ ...installation, alertId })))
      .onConflictDoNothing();
    await deleteExcessAcknowledgements(transaction, installation.userId);
  });
}
