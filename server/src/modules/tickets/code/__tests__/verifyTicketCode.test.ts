import { generateKeyPairSync } from 'node:crypto';
import { decode, encode } from '@digitalbazaar/base45';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTicketCode } from '../../../../../test/ticketCodes.js';
import { ticketVector } from '../../../../../test/ticketVector.js';
import { verifyTicketCode } from '../verifyTicketCode.js';

const ACTIVATED_AT = '2027-01-11T07:04:00Z';
const GENERATED_AT = '2027-01-11T07:12:40Z';
const BASE45_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:';

function createCode(overrides: object) {
  return createTicketCode({
    ...ticketVector,
    activatedAt: ACTIVATED_AT,
    generatedAt: GENERATED_AT,
    ...overrides,
  });
}

function getOutcome(
  code: string,
  time = GENERATED_AT,
  keyList = ticketVector.keyList,
) {
  const result = verifyTicketCode(code, keyList, new Date(time));
  return result.isValid ? 'valid' : result.reason;
}

describe('verifyTicketCode', () => {
  it.each([
    ['2027-01-11T07:11:39Z', 'stale_code'],
    ['2027-01-11T07:12:40Z', 'valid'],
    ['2027-01-11T07:13:40Z', 'valid'],
    ['2027-01-11T07:13:41Z', 'stale_code'],
  ])(
    'finds a code generated at 07:12:40 and inspected at %s %s',
    (time, expectedOutcome) => {
      expect(getOutcome(ticketVector.code, time)).toBe(expectedOutcome);
    },
  );

  it.each([
    ['2027-01-11T07:02:59Z', 'not_yet_active'],
    ['2027-01-11T08:03:59Z', 'valid'],
    ['2027-01-11T08:04:00Z', 'expired'],
  ])(
    'finds a 60-minute activation of 07:04 at %s %s',
    (time, expectedOutcome) => {
      expect(getOutcome(createCode({ generatedAt: time }), time)).toBe(
        expectedOutcome,
      );
    },
  );

  it('rejects a code with any one bit changed', () => {
    const bytes = decode(ticketVector.code);
    const changedCodes = [...bytes].flatMap((byte, byteIndex) =>
      [1, 2, 4, 8, 16, 32, 64, 128].map(mask =>
        encode(bytes.with(byteIndex, byte ^ mask)),
      ),
    );

    expect(changedCodes).toHaveLength(202 * 8);
    expect(changedCodes.map(code => getOutcome(code))).not.toContain('valid');
  });

  it('rejects a code that another device signed', () => {
    const devicePrivateKey = generateKeyPairSync('ed25519').privateKey;

    expect(getOutcome(createCode({ devicePrivateKey }))).toBe(
      'invalid_device_signature',
    );
  });

  it('rejects an eleventh trip of a 10-trip ticket', () => {
    expect(getOutcome(createCode({ activationIndex: 10 }))).toBe(
      'activation_index_out_of_range',
    );
  });

  it('rejects a code of an unpublished server key', () => {
    const keyList = { ...ticketVector.keyList, keys: [] };

    expect(getOutcome(ticketVector.code, GENERATED_AT, keyList)).toBe(
      'unknown_key',
    );
  });

  it('rejects arbitrary text without throwing', () => {
    const vectorBytes = decode(ticketVector.code);
    const anyText = fc.string({ unit: 'binary', size: 'large' });
    const base45Text = fc.string({
      unit: fc.constantFrom(...BASE45_ALPHABET),
      maxLength: 600,
      size: 'max',
    });
    const vectorWithRandomSuffix = fc
      .tuple(
        fc.nat(190),
        fc.uint8Array({ minLength: 202, maxLength: 202 }),
        fc.oneof(fc.constant(202), fc.nat(300)),
      )
      .map(([prefixLength, suffix, totalLength]) =>
        encode(
          Uint8Array.from(
            [...vectorBytes.slice(0, prefixLength), ...suffix].slice(
              0,
              totalLength,
            ),
          ),
        ),
      );

    fc.assert(
      fc.property(
        fc.oneof(anyText, base45Text, vectorWithRandomSuffix),
        text => {
          expect(getOutcome(text)).not.toBe('valid');
        },
      ),
      { seed: 20270111, numRuns: 3000 },
    );
  });
});
