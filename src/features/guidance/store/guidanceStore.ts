import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { GuidanceProgress } from '../engine';
import type { GuidanceSnapshot } from '../types';

/** What a session needs to resume after a restart. It holds no coordinate. */
export interface Checkpoint {
  /** See `getTripKey`. */
  tripKey: string;
  progress: GuidanceProgress;
  /** The time of each cue's scheduled notification, by cue id. */
  scheduledTimesMs: Record<string, number>;
}

interface StoredGuidance {
  checkpoint: Checkpoint | null;
  /** Null until the user chooses: speech then follows the screen reader. */
  isSpeechEnabled: boolean | null;
}

export const useStoredGuidanceStore = create<StoredGuidance>()(
  persist((): StoredGuidance => ({ checkpoint: null, isSpeechEnabled: null }), {
    name: 'guidance',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** In memory only. The last snapshot of a trip that ended by itself stays, for the arrival screen. */
export const useSnapshotStore = create<{ snapshot: GuidanceSnapshot | null }>(
  () => ({ snapshot: null }),
);

export function setSpeechEnabled(isSpeechEnabled: boolean): void {
  useStoredGuidanceStore.setState({ isSpeechEnabled });
}

export function clearSnapshot(): void {
  useSnapshotStore.setState({ snapshot: null });
}
