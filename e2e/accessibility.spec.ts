import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { openAccount } from './support/account';
import { openFavourites, saveBusLine } from './support/favourites';
import { expect, test } from './support/fixtures';
import { chooseEndpoint, getItineraries } from './support/planner';
import { openSignIn } from './support/signIn';
import {
  buySingleTicket,
  getQrCode,
  validateSingleTicket,
} from './support/tickets';

const AUDIT_TIMEOUT_MS = 60_000;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode(true)
    .include(['iframe', 'body'])
    .options({ resultTypes: ['violations'] })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Audits the app once `loadedContent` is visible. It polls, because a fade-in lowers contrast. */
async function expectNoSeriousViolations(
  screenName: string,
  loadedContent: Locator,
) {
  await expect(loadedContent).toBeVisible();
  await expect
    .poll(() => listSeriousViolations(loadedContent.page()), {
      message: screenName,
      timeout: AUDIT_TIMEOUT_MS,
    })
    .toEqual([]);
}

test('onboarding and sign-in have no serious axe violation', async ({
  app,
  device,
}) => {
  const skipButton = app.getByRole('button', { name: 'Not now' });
  await device.setPermission('location', 'requestable');
  await device.setPermission('notifications', 'requestable');

  await device.launch({ hasCompletedOnboarding: false });
  await expectNoSeriousViolations('Onboarding', skipButton);

  await skipButton.click();
  await skipButton.click();
  await openSignIn(device);
  await expectNoSeriousViolations(
    'Sign-in',
    app.getByRole('textbox', { name: 'E-mail address' }),
  );
});

test('the planner and Nearby have no serious axe violation', async ({
  app,
  device,
}) => {
  const itinerary = getItineraries(app, /\. Bus 1\. /).first();
  const stopCard = app.getByRole('button', { name: 'Thermes, bus stop' });
  const timetableButton = app.getByRole('button', {
    name: 'Timetable',
    exact: true,
  });

  await device.launch();
  await expectNoSeriousViolations(
    'Plan',
    app.getByRole('button', { name: 'From, Current position' }),
  );

  await chooseEndpoint(app, 'To', 'Technolac');
  await expectNoSeriousViolations('Results', itinerary);

  await itinerary.click();
  await expectNoSeriousViolations(
    'Itinerary detail',
    app.getByRole('button', { name: /^Bus 1 to Plage du Bourget/ }),
  );

  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('tab', { name: 'Nearby' }).click();
  await expectNoSeriousViolations('Nearby', stopCard);

  await stopCard.click();
  await expectNoSeriousViolations('Stop sheet', timetableButton);

  await timetableButton.click();
  await expectNoSeriousViolations(
    'Timetable',
    app.getByRole('button', { name: 'Read aloud' }),
  );
});

test("a signed-in user's screens have no serious axe violation", async ({
  app,
  device,
  user,
}) => {
  await saveBusLine(user, '2');
  await device.launch({ user });

  await openFavourites(device);
  await expectNoSeriousViolations(
    'Favourites',
    app.getByRole('switch', { name: 'Alerts for Line 2' }),
  );

  await openAccount(app);
  await expectNoSeriousViolations(
    'Account',
    app.getByRole('button', { name: user.email }),
  );

  await buySingleTicket(app);
  await expectNoSeriousViolations(
    'Tickets',
    app.getByRole('button', { name: 'Validate: Single ticket' }),
  );

  await app.getByRole('button', { name: 'Buy', exact: true }).click();
  await expectNoSeriousViolations(
    'Buy',
    app.getByRole('radio', { name: 'Single ticket' }),
  );

  await app.getByRole('button', { name: 'Close' }).click();
  await validateSingleTicket(app);
  await expectNoSeriousViolations('Validated ticket', getQrCode(app));
});
