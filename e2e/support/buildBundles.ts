import { request } from '@playwright/test';
import { PREVIEW_URL } from './addresses';

const BUILD_TIMEOUT_MS = 600_000;

/** Has Metro build the preview before any test's timeout starts. */
export default async function buildBundles() {
  const metro = await request.newContext({
    baseURL: PREVIEW_URL,
    timeout: BUILD_TIMEOUT_MS,
  });

  for (const entry of ['main', 'shell/main']) {
    const response = await metro.get(
      `/dev/preview/${entry}.bundle?platform=web&dev=true`,
    );
    if (!response.ok()) {
      throw new Error(
        `Metro could not build ${entry}: ${(await response.json()).message}`,
      );
    }
  }
  await metro.dispose();
}
