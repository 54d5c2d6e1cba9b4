import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmailForm } from '../../hooks/useEmailVerification';
import { validateEmail } from '../../utils/fieldRules';
import { FormTextField } from '../FormTextField';
import { StepHeading } from './StepHeading';

export interface EmailStepProps {
  purpose: 'signIn' | 'changeEmail';
  /** Refused as the new address. */
  currentEmail?: string;
  emailForm: EmailForm;
}

export function EmailStep({
  purpose,
  currentEmail,
  emailForm,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <>
      <StepHeading icon={Mail} title={t(`${purpose}.heading`)}>
        {t(`${purpose}.message`)}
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
