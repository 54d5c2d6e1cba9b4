import type { Meta, StoryObj } from '@storybook/react';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { action } from 'storybook/actions';
import { userFixture } from '../../../../dev/fixtures/account';
import { ApiError } from '../../../api/errors';
import { SECOND_MS } from '../../../constants/time';
import { getCurrentTimeMs } from '../../../store/clock';
import type { SignInReason } from '../../../types/navigation';
import type { SessionStatus } from '../hooks/useSessionStatus';
import { describeCodeError } from '../utils/requestErrors';
import { getSignInPrompt } from '../utils/signInPrompt';
import { EmailVerificationView } from './EmailVerification.view';

interface StoryProps {
  purpose: 'signIn' | 'changeEmail';
  reason?: SignInReason;
  sessionStatus: SessionStatus;
  email: string;
  /** Selects the code step. */
  code?: string;
  resendInSeconds: number;
  isResent: boolean;
  isDelayed: boolean;
  isValidated: boolean;
  isPending: boolean;
  isRetrying: boolean;
  error: Error | null;
}

function VerificationWithForms({
  purpose,
  reason,
  sessionStatus,
  email,
  code,
  resendInSeconds,
  isResent,
  isDelayed,
  isValidated,
  ...status
}: StoryProps): ReactElement {
  const { t } = useTranslation('account');
  const emailForm = useForm({ defaultValues: { email } });
  const codeForm = useForm({ defaultValues: { code: code ?? '' } });
  const isCodeStep = code !== undefined;
  const resendAtMs = getCurrentTimeMs() + resendInSeconds * SECOND_MS;

  useEffect(() => {
    if (isValidated) {
      emailForm.trigger();
    }
    const message = describeCodeError(status.error);
    if (message !== null) {
      codeForm.setError('code', { message });
    }
  }, [codeForm, emailForm, isValidated, status.error]);

  return (
    <EmailVerificationView
      purpose={purpose}
      prompt={
        purpose === 'signIn'
          ? getSignInPrompt(reason, sessionStatus)
          : t('changeEmail', { returnObjects: true })
      }
      emailForm={{
        control: emailForm.control,
        status: isCodeStep ? idleStatus : status,
        onSubmit: action('onSubmitEmail'),
      }}
      codeForm={{
        control: codeForm.control,
        status,
        onChangeText: action('onChangeCode'),
        onSubmit: action('onSubmitCode'),
      }}
      sentCode={isCodeStep ? { email, resendAtMs, isResent, isDelayed } : null}
      onResend={action('onResend')}
      onEditEmail={action('onEditEmail')}
      onClose={action('onClose')}
    />
  );
}

const idleStatus = { isPending: false, isRetrying: false, error: null };

const meta = {
  title: 'Account/Sign in',
  component: VerificationWithForms,
  args: {
    purpose: 'signIn',
    sessionStatus: 'guest',
    email: userFixture.email,
    resendInSeconds: 24,
    isResent: false,
    isDelayed: false,
    isValidated: false,
    ...idleStatus,
  },
} satisfies Meta<typeof VerificationWithForms>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Email: Story = { args: { email: '' } };

export const ForPurchase: Story = { args: { email: '', reason: 'purchase' } };

export const ForBookingAfterEndedSession: Story = {
  args: { email: '', reason: 'book', sessionStatus: 'ended' },
};

export const AfterExpiredSession: Story = {
  args: { email: '', sessionStatus: 'expired' },
};

export const EmailInvalid: Story = {
  args: { email: 'rider@example', isValidated: true },
};

export const Sending: Story = { args: { isPending: true } };

export const Retrying: Story = { args: { isPending: true, isRetrying: true } };

export const Unreachable: Story = { args: { error: new ApiError('offline') } };

export const Throttled: Story = {
  args: {
    error: new ApiError('problem', {
      code: 'too_many_codes',
      retryAfterSeconds: 720,
    }),
  },
};

export const MailUnavailable: Story = {
  args: { error: new ApiError('server', { code: 'mail_unavailable' }) },
};

export const Code: Story = { args: { code: '482' } };

export const CodeVerifying: Story = {
  args: { code: '482915', isPending: true },
};

export const CodeInvalid: Story = {
  args: {
    code: '',
    resendInSeconds: 0,
    error: new ApiError('problem', { code: 'invalid_code' }),
  },
};

export const CodeExhausted: Story = {
  args: {
    code: '',
    error: new ApiError('problem', { code: 'code_attempts_exhausted' }),
  },
};

export const CodeDelayed: Story = { args: { code: '', isDelayed: true } };

export const CodeResent: Story = {
  args: { code: '', isResent: true, resendInSeconds: 30 },
};

export const CodeUnreachable: Story = {
  args: { code: '482915', resendInSeconds: 0, error: new ApiError('timeout') },
};

export const ChangeEmail: Story = {
  args: { purpose: 'changeEmail', email: '' },
};

export const ChangeEmailTaken: Story = {
  args: {
    purpose: 'changeEmail',
    code: '482915',
    error: new ApiError('problem', { code: 'email_taken' }),
  },
};
