import { chromium, type Browser } from '@playwright/test';
import { parseArgs } from 'node:util';
import { getChromiumLaunchOptions } from '../chromium';
import { onConsoleProblem } from '../consoleProblems';
import { runScript } from '../runScript';
import { fetchStoryIds, startStorybook } from './storybookServer';
import { createStoryPage, loadStorybook, showStory } from './storyPage';
import { getVariant } from './variants';

const OUTPUT_DIRECTORY = '.output/screenshots';
/** A page mostly waits for its story to settle, so several capture concurrently. */
const PAGE_COUNT = 3;
const MIN_BATCH_SIZE = 15;

function splitIntoBatches(storyIds: string[]): string[][] {
  const batchSize = Math.max(
    MIN_BATCH_SIZE,
    Math.ceil(storyIds.length / PAGE_COUNT),
  );

  return Array.from(
    { length: Math.ceil(storyIds.length / batchSize) },
    (_, batchIndex) =>
      storyIds.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

async function captureStories(
  browser: Browser,
  storybookUrl: string,
  variantName: string,
  storyIds: string[],
): Promise<void> {
  const variant = getVariant(variantName);
  const page = await createStoryPage(browser, variant);

  const problems = new Set<string>();
  onConsoleProblem(page, text => problems.add(text));
  await loadStorybook(
    page,
    `${storybookUrl}/iframe.html?id=${storyIds[0]}&globals=${variant.globals}`,
  );

  for (const storyId of storyIds) {
    const path = `${OUTPUT_DIRECTORY}/${variantName}/${storyId}.png`;
    await showStory(page, storyId);
    await page.screenshot({ path });

    console.log(path);
    for (const text of problems) {
      console.warn(`  ${text}`);
      process.exitCode = 1;
    }
    problems.clear();
  }
  await page.close();
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      filter: { type: 'string', default: '' },
      variants: { type: 'string', default: 'light,dark,french' },
      url: { type: 'string' },
    },
  });

  const storybookUrl = values.url ?? (await startStorybook());
  const filter = new RegExp(values.filter, 'i');
  const storyIds = (await fetchStoryIds(storybookUrl)).filter(id =>
    filter.test(id),
  );
  if (storyIds.length === 0) {
    throw new Error(`No story id matches --filter "${values.filter}"`);
  }

  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const variantName of values.variants.split(',')) {
      await Promise.all(
        splitIntoBatches(storyIds).map(batch =>
          captureStories(browser, storybookUrl, variantName, batch),
        ),
      );
    }
  } finally {
    await browser.close();
  }
});
