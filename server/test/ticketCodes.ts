import { sign, type KeyObject } from 'node:crypto';
import { encode } from '@digitalbazaar/base45';

interface CodeOptions {
  /** `Ticket.signature`. */
  signature: string;
  devicePrivateKey: KeyObject;
  activationIndex?: number;
  activatedAt: string;
  generatedAt?: string;
}

/** The device's half of the format, written from docs/ticket-format.md and sharing no code with the decoder. */
export function createTicketCode({
  signature,
  devicePrivateKey,
  activationIndex = 0,
  activatedAt,
  generatedAt = activatedAt,
}: CodeOptions): string {
  const proof = Buffer.alloc(9);
  proof.writeUInt8(activationIndex, 0);
  proof.writeUInt32BE(Date.parse(activatedAt) / 1000, 1);
  proof.writeUInt32BE(Date.parse(generatedAt) / 1000, 5);

  const body = Buffer.concat([Buffer.from(signature, 'base64url'), proof]);
  const message = Buffer.concat([
    Buffer.from('rivelac/ticket-proof/v1\0'),
    body,
  ]);

  return encode(
    Uint8Array.from([...body, ...sign(null, message, devicePrivateKey)]),
  );
}
