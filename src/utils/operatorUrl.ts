import { Platform } from 'react-native';
import type { Schemas } from '../api/types';

export const PHONE_URL_PREFIX = 'tel:';

export function buildPhoneUrl(phone: string): string {
  // "+33 (0)4…" marks a trunk prefix, which is not dialled after a country code.
  return (
    PHONE_URL_PREFIX +
    phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')
  );
}

/** The operator's app on this platform, else its site, else its phone number. */
export function getOperatorUrl({
  iosUrl,
  androidUrl,
  webUrl,
  phone,
}: Schemas['Operator']): string | null {
  const appUrl = Platform.select({ ios: iosUrl, android: androidUrl });

  return appUrl ?? webUrl ?? (phone ? buildPhoneUrl(phone) : null);
}
