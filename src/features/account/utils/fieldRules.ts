import { i18n } from '../../../i18n';

// These rules mirror the server's, so that an error is shown beside its field.
export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 100;
const MAX_PHONE_LENGTH = 30;
const EMAIL_PATTERN =
  /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;
const PHONE_SEPARATOR_PATTERN = /[\s()./-]/g;
const PHONE_DIGITS_PATTERN = /^\+?\d{6,15}$/;

/** Contacts apps wrap a copied number in these invisible characters. */
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;

/** True, or the message to show, as react-hook-form's `validate` expects. */
type ValidationResult = true | string;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Keeps the digits of a pasted code such as "123 456". */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function normalizeName(text: string): string {
  return collapseWhitespace(text);
}

/** Null for an empty field, which removes the number. */
export function normalizePhone(text: string): string | null {
  return collapseWhitespace(text.replace(DIRECTION_MARK_PATTERN, '')) || null;
}

export function validateEmail(
  text: string,
  currentEmail?: string,
): ValidationResult {
  const email = normalizeEmail(text);

  if (email === '') {
    return i18n.t('account:email.required');
  }
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    return i18n.t('account:email.invalid');
  }
  return email !== currentEmail || i18n.t('account:email.unchanged');
}

export function validateCode(code: string): ValidationResult {
  return code.length === CODE_LENGTH || i18n.t('account:code.incomplete');
}

export function validateName(text: string): ValidationResult {
  return (
    normalizeName(text).length <= MAX_NAME_LENGTH ||
    i18n.t('account:contact.nameTooLong', { maxLength: MAX_NAME_LENGTH })
  );
}

export function validatePhone(text: string): ValidationResult {
  const phone = normalizePhone(text);
  if (phone === null) {
    return true;
  }

  const isValid =
    phone.length <= MAX_PHONE_LENGTH &&
    PHONE_DIGITS_PATTERN.test(phone.replace(PHONE_SEPARATOR_PATTERN, ''));
  return isValid || i18n.t('account:contact.phoneInvalid');
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
