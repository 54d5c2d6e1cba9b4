// Binary layout of ticket codes, format version 1. docs/ticket-format.md is the specification.
import { decode as decodeBase45 } from '@digitalbazaar/base45';

/** ASCII "R" and the format version. */
const HEADER = Buffer.from([0x52, 1]);
const CREDENTIAL_CONTEXT = Buffer.from('rivelac/ticket-credential/v1\0');
const PROOF_CONTEXT = Buffer.from('rivelac/ticket-proof/v1\0');

const CREDENTIAL_OFFSETS = {
  keyId: 2,
  ticketId: 6,
  trips: 22,
  validityMin: 23,
  devicePublicKey: 27,
  productIdLength: 59,
  productId: 60,
};
const PROOF_OFFSETS = { activationIndex: 0, activatedAt: 1, generatedAt: 5 };
const PROOF_LENGTH = 9;
const SIGNATURE_LENGTH = 64;

// The library decodes characters above U+00FF as zero, so the alphabet is checked here.
const BASE45_PATTERN = /^[0-9A-Z $%*+\-./:]{1,512}$/;

/** The part of a code that the server signs. */
export interface TicketCredential {
  /** 4 bytes in hexadecimal. */
  keyId: string;
  ticketId: string;
  productId: string;
  trips: number;
  validityMin: number;
  /** 32 bytes in base64url. */
  devicePublicKey: string;
}

/** The part of a code that the device adds. */
export interface ActivationProof {
  activationIndex: number;
  activatedAt: Date;
  generatedAt: Date;
}

export interface SignedMessage {
  message: Buffer;
  signature: Buffer;
}

export interface TicketCode {
  credential: TicketCredential;
  proof: ActivationProof;
  signedByServer: SignedMessage;
  signedByDevice: SignedMessage;
}

/** The credential followed by the signature that `signMessage` returns for it. */
export function encodeSignedCredential(
  credential: TicketCredential,
  signMessage: (message: Buffer) => Buffer,
): Buffer {
  const offsets = CREDENTIAL_OFFSETS;
  const bytes = Buffer.alloc(offsets.productId + credential.productId.length);

  HEADER.copy(bytes);
  bytes.write(credential.keyId, offsets.keyId, 'hex');
  bytes.write(credential.ticketId.replaceAll('-', ''), offsets.ticketId, 'hex');
  bytes.writeUInt8(credential.trips, offsets.trips);
  bytes.writeUInt32BE(credential.validityMin, offsets.validityMin);
  bytes.write(credential.devicePublicKey, offsets.devicePublicKey, 'base64url');
  bytes.writeUInt8(credential.productId.length, offsets.productIdLength);
  bytes.write(credential.productId, offsets.productId, 'ascii');

  const signature = signMessage(Buffer.concat([CREDENTIAL_CONTEXT, bytes]));
  return Buffer.concat([bytes, signature]);
}

/** The id of the key that made `signature`, a signed credential in base64url. */
export function readKeyId(signature: string): string {
  const { keyId, ticketId } = CREDENTIAL_OFFSETS;
  return Buffer.from(signature, 'base64url').toString('hex', keyId, ticketId);
}

function formatUuid(hex: string): string {
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function decodeCredential(bytes: Buffer): TicketCredential {
  const offsets = CREDENTIAL_OFFSETS;
  return {
    keyId: bytes.toString('hex', offsets.keyId, offsets.ticketId),
    ticketId: formatUuid(
      bytes.toString('hex', offsets.ticketId, offsets.trips),
    ),
    productId: bytes.toString('ascii', offsets.productId),
    trips: bytes.readUInt8(offsets.trips),
    validityMin: bytes.readUInt32BE(offsets.validityMin),
    devicePublicKey: bytes.toString(
      'base64url',
      offsets.devicePublicKey,
      offsets.productIdLength,
    ),
  };
}

function decodeProof(bytes: Buffer): ActivationProof {
  return {
    activationIndex: bytes.readUInt8(PROOF_OFFSETS.activationIndex),
    activatedAt: new Date(bytes.readUInt32BE(PROOF_OFFSETS.activatedAt) * 1000),
    generatedAt: new Date(bytes.readUInt32BE(PROOF_OFFSETS.generatedAt) * 1000),
  };
}

function parseBase45(text: string): Buffer | null {
  try {
    return BASE45_PATTERN.test(text) ? Buffer.from(decodeBase45(text)) : null;
  } catch {
    return null;
  }
}

/** Returns null when `text` is not a version 1 code. Does not check the signatures. */
export function decodeTicketCode(text: string): TicketCode | null {
  const bytes = parseBase45(text);
  if (
    !bytes ||
    bytes.length < CREDENTIAL_OFFSETS.productId ||
    !HEADER.equals(bytes.subarray(0, HEADER.length))
  ) {
    return null;
  }

  const credentialEnd =
    CREDENTIAL_OFFSETS.productId +
    bytes.readUInt8(CREDENTIAL_OFFSETS.productIdLength);
  const proofStart = credentialEnd + SIGNATURE_LENGTH;
  const proofEnd = proofStart + PROOF_LENGTH;
  if (bytes.length !== proofEnd + SIGNATURE_LENGTH) {
    return null;
  }

  const credentialBytes = bytes.subarray(0, credentialEnd);
  return {
    credential: decodeCredential(credentialBytes),
    proof: decodeProof(bytes.subarray(proofStart, proofEnd)),
    signedByServer: {
      message: Buffer.concat([CREDENTIAL_CONTEXT, credentialBytes]),
      signature: bytes.subarray(credentialEnd, proofStart),
    },
    signedByDevice: {
      message: Buffer.concat([PROOF_CONTEXT, bytes.subarray(0, proofEnd)]),
      signature: bytes.subarray(proofEnd),
    },
  };
}
