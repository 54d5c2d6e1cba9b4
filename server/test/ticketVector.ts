// The test vector of docs/ticket-format.md. Sold tickets depend on it: never change these values.
import { createPrivateKey } from 'node:crypto';

const PKCS8_ED25519_PREFIX = '302e020100300506032b657004220420';

function createKeyFromSeed(seedHex: string) {
  return createPrivateKey({
    key: Buffer.from(PKCS8_ED25519_PREFIX + seedHex, 'hex'),
    format: 'der',
    type: 'pkcs8',
  });
}

export const ticketVector = {
  serverPrivateKey: createKeyFromSeed('01'.repeat(32)),
  devicePrivateKey: createKeyFromSeed('02'.repeat(32)),
  keyList: {
    keys: [
      {
        id: '34750f98',
        publicKey: 'iojj3XQJ8ZX9UtstPLpdcspnCb8dlBIb83SIAbQPb1w',
      },
    ],
    revokedDeviceKeys: [],
    refundedTicketIds: [],
  },
  credential: {
    keyId: '34750f98',
    ticketId: '3f2b8c1e-5a47-4d09-9b6e-7c0d1a2e4f58',
    productId: 'multi',
    trips: 10,
    validityMin: 60,
    devicePublicKey: 'gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5Q',
  },
  signature:
    'UgE0dQ-YPyuMHlpHTQmbbnwNGi5PWAoAAAA8gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5QFbXVsdGk5uqWTPvVSlfySjXGE_aGHRGw0n2W5hVV1ex0FpGSnUbQPN4kV_Z2aUoGtfRxeTqe2Vt8CcqmOPSXqw-GYquUB',
  code: 'NGAJS6W/1G:75WHQIBBX9ATJWUF.D3H1A+B10009T7-B7H%1S FG2C7TKR:C7U92+P9+H+II85UUNK 4V*PBKMP3WIV$D:VDRDD QNTRIR0VB/IWNIZFE*2WN4HPUDZ6KIKN7 AHPF4W0RWC EAP-1%EHZ2W-MJWHGX FM-B49L9:A-D0QJL%W7OUTHNS9RLX50APDZ1GAPDFDG2IOLZ9$$VLQJ9BT.6KZ$F0S706JH%M-/SX%AYK5M:QXXFZTH4M4SMC1Q6/.1WDN06CVWSAXQ2GWZ ESITE5F*8O7*BG$1D2F',
};
