import { useSyncExternalStore } from 'react';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import type { Unsubscribe } from '../../../services';
import { useSnapshotStore } from '../store/guidanceStore';
import type { GuidanceSnapshot } from '../types';

function skipSubscription(): Unsubscribe {
  return () => {};
}

/** The session publishes a snapshot every second, mostly with the display off. Only a visible screen renders it. */
export function useVisibleSnapshot(): GuidanceSnapshot | null {
  return useSyncExternalStore(
    useIsScreenVisible() ? useSnapshotStore.subscribe : skipSubscription,
    () => useSnapshotStore.getState().snapshot,
  );
}
