import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { getProblemCode } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { SECOND_MS } from '../../../constants/time';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { getCurrentTimeMs } from '../../../store/clock';
import { normalizeEmail } from '../utils/fieldRules';
import { useCodeForm, type CodeForm } from './useCodeForm';
import { useSubmission, type SubmissionStatus } from './useSubmission';

/** The server mails nothing for a request that is repeated sooner. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

export interface EmailForm {
  control: Control<{ email: string }>;
  status: SubmissionStatus;
  onSubmit: () => void;
}

export interface SentCode {
  email: string;
  resendAtMs: number;
  isResent: boolean;
  /** The server could not confirm the mail. Its code is valid if it arrives. */
  isDelayed: boolean;
}

export interface EmailVerification {
  emailForm: EmailForm;
  codeForm: CodeForm;
  /** Null while the address is being entered. */
  sentCode: SentCode | null;
  onResend: (email: string) => void;
  onEditEmail: () => void;
}

interface VerificationRequests {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (
    verification: Schemas['CodeVerification'],
    idempotencyKey: string,
  ) => Promise<void>;
}

/** The two steps that prove ownership of an address: request a code, then enter it. */
export function useEmailVerification({
  requestCode,
  verifyCode,
}: VerificationRequests): {
  verification: EmailVerification;
  isDirty: boolean;
  isVerified: boolean;
} {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    defaultValues: { email: '' },
  });

  const getEmail = (): string => normalizeEmail(getValues('email'));
  const codeForm = useCodeForm((code, idempotencyKey) =>
    verifyCode({ email: getEmail(), code }, idempotencyKey),
  );
  const codeRequest = useSubmission(
    (email: string) => requestMail(requestCode, email),
    {
      onSuccess({ isDelayed }, email) {
        // The field can be edited while the request is pending.
        setValue('email', email);
        codeForm.resetForm();
        setSentCode({
          email,
          resendAtMs: getCurrentTimeMs() + RESEND_DELAY_MS,
          isResent: sentCode !== null,
          isDelayed,
        });
      },
    },
  );

  function onEditEmail(): void {
    codeRequest.clearError();
    setSentCode(null);
  }

  useHardwareBack(sentCode ? onEditEmail : undefined);

  return {
    verification: {
      emailForm: {
        control,
        status: codeRequest.status,
        onSubmit: handleSubmit(() => codeRequest.submit(getEmail())),
      },
      codeForm,
      sentCode,
      onResend: codeRequest.submit,
      onEditEmail,
    },
    isDirty: formState.isDirty,
    isVerified: codeForm.isVerified,
  };
}

async function requestMail(
  requestCode: VerificationRequests['requestCode'],
  email: string,
): Promise<{ isDelayed: boolean }> {
  try {
    await requestCode(email);
    return { isDelayed: false };
  } catch (error) {
    if (getProblemCode(error) === 'mail_delayed') {
      return { isDelayed: true };
    }
    throw error;
  }
}
