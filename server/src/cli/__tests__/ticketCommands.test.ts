import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/testDatabase.js';
import { createTicketingApi } from '../../../test/ticketingApi.js';
import { ticketVector } from '../../../test/ticketVector.js';

const { database, databaseUrl } = await createTestDatabase();
const temporaryDirectory = await mkdtemp(join(tmpdir(), 'rivelac-keys-'));
const keysPath = join(temporaryDirectory, 'keys.json');
await writeFile(keysPath, JSON.stringify(ticketVector.keyList));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

function runScript(fileName: string, commandArguments: string[], env = {}) {
  const scriptPath = fileURLToPath(new URL(`../${fileName}`, import.meta.url));
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...commandArguments],
    { encoding: 'utf8', env },
  );
}

describe('verify-ticket', () => {
  function verifyVector(time: string, keysSource = keysPath) {
    return runScript('verifyTicket.ts', [
      ticketVector.code,
      '--keys',
      keysSource,
      '--at',
      time,
    ]);
  }

  it('describes a valid code, given only the public keys', () => {
    expect(verifyVector('2027-01-11T07:12:45Z')).toMatchObject({
      status: 0,
      stdout: [
        'VALID',
        'Ticket     3f2b8c1e-5a47-4d09-9b6e-7c0d1a2e4f58',
        'Number     3F2B8C',
        'Product    multi',
        'Trip       3 of 10',
        'Activated  2027-01-11T07:04:00.000Z',
        'Expires    2027-01-11T08:04:00.000Z\n',
      ].join('\n'),
    });
  });

  it('exits with status 2 and the reason for a rejected code', () => {
    expect(verifyVector('2027-01-11T07:13:41Z')).toMatchObject({
      status: 2,
      stdout: 'REJECTED: stale_code\n',
    });
  });

  it('exits with status 1 when the keys cannot be read', () => {
    expect(verifyVector('2027-01-11T07:12:45Z', 'missing.json')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^missing.json: ENOENT/),
    });
  });
});

describe('refund-order', () => {
  it('refunds the order and states the amount to repay', async () => {
    const api = await createTicketingApi(database);
    const { orderId } = await api.buyTicket('multi');

    const { stdout } = runScript('refundOrder.ts', [orderId], {
      DATABASE_URL: databaseUrl,
    });

    expect(stdout).toContain('repay 12.00 EUR');
    expect(await api.listTickets()).toMatchObject([{ state: 'refunded' }]);
  });
});
