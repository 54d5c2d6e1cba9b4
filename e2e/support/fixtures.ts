import { test as baseTest, expect, type FrameLocator } from '@playwright/test';
import axios from 'axios';
import { onConsoleProblem } from '../../scripts/consoleProblems';
import { API_PORT, CONTROL_PORT, CONTROL_URL } from './addresses';
import { resetServerClock } from './clock';
import { Device } from './Device';
import { createUser, type TestUser } from './users';

interface Fixtures {
  /** Runs before every test: working feeds, no injected alert or delay, and the clock at START_TIME. */
  serverReset: void;
  /** A new device with both permissions granted and no base map, on which the app is not yet running. */
  device: Device;
  app: FrameLocator;
  user: TestUser;
}

export const test = baseTest.extend<Fixtures>({
  serverReset: [
    async ({}, provide) => provide(await resetServer()),
    { auto: true },
  ],

  async page({ page }, provide) {
    const consoleProblems: string[] = [];
    onConsoleProblem(page, text => consoleProblems.push(text));
    // Ends the test at an uncaught exception, without waiting for a timeout.
    page.on('pageerror', () => page.close());

    // Unconnected sockets keep a saved file from reloading the page.
    await page.routeWebSocket(/./, () => {});
    await page.addInitScript(disableReactProfiling);
    await provide(page);

    expect(consoleProblems).toEqual([]);
  },

  async device({ page }, provide) {
    const device = new Device(page);
    await page.goto(
      `/?stopped&apiPort=${API_PORT}&controlPort=${CONTROL_PORT}`,
    );
    await device.setPermission('location', 'granted');
    await device.setPermission('notifications', 'granted');
    await device.setBaseMap(false);

    await provide(device);
  },

  app: ({ device }, provide) => provide(device.app),

  user: async ({}, provide) => provide(await createUser()),
});

export { expect };

/**
 * Where these functions exist, development React records every element and render for DevTools,
 * which takes a fifth of a test's CPU time. Its warnings do not depend on them.
 */
function disableReactProfiling() {
  Reflect.deleteProperty(console, 'createTask');
  Reflect.deleteProperty(console, 'timeStamp');
}

async function resetServer() {
  await restoreFeeds();
  await axios.delete(`${CONTROL_URL}/alerts`);
  await axios.delete(`${CONTROL_URL}/delays`);
  await resetServerClock();
}

async function restoreFeeds() {
  const { data } = await axios.get<{
    feeds: { id: string; isAvailable: boolean }[];
  }>(`${CONTROL_URL}/feeds`);

  for (const feed of data.feeds.filter(({ isAvailable }) => !isAvailable)) {
    await axios.put(`${CONTROL_URL}/feeds/${feed.id}`, { isAvailable: true });
  }
}
