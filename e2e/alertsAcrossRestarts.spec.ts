import axios from 'axios';
import { saveBusLine } from './support/favourites';
import { expect, test } from './support/fixtures';
import { startRestartableServer } from './support/restartableServer';

let server: Awaited<ReturnType<typeof startRestartableServer>>;

test.beforeAll(async () => {
  server = await startRestartableServer();
});

test.afterAll(() => server.stop());

async function injectAlert(id: string) {
  await axios.post(`${server.controlUrl}/alerts`, {
    id,
    lineIds: ['bus:1'],
    title: id,
  });
}

test('acceptance check 3: notifies once when the app and the server restart between two injections', async ({
  page,
  device,
}) => {
  await page.goto(server.previewPath);
  await device.launch();
  const api = await server.signIn(page, device);
  await saveBusLine({ api }, '1', { alertOn: true });
  const fetchPendingAlerts = async () =>
    (await api.get('/notifications')).data.notifications;

  await injectAlert('flood');
  await device.resume();
  await expect(device.notifications).toHaveText(['flood']);
  await expect.poll(fetchPendingAlerts).toEqual([]);

  await page.goto('about:blank');
  await server.restart();
  await injectAlert('flood');
  expect(await fetchPendingAlerts()).toEqual([]);

  // The arrival of a later alert proves that the restarted app polls.
  await injectAlert('snow');
  await page.goto(server.previewPath);
  await device.restart();
  await expect(device.notifications).toHaveText(['snow', 'flood']);
});
