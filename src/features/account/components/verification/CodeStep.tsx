import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import type { CodeForm } from '../../hooks/useCodeForm';
import type { SentCode } from '../../hooks/useEmailVerification';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  sentCode: SentCode;
  codeForm: CodeForm;
  isResending: boolean;
  onResend: (email: string) => void;
}

export function CodeStep({
  sentCode: { email, resendAtMs, isResent },
  codeForm,
  isResending,
  onResend,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const sentText = t(isResent ? 'code.resentTo' : 'code.sentTo');

  useAnnouncement(`${sentText} ${email}`);

  return (
    <>
      <StepHeading icon={MailOpen} title={t('code.heading')}>
        {sentText} <Text weight="semibold">{email}</Text>
      </StepHeading>
      <CodeField
        control={codeForm.control}
        onChangeText={codeForm.onChangeText}
      />
      <ResendButton
        resendAtMs={resendAtMs}
        isSending={isResending}
        onPress={() => onResend(email)}
      />
    </>
  );
}
