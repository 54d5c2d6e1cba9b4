import {
  privateApiMock,
  publicApiMock,
  signInTestUser,
  TEST_SESSION,
} from '../../../dev/testing';
import { i18n } from '../../i18n';
import { startSession, useSessionStore } from '../../store/session';
import { privateClient, publicClient } from '../clients';

beforeEach(signInTestUser);

describe('headers', () => {
  it('sends no token with a public request', async () => {
    await publicClient.get('/region');

    expect(publicApiMock.history.get[0].headers).not.toHaveProperty(
      'Authorization',
    );
  });

  it('sends the token of the user who started a private request', async () => {
    privateApiMock.onGet('/account').reply(200);

    const request = privateClient.get('/account');
    startSession({ token: 'other-token', userId: 'other-user' });
    await request;

    expect(privateApiMock.history.get[0].headers?.Authorization).toBe(
      'Bearer test-token',
    );
  });

  it("sends the app's language", async () => {
    await i18n.changeLanguage('fr');

    await publicClient.get('/region');

    expect(publicApiMock.history.get[0].headers?.['Accept-Language']).toBe(
      'fr',
    );
  });
});

describe('a 401', () => {
  beforeEach(() => {
    privateApiMock.onGet('/account').reply(401);
  });

  it('drops the token and keeps the user id', async () => {
    await Promise.allSettled([privateClient.get('/account')]);

    expect(useSessionStore.getState()).toEqual({
      token: null,
      userId: TEST_SESSION.userId,
    });
  });

  it('leaves a newer session alone', async () => {
    const request = privateClient.get('/account');
    startSession({ token: 'new-token', userId: TEST_SESSION.userId });
    await Promise.allSettled([request]);

    expect(useSessionStore.getState().token).toBe('new-token');
  });
});

describe('errors', () => {
  it('classifies a network error as offline', async () => {
    publicApiMock.onGet('/plan').networkError();

    await expect(publicClient.get('/plan')).rejects.toMatchObject({
      kind: 'offline',
    });
  });

  it('classifies a timeout', async () => {
    publicApiMock.onGet('/plan').timeout();

    await expect(publicClient.get('/plan')).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  it("exposes a problem's code and retry delay", async () => {
    publicApiMock
      .onGet('/plan')
      .reply(429, { code: 'rate_limited' }, { 'retry-after': '30' });

    await expect(publicClient.get('/plan')).rejects.toMatchObject({
      kind: 'problem',
      code: 'rate_limited',
      retryAfterSeconds: 30,
    });
  });

  it("classifies a proxy's HTML page as a server error", async () => {
    publicApiMock.onGet('/plan').reply(403, '<html>Forbidden</html>');

    await expect(publicClient.get('/plan')).rejects.toMatchObject({
      kind: 'server',
      code: null,
    });
  });
});
