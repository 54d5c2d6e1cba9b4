import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblemCode, isConnectionError } from '../../../api/errors';
import { Screen } from '../../../components/layout';
import { Button, LinkButton } from '../../../components/ui';
import { useHelpAction } from '../../../hooks/useHelpAction';
import { SubmissionBanner } from '../components/SubmissionBanner';
import { CodeStep } from '../components/verification/CodeStep';
import {
  EmailStep,
  type EmailStepProps,
} from '../components/verification/EmailStep';
import type { EmailVerification } from '../hooks/useEmailVerification';

interface EmailVerificationViewProps extends EmailVerification, EmailStepProps {
  onClose: () => void;
}

/** The view of both SignInScreen and ChangeEmailScreen. */
export function EmailVerificationView({
  purpose,
  prompt,
  currentEmail,
  emailForm,
  codeForm,
  sentCode,
  onResend,
  onEditEmail,
  onClose,
}: EmailVerificationViewProps): ReactElement {
  const { t } = useTranslation('account');
  const { status, onSubmit } = sentCode ? codeForm : emailForm;
  const isSignIn = purpose === 'signIn';
  const connectionErrorText = isSignIn
    ? t('signIn.unreachable', { returnObjects: true })
    : undefined;
  const helpAction = useHelpAction({
    topic: 'signIn',
    // During an address change, only the current address identifies the account.
    reference:
      isSignIn && sentCode
        ? { type: 'email', value: sentCode.email }
        : undefined,
  });
  // The server has refused to send a code, or has sent one that may never arrive.
  const isHelpOffered =
    sentCode !== null || getProblemCode(status.error) !== null;

  return (
    <Screen
      title={t(`${purpose}.title`)}
      onBack={sentCode ? onEditEmail : undefined}
      onClose={sentCode ? undefined : onClose}
      footer={
        <Button
          label={t(sentCode ? 'code.submit' : 'email.submit')}
          isLoading={status.isPending}
          onPress={onSubmit}
        />
      }
    >
      <SubmissionBanner
        status={emailForm.status}
        connectionErrorText={connectionErrorText}
      />
      {sentCode ? (
        <>
          <SubmissionBanner
            status={codeForm.status}
            connectionErrorText={connectionErrorText}
          />
          <CodeStep
            key={sentCode.resendAtMs}
            sentCode={sentCode}
            codeForm={codeForm}
            isResending={emailForm.status.isPending}
            onResend={onResend}
          />
        </>
      ) : (
        <EmailStep
          purpose={purpose}
          prompt={prompt}
          currentEmail={currentEmail}
          emailForm={emailForm}
        />
      )}
      {isSignIn && isConnectionError(status.error) && (
        <LinkButton label={t('signIn.continueAsGuest')} onPress={onClose} />
      )}
      {isHelpOffered && <LinkButton {...helpAction} />}
    </Screen>
  );
}
