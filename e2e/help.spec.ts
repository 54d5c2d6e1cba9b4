import { expect, test } from './support/fixtures';
import {
  fetchOrders,
  openWallet,
  payForSingleTickets,
} from './support/tickets';
import { fetchMails } from './support/users';

/** The fake store's receipt for the same order, with one more ticket than was ordered. */
function increaseQuantity(receipt: string) {
  const payment = JSON.parse(Buffer.from(receipt, 'base64url').toString());
  payment.items[0].qty += 1;
  return Buffer.from(JSON.stringify(payment)).toString('base64url');
}

test.beforeEach(async ({ app, device, user }) => {
  await device.launch({ user });
  await openWallet(app);
});

test('opens Help from an unmatched payment, and mails its order reference', async ({
  app,
  device,
  page,
  user,
}) => {
  await page.route('**/orders/*/payment', route => {
    const { receipt } = route.request().postDataJSON();
    return route.continue({ postData: { receipt: increaseQuantity(receipt) } });
  });
  await payForSingleTickets(app, 1);

  await app.getByRole('button', { name: 'Get help' }).click();
  await app.getByRole('button', { name: 'Send an e-mail' }).click();

  const [order] = await fetchOrders(user);
  await expect(app.getByText(order.id)).toBeVisible();
  await expect(device.openedLinks).toContainText([
    `mailto:help@example.org?subject=Rivelac%20-%20Payment%20without%20tickets%20-%20${order.id}`,
  ]);
});

test('mails a receipt for a purchase', async ({ app, user }) => {
  const fetchReceipts = async () =>
    (await fetchMails(user.email)).filter(({ subject }) =>
      subject.includes('receipt'),
    );

  await payForSingleTickets(app, 2);

  await expect.poll(fetchReceipts).toHaveLength(1);
  const [receipt] = await fetchReceipts();
  const [order] = await fetchOrders(user);
  expect(receipt.subject).toBe(
    'Your Rivelac receipt · €3.00 · 12 January 2027',
  );
  expect(receipt.text).toContain('2 × Single ticket at €1.50');
  expect(receipt.text).toContain(`Order reference: ${order.id}`);
});
