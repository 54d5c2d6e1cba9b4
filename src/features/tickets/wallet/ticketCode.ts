// The device's half of docs/ticket-format.md.
import { encode as encodeBase45 } from '@digitalbazaar/base45';
import {
  asciiToBytes,
  concatBytes,
  numberToBytesBE,
} from '@noble/curves/utils.js';
import { base64urlnopad } from '@scure/base';
import { SECOND_MS } from '../../../constants/time';
import { signMessage } from './signing';
import type { DeviceKey } from './types';

const PROOF_CONTEXT = asciiToBytes('rivelac/ticket-proof/v1\0');
const TIME_BYTE_COUNT = 4;

interface TicketCodeInput {
  /** The server's signed credential, from `Ticket.signature`. */
  signature: string;
  activationIndex: number;
  activatedAtMs: number;
  generatedAtMs: number;
}

function encodeTime(timeMs: number): Uint8Array {
  return numberToBytesBE(Math.floor(timeMs / SECOND_MS), TIME_BYTE_COUNT);
}

export function createTicketCode(
  input: TicketCodeInput,
  deviceKey: DeviceKey,
): string {
  const body = concatBytes(
    base64urlnopad.decode(input.signature),
    Uint8Array.of(input.activationIndex),
    encodeTime(input.activatedAtMs),
    encodeTime(input.generatedAtMs),
  );
  const deviceSignature = signMessage(
    concatBytes(PROOF_CONTEXT, body),
    base64urlnopad.decode(deviceKey.secretKey),
  );

  return encodeBase45(concatBytes(body, deviceSignature));
}
