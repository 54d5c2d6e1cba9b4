import { act, screen, userEvent } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import {
  createFakeBillingClient,
  setFakePaymentOutcome,
} from '../../../../../dev/fakes/billing';
import {
  buildOrder,
  buildTicket,
  productFixtures,
} from '../../../../../dev/fixtures/tickets';
import { advanceTime, privateApiMock } from '../../../../../dev/testing';
import { mockTicketApi } from '../../../../../dev/testing/ticketApiMock';
import { AnnouncedBanner } from '../../../../components/ui';
import type { Services } from '../../../../services';
import { createPaymentGateway } from '../../payment/paymentGateway';
import { pressButton, renderTicketsTab } from './renderTicketsTab';

const pendingOrder = buildOrder({ id: 'o1', qty: 1, status: 'pending' });

async function openBuyScreen(services?: Partial<Services>) {
  mockTicketApi([]);
  privateApiMock.onPost('/orders').reply(201, pendingOrder);
  const app = await renderTicketsTab(services);
  await pressButton('Buy');
  return app;
}

function mockSettlement(tickets = [buildTicket()]) {
  privateApiMock.onPost('/orders/o1/payment').reply(() => {
    mockTicketApi(tickets);
    return [200];
  });
}

/** Delays every transaction until the returned function is called. */
function lockDatabase({ database }: Services) {
  let releaseLock: () => void;
  const lock = new Promise<void>(resolve => (releaseLock = resolve));
  database.runTransaction(() => lock);

  return async () => {
    releaseLock();
    await advanceTime(1);
  };
}

it('orders the selected product and quantity', async () => {
  await openBuyScreen();
  const dayPass = buildTicket({ product: productFixtures.day });
  mockSettlement([dayPass, { ...dayPass, id: 'second-pass' }]);

  await userEvent.press(
    await screen.findByRole('radio', { name: /^Day pass/ }),
  );
  await pressButton('Increase quantity');
  await pressButton('Pay €8.00');

  expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen();
  expect(privateApiMock.history.post[0].data).toBe(
    '{"items":[{"productId":"day","qty":2}]}',
  );
});

it('validates the bought ticket from the payment confirmation', async () => {
  await openBuyScreen();
  mockSettlement();
  await pressButton('Pay €1.50');

  await pressButton('Validate now');

  expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
});

it('returns to the wallet from the code, although Done was pressed during the validation', async () => {
  const { services } = await openBuyScreen();
  mockSettlement();
  await pressButton('Pay €1.50');
  await screen.findByText('Payment confirmed');
  const unlockDatabase = lockDatabase(services);

  await pressButton('Validate now');
  await pressButton('Done');
  await unlockDatabase();
  await screen.findByLabelText('Ticket QR code');
  await pressButton('Close');

  expect(
    screen.getByRole('button', { name: /^Single ticket, active/ }),
  ).toBeOnTheScreen();
});

it('leads from several single tickets to one multi-trip ticket', async () => {
  await openBuyScreen();
  await pressButton('Increase quantity');

  await pressButton(/^Only one “Single ticket” runs at a time/);

  expect(screen.getByRole('button', { name: 'Pay €12.00' })).toBeOnTheScreen();
});

it('names the networks that a ticket covers and those that it does not', async () => {
  await openBuyScreen();

  await pressButton(
    'Valid on 6 lines, Bus du Lac, Lac à la Demande. Not on Trains des Alpes.',
  );

  expect(
    screen.getByLabelText('Bus du Lac: lines 1, 2, 3, 4, 10'),
  ).toBeOnTheScreen();
});

it('announces a cancelled payment and keeps the form', async () => {
  await openBuyScreen();
  setFakePaymentOutcome('cancel');

  await pressButton('Pay €1.50');

  expect(listDeviceEvents('announcement')).toContain(
    'Payment cancelled. You have not been charged.',
  );
  expect(screen.getByRole('button', { name: 'Pay €1.50' })).toBeEnabled();
});

it('says that nothing was charged when there is no connection', async () => {
  await openBuyScreen();
  act(() => updateFakeDevice({ isAirplaneMode: true }));

  await pressButton('Pay €1.50');

  expect(
    screen.getByLabelText('No connection. You have not been charged.'),
  ).toBeOnTheScreen();
});

it('shows a missing connection in the offline banner', async () => {
  await openBuyScreen();
  privateApiMock.onPost('/orders').networkError();

  await pressButton('Pay €1.50');

  expect(screen.UNSAFE_getByType(AnnouncedBanner).props.variant).toBe(
    'offline',
  );
});

