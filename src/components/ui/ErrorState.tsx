import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, getErrorKind, isSessionError } from '../../api/errors';
import { StateMessage } from './StateMessage';

const BUSY_STATUSES = [429, 503];
const ERROR_ICONS = {
  offline: WifiOff,
  timeout: Hourglass,
  busy: Hourglass,
  session: LockKeyhole,
  server: CloudAlert,
};

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** A failed request: no connection, timeout, busy server, ended session or server error. */
export function ErrorState({
  error,
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const category = categorizeError(error);

  return (
    <StateMessage
      icon={ERROR_ICONS[category]}
      title={t(`errors.${category}.title`)}
      message={t(`errors.${category}.message`)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

/** The key of the error's title and message under `errors` in the common namespace. */
export function categorizeError(error: unknown): keyof typeof ERROR_ICONS {
  if (isSessionError(error)) {
    return 'session';
  }
  if (
    error instanceof ApiError &&
    BUSY_STATUSES.some(status => status === error.status)
  ) {
    return 'busy';
  }

  const kind = getErrorKind(error);
  return kind === 'problem' ? 'server' : kind;
}
