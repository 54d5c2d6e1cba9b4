import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Services, Unsubscribe } from '../../../services';
import { useGuidedTripStore } from '../../../store/guidedTrip';
import {
  clearSnapshot,
  useSnapshotStore,
  useStoredGuidanceStore,
} from '../store/guidanceStore';
import { cancelFallbacks } from './fallbackNotifications';
import { startSession, type StopSession } from './guidanceSession';

/**
 * Runs a session for as long as there is a guided trip, with or without a screen. Returns a
 * function that stops it as the end of the process would, leaving its scheduled notifications.
 */
export async function connectGuidance(
  services: Services,
): Promise<Unsubscribe> {
  let stopSession: StopSession | null = null;

  function syncSession(): void {
    const { trip } = useGuidedTripStore.getState();
    const { checkpoint } = useStoredGuidanceStore.getState();

    // A launch for a background fetch may not watch the position.
    if (trip && !stopSession && AppState.currentState !== 'background') {
      clearSnapshot();
      stopSession = startSession(services);
    } else if (!trip && (stopSession || checkpoint)) {
      const stopping = stopSession?.();
      stopSession = null;
      eraseSession(services, stopping);
    }
  }

  await Promise.all([
    useGuidedTripStore.persist.rehydrate(),
    useStoredGuidanceStore.persist.rehydrate(),
  ]);
  syncSession();

  const subscriptions = [
    useGuidedTripStore.subscribe(syncSession),
    focusManager.subscribe(syncSession),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    stopSession?.();
    clearSnapshot();
  };
}

async function eraseSession(
  { notifications, speech }: Services,
  stopping: Promise<void> | undefined,
): Promise<void> {
  useStoredGuidanceStore.setState({ checkpoint: null });

  if (!useSnapshotStore.getState().snapshot?.status.isEnded) {
    clearSnapshot();
    speech.stopSpeech();
  }

  // The last update may still be scheduling notifications.
  await Promise.allSettled([stopping]);
  await cancelFallbacks(notifications);
}
