import type { ReactElement } from 'react';
import { requestSignInCode } from '../../../api/auth';
import { useServices } from '../../../services';
import type { RootScreenProps } from '../../../types/navigation';
import { useEmailVerification } from '../hooks/useEmailVerification';
import { useGoBackWhen } from '../hooks/useGoBackWhen';
import { signIn } from '../utils/sessionLifecycle';
import { EmailVerificationView } from './EmailVerification.view';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const services = useServices();
  const { verification, isVerified } = useEmailVerification({
    requestCode: requestSignInCode,
    verifyCode: (codeVerification, idempotencyKey) =>
      signIn(services, codeVerification, idempotencyKey),
  });

  useGoBackWhen(isVerified);

  return (
    <EmailVerificationView
      {...verification}
      purpose="signIn"
      onClose={navigation.goBack}
    />
  );
}
