import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import { buildSigningTable, signMessage } from '../signing';

// RFC 8032, section 7.1, test 2.
const SECRET_KEY = hexToBytes(
  '4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb',
);
const MESSAGE = hexToBytes('72');
const EXPECTED_SIGNATURE =
  '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00';

it('signs alike before and after the table is built', () => {
  const signatureBefore = signMessage(MESSAGE, SECRET_KEY);

  buildSigningTable();

  expect(bytesToHex(signatureBefore)).toBe(EXPECTED_SIGNATURE);
  expect(bytesToHex(signMessage(MESSAGE, SECRET_KEY))).toBe(EXPECTED_SIGNATURE);
});
