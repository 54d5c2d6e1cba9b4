import { describe, expect, it } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';

const { database } = await createTestDatabase();

async function createUserClient() {
  const api = createAccountApi(database);
  const user = await createSignedInUser(api);

  return {
    ...user,
    getBody: async (path: string) =>
      (await api.client.get(path).set(user.headers).expect(200)).body,
    patch: (path: string, body?: object) =>
      api.client.patch(path).set(user.headers).send(body),
  };
}

describe('/account', () => {
  it('stores the contact details as typed, trimmed', async () => {
    const user = await createUserClient();

    await user
      .patch('/account', {
        displayName: " Voyageur d'Été ",
        phone: '+33 6 39 98 00 00',
      })
      .expect(200);

    expect(await user.getBody('/account')).toMatchObject({
      displayName: "Voyageur d'Été",
      phone: '+33 6 39 98 00 00',
    });
  });

  it('clears the phone and keeps the omitted name', async () => {
    const user = await createUserClient();
    await user
      .patch('/account', { displayName: 'Rider', phone: '06.39.98.00.00' })
      .expect(200);

    const { body } = await user.patch('/account', { phone: null });

    expect(body).toMatchObject({ displayName: 'Rider', phone: null });
  });

  it.each([
    ['no body', undefined],
    ['no field', {}],
    ['an unverified address', { email: 'other@example.org' }],
    ['a name with U+0000', { displayName: 'a\u0000b' }],
    ['a name of 101 characters', { displayName: 'a'.repeat(101) }],
    ['a phone without digits', { phone: '(...) ---' }],
  ])('rejects an update with %s', async (_description, update) => {
    const user = await createUserClient();

    await user.patch('/account', update).expect(400);
  });

  it("leaves another user's details unchanged", async () => {
    const user = await createUserClient();
    const otherUser = await createUserClient();

    await user.patch('/account', { displayName: 'Rider' }).expect(200);

    expect(await otherUser.getBody('/account')).toMatchObject({
      id: otherUser.userId,
      displayName: '',
    });
  });
});

describe('/account/settings', () => {
  it('returns the defaults with a null updatedAt before the first update', async () => {
    const user = await createUserClient();

    expect(await user.getBody('/account/settings')).toEqual({
      userId: user.userId,
      stepFreeDefault: false,
      speechRate: 1,
      alertsEnabled: true,
      language: null,
      pushToken: user.pushToken,
      updatedAt: null,
    });
  });

  it('keeps the fields that an update omits', async () => {
    const user = await createUserClient();

    await user.patch('/account/settings', { speechRate: 1.1, language: 'fr' });
    await user.patch('/account/settings', { stepFreeDefault: true });

    expect(await user.getBody('/account/settings')).toMatchObject({
      stepFreeDefault: true,
      speechRate: 1.1,
      alertsEnabled: true,
      language: 'fr',
      updatedAt: '2027-01-11T07:00:00.000Z',
    });
  });

  it.each([
    { speechRate: 0.49 },
    { speechRate: 2.01 },
    { language: 'de' },
    { alertsEnabled: 'false' },
  ])('rejects %j', async update => {
    const user = await createUserClient();

    await user.patch('/account/settings', update).expect(400);
  });

  it("ignores another user's id in the body", async () => {
    const user = await createUserClient();
    const otherUser = await createUserClient();

    await user
      .patch('/account/settings', { userId: otherUser.userId, speechRate: 2 })
      .expect(200);

    expect(await otherUser.getBody('/account/settings')).toMatchObject({
      speechRate: 1,
    });
  });
});
