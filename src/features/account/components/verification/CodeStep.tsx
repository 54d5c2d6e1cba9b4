import Hourglass from 'lucide-react-native/icons/hourglass';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import type { CodeForm } from '../../hooks/useCodeForm';
import type { SentCode } from '../../hooks/useEmailVerification';
import { isExhaustedCodeError } from '../../utils/requestErrors';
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
  sentCode: { email, resendAtMs, isResent, isDelayed },
  codeForm,
  isResending,
  onResend,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('account');
  const confirmedKey = isResent ? 'code.resentTo' : 'code.sentTo';
  const sentText = t(isDelayed ? 'code.delayedTo' : confirmedKey);
  // The server replaces a code that is out of attempts at once.
  const isExhausted = isExhaustedCodeError(codeForm.status.error);

  useAnnouncement(`${sentText} ${email}`);

  return (
    <>
      <StepHeading
        icon={isDelayed ? Hourglass : MailOpen}
        title={t(isDelayed ? 'code.delayedHeading' : 'code.heading')}
      >
        {sentText} <Text weight="semibold">{email}</Text>
      </StepHeading>
      <CodeField
        control={codeForm.control}
        onChangeText={codeForm.onChangeText}
      />
      <ResendButton
        resendAtMs={isExhausted ? 0 : resendAtMs}
        isSending={isResending}
        onPress={() => onResend(email)}
      />
    </>
  );
}
