import { screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { listDeviceEvents } from '../../../../../dev/fakes';
import {
  buildOrder,
  productFixtures,
} from '../../../../../dev/fixtures/tickets';
import { privateApiMock } from '../../../../../dev/testing';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { pressButton } from './renderTicketsTab';

async function openPurchaseHistory() {
  const app = await renderApp({ isSignedIn: true });
  await userEvent.press(screen.getByLabelText(/^Account/));
  await pressButton('Purchase history');
  return app;
}

async function openOrderSheet(fields = {}) {
  privateApiMock.onGet('/orders').reply(200, {
    orders: [buildOrder({ id: 'o1', ...fields })],
    nextCursor: null,
  });
  const app = await openPurchaseHistory();

  await pressButton(/Single ticket, €3.00/);
  return app;
}

it('loads the next page at the end of the list', async () => {
  const firstPage = { orders: [buildOrder({ id: 'o2' })], nextCursor: 'o2' };
  const lastPage = {
    orders: [buildOrder({ id: 'o1', product: productFixtures.day })],
    nextCursor: null,
  };
  privateApiMock
    .onGet('/orders')
    .reply(({ params }) => [
      200,
      params.cursor === 'o2' ? lastPage : firstPage,
    ]);

  await openPurchaseHistory();

  expect(
    await screen.findByRole('button', { name: /Day pass, €8.00, Paid/ }),
  ).toBeOnTheScreen();
});

it.each([
  [
    { refundedCents: 150 },
    /€3.00, Paid, €1.50 refunded for unused tickets, 11/,
  ],
  [{ refundedCents: 300, status: 'refunded' }, /€3.00, Refunded, 11/],
  [{ totalCents: 0, isGranted: true }, /€0.00, Free, 11/],
  [
    { status: 'failed', failureReason: 'refused', unmatchedPaymentRef: 't1' },
    /€3.00, Paid, no tickets, 11/,
  ],
] as const)('describes an order with %j', async (fields, expectedName) => {
  privateApiMock
    .onGet('/orders')
    .reply(200, { orders: [buildOrder(fields)], nextCursor: null });

  await openPurchaseHistory();

  expect(
    await screen.findByRole('button', { name: expectedName }),
  ).toBeOnTheScreen();
});

it("shares an order's reference", async () => {
  await openOrderSheet();

  await pressButton('Share the reference');

  expect(listDeviceEvents('share')).toEqual(['o1']);
});

it('reports a failed share above the order sheet', async () => {
  const { services } = await openOrderSheet();
  jest
    .spyOn(services.links, 'shareText')
    .mockRejectedValue(new Error('No activity'));

  await pressButton('Share the reference');

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByRole('alert'),
  ).toHaveTextContent('Sharing didn’t work. Try again.');
});

it('opens Help with the store transaction of an unmatched payment', async () => {
  await openOrderSheet({ status: 'failed', unmatchedPaymentRef: 't1' });

  await pressButton('Get help');

  expect(screen.getByText('t1')).toBeOnTheScreen();
});
