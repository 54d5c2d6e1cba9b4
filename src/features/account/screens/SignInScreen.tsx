import type { ReactElement } from 'react';
import { requestSignInCode } from '../../../api/auth';
import { useServices } from '../../../services';
import type { RootScreenProps } from '../../../types/navigation';
import { useEmailVerification } from '../hooks/useEmailVerification';
import { useGoBackWhen } from '../hooks/useGoBackWhen';
import { useSessionStatus } from '../hooks/useSessionStatus';
import { signIn } from '../utils/sessionLifecycle';
import { getSignInPrompt } from '../utils/signInPrompt';
import { EmailVerificationView } from './EmailVerification.view';

export function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>): ReactElement {
  const services = useServices();
  const sessionStatus = useSessionStatus();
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
      prompt={getSignInPrompt(route.params?.reason, sessionStatus)}
      onClose={navigation.goBack}
    />
  );
}
