import { create } from 'zustand';
import type { SecureStorage, Unsubscribe } from '../services';

const STORAGE_KEY = 'session';

interface Session {
  token: string | null;
  /** Outlives an expired token, so that the wallet keeps showing this user's tickets. */
  userId: string | null;
  /** The token of a session that another device ended. The server accepts it only for ticket activations and sign-out. */
  endedToken?: string;
}

const GUEST_SESSION: Session = { token: null, userId: null };

export const useSessionStore = create<Session>(() => GUEST_SESSION);

export function useIsSignedIn(): boolean {
  return useSessionStore(session => session.token !== null);
}

export function startSession(session: { token: string; userId: string }): void {
  useSessionStore.setState(session, true);
}

/** For a token that the server refuses. Keeps `userId`. */
export function expireSession(): void {
  useSessionStore.setState({ token: null, endedToken: undefined });
}

/** For a session that another device ended. Keeps `userId`, and the token as `endedToken`. */
export function endSession(): void {
  useSessionStore.setState(({ token, endedToken }) => ({
    token: null,
    endedToken: token ?? endedToken,
  }));
}

/** For sign-out and account deletion. */
export function clearSession(): void {
  useSessionStore.setState(GUEST_SESSION, true);
}

/** Loads the stored session, then stores every change. */
export async function persistSession(
  secureStorage: SecureStorage,
): Promise<Unsubscribe> {
  // An unreadable keychain item must not block guest features.
  const storedJson = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
  if (storedJson !== null) {
    useSessionStore.setState(JSON.parse(storedJson));
  }

  return useSessionStore.subscribe(session =>
    secureStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  );
}
