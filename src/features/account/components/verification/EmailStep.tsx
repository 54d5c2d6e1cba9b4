import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmailForm } from '../../hooks/useEmailVerification';
import { validateEmail } from '../../utils/fieldRules';
import type { EmailPrompt } from '../../utils/signInPrompt';
import { FormTextField } from '../FormTextField';
import { StepHeading } from './StepHeading';

export interface EmailStepProps {
  purpose: 'signIn' | 'changeEmail';
  prompt: EmailPrompt;
  /** Refused as the new address. */
  currentEmail?: string;
  emailForm: EmailForm;
}

export function EmailStep({
  purpose,
  prompt,
  currentEmail,
  emailForm,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <>
      <StepHeading icon={Mail} title={prompt.heading}>
        {prompt.message}
      </StepHeading>
      <FormTextField
        control={emailForm.control}
        name="email"
        validate={text => validateEmail(text, currentEmail)}
        label={t(`${purpose}.label`)}
        hint={t(`${purpose}.hint`)}
        placeholder={t('email.placeholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => emailForm.onSubmit()}
      />
    </>
  );
}
