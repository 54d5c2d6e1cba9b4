import * as z from 'zod';
import { userSchema } from '../account/schemas.js';

// RFC 5321, section 4.5.3.1.3, without the angle brackets.
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email())
  .meta({ description: 'An e-mail address. It is trimmed and lower-cased.' });

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, 'must be 6 digits'),
  })
  .meta({ id: 'CodeVerification' });

export const verificationHeadersSchema = z.object({
  'idempotency-key': z.string().min(16).max(128).optional().meta({
    description:
      'A random value. A used code is accepted again only with the key that first used it, so that a lost response can be retried.',
  }),
});

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.infer<typeof signInResultSchema>;
