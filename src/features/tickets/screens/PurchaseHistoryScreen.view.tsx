import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { PullToRefresh, Screen } from '../../../components/layout';
import { CardList } from '../../../components/layout/CardList';
import {
  Banner,
  categorizeError,
  ErrorState,
  ListSkeleton,
  StateMessage,
} from '../../../components/ui';
import { OrderCard } from '../components/OrderCard';

interface PurchaseHistoryScreenViewProps {
  isSignedIn: boolean;
  orders: Schemas['Order'][] | undefined;
  error: Error | null;
  onBack: () => void;
  onBuy: () => void;
  onEndReached: () => void;
  onOpenOrder: (orderId: string) => void;
  onRefresh: () => Promise<unknown>;
  onSignIn: () => void;
}

export function PurchaseHistoryScreenView(
  props: PurchaseHistoryScreenViewProps,
): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { orders, error, onBack, onEndReached, onOpenOrder, onRefresh } = props;

  if (!orders?.length) {
    return (
      <Screen title={t('history.title')} onBack={onBack}>
        <EmptyHistory {...props} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('history.title')}
      onBack={onBack}
      isScrollable={false}
      footer={
        error && (
          <Banner
            variant={isConnectionError(error) ? 'offline' : 'warning'}
            message={t(`common:errors.${categorizeError(error)}.title`)}
            action={{ label: t('common:actions.retry'), onPress: onRefresh }}
          />
        )
      }
    >
      <CardList
        data={orders}
        keyExtractor={order => order.id}
        renderItem={({ item }) => (
          <OrderCard order={item} onPress={() => onOpenOrder(item.id)} />
        )}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

function EmptyHistory({
  isSignedIn,
  orders,
  error,
  onBuy,
  onRefresh,
  onSignIn,
}: PurchaseHistoryScreenViewProps): ReactElement {
  const { t } = useTranslation('tickets');

  if (!isSignedIn) {
    return (
      <StateMessage
        icon={ReceiptText}
        title={t('history.signedOutTitle')}
        message={t('history.emptyMessage')}
        action={{ label: t('wallet.signIn'), onPress: onSignIn }}
      />
    );
  }
  if (!orders) {
    return error ? (
      <ErrorState error={error} onRetry={onRefresh} />
    ) : (
      <ListSkeleton rowCount={5} />
    );
  }
  return (
    <StateMessage
      icon={ReceiptText}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{ label: t('buy.title'), onPress: onBuy }}
    />
  );
}
