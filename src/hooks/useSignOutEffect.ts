import { useEffect, useEffectEvent } from 'react';
import { useSessionStore } from '../store/session';

/** Calls `onSignOut` when the user signs out or is replaced by another, but not when a session expires. */
export function useSignOutEffect(onSignOut: () => void): void {
  const handleSignOut = useEffectEvent(onSignOut);

  useEffect(
    () =>
      useSessionStore.subscribe(({ userId }, previousSession) => {
        if (
          previousSession.userId !== null &&
          userId !== previousSession.userId
        ) {
          handleSignOut();
        }
      }),
    [],
  );
}
