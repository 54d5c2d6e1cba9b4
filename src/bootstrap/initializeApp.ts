import { focusManager, QueryObserver } from '@tanstack/react-query';
import { setApiBaseUrl } from '../api/clients';
import {
  connectQueryManagers,
  queryClient,
  removeUserQueries,
} from '../api/queryClient';
import { persistQueries } from '../api/queryPersistence';
import { regionQueryOptions } from '../api/region';
import { watchReminders } from '../features/planner';
import { i18n, selectLanguage } from '../i18n';
import { setTimeZone } from '../i18n/moment';
import type { Services, Unsubscribe } from '../services';
import {
  clearSession,
  persistSession,
  useSessionStore,
} from '../store/session';
import { useSettingsStore } from '../store/settings';
import { restoreStores } from './restoreStores';

/**
 * Restores the stored state and connects it to `services`. Never waits for the
 * network. Returns a function that disconnects it again.
 */
export async function initializeApp(services: Services): Promise<Unsubscribe> {
  setApiBaseUrl(services.apiBaseUrl);
  connectQueryManagers(services.connectivity);

  const [stopSessionPersistence, stopQueryPersistence] = await Promise.all([
    persistSession(services.secureStorage),
    persistQueries(),
    restoreStores(),
  ]);

  // The iOS keychain outlives a reinstall, but a new installation starts as a guest.
  if (!useSettingsStore.getState().hasCompletedOnboarding) {
    clearSession();
  }

  // The app may have stopped between a sign-out and the next write of the cache.
  if (useSessionStore.getState().token === null) {
    removeUserQueries();
  }

  const subscriptions = [
    stopSessionPersistence,
    stopQueryPersistence,
    syncLanguage(services),
    syncTimeZone(),
    watchReminders(services),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function syncLanguage(services: Services): Unsubscribe {
  function applyLanguage(): void {
    const language = selectLanguage([
      useSettingsStore.getState().language,
      ...services.getPreferredLanguages(),
    ]);

    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }

  applyLanguage();
  const subscriptions = [
    useSettingsStore.subscribe(applyLanguage),
    // Android changes the device's language without restarting the process.
    focusManager.subscribe(applyLanguage),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function syncTimeZone(): Unsubscribe {
  const regionObserver = new QueryObserver(queryClient, regionQueryOptions);

  function applyTimeZone(): void {
    const region = regionObserver.getCurrentResult().data;

    if (region) {
      setTimeZone(region);
    }
  }

  applyTimeZone();
  return regionObserver.subscribe(applyTimeZone);
}
