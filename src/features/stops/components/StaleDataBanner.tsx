import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/errors';
import { Banner, OfflineBanner } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getCurrentTime } from '../../../store/clock';
import { formatDayAndTime } from '../../../utils/dateFormat';

interface StaleDataBannerProps {
  /** Why the latest refresh failed, or null. */
  error: Error | null;
  updatedAtMs: number;
}

/** States the age of data that cannot be refreshed. Renders nothing while it can. */
export function StaleDataBanner({
  error,
  updatedAtMs,
}: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation('stops');
  const isOnline = useIsOnline();

  if (!isOnline || isConnectionError(error)) {
    return <OfflineBanner updatedAt={updatedAtMs} />;
  }
  if (error) {
    return (
      <Banner
        variant="warning"
        message={t('refreshFailed', {
          time: formatDayAndTime(updatedAtMs, getCurrentTime()),
        })}
      />
    );
  }
  return null;
}
