import { ApiError, getProblemCode } from '../../../api/errors';
import { categorizeError } from '../../../components/ui';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { i18n } from '../../../i18n';
import { formatSpokenDuration } from '../../../utils/quantityFormat';

export interface ErrorText {
  title: string;
  message: string;
}

export function isExhaustedCodeError(error: unknown): boolean {
  return getProblemCode(error) === 'code_attempts_exhausted';
}

/** The text to show beside the code field, or null if `error` is not about the code. */
export function describeCodeError(error: unknown): string | null {
  if (isExhaustedCodeError(error)) {
    return i18n.t('account:code.exhausted');
  }
  return getProblemCode(error) === 'invalid_code'
    ? i18n.t('account:code.invalid')
    : null;
}

export function describeRequestError(error: Error): ErrorText {
  const code = getProblemCode(error);

  if (code === 'too_many_codes') {
    return {
      title: i18n.t('account:errors.too_many_codes.title'),
      message: describeRetryDelay(error),
    };
  }

  const keyPrefix =
    code === 'mail_unavailable' || code === 'email_taken'
      ? (`account:errors.${code}` as const)
      : (`common:errors.${categorizeError(error)}` as const);
  return {
    title: i18n.t(`${keyPrefix}.title`),
    message: i18n.t(`${keyPrefix}.message`),
  };
}

function describeRetryDelay(error: Error): string {
  if (!(error instanceof ApiError) || error.retryAfterSeconds === null) {
    return i18n.t('account:errors.too_many_codes.retryLater');
  }

  const delayMin = Math.ceil((error.retryAfterSeconds * SECOND_MS) / MINUTE_MS);
  return i18n.t('account:errors.too_many_codes.retryIn', {
    duration: formatSpokenDuration(delayMin),
  });
}
