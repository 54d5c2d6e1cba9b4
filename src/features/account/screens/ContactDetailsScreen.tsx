import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { patchUser } from '../../../api/account';
import { showToast } from '../../../components/ui';
import { useIsSignedIn, useSessionStore } from '../../../store/session';
import type { RootScreenProps } from '../../../types/navigation';
import { DiscardGuard } from '../components/DiscardGuard';
import { useGoBackWhen } from '../hooks/useGoBackWhen';
import { useSubmission } from '../hooks/useSubmission';
import { cacheUser, useUser } from '../hooks/useUser';
import { normalizeName, normalizePhone } from '../utils/fieldRules';
import {
  ContactDetailsScreenView,
  type ContactFormValues,
} from './ContactDetailsScreen.view';
import { SessionExpiredView } from './SessionExpired.view';

type ScreenProps = RootScreenProps<'ContactDetails'>;

/** Typed text survives an expired session, unless another user signs in. */
export function ContactDetailsScreen(props: ScreenProps): ReactElement {
  const userId = useSessionStore(session => session.userId);

  return <ContactDetailsEditor key={userId} {...props} />;
}

function ContactDetailsEditor({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  const { data: user, error, refetch } = useUser();
  const { control, formState, handleSubmit } = useForm<ContactFormValues>({
    defaultValues: { displayName: '', phone: '' },
    values: user && { displayName: user.displayName, phone: user.phone ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = formState;
  const isDirty = Object.keys(dirtyFields).length > 0;

  const { status, isSuccess, submit } = useSubmission(
    async ({ displayName, phone }: ContactFormValues) => {
      // An untouched field may have been changed on another device.
      const updatedUser = await patchUser({
        displayName: dirtyFields.displayName
          ? normalizeName(displayName)
          : undefined,
        phone: dirtyFields.phone ? normalizePhone(phone) : undefined,
      });
      cacheUser(updatedUser);
      showToast({ message: t('contact.saved') });
    },
  );

  useGoBackWhen(isSuccess);

  return (
    <>
      {isSignedIn ? (
        <ContactDetailsScreenView
          email={user?.email}
          loadError={error}
          control={control}
          isDirty={isDirty}
          saveStatus={status}
          onBack={navigation.goBack}
          onChangeEmail={() => navigation.navigate('ChangeEmail')}
          onRetry={() => refetch()}
          onSave={handleSubmit(values => submit(values))}
        />
      ) : (
        <SessionExpiredView
          title={t('contact.title')}
          onBack={navigation.goBack}
          onSignIn={() =>
            navigation.navigate('SignIn', { reason: 'contactDetails' })
          }
        />
      )}
      <DiscardGuard isDirty={isDirty && !isSuccess} />
    </>
  );
}
