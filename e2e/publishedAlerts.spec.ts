import axios from 'axios';
import { saveBusLine } from './support/favourites';
import { expect, test } from './support/fixtures';
import { startRestartableServer } from './support/restartableServer';

const PROPAGATION_TIMEOUT_MS = 30_000;

let server: Awaited<ReturnType<typeof startRestartableServer>>;

test.beforeAll(async () => {
  server = await startRestartableServer({ DEV_ALERT_FEEDS: 'false' });
});

test.afterAll(() => server.stop());

/** Runs publish-alert for line 1, waits until the server lists the alert, and returns its id. */
async function publishAlert(title: string, ...options: string[]) {
  const output = await server.runCommand('publishAlert', [
    ...['--line', 'bus:1', '--title', title, '--body', 'The road is closed.'],
    ...options,
  ]);
  await expect
    .poll(
      async () => (await axios.get(`${server.apiUrl}/alerts`)).data.alerts,
      {
        timeout: PROPAGATION_TIMEOUT_MS,
      },
    )
    .toContainEqual(expect.objectContaining({ title }));

  return output.split(' ')[0];
}

test('acceptance check 3: notifies once for an alert of publish-alert in a region with no alerts feed', async ({
  page,
  device,
  app,
}) => {
  const { data: health } = await axios.get(`${server.apiUrl}/health`);
  expect(health.feeds).not.toContainEqual(
    expect.objectContaining({ kind: 'alerts' }),
  );
  await page.goto(server.previewPath);
  await device.launch();
  const api = await server.signIn(page, device);
  await saveBusLine({ api }, '1', { alertOn: true });

  const floodId = await publishAlert('Flood');
  await device.resume();
  await expect(device.notifications).toHaveText(['Flood']);

  await publishAlert('Flood');
  await publishAlert('Flood until noon', '--replace', floodId);
  // The arrival of a later alert proves that a poll followed both repetitions.
  await publishAlert('Snow');
  await device.resume();
  await expect(device.notifications).toHaveText(['Snow', 'Flood']);

  await app.getByRole('button', { name: /^Notification: Snow/ }).click();
  await expect(app.getByRole('heading', { name: 'Snow' })).toBeVisible();
});
