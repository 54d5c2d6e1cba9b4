import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSessionStore } from '../store/session';
import type { SignInReason } from '../types/navigation';

type Action = () => void;

function hasToken(): boolean {
  return useSessionStore.getState().token !== null;
}

/**
 * Returns a function that runs `action` at once for a signed-in user. A guest
 * is sent to SignIn, which states `reason`, and `action` runs if they return
 * signed in. The calling component must stay mounted meanwhile.
 */
export function useRunSignedIn(reason: SignInReason): (action: Action) => void {
  const navigation = useNavigation();
  const pendingActionRef = useRef<Action | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;

      if (hasToken()) {
        pendingAction?.();
      }
    }, []),
  );

  return useCallback(
    action => {
      if (hasToken()) {
        action();
        return;
      }

      pendingActionRef.current = action;
      navigation.navigate('SignIn', { reason });
    },
    [navigation, reason],
  );
}
