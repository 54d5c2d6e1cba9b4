import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useServices } from '../../../services';
import { createUuid } from '../../../utils/uuid';
import { CODE_LENGTH, normalizeCode } from '../utils/fieldRules';
import { describeCodeError } from '../utils/requestErrors';
import { useSubmission, type SubmissionStatus } from './useSubmission';

export interface CodeForm {
  control: Control<{ code: string }>;
  status: SubmissionStatus;
  /** Submits the code as soon as it is complete. */
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function useCodeForm(
  verifyCode: (code: string, idempotencyKey: string) => Promise<void>,
): CodeForm & { isVerified: boolean; resetForm: () => void } {
  const { getRandomBytes } = useServices();
  const [idempotencyKey] = useState(() => createUuid(getRandomBytes));
  const form = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  const submission = useSubmission(
    (code: string) => verifyCode(code, idempotencyKey),
    {
      onError(error) {
        const message = describeCodeError(error);
        if (message !== null) {
          form.setValue('code', '');
          form.setError('code', { message });
        }
      },
    },
  );
  const onSubmit = form.handleSubmit(({ code }) => {
    submission.submit(code);
  });

  function onChangeText(text: string): void {
    const code = normalizeCode(text);
    if (submission.status.isPending || code === form.getValues('code')) {
      return;
    }

    form.setValue('code', code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) {
      onSubmit();
    }
  }

  function resetForm(): void {
    form.reset();
    submission.clearError();
  }

  return {
    control: form.control,
    status: submission.status,
    isVerified: submission.isSuccess,
    onChangeText,
    onSubmit,
    resetForm,
  };
}
