import { X509Certificate } from 'node:crypto';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import * as z from 'zod';
import { assertAppStoreChain } from './certificateChain.js';

const headerSchema = z.object({
  x5c: z.tuple([z.base64(), z.base64(), z.base64()]),
});

const epochMillisecondsSchema = z.number().transform(value => new Date(value));

/** The fields that are used of Apple's JWSTransactionDecodedPayload. */
export const transactionSchema = z.object({
  transactionId: z.string().min(1),
  appAccountToken: z.guid().optional(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  quantity: z.int().min(1),
  /** In thousandths of `currency`, for the whole quantity. */
  price: z.int().optional(),
  currency: z.string().optional(),
  signedDate: epochMillisecondsSchema,
  revocationDate: epochMillisecondsSchema.optional(),
});

/** The fields that are used of Apple's ResponseBodyV2DecodedPayload. */
export const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: epochMillisecondsSchema,
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

/** Verifies a JWS of the App Store against `root`, and parses its payload with `schema`. */
export async function decodeSignedData<Payload extends { signedDate: Date }>(
  jws: string,
  schema: z.ZodType<Payload>,
  root: X509Certificate,
): Promise<Payload> {
  // The third certificate is the sender's copy of the root, and is not trusted.
  const [leaf, intermediate] = headerSchema
    .parse(decodeProtectedHeader(jws))
    .x5c.map(base64 => new X509Certificate(Buffer.from(base64, 'base64')));

  const verification = await jwtVerify(jws, leaf.publicKey, {
    algorithms: ['ES256'],
  });
  const payload = schema.parse(verification.payload);

  // Checking at signedDate keeps a late receipt valid after its certificate has expired.
  assertAppStoreChain({ leaf, intermediate, root }, payload.signedDate);
  return payload;
}
