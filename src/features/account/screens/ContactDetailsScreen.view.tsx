import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../components/layout';
import {
  Button,
  ErrorState,
  IconText,
  ListCard,
  ListRow,
  ListSkeleton,
} from '../../../components/ui';
import { FormTextField } from '../components/FormTextField';
import { SubmissionBanner } from '../components/SubmissionBanner';
import type { SubmissionStatus } from '../hooks/useSubmission';
import { validateName, validatePhone } from '../utils/fieldRules';
import { styles } from './ContactDetailsScreen.styles';

export interface ContactFormValues {
  displayName: string;
  phone: string;
}

interface ContactDetailsScreenViewProps {
  /** Undefined until the user is loaded. */
  email: string | undefined;
  loadError: Error | null;
  control: Control<ContactFormValues>;
  isDirty: boolean;
  saveStatus: SubmissionStatus;
  onBack: () => void;
  onChangeEmail: () => void;
  onRetry: () => void;
  onSave: () => void;
}

export function ContactDetailsScreenView(
  props: ContactDetailsScreenViewProps,
): ReactElement {
  const { t } = useTranslation('account');
  const { email, loadError, isDirty, saveStatus, onBack, onRetry, onSave } =
    props;

  if (email === undefined) {
    return (
      <Screen title={t('contact.title')} onBack={onBack}>
        {loadError ? (
          <ErrorState error={loadError} onRetry={onRetry} />
        ) : (
          <ListSkeleton rowCount={3} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('contact.title')}
      onBack={onBack}
      footer={
        <Button
          label={t('contact.save')}
          isDisabled={!isDirty}
          isLoading={saveStatus.isPending}
          onPress={onSave}
        />
      }
    >
      <ContactFields {...props} />
    </Screen>
  );
}

function ContactFields({
  email,
  control,
  saveStatus,
  onChangeEmail,
}: ContactDetailsScreenViewProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <View style={styles.fields}>
      <SubmissionBanner status={saveStatus} />
      <FormTextField
        control={control}
        name="displayName"
        validate={validateName}
        label={t('contact.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="phone"
        validate={validatePhone}
        label={t('contact.phone')}
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="done"
      />
      <ListCard>
        <ListRow
          icon={Mail}
          title={t('contact.email')}
          subtitle={email}
          accessibilityLabel={t('contact.changeEmail', { email })}
          onPress={onChangeEmail}
        />
      </ListCard>
      <IconText icon={ShieldCheck} text={t('contact.note')} />
    </View>
  );
}
