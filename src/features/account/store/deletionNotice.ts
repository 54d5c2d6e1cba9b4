import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Stored, because a background task can learn of the deletion while no screen is mounted. */
export const useDeletionNoticeStore = create<{ isVisible: boolean }>()(
  persist((): { isVisible: boolean } => ({ isVisible: false }), {
    name: 'deletionNotice',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setDeletionNoticeVisible(isVisible: boolean): void {
  useDeletionNoticeStore.setState({ isVisible });
}
