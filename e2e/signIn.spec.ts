import { openAccount } from './support/account';
import { expect, test } from './support/fixtures';
import { completeSignIn, openSignIn, requestCode } from './support/signIn';
import { createEmailAddress } from './support/users';

const CODE_FIELD = { name: '6-digit code' };

test.beforeEach(({ device }) => device.launch());

test('signs in with the mailed code and stays signed in after a restart', async ({
  app,
  device,
}) => {
  const email = createEmailAddress();
  const contactCard = app.getByRole('button', {
    name: `Contact details, ${email}`,
  });

  await openSignIn(device);
  await completeSignIn(device, email);
  await expect(contactCard).toBeVisible();

  await device.restart();
  await openAccount(app);
  await expect(contactCard).toBeVisible();
});

test('refuses a wrong code, then accepts the mailed one', async ({
  app,
  device,
}) => {
  const email = createEmailAddress();
  await openSignIn(device);
  await requestCode(device, email);
  const code = await device.readSignInCode(email);

  await app
    .getByRole('textbox', CODE_FIELD)
    .fill(code === '000000' ? '111111' : '000000');
  await expect(app.getByText('Code not valid')).toBeVisible();

  await app.getByRole('textbox', CODE_FIELD).pressSequentially(code);
  await expect(
    app.getByRole('button', { name: 'Contact details' }),
  ).toBeVisible();
});

test('offers to continue as a guest when the server is unreachable', async ({
  app,
  device,
}) => {
  await openSignIn(device);
  await device.setAirplaneMode(true);

  await app
    .getByRole('textbox', { name: 'E-mail address' })
    .fill(createEmailAddress());
  await app.getByRole('button', { name: 'Send code' }).click();
  await app.getByRole('button', { name: 'Continue as a guest' }).click();

  await expect(
    app.getByRole('switch', { name: 'Step-free by default' }),
  ).toBeVisible();
});

test("merges a guest's settings with those of the account", async ({
  app,
  device,
  user,
}) => {
  await user.api.patch('/account/settings', { speechRate: 1.5 });
  await openAccount(app);
  await app.getByRole('switch', { name: 'Step-free by default' }).click();

  await openSignIn(device);
  await completeSignIn(device, user.email);

  await expect(
    app.getByRole('group', { name: 'Speech rate, 1.5×' }),
  ).toBeVisible();
  expect((await user.api.get('/account/settings')).data).toMatchObject({
    stepFreeDefault: true,
    speechRate: 1.5,
  });
});
