import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { DateTime } from 'luxon';
import { beforeEach, expect, it } from 'vitest';
import { spawnCompiledModule } from '../../dev/compiledServer.js';
import { activateDataset } from '../../src/dataset/datasetStorage.js';
import { operatorAlerts } from '../../src/db/schema/operatorAlerts.js';
import {
  createProductionDeployment,
  DEPARTURES_PATH,
  PLAN_PATH,
} from './productionDeployment.js';
import { startTcpProxy } from './tcpProxy.js';

const PROPAGATION = { timeout: 30_000, interval: 250 };
const SNOW_ARGUMENTS = ['--line', '1', '--title', 'Snow', '--body', 'Closed'];

const { database, dataset, environment, startServer } =
  await createProductionDeployment();
const dateTime = DateTime.now()
  .setZone(dataset.region.timeZone)
  .plus({ days: 1 })
  .set({ hour: 10 })
  .toISO();

function importWithoutAlertFeeds() {
  const transitFeeds = dataset.region.transitFeeds.map(
    ({ alertsUrl, ...feed }) => feed,
  );
  return activateDataset(
    database,
    { ...dataset, region: { ...dataset.region, transitFeeds } },
    new Date(),
  );
}

await importWithoutAlertFeeds();
beforeEach(async () => {
  await database.delete(operatorAlerts);
});

async function runCommand(name: string, commandArguments: string[] = []) {
  const child = spawnCompiledModule(
    `cli/${name}.js`,
    commandArguments,
    environment,
  );
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

async function publishSnow(...otherArguments: string[]) {
  const { stdout } = await runCommand('publishAlert', [
    ...SNOW_ARGUMENTS,
    ...otherArguments,
  ]);
  return stdout.split(' ')[0];
}

async function listTitles(client, language = 'en') {
  const { body } = await client.get('/alerts').set('Accept-Language', language);
  return body.alerts.map(alert => alert.title);
}

async function listPlannedLegs(client) {
  const { body } = await client.get(PLAN_PATH).query({ dateTime });
  return body.itineraries
    .flatMap(itinerary => itinerary.legs)
    .filter(leg => leg.lineId === 'bus:1');
}

it('reaches two running processes within 30 s, in both languages', async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);

  await publishSnow('--title-fr', 'Neige');

  await expect
    .poll(() => listTitles(first.client), PROPAGATION)
    .toEqual(['Snow']);
  await expect
    .poll(() => listTitles(second.client, 'fr'), PROPAGATION)
    .toEqual(['Neige']);
});

it('is on the legs of its line in a process that starts later', async () => {
  const id = await publishSnow();

  const { client } = await startServer();

  expect((await listPlannedLegs(client))[0].alerts).toEqual([
    { id, title: 'Snow', severity: 'warning' },
  ]);
});

it('cancels the departures of a line without service', async () => {
  await publishSnow('--no-service');
  const { client } = await startServer();

  const { body } = await client
    .get(DEPARTURES_PATH)
    .query({ dateTime, limit: 20 });

  const cancelledLineIds = body.departures
    .filter(departure => departure.cancelled)
    .map(departure => departure.lineId);
  expect(new Set(cancelledLineIds)).toEqual(new Set(['bus:1']));
});

it('plans around a line without service until end-alert', async () => {
  const id = await publishSnow('--no-service');
  const { client } = await startServer();
  expect(await listPlannedLegs(client)).toEqual([]);

  await runCommand('endAlert', [id]);

  await expect.poll(() => listPlannedLegs(client), PROPAGATION).not.toEqual([]);
});

it('outlives an import', async () => {
  await publishSnow();
  const { client } = await startServer();

  const datasetId = await importWithoutAlertFeeds();

  await expect
    .poll(
      async () => (await client.get('/health')).body.dataset.id,
      PROPAGATION,
    )
    .toBe(datasetId);
  expect(await listTitles(client)).toEqual(['Snow']);
});

it('keeps its alerts while PostgreSQL is down, then loads new ones', async () => {
  await publishSnow();
  const proxy = await startTcpProxy(environment.DATABASE_URL, 5432);
  const { client } = await startServer({ DATABASE_URL: proxy.url });

  proxy.stopService();
  await publishSnow('--title-en', 'Ice');
  expect(await listTitles(client)).toEqual(['Snow']);
  await proxy.restartService();

  await expect
    .poll(() => listTitles(client), PROPAGATION)
    .toEqual(['Snow', 'Ice']);
});

it("list-alerts prints each alert's id, period and lines", async () => {
  const id = await publishSnow(
    '--from',
    '2099-01-15 06:00',
    '--until',
    '2099-01-15',
  );

  const { stdout } = await runCommand('listAlerts');

  expect(stdout).toContain(
    `${id}  warning, information\n  From 2099-01-15 06:00 until 2099-01-16 00:00 (Europe/Paris)\n  Line bus:1  1 `,
  );
});

it.each([
  [SNOW_ARGUMENTS.slice(2), 'pass --line, --stop or --all-lines'],
  [[...SNOW_ARGUMENTS, '--title', ' '], 'Expected one line of 1 to 120'],
  [[...SNOW_ARGUMENTS, '--stop', 'therm'], 'Similar stops:\n  bus:thermes'],
])('publish-alert refuses %j', async (commandArguments, expectedMessage) => {
  expect(await runCommand('publishAlert', commandArguments)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
