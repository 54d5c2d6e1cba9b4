import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { userSettings } from '../../db/schema/users.js';
import { lockUser } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import type { Preferences, Settings } from './schemas.js';

const DEFAULT_PREFERENCES: Preferences = {
  stepFreeDefault: false,
  speechRate: 1,
  alertsEnabled: true,
  language: null,
};

function serializeSettings(
  { userId, pushToken }: Session,
  row: typeof userSettings.$inferSelect | undefined,
): Settings {
  const { stepFreeDefault, speechRate, alertsEnabled, language } =
    row ?? DEFAULT_PREFERENCES;

  return {
    stepFreeDefault,
    speechRate,
    alertsEnabled,
    language,
    userId,
    pushToken,
    updatedAt: row?.updatedAt.toISOString() ?? null,
  };
}

export async function getSettings(
  database: Database,
  session: Session,
): Promise<Settings> {
  const [row] = await database
    .select()
    .from(userSettings)
    .where(eq(userSettings.userId, session.userId));
  return serializeSettings(session, row);
}

export function updateSettings(
  database: Database,
  session: Session,
  update: Partial<Preferences>,
  now: Date,
): Promise<Settings> {
  const { userId } = session;
  const changes = { ...update, updatedAt: now };

  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const [row] = await transaction
      .insert(userSettings)
      .values({ ...DEFAULT_PREFERENCES, ...changes, userId })
      .onConflictDoUpdate({ target: userSettings.userId, set: changes })
      .returning();
    return serializeSettings(session, row);
  });
}
