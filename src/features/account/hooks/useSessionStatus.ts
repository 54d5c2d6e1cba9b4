import { useSessionStore } from '../../../store/session';

/** `expired`: the server refused the token. `ended`: another device ended the session. */
export type SessionStatus = 'guest' | 'signedIn' | 'expired' | 'ended';

export function useSessionStatus(): SessionStatus {
  return useSessionStore(({ token, userId, endedToken }) => {
    if (token !== null) {
      return 'signedIn';
    }
    if (endedToken) {
      return 'ended';
    }
    return userId === null ? 'guest' : 'expired';
  });
}
