import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ticketVector } from '../../../../../test/ticketVector.js';
import { decodeTicketCode } from '../format.js';
import { createTicketSigner, ticketSigningKeySchema } from '../ticketSigner.js';

describe('format version 1', () => {
  it("signs the test vector's credential", () => {
    const signer = createTicketSigner(ticketVector.serverPrivateKey);

    expect(signer.signTicket(ticketVector.credential)).toBe(
      ticketVector.signature,
    );
  });

  it("decodes the test vector's code", () => {
    expect(decodeTicketCode(ticketVector.code)).toMatchObject({
      credential: ticketVector.credential,
      proof: {
        activationIndex: 2,
        activatedAt: new Date('2027-01-11T07:04:00Z'),
        generatedAt: new Date('2027-01-11T07:12:40Z'),
      },
    });
  });

  it.each([
    ['a truncated code', ticketVector.code.slice(0, -3)],
    ['trailing bytes', `${ticketVector.code}000`],
    ['format version 2', ticketVector.code.replace('NGA', 'OGA')],
    ['a character outside the alphabet', ticketVector.code.replace('0', '€')],
  ])('refuses %s', (_description, text) => {
    expect(decodeTicketCode(text)).toBeNull();
  });
});

describe('ticketSigningKeySchema', () => {
  it('accepts line breaks written as \\n', () => {
    const pem = ticketVector.serverPrivateKey.export({
      type: 'pkcs8',
      format: 'pem',
    });

    const privateKey = ticketSigningKeySchema.parse(
      String(pem).replaceAll('\n', '\\n'),
    );

    expect(createTicketSigner(privateKey).keyId).toBe('34750f98');
  });

  it('refuses a key of another algorithm', () => {
    const pem = generateKeyPairSync('ed448').privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    });

    expect(() => ticketSigningKeySchema.parse(pem)).toThrow(
      'must be an Ed25519 private key',
    );
  });
});
