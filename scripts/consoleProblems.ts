import type { Page } from '@playwright/test';

// Logged by Chromium itself: every 4xx response, and software WebGL's performance notes.
const BROWSER_MESSAGE = /^Failed to load resource|GL Driver Message/;

/** Reports the page's console errors, console warnings and uncaught exceptions. */
export function onConsoleProblem(
  page: Page,
  listener: (text: string) => void,
): void {
  page.on('pageerror', error => listener(error.stack ?? error.message));

  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());

    if (isProblem && !BROWSER_MESSAGE.test(message.text())) {
      listener(message.text());
    }
  });
}
