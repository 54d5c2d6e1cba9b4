import { useState, type ReactElement } from 'react';
import { useIsSignedIn } from '../../../store/session';
import type { RootScreenProps } from '../../../types/navigation';
import { OrderSheet } from '../components/OrderSheet';
import { useOrders } from '../hooks/useOrders';
import { PurchaseHistoryScreenView } from './PurchaseHistoryScreen.view';

export function PurchaseHistoryScreen({
  navigation,
}: RootScreenProps<'PurchaseHistory'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  const {
    data: orders,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useOrders();
  const [openOrderId, setOpenOrderId] = useState<string | null>(null);
  const openOrder = orders?.find(order => order.id === openOrderId);

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) {
      fetchNextPage();
    }
  }

  return (
    <>
      <PurchaseHistoryScreenView
        isSignedIn={isSignedIn}
        orders={orders}
        error={error}
        onBack={navigation.goBack}
        onBuy={() => navigation.navigate('BuyTickets')}
        onEndReached={loadNextPage}
        onOpenOrder={setOpenOrderId}
        onRefresh={() => refetch()}
        onSignIn={() =>
          navigation.navigate('SignIn', { reason: 'purchaseHistory' })
        }
      />
      {openOrder && (
        <OrderSheet order={openOrder} onClose={() => setOpenOrderId(null)} />
      )}
    </>
  );
}