it('cancels the order when the app restarts with the payment sheet open', async () => {
  const billingClient = createFakeBillingClient({
    confirmPurchase: () => new Promise(() => {}),
  });
  const { services, restart } = await openBuyScreen({
    paymentGateway: createPaymentGateway(billingClient),
  });
  privateApiMock.onPost('/orders/o1/cancel').reply(200);
  await pressButton('Pay €1.50');

  services.paymentGateway = createPaymentGateway(billingClient);
  await restart();

  expect(privateApiMock.history.post.map(({ url }) => url)).toEqual([
    '/orders',
    '/orders/o1/cancel',
  ]);
});

it('creates no order when the screen is closed before the payment sheet opens', async () => {
  await openBuyScreen();
  privateApiMock.onPut('/device').withDelayInMs(3000).reply(204);

  await pressButton('Pay €1.50');
  await pressButton('Close');
  await advanceTime(10_000);

  expect(privateApiMock.history.post).toEqual([]);
});

it('shows an order in the wallet while it is still pending after 2 minutes', async () => {
  await openBuyScreen();
  privateApiMock.onPost('/orders/o1/payment').reply(503);
  privateApiMock.onGet('/orders/o1').reply(200, pendingOrder);
  privateApiMock
    .onGet('/orders')
    .reply(200, { orders: [pendingOrder], nextCursor: null });

  await pressButton('Pay €1.50');
  await advanceTime(120_000);
  expect(screen.getByText('Payment still pending')).toBeOnTheScreen();
  await pressButton('Done');

  expect(
    screen.getByRole('button', { name: /^Payment pending/ }),
  ).toBeOnTheScreen();
});

it('opens Help with the order reference for a payment that issued no tickets', async () => {
  await openBuyScreen();
  privateApiMock.onPost('/orders/o1/payment').reply(202, { paymentRef: 't1' });
  await pressButton('Pay €1.50');

  await pressButton('Get help');

  expect(screen.getByText('Payment without tickets')).toBeOnTheScreen();
  expect(screen.getByText('o1')).toBeOnTheScreen();
});

it('submits the receipt again when its route recovers after 2 minutes', async () => {
  await openBuyScreen();
  privateApiMock.onPost('/orders/o1/payment').reply(503);
  await pressButton('Pay €1.50');
  await advanceTime(125_000);
  await pressButton('Done');
  mockSettlement();

  await advanceTime(30_000);

  expect(
    screen.getByRole('button', { name: /^Validate: Single ticket/ }),
  ).toBeOnTheScreen();
});

describe('when the wallet cannot be refreshed after the payment', () => {
  async function payWithFailingRefresh() {
    await openBuyScreen();
    privateApiMock.onPost('/orders/o1/payment').reply(() => {
      privateApiMock.onGet('/tickets').networkError();
      return [200];
    });
    await pressButton('Pay €1.50');
    await advanceTime(10_000);
  }

  it('says that the tickets are not on the phone', async () => {
    await payWithFailingRefresh();

    expect(
      screen.getByText('Paid, but not on this phone yet'),
    ).toBeOnTheScreen();
  });

  it('confirms the purchase once they are downloaded', async () => {
    await payWithFailingRefresh();
    mockTicketApi([buildTicket()]);

    await pressButton('Download my tickets');

    expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen();
  });
});

it('asks at once to sign in when the session ends during the payment', async () => {
  await openBuyScreen();
  privateApiMock
    .onPost('/orders/o1/payment')
    .reply(401, { code: 'unauthenticated' });

  await pressButton('Pay €1.50');

  expect(screen.getByText('Sign in to get your tickets')).toBeOnTheScreen();
});

it('says that nothing was charged when the session ends before the payment', async () => {
  await openBuyScreen();
  privateApiMock.onPost('/orders').reply(401, { code: 'unauthenticated' });

  await pressButton('Pay €1.50');

  expect(
    screen.getByLabelText('Your session has ended. You have not been charged.'),
  ).toBeOnTheScreen();
});

it('warns about a pending order before another payment', async () => {
  mockTicketApi([]);
  privateApiMock
    .onGet('/orders')
    .reply(200, { orders: [pendingOrder], nextCursor: null });
  await renderTicketsTab();

  await pressButton('Buy');

  expect(
    screen.getByRole('button', { name: /^Payment pending/ }),
  ).toBeOnTheScreen();
});

it('explains that a device without a billing client cannot buy', async () => {
  await openBuyScreen({ paymentGateway: createPaymentGateway(null) });

  expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
});
