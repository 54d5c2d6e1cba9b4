import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { userSettings } from '../../db/schema/users.js';
import { lockUser } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import {
  preferencesSchema,
  type Preferences,
  type Settings,
  type SettingsUpdate,
} from './schemas.js';

type SettingsRow = typeof userSettings.$inferSelect;
type ChangeTimesMs = NonNullable<SettingsRow['changeTimesMs']>;

const SETTING_NAMES = preferencesSchema.keyof().options;

const DEFAULT_PREFERENCES: Preferences = {
  stepFreeDefault: false,
  speechRate: 1,
  alertsEnabled: true,
  language: null,
};

function serializeSettings(
  { userId, pushToken }: Session,
  row: SettingsRow | undefined,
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

async function findSettingsRow(
  database: Database | Transaction,
  userId: string,
): Promise<SettingsRow | undefined> {
  const [row] = await database
    .select()
    .from(userSettings)
    .where(eq(userSettings.userId, userId));
  return row;
}

/** In a row without changeTimesMs, the settings that differ from their default date from updatedAt. */
function getChangeTimes(row: SettingsRow): ChangeTimesMs {
  return (
    row.changeTimesMs ??
    Object.fromEntries(
      SETTING_NAMES.filter(name => row[name] !== DEFAULT_PREFERENCES[name]).map(
        name => [name, row.updatedAt.getTime()],
      ),
    )
  );
}

/** A guest's choice precedes every other change. A future time would block later changes. */
function resolveChangeTimeMs(
  changedAt: string | null | undefined,
  now: Date,
): number {
  if (changedAt === null) {
    return 0;
  }
  return changedAt
    ? Math.min(Date.parse(changedAt), now.getTime())
    : now.getTime();
}

/** The columns to write: the settings of `update` that are newer than the stored ones, and every change time. */
function selectNewerSettings(
  storedTimesMs: ChangeTimesMs,
  update: SettingsUpdate,
  now: Date,
): Partial<Preferences> & { changeTimesMs: ChangeTimesMs } {
  const preferences: Partial<Preferences> = {};
  const changeTimesMs = { ...storedTimesMs };

  for (const name of SETTING_NAMES.filter(key => key in update)) {
    const changeTimeMs = resolveChangeTimeMs(update.changedAt?.[name], now);
    const storedTimeMs = storedTimesMs[name];
    const isNewer =
      storedTimeMs === undefined ||
      (changeTimeMs > 0 && changeTimeMs >= storedTimeMs);

    if (isNewer) {
      Object.assign(preferences, { [name]: update[name] });
      changeTimesMs[name] = changeTimeMs;
    }
  }
  return { ...preferences, changeTimesMs };
}

export async function getSettings(
  database: Database,
  session: Session,
): Promise<Settings> {
  return serializeSettings(
    session,
    await findSettingsRow(database, session.userId),
  );
}

export function updateSettings(
  database: Database,
  session: Session,
  update: SettingsUpdate,
  now: Date,
): Promise<Settings> {
  const { userId } = session;

  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const storedRow = await findSettingsRow(transaction, userId);
    const storedTimesMs = storedRow ? getChangeTimes(storedRow) : {};
    const changes = {
      ...selectNewerSettings(storedTimesMs, update, now),
      updatedAt: now,
    };

    const [row] = await transaction
      .insert(userSettings)
      .values({ ...DEFAULT_PREFERENCES, ...changes, userId })
      .onConflictDoUpdate({ target: userSettings.userId, set: changes })
      .returning();
    return serializeSettings(session, row);
  });
}
