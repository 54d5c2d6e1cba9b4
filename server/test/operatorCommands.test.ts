// Runs the production build through npm, so `npm run build` must have run.
import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, describe, expect, it } from 'vitest';
import { activateDataset } from '../src/dataset/datasetStorage.js';
import { sessions } from '../src/db/schema/sessions.js';
import { createAppStoreApi } from './appStoreApi.js';
import { createSignedInDevice } from './signedInUser.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';
import { createTestDatabase } from './testDatabase.js';
import { createTicketCode } from './ticketCodes.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const { database, databaseUrl } = await createTestDatabase();
const workingDirectory = createTemporaryDirectory(afterAll);

function runScript(
  name: string,
  args: string[],
  settings: object = { DATABASE_URL: databaseUrl },
) {
  const { PATH, HOME } = process.env;
  return new Promise(resolve =>
    execFile(
      'npm',
      ['run', '--silent', '--prefix', SERVER_DIRECTORY, name, '--', ...args],
      { cwd: workingDirectory, env: { PATH, HOME, ...settings } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

/** A rider with a pending order, in a newly imported region. */
async function createRider() {
  const api = await createAppStoreApi(database);
  // The commands read the real clock, on which the fake clock's session may have expired.
  await database.update(sessions).set({ expiresAt: new Date('2100-01-01') });
  const datasetId = await activateDataset(
    database,
    {
      region: { ...api.region, timeZone: 'Europe/Paris' },
      timetable: { feeds: [{ id: 'bus', lastServiceDate: '2020-12-31' }] },
      flexFeeds: [],
    },
    new Date('2027-01-11T02:00:00Z'),
  );
  const settings = {
    DATABASE_URL: databaseUrl,
    TICKET_SIGNING_KEY: api.signingKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return { ...api, datasetId, settings };
}

it.each([
  'activate-dataset',
  'export-sales',
  'find-user',
  'grant-ticket',
  'import',
  'migrate',
  'refund-order',
  'reset-transfer-limit',
  'revoke-sessions',
  'verify-ticket',
  'withdraw-key',
])('%s prints its help without any setting', async name => {
  expect(await runScript(name, ['--help'], {})).toEqual({
    exitCode: 0,
    stdout: expect.stringContaining(`Usage: npm run ${name} --`),
    stderr: '',
  });
});

it.each([
  ['activate-dataset', ['yesterday'], 'Expected a number'],
  [
    'export-sales',
    ['--from', '30/02/2027', '--to', '2027-03-01'],
    'Expected a date',
  ],
  [
    'export-sales',
    ['--from', '2027-03-02', '--to', '2027-03-01'],
    'is before --from',
  ],
  ['find-user', ['nobody@example.org'], 'No account has the address'],
  ['grant-ticket', ['a@example.org'], 'give --product, --payment or both'],
  [
    'grant-ticket',
    ['a@example.org', '--product', 'single', '--quantity', '11'],
    'from 1 to 10',
  ],
  [
    'grant-ticket',
    ['a@example.org', '--product', 'single', '--payment', ''],
    'Expected a store transaction',
  ],
  ['migrate', ['--force'], "unknown option '--force'"],
  ['refund-order', [], "missing required argument 'order'"],
  ['withdraw-key', ['ABCDEF12'], 'No signing key has the id abcdef12'],
])('%s explains the arguments %j', async (name, args, expectedMessage) => {
  const { exitCode, stderr } = await runScript(name, args);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(expectedMessage);
  expect(stderr).not.toMatch(/^\s+at /m);
});

describe('grant-ticket', () => {
  it('issues a ticket that verify-ticket accepts', async () => {
    const rider = await createRider();

    await runScript(
      'grant-ticket',
      [rider.user.email, '--product', 'single'],
      rider.settings,
    );

    const [{ signature }] = await rider.listTickets();
    const activatedAt = '2027-01-11T07:00:00Z';
    const code = createTicketCode({
      signature,
      devicePrivateKey: rider.user.privateKey,
      activatedAt,
    });
    await writeFile(
      join(workingDirectory, 'keys.json'),
      (await rider.get('/ticket-keys')).text,
    );
    expect(
      await runScript('verify-ticket', [
        code,
        '--keys',
        'keys.json',
        '--at',
        activatedAt,
      ]),
    ).toMatchObject({
      stdout: expect.stringMatching(/^VALID/),
    });
  });

  it('settles the unmatched payment that find-user shows', async () => {
    const rider = await createRider();
    await rider.submitTransaction({
      transactionId: '2000000111',
      quantity: 2,
      price: 3000,
    });
    expect((await runScript('find-user', ['2000000111'])).stdout).toMatch(
      /app-store:2000000111 .* 2 × app.rivelac.single {2}3.00 EUR {2}items_mismatch/,
    );

    await runScript(
      'grant-ticket',
      [rider.user.email, '--payment', '2000000111'],
      rider.settings,
    );

    expect((await runScript('find-user', ['2000000111'])).stdout).toContain(
      'Unmatched payments: none',
    );
  });
});

describe('refund-order --unused', () => {
  async function refundTwoOfThree() {
    const rider = await createRider();
    const { order } = await rider.createOrder('single', 3);
    const transaction = { appAccountToken: order.id, quantity: 3, price: 4500 };
    await rider.sendNotification('ONE_TIME_CHARGE', transaction);
    const tickets = await rider.listTickets();
    await rider.activateTicket(tickets[0].id);

    const result = await runScript('refund-order', [
      order.id.slice(0, 8).toUpperCase(),
      '--unused',
    ]);
    return { rider, tickets, transaction, result };
  }

  it('states the amount to repay', async () => {
    expect((await refundTwoOfThree()).result.stdout).toContain(
      'repay 3.00 EUR',
    );
  });

  it('makes find-user flag a ticket whose activation arrives later', async () => {
    const { rider, tickets } = await refundTwoOfThree();

    await rider.activateTicket(tickets[1].id);

    const ticketNumber = tickets[1].id.slice(0, 6).toUpperCase();
    expect((await runScript('find-user', [ticketNumber])).stdout).toMatch(
      new RegExp(`Ticket ${ticketNumber} .* USED AND REFUNDED`),
    );
  });

  it('makes find-user flag a later store refund', async () => {
    const { rider, transaction } = await refundTwoOfThree();

    await rider.sendNotification('REFUND', {
      ...transaction,
      revocationDate: Date.parse('2021-05-01'),
    });

    expect((await runScript('find-user', [rider.user.email])).stdout).toContain(
      'REFUNDED BY BOTH',
    );
  });
});

it('revoke-sessions signs the rider out', async () => {
  const rider = await createRider();

  await runScript('revoke-sessions', [rider.user.email.toUpperCase()]);

  await rider.get('/tickets').expect(401);
});

it('reset-transfer-limit clears the transfers', async () => {
  const rider = await createRider();
  await rider.submitTransaction();
  const newDevice = await createSignedInDevice(rider, rider.user.userId);
  await rider
    .createSessionClient(newDevice)
    .post('/tickets/transfer')
    .expect(200);

  expect(
    (await runScript('reset-transfer-limit', [rider.user.email])).stdout,
  ).toContain('Cleared 1 transfer of');
});

it("export-sales writes its file in the operator's directory and prints the totals", async () => {
  const rider = await createRider();
  rider.clock.setTime('2020-05-31T21:30:00Z');
  await rider.submitTransaction();

  const { stdout } = await runScript('export-sales', [
    '--from',
    '1/5/2020',
    '--to',
    '2020-05-31',
  ]);

  expect(stdout).toContain('Sales 1.50 EUR, refunds 0.00 EUR, net 1.50 EUR');
  expect(
    await readFile(
      join(workingDirectory, 'sales-2020-05-01-2020-05-31.csv'),
      'utf8',
    ),
  ).toContain('"31/05/2020";"23:30:00";"Vente"');
});

it('export-sales names an output file that it cannot write', async () => {
  await createRider();

  expect(
    await runScript('export-sales', [
      '--from',
      '2020-05-01',
      '--to',
      '2020-05-31',
      '--output',
      'missing/sales.csv',
    ]),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot write --output \(ENOENT.*\n$/),
  });
});

it('activate-dataset describes the dataset that it returns to', async () => {
  const { datasetId: previousId } = await createRider();
  const { datasetId: latestId } = await createRider();

  expect((await runScript('activate-dataset', [])).stdout).toBe(
    [
      `Dataset ${previousId} (Grand Lac, imported 2027-01-11 03:00) is active. Processes switch to it without a restart.`,
      '  Timetable bus: last service date 2020-12-31 (ENDED)',
      '  Product single: 1.50 EUR',
      '  Product multi: 12.00 EUR',
      `To undo: npm run activate-dataset -- ${latestId}\n`,
    ].join('\n'),
  );
});
