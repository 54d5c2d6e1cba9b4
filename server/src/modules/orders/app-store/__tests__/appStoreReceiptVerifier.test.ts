import { describe, expect, it } from 'vitest';
import { createFakeReceipt } from '../../../../../dev/billing/fakeReceipts.js';
import {
  CA_CONSTRAINT,
  createTestCertificateChain,
  INTERMEDIATE_MARKER,
} from '../../../../../dev/billing/testCertificateChain.js';
import { InvalidReceiptError } from '../../receiptVerifier.js';
import { createAppStoreReceiptVerifier } from '../appStoreReceiptVerifier.js';

const ORDER_ID = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const TRANSACTION = {
  transactionId: '2000000123456789',
  appAccountToken: ORDER_ID,
  bundleId: 'app.rivelac',
  environment: 'Production',
  productId: 'app.rivelac.single',
  type: 'Consumable',
  quantity: 2,
  price: 3000,
  currency: 'EUR',
  signedDate: Date.parse('2021-06-01T00:00:00Z'),
};
const UNTRUSTED_CHAIN_MESSAGE =
  'x5c does not lead to the configured root certificate';

const trustedChain = await createTestCertificateChain();
const otherChain = await createTestCertificateChain();

function verifyReceipt(receipt: string, { rootCertificate } = trustedChain) {
  const verifier = createAppStoreReceiptVerifier({
    bundleId: 'app.rivelac',
    environment: 'Production',
    rootCertificate,
    sandboxAccounts: [],
  });
  return verifier.verifyReceipt(receipt);
}

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

describe('App Store receipt verifier', () => {
  it('returns the payment of a transaction whose chain was valid at signedDate', async () => {
    const receipt = await trustedChain.signTransaction(TRANSACTION);

    expect(await verifyReceipt(receipt)).toEqual({
      paymentRef: 'app-store:2000000123456789',
      orderId: ORDER_ID,
      items: [{ storeProductId: 'app.rivelac.single', qty: 2 }],
      priceMilliunits: 3000,
      currency: 'EUR',
      isSandbox: false,
      refundedAt: null,
      refundReversedAt: null,
    });
  });

  it.each([
    [{ bundleId: 'app.other' }, 'bundleId must be app.rivelac, got app.other'],
    [{ environment: 'Xcode' }, 'environment must be Production, got Xcode'],
    [{ appAccountToken: null }, 'appAccountToken: Invalid input'],
    [
      { signedDate: Date.parse('2022-01-02T00:00:00Z') },
      'not valid at signedDate',
    ],
  ])('rejects a transaction with %j', async (overrides, expectedMessage) => {
    const receipt = await trustedChain.signTransaction({
      ...TRANSACTION,
      ...overrides,
    });

    await expect(verifyReceipt(receipt)).rejects.toThrow(expectedMessage);
  });

  it('rejects a chain under another root of the same name', async () => {
    const receipt = await otherChain.signTransaction(TRANSACTION);

    await expect(verifyReceipt(receipt)).rejects.toThrow(
      UNTRUSTED_CHAIN_MESSAGE,
    );
  });

  it('rejects a leaf that the trusted intermediate did not sign', async () => {
    const x5c = trustedChain.certificates.with(0, otherChain.certificates[0]);
    const receipt = await otherChain.signTransaction(TRANSACTION, x5c);

    await expect(verifyReceipt(receipt)).rejects.toThrow(
      UNTRUSTED_CHAIN_MESSAGE,
    );
  });

  it.each([
    ['a leaf without its marker', { leafExtensions: [] }, 'marker extension'],
    [
      'an intermediate without its marker',
      { intermediateExtensions: [CA_CONSTRAINT] },
      'marker extension',
    ],
    [
      'an intermediate that is not a CA',
      { intermediateExtensions: [INTERMEDIATE_MARKER] },
      UNTRUSTED_CHAIN_MESSAGE,
    ],
  ])('rejects %s', async (_description, options, expectedMessage) => {
    const chain = await createTestCertificateChain(options);
    const receipt = await chain.signTransaction(TRANSACTION);

    await expect(verifyReceipt(receipt, chain)).rejects.toThrow(
      expectedMessage,
    );
  });

  it('rejects a payload that was changed after signing', async () => {
    const segments = (await trustedChain.signTransaction(TRANSACTION)).split(
      '.',
    );
    const receipt = segments
      .with(1, encodeSegment({ ...TRANSACTION, quantity: 10 }))
      .join('.');

    await expect(verifyReceipt(receipt)).rejects.toThrow(
      'signature verification failed',
    );
  });

  it('rejects an unsigned transaction', async () => {
    const header = { alg: 'none', x5c: trustedChain.certificates };
    const receipt = `${encodeSegment(header)}.${encodeSegment(TRANSACTION)}.`;

    await expect(verifyReceipt(receipt)).rejects.toThrow('"alg"');
  });

  it("rejects the development fake's receipt", async () => {
    const receipt = createFakeReceipt({
      orderId: ORDER_ID,
      storeProductId: 'app.rivelac.single',
      qty: 2,
    });

    await expect(verifyReceipt(receipt)).rejects.toThrow(InvalidReceiptError);
  });
});
