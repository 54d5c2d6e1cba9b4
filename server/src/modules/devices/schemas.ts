import * as z from 'zod';

// 43 characters hold 258 bits. The last 2 must be zero, so that each key has one encoding.
const PUBLIC_KEY_PATTERN = /^[\w-]{42}[AEIMQUYcgkosw048]$/;
const PUSH_TOKEN_PATTERN = /^[!-~]{1,256}$/;

export const deviceRegistrationSchema = z
  .object({
    publicKey: z
      .string()
      .regex(PUBLIC_KEY_PATTERN, 'must be 32 bytes in unpadded base64url')
      .optional()
      .meta({ description: 'The Ed25519 key that tickets are bound to.' }),
    pushToken: z
      .string()
      .regex(PUSH_TOKEN_PATTERN, 'must be 1 to 256 visible ASCII characters')
      .optional()
      .meta({
        description: 'A random token that lasts as long as the installation.',
      }),
  })
  .refine(
    ({ publicKey, pushToken }) => publicKey ?? pushToken,
    'publicKey or pushToken is required',
  )
  .meta({
    id: 'DeviceRegistration',
    description: 'An omitted field keeps its value. At least one is required.',
  });

export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
