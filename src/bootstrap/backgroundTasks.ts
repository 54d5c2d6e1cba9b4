import {
  detectAccountDeletion,
  sendPendingSignOuts,
} from '../features/account';
import { syncAlertNotifications } from '../features/alerts';
import { syncReminders } from '../features/planner';
import { syncSchedules } from '../features/stops';
import { syncWallet } from '../features/tickets';
import type { Services } from '../services';

type BackgroundTask = (services: Services) => Promise<void>;

const BACKGROUND_TASKS: BackgroundTask[] = [
  syncWallet,
  syncAlertNotifications,
  syncReminders,
  sendPendingSignOuts,
  syncSchedules,
];

/** A task that fails does not stop the others, and is tried again at the next run. */
export async function runBackgroundTasks(services: Services): Promise<void> {
  await Promise.allSettled(BACKGROUND_TASKS.map(task => task(services)));

  // Last, because it follows up on a token that the other tasks had refused.
  await Promise.allSettled([detectAccountDeletion(services)]);
}
