import { create } from 'zustand';
import type { SecureStorage, Unsubscribe } from '../services';

const STORAGE_KEY = 'session';

interface Session {
  token: string | null;
  /** Outlives an expired token, so that the wallet keeps showing this user's tickets. */
  userId: string | null;
}

const GUEST_SESSION: Session = { token: null, userId: null };

export const useSessionStore = create<Session>(() => GUEST_SESSION);

export function useIsSignedIn(): boolean {
  return useSessionStore(session => session.token !== null);
}

export function startSession(session: { token: string; userId: string }): void {
  useSessionStore.setState(session);
}

/** For a token that the server refuses. Keeps `userId`. */
export function expireSession(): void {
  useSessionStore.setState({ token: null });
}

/** For sign-out and account deletion. */
export function clearSession(): void {
  useSessionStore.setState(GUEST_SESSION);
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
