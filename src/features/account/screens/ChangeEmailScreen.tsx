import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeEmail, requestEmailChangeCode } from '../../../api/account';
import { showToast } from '../../../components/ui';
import { useIsSignedIn } from '../../../store/session';
import type { RootScreenProps } from '../../../types/navigation';
import { DiscardGuard } from '../components/DiscardGuard';
import { useEmailVerification } from '../hooks/useEmailVerification';
import { useGoBackWhen } from '../hooks/useGoBackWhen';
import { cacheUser, useUser } from '../hooks/useUser';
import { EmailVerificationView } from './EmailVerification.view';
import { SessionExpiredView } from './SessionExpired.view';

export function ChangeEmailScreen({
  navigation,
}: RootScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation('account');
  const isSignedIn = useIsSignedIn();
  const { data: user } = useUser();
  const { verification, isDirty, isVerified } = useEmailVerification({
    requestCode: requestEmailChangeCode,
    async verifyCode(codeVerification, idempotencyKey) {
      cacheUser(await changeEmail(codeVerification, idempotencyKey));
      showToast({ message: t('changeEmail.done') });
    },
  });

  useGoBackWhen(isVerified);

  return (
    <>
      {isSignedIn ? (
        <EmailVerificationView
          {...verification}
          purpose="changeEmail"
          prompt={{
            heading: t('changeEmail.heading'),
            message: t('changeEmail.message'),
          }}
          currentEmail={user?.email}
          onClose={navigation.goBack}
        />
      ) : (
        <SessionExpiredView
          title={t('changeEmail.title')}
          onBack={navigation.goBack}
          onSignIn={() =>
            navigation.navigate('SignIn', { reason: 'contactDetails' })
          }
        />
      )}
      <DiscardGuard isDirty={isDirty && !isVerified} />
    </>
  );
}
