import { createPublicKey, verify } from 'node:crypto';
import type { TicketKeyList } from '../schemas.js';
import { computeExpiresAt } from '../ticketState.js';
import {
  decodeTicketCode,
  type SignedMessage,
  type TicketCode,
} from './format.js';

/** Maximum age of a code, and the tolerance for a device clock that is ahead. */
const MAX_CLOCK_DIFFERENCE_MS = 60_000;

export type RejectionReason =
  | 'malformed_code'
  | 'unknown_key'
  | 'invalid_server_signature'
  | 'invalid_device_signature'
  | 'device_key_revoked'
  | 'ticket_refunded'
  | 'activation_index_out_of_range'
  | 'stale_code'
  | 'not_yet_active'
  | 'expired';

export type VerificationResult =
  | { isValid: true; code: TicketCode; expiresAt: Date }
  | { isValid: false; reason: RejectionReason };

function isSignatureValid(
  { message, signature }: SignedMessage,
  publicKey: string,
): boolean {
  const key = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: publicKey },
  });
  return verify(null, message, key, signature);
}

function checkAuthenticity(
  { credential, signedByServer, signedByDevice }: TicketCode,
  keyList: TicketKeyList,
): RejectionReason | null {
  const serverKey = keyList.keys.find(key => key.id === credential.keyId);
  if (!serverKey) {
    return 'unknown_key';
  }
  if (!isSignatureValid(signedByServer, serverKey.publicKey)) {
    return 'invalid_server_signature';
  }
  if (!isSignatureValid(signedByDevice, credential.devicePublicKey)) {
    return 'invalid_device_signature';
  }
  if (keyList.revokedDeviceKeys.includes(credential.devicePublicKey)) {
    return 'device_key_revoked';
  }
  if (keyList.refundedTicketIds.includes(credential.ticketId)) {
    return 'ticket_refunded';
  }
  return null;
}

function checkActivation(
  { credential, proof }: TicketCode,
  expiresAt: Date,
  now: Date,
): RejectionReason | null {
  const codeAgeMs = now.getTime() - proof.generatedAt.getTime();

  if (proof.activationIndex >= credential.trips) {
    return 'activation_index_out_of_range';
  }
  if (Math.abs(codeAgeMs) > MAX_CLOCK_DIFFERENCE_MS) {
    return 'stale_code';
  }
  if (proof.activatedAt.getTime() - now.getTime() > MAX_CLOCK_DIFFERENCE_MS) {
    return 'not_yet_active';
  }
  if (now >= expiresAt) {
    return 'expired';
  }
  return null;
}

export function verifyTicketCode(
  text: string,
  keyList: TicketKeyList,
  now: Date,
): VerificationResult {
  const code = decodeTicketCode(text);
  if (!code) {
    return { isValid: false, reason: 'malformed_code' };
  }

  const expiresAt = computeExpiresAt(
    code.proof.activatedAt,
    code.credential.validityMin,
  );
  const reason =
    checkAuthenticity(code, keyList) ?? checkActivation(code, expiresAt, now);

  return reason
    ? { isValid: false, reason }
    : { isValid: true, code, expiresAt };
}
