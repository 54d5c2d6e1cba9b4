import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/ui';
import { PendingOrderBanner } from './PendingOrderBanner';

export interface WalletBannersProps {
  isSessionExpired: boolean;
  syncError: Error | null;
  pendingOrders: Schemas['Order'][];
  onSignIn: () => void;
  onOpenHistory: () => void;
}

export function WalletBanners({
  isSessionExpired,
  syncError,
  pendingOrders,
  onSignIn,
  onOpenHistory,
}: WalletBannersProps): ReactElement {
  const { t } = useTranslation('tickets');
  const isOffline = isConnectionError(syncError);

  if (isSessionExpired) {
    return (
      <Banner
        variant="warning"
        message={t('wallet.sessionExpired')}
        detail={t('wallet.worksOffline')}
        action={{ label: t('wallet.signIn'), onPress: onSignIn }}
      />
    );
  }

  return (
    <>
      {syncError && (
        <Banner
          variant={isOffline ? 'offline' : 'warning'}
          message={t(isOffline ? 'wallet.offline' : 'wallet.syncFailed')}
          detail={t('wallet.worksOffline')}
        />
      )}
      <PendingOrderBanner orders={pendingOrders} onPress={onOpenHistory} />
    </>
  );
}
