import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/errors';
import { Banner, OfflineBanner } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface StaleDataBannerProps {
  refreshError: unknown;
  updatedAt: number;
}

/** Says why the times on screen are not being updated, if so. */
export function StaleDataBanner({
  refreshError,
  updatedAt,
}: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const isOnline = useIsOnline();

  if (!isOnline || isConnectionError(refreshError)) {
    return <OfflineBanner updatedAt={updatedAt} />;
  }
  return refreshError ? (
    <Banner variant="warning" message={t('results.refreshFailed')} />
  ) : null;
}
