import type { Database } from '../../db/database.js';
import type { Language } from '../../model/language.js';
import { getSettings } from '../account/settingsService.js';
import type { Alert } from '../../model/alert.js';
import type { AlertService } from '../../runtime/alertService.js';
import type { SessionDependencies } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import { listFavourites } from '../favourites/favouriteService.js';
import { findAcknowledgedIds, getInstallation } from './acknowledgements.js';
import { MAX_NOTIFICATION_COUNT } from './schemas.js';

export interface NotificationDependencies extends SessionDependencies {
  listAlerts: AlertService['listAlerts'];
}

async function listSubscribedLineIds(
  database: Database,
  session: Session,
): Promise<string[]> {
  const { alertsEnabled } = await getSettings(database, session);
  if (!alertsEnabled) {
    return [];
  }

  const favourites = await listFavourites(database, session.userId);
  return favourites.flatMap(({ target, alertOn }) =>
    target.kind === 'line' && alertOn ? [target.refId] : [],
  );
}

/** Alerts on the user's subscribed lines that the session's installation has not acknowledged. */
export async function listNotifications(
  { database, listAlerts }: NotificationDependencies,
  session: Session,
  language: Language,
): Promise<Alert[]> {
  const installation = getInstallation(session);
  const lineIds = await listSubscribedLineIds(database, session);
  if (lineIds.length === 0) {
    return [];
  }

  const alerts = listAlerts(language, lineIds);
  const acknowledgedIds = await findAcknowledgedIds(
    database,
    installation,
    alerts.map(alert => alert.id),
  );
  return alerts
    .filter(alert => !acknowledgedIds.has(alert.id))
    .slice(0, MAX_NOTIFICATION_COUNT);
}
