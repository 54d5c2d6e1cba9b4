import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import {
  Button,
  ErrorState,
  ListSkeleton,
  StateMessage,
} from '../../../components/ui';
import { StorageErrorState } from '../components/StorageErrorState';
import {
  WalletBanners,
  type WalletBannersProps,
} from '../components/WalletBanners';
import {
  WalletSections,
  type WalletSectionsProps,
} from '../components/WalletSections';

export interface TicketsScreenViewProps
  extends WalletBannersProps, WalletSectionsProps {
  /** `loading` lasts until the first sync on this device. */
  status: 'guest' | 'loading' | 'storageError' | 'empty' | 'ready';
  onBuy: () => void;
  onRefresh: () => Promise<unknown>;
}

export function TicketsScreenView(props: TicketsScreenViewProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { status, onBuy, onRefresh } = props;

  return (
    <Screen
      title={t('wallet.title')}
      headerAction={
        status === 'ready' && (
          <Button
            isCompact
            icon={Plus}
            label={t('wallet.buy')}
            onPress={onBuy}
          />
        )
      }
      onRefresh={status === 'guest' ? undefined : onRefresh}
    >
      <WalletContent {...props} />
    </Screen>
  );
}

function WalletContent(props: TicketsScreenViewProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { status, syncError, onBuy, onSignIn, onRefresh } = props;
  const buyAction = { label: t('wallet.buy'), icon: Plus, onPress: onBuy };

  switch (status) {
    case 'guest':
      return (
        <StateMessage
          icon={Ticket}
          title={t('wallet.guestTitle')}
          message={t('wallet.emptyMessage')}
          action={buyAction}
          secondaryAction={{ label: t('wallet.signIn'), onPress: onSignIn }}
        />
      );
    case 'loading':
      return syncError ? (
        <ErrorState error={syncError} onRetry={onRefresh} />
      ) : (
        <ListSkeleton />
      );
    case 'storageError':
      return <StorageErrorState onRetry={onRefresh} />;
    case 'empty':
      return (
        <>
          <WalletBanners {...props} />
          <StateMessage
            icon={Ticket}
            title={t('wallet.emptyTitle')}
            message={t('wallet.emptyMessage')}
            action={buyAction}
          />
        </>
      );
    case 'ready':
      return (
        <>
          <WalletBanners {...props} />
          <WalletSections {...props} />
        </>
      );
  }
}
