import { startSession } from '../../src/store/session';

export const TEST_SESSION = {
  token: 'test-token',
  userId: '00000000-0000-4000-8000-000000000001',
};

export function signInTestUser(): void {
  startSession(TEST_SESSION);
}
