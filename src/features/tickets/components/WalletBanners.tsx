import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/ui';
import type { WalletSummary } from '../utils/walletSummary';
import { PendingOrderBanner } from './PendingOrderBanner';

export interface WalletBannersProps {
  summary: WalletSummary;
  isSessionExpired: boolean;
  syncError: Error | null;
  pendingOrders: Schemas['Order'][];
  onSignIn: () => void;
  onOpenHistory: () => void;
}

export function WalletBanners({
  summary,
  isSessionExpired,
  syncError,
  pendingOrders,
  onSignIn,
  onOpenHistory,
}: WalletBannersProps): ReactElement {
  const { t } = useTranslation('tickets');
  const isOffline = isConnectionError(syncError);
  const hasUsableTicket = summary.active.length + summary.unused.length > 0;
  const detail = hasUsableTicket ? t('wallet.worksOffline') : undefined;

  if (isSessionExpired) {
    return (
      <Banner
        variant="warning"
        message={t('wallet.sessionExpired')}
        detail={detail}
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
          detail={detail}
        />
      )}
      <PendingOrderBanner orders={pendingOrders} onPress={onOpenHistory} />
    </>
  );
}
