import { describe, expect, it, vi } from 'vitest';
import {
  createAccountApi,
  extractCode,
  getIncorrectCode,
} from '../../../../test/accountApi.js';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { dumpDatabase } from '../../../../test/databaseDump.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { deleteExpiredCodes } from '../emailCodes.js';
import { deleteExpiredThrottleEvents } from '../throttle.js';

const { database } = await createTestDatabase();

describe('POST /auth/code', () => {
  it('mails a code to the trimmed, lower-cased address', async () => {
    const api = createAccountApi(database);

    await api.requestCode(' Rider@Example.ORG ').expect(204);

    expect(api.sentMails).toMatchObject([
      {
        to: 'rider@example.org',
        subject: expect.stringMatching(/^\d{6} is your Rivelac sign-in code$/),
      },
    ]);
  });

  it('puts the same code in the text and HTML parts', async () => {
    const api = createAccountApi(database);

    const code = await api.receiveCode();

    expect(api.sentMails[0].html).toContain(`>${code}<`);
  });

  it('writes the mail in the Accept-Language', async () => {
    const api = createAccountApi(database);

    await api.requestCode().set('Accept-Language', 'fr-FR');

    expect(api.sentMails[0].text).toContain('expire dans 10 minutes');
  });

  it('responds alike for a registered and an unregistered address', async () => {
    const api = createAccountApi(database);
    const { email } = await createSignedInUser(api);

    await api.requestCode(email).expect(204, '');
    await api.requestCode('unregistered@example.org').expect(204, '');
  });

  it.each([
    'rider',
    'rider@example.org\r\nBcc: other@example.org',
    'rider@example.org, other@example.org',
    'rider\u0000@example.org',
  ])('rejects the address %j', async email => {
    const api = createAccountApi(database);

    await api.requestCode(email).expect(400);

    expect(api.sentMails).toEqual([]);
  });

  it('stores neither the address, the IP address nor the code', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode('private@example.org');

    const dump = JSON.stringify(await dumpDatabase(database));

    expect(dump).not.toMatch(
      new RegExp(`private@example.org|127\\.0\\.0\\.1|"${code}"`),
    );
  });
});

describe('retry and resend', () => {
  it('neither mails nor replaces the code on a retry after 10 s', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();

    api.clock.advanceTime(10_000);
    await api.requestCode().expect(204);

    expect(api.sentMails).toHaveLength(1);
    await api.verifyCode(code).expect(200);
  });

  it('mails once for 20 concurrent requests', async () => {
    const api = createAccountApi(database);

    const statusCounts = await sendConcurrentRequests(database, 20, () =>
      api.requestCode(),
    );

    expect(statusCounts).toEqual({ 204: 20 });
    expect(api.sentMails).toHaveLength(1);
  });

  it('replaces the code on a resend after 30 s', async () => {
    const api = createAccountApi(database);
    const firstCode = await api.receiveCode();

    api.clock.advanceTime(30_000);
    const secondCode = await api.receiveCode();

    await api.verifyCode(firstCode).expect(422);
    await api.verifyCode(secondCode).expect(200);
  });

  it('mails a new code at once when the previous one was redeemed', async () => {
    const api = createAccountApi(database);
    await api.signIn();

    await api.requestCode().expect(204);

    expect(api.sentMails).toHaveLength(2);
  });
});

describe('SMTP failure', () => {
  it('responds with 503', async () => {
    const api = createAccountApi(database);
    vi.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('ECONNREFUSED'),
    );

    const { body } = await api.requestCode().expect(503);

    expect(body.code).toBe('mail_unavailable');
  });

  it('mails on the next request, without counting the failed one', async () => {
    const api = createAccountApi(database, { perAddressPerHour: 1 });
    vi.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('ECONNREFUSED'),
    );
    await api.requestCode().expect(503);

    const code = await api.receiveCode();

    await api.verifyCode(code).expect(200);
  });

  it('keeps the previous code valid when a resend fails', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();
    vi.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('ECONNREFUSED'),
    );

    api.clock.advanceTime(30_000);
    await api.requestCode().expect(503);

    await api.verifyCode(code).expect(200);
  });

  it('counts a failed mail whose code was attempted during the SMTP exchange', async () => {
    const api = createAccountApi(database, { perAddressPerHour: 1 });
    vi.spyOn(api.mailer, 'sendMail').mockImplementationOnce(async mail => {
      await api.verifyCode(getIncorrectCode(extractCode(mail)));
      throw new Error('ETIMEDOUT');
    });

    await api.requestCode().expect(503);

    await api.requestCode().expect(429);
  });
});

describe('cleanup', () => {
  it('deletes only the expired codes and throttle events', async () => {
    const api = createAccountApi(database);
    await api.requestCode().expect(204);
    api.clock.setTime('2027-02-01T07:00:00Z');
    await api.requestCode().expect(204);

    await deleteExpiredCodes(database, api.clock.getCurrentTime());
    await deleteExpiredThrottleEvents(database, api.clock.getCurrentTime());

    const dump = await dumpDatabase(database);
    expect(dump.email_codes).toHaveLength(1);
    expect(dump.throttle_events).toHaveLength(3);
  });
});
