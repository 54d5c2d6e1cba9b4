import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';

const { database } = await createTestDatabase();
const api = createAccountApi(database);

async function receiveChangeCode({ headers }, email: string) {
  await api.client
    .post('/account/email/code')
    .set(headers)
    .send({ email })
    .expect(204);
  return api.getLatestCode();
}

function changeEmail({ headers }, email: string, code: string) {
  return api.client.put('/account/email').set(headers).send({ email, code });
}

describe('address change', () => {
  it('mails a confirmation code to the new address', async () => {
    const user = await createSignedInUser(api);

    const code = await receiveChangeCode(user, 'mailed@example.org');

    expect(api.sentMails.at(-1)).toMatchObject({
      to: 'mailed@example.org',
      subject: `${code} is your Rivelac confirmation code`,
    });
  });

  it('moves the account to the confirmed address', async () => {
    const user = await createSignedInUser(api);
    const code = await receiveChangeCode(user, 'moved@example.org');

    await changeEmail(user, 'moved@example.org', code).expect(200);

    const signInResult = await api.signIn('moved@example.org');
    expect(signInResult.user.id).toBe(user.userId);
  });

  it("responds with 409 once the code proves another account's address", async () => {
    const user = await createSignedInUser(api);
    const { email } = await createSignedInUser(api);
    const code = await receiveChangeCode(user, email);

    const { body } = await changeEmail(user, email, code).expect(409);

    expect(body.code).toBe('email_taken');
  });

  it('tells the previous address, once for a repeated request', async () => {
    const user = await createSignedInUser(api);
    const code = await receiveChangeCode(user, 'notified@example.org');
    const headers = { ...user.headers, 'Idempotency-Key': user.userId };

    await changeEmail({ headers }, 'notified@example.org', code).expect(200);
    await changeEmail({ headers }, 'notified@example.org', code).expect(200);

    expect(api.sentMails.filter(({ to }) => to === user.email)).toMatchObject([
      { subject: 'Your Rivelac e-mail address was changed' },
    ]);
  });

  it('succeeds when the previous mailbox no longer exists', async () => {
    const user = await createSignedInUser(api);
    const code = await receiveChangeCode(user, 'replacement@example.org');
    vi.spyOn(api.mailer, 'sendMail').mockRejectedValueOnce(new Error('550'));

    await changeEmail(user, 'replacement@example.org', code).expect(200);
  });

  it('fails no statement, which PostgreSQL would log, when two users claim one address', async () => {
    const email = 'contested@example.org';
    const firstUser = await createSignedInUser(api);
    const secondUser = await createSignedInUser(api);
    const firstCode = await receiveChangeCode(firstUser, email);
    const secondCode = await receiveChangeCode(secondUser, email);
    const mockQuery = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => mockQuery.mockRestore());

    const responses = await Promise.all([
      changeEmail(firstUser, email, firstCode),
      changeEmail(secondUser, email, secondCode),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(mockQuery.mock.settledResults.map(({ type }) => type)).not.toContain(
      'rejected',
    );
  });

  it("does not reveal another account's address without its code", async () => {
    const user = await createSignedInUser(api);
    const { email } = await createSignedInUser(api);

    const { body } = await changeEmail(user, email, '123456');

    expect(body.code).toBe('invalid_code');
  });

  it('rejects a sign-in code', async () => {
    const user = await createSignedInUser(api);

    const code = await api.receiveCode('sign-in@example.org');

    await changeEmail(user, 'sign-in@example.org', code).expect(422);
  });

  it('does not sign in with a confirmation code', async () => {
    const user = await createSignedInUser(api);

    const code = await receiveChangeCode(user, 'confirmation@example.org');

    await api.verifyCode(code, 'confirmation@example.org').expect(422);
  });

  it('rejects a code that another user requested', async () => {
    const user = await createSignedInUser(api);
    const otherUser = await createSignedInUser(api);

    const code = await receiveChangeCode(otherUser, 'other@example.org');

    await changeEmail(user, 'other@example.org', code).expect(422);
  });
});
