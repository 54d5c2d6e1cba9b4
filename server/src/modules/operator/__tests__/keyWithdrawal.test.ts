import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { auditEvents } from '../../../db/schema/auditEvents.js';
import {
  getPublishedSigner,
  registerSigningKey,
} from '../../tickets/signingKeys.js';
import { describeSigningKeys, withdrawSigningKey } from '../keyWithdrawal.js';

const { database } = await createTestDatabase();
const KEY_USE_TIMEOUT_MS = 30_000;

function withdrawKey({ ticketSigner, clock }) {
  return withdrawSigningKey(
    database,
    ticketSigner.keyId,
    clock.getCurrentTime(),
  );
}

function registerKey({ signingKey, clock }) {
  return registerSigningKey(database, signingKey, clock.getCurrentTime());
}

async function createApiWithWithdrawnKey() {
  const api = await createTicketingApi(database);
  api.clock.advanceTime(KEY_USE_TIMEOUT_MS);
  await withdrawKey(api);
  return api;
}

describe('a withdrawn key', () => {
  it('is missing from the key list, unlike its successor', async () => {
    const { ticketSigner } = await createApiWithWithdrawnKey();
    const nextApi = await createTicketingApi(database);

    const { keys } = (await nextApi.get('/ticket-keys')).body;

    const keyIds = keys.map(key => key.id);
    expect(keyIds).toContain(nextApi.ticketSigner.keyId);
    expect(keyIds).not.toContain(ticketSigner.keyId);
  });

  it('has an audit event', async () => {
    const { ticketSigner } = await createApiWithWithdrawnKey();

    expect(await database.select().from(auditEvents)).toContainEqual(
      expect.objectContaining({
        command: 'withdraw-key',
        details: { keyId: ticketSigner.keyId },
      }),
    );
  });

  it('cannot be published again by a process that starts with it', async () => {
    const api = await createApiWithWithdrawnKey();

    await expect(registerKey(api)).rejects.toThrow('is the withdrawn key');
  });

  it('cannot sign for grant-ticket', async () => {
    const { signingKey } = await createApiWithWithdrawnKey();

    await expect(getPublishedSigner(database, signingKey)).rejects.toThrow(
      'not among the published keys',
    );
  });

  it('cannot be withdrawn twice', async () => {
    const api = await createApiWithWithdrawnKey();

    await expect(withdrawKey(api)).rejects.toThrow('already withdrawn');
  });

  it('is listed with the time of its withdrawal', async () => {
    const { ticketSigner, clock } = await createApiWithWithdrawnKey();

    expect(
      await describeSigningKeys(database, clock.getCurrentTime()),
    ).toContain(`${ticketSigner.keyId}  withdrawn 2027-01-11T07:00:30.000Z`);
  });
});

describe('withdrawSigningKey', () => {
  it('refuses a key that a running process keeps registering', async () => {
    const api = await createTicketingApi(database);
    api.clock.advanceTime(KEY_USE_TIMEOUT_MS);
    await registerKey(api);

    await expect(withdrawKey(api)).rejects.toThrow('still signs with');
  });

  it('lists the keys for an unknown id', async () => {
    const { ticketSigner, clock } = await createTicketingApi(database);

    await expect(
      withdrawSigningKey(database, '00000000', clock.getCurrentTime()),
    ).rejects.toThrow(`${ticketSigner.keyId}  published, in use`);
  });
});
