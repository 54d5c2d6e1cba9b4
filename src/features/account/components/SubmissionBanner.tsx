import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/errors';
import { AnnouncedBanner, getErrorVariant } from '../../../components/ui';
import type { SubmissionStatus } from '../hooks/useSubmission';
import {
  describeCodeError,
  describeRequestError,
  type ErrorText,
} from '../utils/requestErrors';

interface SubmissionBannerProps {
  status: SubmissionStatus;
  /** Replaces the usual text for a request that got no response. */
  connectionErrorText?: ErrorText;
}

/** Reports a slow or failed request. A refused code is reported by its field instead. */
export function SubmissionBanner({
  status: { isRetrying, error },
  connectionErrorText,
}: SubmissionBannerProps): ReactElement | null {
  const { t } = useTranslation('account');

  if (isRetrying) {
    return (
      <AnnouncedBanner
        variant="info"
        icon={Hourglass}
        message={t('retrying')}
      />
    );
  }
  if (!error || describeCodeError(error) !== null) {
    return null;
  }

  const { title, message } =
    isConnectionError(error) && connectionErrorText
      ? connectionErrorText
      : describeRequestError(error);

  return (
    <AnnouncedBanner
      variant={getErrorVariant(error)}
      message={title}
      detail={message}
    />
  );
}
