import { i18n } from '../../../i18n';
import type { SignInReason } from '../../../types/navigation';
import type { SessionStatus } from '../hooks/useSessionStatus';

/** The heading and the message above the e-mail field. */
export interface EmailPrompt {
  heading: string;
  message: string;
}

/** Says why SignIn is open: for the user's action, after a lost session, or both. */
export function getSignInPrompt(
  reason: SignInReason | undefined,
  sessionStatus: SessionStatus,
): EmailPrompt {
  const isSessionLost =
    sessionStatus === 'expired' || sessionStatus === 'ended';

  if (reason) {
    return {
      heading: i18n.t(`account:signIn.reasons.${reason}`),
      message: i18n.t(
        `account:signIn.messages.${isSessionLost ? sessionStatus : 'guest'}`,
      ),
    };
  }
  return {
    heading: i18n.t(
      isSessionLost
        ? `account:${sessionStatus}.title`
        : 'account:signIn.heading',
    ),
    message: i18n.t('account:signIn.message'),
  };
}
