import { expect, test } from './support/fixtures';
import { chooseEndpoint, getItineraries } from './support/planner';

test("saves a commute and reminds of tomorrow's trip without a connection", async ({
  app,
  device,
  user,
}) => {
  await device.setTime('2027-01-12T19:00:00+01:00');
  await device.launch({ user });
  await chooseEndpoint(app, 'From', 'Thermes');
  await chooseEndpoint(app, 'To', 'Technolac');
  await getItineraries(app).first().click();

  await app
    .getByRole('button', { name: 'Add Technolac to favourites' })
    .click();
  await app.getByRole('switch', { name: 'Remind me to leave' }).last().click();
  await app.getByRole('button', { name: 'Save' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await app
    .getByRole('button', { name: /^Technolac. Weekdays · arrive by 08:45/ })
    .click();
  const cancelButton = app.getByRole('button', {
    name: /^Cancel the .* reminder/,
  });
  const reminderTime = (await cancelButton.innerText()).match(/\d\d:\d\d/)?.[0];

  await device.setAirplaneMode(true);
  await device.setTime(`2027-01-13T${reminderTime}:59+01:00`);
  await app
    .getByRole('button', {
      name: /^Notification: Leave in \d minutes for Technolac/,
    })
    .click();

  await expect(
    app.getByRole('button', { name: 'Go, Technolac' }),
  ).toBeVisible();
});
