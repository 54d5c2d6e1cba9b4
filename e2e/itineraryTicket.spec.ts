import { expect, test } from './support/fixtures';
import { chooseEndpoint, getItineraries } from './support/planner';
import { completeSignIn } from './support/signIn';
import {
  buySingleTicket,
  getQrCode,
  validateSingleTicket,
} from './support/tickets';

test("a guest signs in to pay for an itinerary's ticket, which it then offers", async ({
  app,
  device,
}) => {
  await device.launch();
  await chooseEndpoint(app, 'To', 'Technolac');
  await getItineraries(app, /\. Bus 1\. /)
    .first()
    .click();

  await app.getByRole('button', { name: 'Buy ticket' }).click();
  await app.getByRole('button', { name: 'Pay €1.50' }).click();
  await completeSignIn(device);
  await app.getByRole('button', { name: 'Confirm payment' }).click();
  await app.getByRole('button', { name: 'Done' }).click();

  // Validation is offered only when the bus leaves within 30 minutes.
  await expect(
    app.getByText(/^(Use my ticket ·|In your tickets:) Single ticket/),
  ).toBeVisible();
  await expect(app.getByRole('button', { name: 'Buy ticket' })).toBeHidden();
});

test('an active ticket is one tap away from Plan', async ({
  app,
  device,
  user,
}) => {
  await device.launch({ user });
  await buySingleTicket(app);
  await validateSingleTicket(app);
  await device.restart();

  await app.getByRole('button', { name: 'Single ticket, active' }).click();

  await expect(getQrCode(app)).toBeVisible();
});
