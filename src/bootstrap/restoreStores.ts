import { useDeletionNoticeStore, useSyncStore } from '../features/account';
import { useFilterStore } from '../features/nearby';
import { useRecentPlacesStore } from '../features/places';
import {
  useRememberedOptionsStore,
  useSearchHistoryStore,
} from '../features/planner';
import { useScheduleIndex } from '../features/stops';
import { useClockStore } from '../store/clock';
import { useReminderStore } from '../store/reminders';
import { useSettingsStore } from '../store/settings';

/**
 * Lists every persisted store but guidance's, which `connectGuidance` restores. A module is evaluated
 * at its first use, so a store that restored itself would be read, or cleared, before it had its state.
 */
export async function restoreStores(): Promise<void> {
  await Promise.all(
    [
      useClockStore,
      useDeletionNoticeStore,
      useFilterStore,
      useRecentPlacesStore,
      useRememberedOptionsStore,
      useReminderStore,
      useScheduleIndex,
      useSearchHistoryStore,
      useSettingsStore,
      useSyncStore,
    ].map(store => store.persist.rehydrate()),
  );
}
