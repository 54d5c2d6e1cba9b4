import { findStoredValues, openAccount, signOut } from './support/account';
import { expect, test } from './support/fixtures';
import { completeSignIn, openSignIn } from './support/signIn';
import { buySingleTicket } from './support/tickets';
import { createEmailAddress } from './support/users';

test.beforeEach(({ device, user }) => device.launch({ user }));

test('saves a name and a phone number', async ({ app, user }) => {
  await openAccount(app);
  await app.getByRole('button', { name: 'Contact details' }).click();

  await app.getByRole('textbox', { name: 'Name' }).fill('Example Rider');
  await app.getByRole('textbox', { name: 'Phone' }).fill('06 39 98 00 00');
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(
    app.getByRole('button', { name: 'Contact details, Example Rider' }),
  ).toBeVisible();
  expect((await user.api.get('/account')).data).toMatchObject({
    displayName: 'Example Rider',
    phone: '06 39 98 00 00',
  });
});

test('changes the address with a code mailed to the new one', async ({
  app,
  device,
  user,
}) => {
  const newEmail = createEmailAddress();
  await openAccount(app);
  await app.getByRole('button', { name: 'Contact details' }).click();
  await app.getByRole('button', { name: 'Change e-mail address' }).click();

  await completeSignIn(device, newEmail);

  await expect(app.getByRole('button', { name: newEmail })).toBeVisible();
  expect((await user.api.get('/account')).data.email).toBe(newEmail);
});

test('says that the session has expired once the server refuses its token', async ({
  app,
  user,
}) => {
  await user.api.delete('/auth/session');

  await openAccount(app);

  await expect(
    app.getByRole('group', { name: 'Your session has expired' }),
  ).toBeVisible();
});

test('deletes the account after a warning about its unused ticket', async ({
  app,
  page,
  user,
}) => {
  await buySingleTicket(app);
  await openAccount(app);

  await app.getByRole('button', { name: 'Delete account' }).click();
  await expect(
    app.getByRole('group', { name: 'You have 1 unused or active ticket' }),
  ).toBeVisible();
  await app.getByRole('button', { name: 'Delete for good' }).click();

  await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(user.api.get('/account')).rejects.toMatchObject({ status: 401 });
  await expect
    .poll(() => findStoredValues(page, [user.email, user.token, user.id]))
    .toEqual([]);
});

test('clears the phone and says so when the account is deleted elsewhere', async ({
  app,
  page,
  user,
}) => {
  await buySingleTicket(app);
  await user.api.delete('/account');

  await openAccount(app);

  await expect(
    app.getByRole('heading', { name: 'Your account has been deleted' }),
  ).toBeVisible();
  await expect
    .poll(() => findStoredValues(page, [user.email, user.token, user.id]))
    .toEqual([]);
});

test('sends an offline sign-out and its settings once the connection returns', async ({
  app,
  device,
  user,
}) => {
  await openAccount(app);
  await device.setAirplaneMode(true);
  await app.getByRole('switch', { name: 'Step-free by default' }).click();
  await signOut(app);

  await device.setAirplaneMode(false);

  await expect
    .poll(
      async () =>
        (await user.api.get('/account', { validateStatus: null })).status,
    )
    .toBe(401);
  await openSignIn(device);
  await completeSignIn(device, user.email);
  await expect(
    app.getByRole('switch', { name: 'Step-free by default' }),
  ).toBeChecked();
});
