import { describe, expect, it, vi } from 'vitest';
import {
  createAccountApi,
  extractCode,
  getIncorrectCode,
} from '../../../../test/accountApi.js';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { UnconfirmedMailError } from '../../../mail/mailer.js';

type AccountApi = ReturnType<typeof createAccountApi>;

const SHORT_TIMEOUT_MS = 1;

const { database } = await createTestDatabase();

/** The next SMTP exchange lasts until `fail` is called. */
function stallNextMail(api: AccountApi) {
  let fail: (error: Error) => void;
  const mockSendMail = vi
    .spyOn(api.mailer, 'sendMail')
    .mockImplementationOnce(
      () => new Promise((_resolve, reject) => (fail = reject)),
    );

  return {
    mockSendMail,
    fail: (error: Error) => fail(error),
    getCode: () => extractCode(mockSendMail.mock.calls[0][0]),
  };
}

describe('a stalled SMTP server', () => {
  it('gives 503 mail_delayed to the request and to its retry', async () => {
    const api = createAccountApi(database, {}, SHORT_TIMEOUT_MS);
    stallNextMail(api);

    const responses = [await api.requestCode(), await api.requestCode()];

    expect(responses.map(({ body }) => body.code)).toEqual([
      'mail_delayed',
      'mail_delayed',
    ]);
  });

  it('gives a retry the failure of the first request', async () => {
    const api = createAccountApi(database);
    const exchange = stallNextMail(api);
    const firstResponse = api.requestCode().then(({ status }) => status);
    await vi.waitUntil(() => exchange.mockSendMail.mock.calls.length > 0);
    const mockTimeout = vi.spyOn(AbortSignal, 'timeout');
    const retryResponse = api.requestCode().then(({ body }) => body.code);
    await vi.waitUntil(() => mockTimeout.mock.calls.length > 0);

    exchange.fail(new Error('550 No mailbox'));

    expect([await firstResponse, await retryResponse]).toEqual([
      503,
      'mail_unavailable',
    ]);
  });

  it('leaves the code valid', async () => {
    const api = createAccountApi(database, {}, SHORT_TIMEOUT_MS);
    const exchange = stallNextMail(api);

    await api.requestCode().expect(503);

    await api.verifyCode(exchange.getCode()).expect(200);
  });
});

describe('a mail that the SMTP server never confirmed', () => {
  async function requestUnconfirmedCode(api: AccountApi) {
    let code = '';
    vi.spyOn(api.mailer, 'sendMail').mockImplementationOnce(async mail => {
      code = extractCode(mail);
      throw new UnconfirmedMailError('Timeout');
    });
    await api.requestCode().expect(503);
    return code;
  }

  it('has a valid code', async () => {
    const api = createAccountApi(database);

    const code = await requestUnconfirmedCode(api);

    await api.verifyCode(code).expect(200);
  });

  it('does not replace the previous code', async () => {
    const api = createAccountApi(database);
    const previousCode = await api.receiveCode();
    api.clock.advanceTime(30_000);

    await requestUnconfirmedCode(api);

    await api.verifyCode(previousCode).expect(200);
  });

  it('gives the previous code no extra attempts', async () => {
    const api = createAccountApi(database);
    const previousCode = await api.receiveCode();
    api.clock.advanceTime(30_000);
    await requestUnconfirmedCode(api);

    await sendConcurrentRequests(database, 5, () =>
      api.verifyCode(getIncorrectCode(previousCode)),
    );

    await api.verifyCode(previousCode).expect(422);
  });

  it('counts towards the sending limit', async () => {
    const api = createAccountApi(database, { perAddressPerHour: 1 });
    await requestUnconfirmedCode(api);

    api.clock.advanceTime(30_000);

    await api.requestCode().expect(429);
  });
});
