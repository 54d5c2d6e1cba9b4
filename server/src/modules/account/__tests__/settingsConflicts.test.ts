import { expect, it } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { userSettings } from '../../../db/schema/users.js';

const { database } = await createTestDatabase();

/** The server's time is 07:00. */
async function createSettingsClient() {
  const api = createAccountApi(database);
  const { userId, headers } = await createSignedInUser(api);

  async function patchSettings(update: object) {
    const { body } = await api.client
      .patch('/account/settings')
      .set(headers)
      .send(update)
      .expect(200);
    return body;
  }

  function setSpeechRate(speechRate: number, time: string | null) {
    const changedAt = time && `2027-01-11T${time}:00Z`;
    return patchSettings({ speechRate, changedAt: { speechRate: changedAt } });
  }

  return { userId, patchSettings, setSpeechRate };
}

it('keeps the later change when an earlier one arrives last', async () => {
  const { setSpeechRate } = await createSettingsClient();
  await setSpeechRate(0.75, '06:30');

  expect(await setSpeechRate(2, '06:00')).toMatchObject({ speechRate: 0.75 });
});

it('dates each setting separately', async () => {
  const { patchSettings, setSpeechRate } = await createSettingsClient();
  await setSpeechRate(0.75, '06:00');
  await patchSettings({ stepFreeDefault: true });

  expect(await setSpeechRate(2, '06:30')).toMatchObject({
    speechRate: 2,
    stepFreeDefault: true,
  });
});

it('does not let a future change time block later changes', async () => {
  const { setSpeechRate } = await createSettingsClient();
  await setSpeechRate(0.75, '23:00');

  expect(await setSpeechRate(2, '07:00')).toMatchObject({ speechRate: 2 });
});

it("applies a guest's choice to a setting that the account never set", async () => {
  const { setSpeechRate } = await createSettingsClient();

  expect(await setSpeechRate(2, null)).toMatchObject({ speechRate: 2 });
});

it.each(['06:00', null])(
  "keeps the account's value from %s over a guest's choice",
  async time => {
    const { setSpeechRate } = await createSettingsClient();
    await setSpeechRate(1, time);

    expect(await setSpeechRate(2, null)).toMatchObject({ speechRate: 1 });
  },
);

it("keeps a value that was stored without change times over a guest's choice", async () => {
  const { userId, setSpeechRate } = await createSettingsClient();
  await database.insert(userSettings).values({
    userId,
    stepFreeDefault: false,
    speechRate: 1.5,
    alertsEnabled: true,
    updatedAt: new Date('2027-01-01T00:00:00Z'),
  });

  expect(await setSpeechRate(2, null)).toMatchObject({ speechRate: 1.5 });
});
