import {
  createHash,
  createPrivateKey,
  createPublicKey,
  sign,
  type KeyObject,
} from 'node:crypto';
import * as z from 'zod';
import { encodeSignedCredential, type TicketCredential } from './format.js';

const PUBLIC_KEY_LENGTH = 32;
const KEY_ID_LENGTH = 4;

export interface TicketSigner {
  keyId: string;
  /** 32 bytes in base64url. */
  publicKey: string;
  /** Returns `Ticket.signature`: the credential and its signature, in base64url. */
  signTicket(ticket: Omit<TicketCredential, 'keyId'>): string;
}

function isEd25519PrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ed25519';
  } catch {
    return false;
  }
}

/** Parses TICKET_SIGNING_KEY. Line breaks may be written as `\n`, as single-line env files require. */
export const ticketSigningKeySchema = z
  .string()
  .transform(pem => pem.replaceAll('\\n', '\n'))
  .refine(
    isEd25519PrivateKey,
    'must be an Ed25519 private key in PKCS#8 PEM; create one with "openssl genpkey -algorithm ed25519"',
  )
  .transform(pem => createPrivateKey(pem));

export function createTicketSigner(privateKey: KeyObject): TicketSigner {
  // RFC 8410: the raw key is the end of the SubjectPublicKeyInfo structure.
  const publicKey = createPublicKey(privateKey)
    .export({ type: 'spki', format: 'der' })
    .subarray(-PUBLIC_KEY_LENGTH);
  const keyId = createHash('sha256')
    .update(publicKey)
    .digest()
    .toString('hex', 0, KEY_ID_LENGTH);

  return {
    keyId,
    publicKey: publicKey.toString('base64url'),
    signTicket: ticket =>
      encodeSignedCredential({ ...ticket, keyId }, message =>
        sign(null, message, privateKey),
      ).toString('base64url'),
  };
}
