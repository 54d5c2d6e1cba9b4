import { getSignInPrompt } from '../signInPrompt';

it('names the action that needs an account', () => {
  expect(getSignInPrompt('addFavourite', 'guest').heading).toBe(
    'Sign in to save this favourite',
  );
});

it('names both the action and the ended session', () => {
  expect(getSignInPrompt('book', 'ended')).toEqual({
    heading: 'Sign in to book this bike',
    message: 'This phone was signed out. We’ll e-mail you a new code.',
  });
});

it('names the expired session when there is no action', () => {
  expect(getSignInPrompt(undefined, 'expired').heading).toBe(
    'Your session has expired',
  );
});

it('gives no reason to a guest who chose to sign in', () => {
  expect(getSignInPrompt(undefined, 'guest').heading).toBe(
    'No password needed',
  );
});
