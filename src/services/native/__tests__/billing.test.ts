import { Platform } from 'react-native';
import { productFixtures } from '../../../../dev/fixtures/tickets';
import { createNativeBillingClient } from '../billing';

const mockStoreBilling = {
  getPrice: jest.fn(),
  purchase: jest.fn(),
  addListener: jest.fn(),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockStoreBilling }));

const request = { orderId: 'o1', product: productFixtures.single, qty: 2 };

function createClient(platform: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeBillingClient();
}

beforeEach(() => {
  mockStoreBilling.getPrice.mockResolvedValue({
    amount: '1.5',
    currency: 'EUR',
  });
});

it('has no billing client on Android', () => {
  expect(createClient('android')).toBeNull();
});

it('buys the store product for the order, and returns its transaction', async () => {
  const transaction = { id: '42', orderId: 'o1', receipt: 'jws' };
  mockStoreBilling.purchase.mockResolvedValue({
    status: 'purchased',
    ...transaction,
  });

  const result = await createClient()?.purchase(request);

  expect(mockStoreBilling.purchase).toHaveBeenCalledWith(
    'app.rivelac.single',
    2,
    'o1',
  );
  expect(result).toMatchObject({ status: 'purchased', transaction });
});

it('refuses to sell a 150-cent ticket at a store price of 1.49 EUR', async () => {
  mockStoreBilling.getPrice.mockResolvedValue({
    amount: '1.49',
    currency: 'EUR',
  });

  expect(await createClient()?.purchase(request)).toEqual({
    status: 'unavailable',
  });
  expect(mockStoreBilling.purchase).not.toHaveBeenCalled();
});

it('sells to an account whose store has another currency', async () => {
  mockStoreBilling.getPrice.mockResolvedValue({ amount: '2', currency: 'CHF' });
  mockStoreBilling.purchase.mockResolvedValue({ status: 'purchased' });

  expect(await createClient()?.purchase(request)).toMatchObject({
    status: 'purchased',
  });
});

it('reports a product that the store lacks as unavailable', async () => {
  mockStoreBilling.getPrice.mockRejectedValue(new Error('ProductNotFound'));

  expect(await createClient()?.purchase(request)).toEqual({
    status: 'unavailable',
  });
});

it('reports a StoreKit error as a refusal', async () => {
  mockStoreBilling.purchase.mockRejectedValue(new Error('purchaseNotAllowed'));

  expect(await createClient()?.purchase(request)).toEqual({
    status: 'refused',
  });
});

it('removes its transaction listener through the subscription', () => {
  const mockRemove = jest.fn();
  mockStoreBilling.addListener.mockReturnValue({ remove: mockRemove });

  const unsubscribe = createClient()?.onTransactionUpdate(jest.fn());
  unsubscribe?.();

  expect(mockRemove).toHaveBeenCalledTimes(1);
});
