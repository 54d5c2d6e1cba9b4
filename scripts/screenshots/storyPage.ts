import type { Browser, Page } from '@playwright/test';
import type { Channel } from 'storybook/internal/channels';
import type { Variant } from './variants';

const TIMEOUT_MS = 120_000;
/** Covers delayed skeletons and a sheet's opening. */
const SETTLING_TIME_MS = 800;

declare const __STORYBOOK_ADDONS_CHANNEL__: Channel;
declare const __STORYBOOK_PREVIEW__: { extract(): Promise<unknown> };

export async function createStoryPage(
  browser: Browser,
  { viewport, colorScheme }: Variant,
): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    colorScheme,
  });
  page.setDefaultTimeout(TIMEOUT_MS);

  // Leaves Vite's socket unconnected, so that a saved file does not reload the page.
  await page.routeWebSocket(
    url => url.pathname === '/',
    () => {},
  );
  return page;
}

export async function loadStorybook(
  page: Page,
  storyUrl: string,
): Promise<void> {
  await page.goto(storyUrl);
  await page
    .locator('body.sb-show-main, body.sb-show-errordisplay')
    .waitFor({ state: 'attached' });

  // Imports every story now, so that a file saved during the run does not load a second copy of a module.
  await page.evaluate(async () => {
    await __STORYBOOK_PREVIEW__.extract();
  });
}

/** Switches story without a page load, as Storybook's own test runner does. */
export async function showStory(page: Page, storyId: string): Promise<void> {
  await page.evaluate(
    ({ id, timeoutMs }) =>
      new Promise((resolve, reject) => {
        setTimeout(
          reject,
          timeoutMs,
          new Error(`${id} did not render in ${timeoutMs} ms`),
        );
        for (const eventName of [
          'storyFinished',
          'storyUnchanged',
          'storyMissing',
        ]) {
          __STORYBOOK_ADDONS_CHANNEL__.once(eventName, resolve);
        }
        __STORYBOOK_ADDONS_CHANNEL__.emit('setCurrentStory', {
          storyId: id,
          viewMode: 'story',
        });
      }),
    { id: storyId, timeoutMs: TIMEOUT_MS },
  );

  await page.waitForTimeout(SETTLING_TIME_MS);
  await page.waitForFunction(
    () => !document.querySelector('.maplibregl-map[aria-busy="true"]'),
  );
}
